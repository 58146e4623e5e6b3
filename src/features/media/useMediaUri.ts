/** A URI that `Image` or the audio player can load. Null until the file is on the device. */
export const useMediaUri: (mediaId: string | null) => string | null = () => null;
