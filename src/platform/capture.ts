import type { View } from 'react-native';

export interface PickedImage {
  uri: string;
  byteCount: number;
  pixelCount: number;
}

/** Each method resolves to null when the user cancels. */
export interface ImagePicker {
  /** Requires the camera permission. */
  takePhoto(): Promise<PickedImage | null>;
  pickFromGallery(): Promise<PickedImage | null>;
}

export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
}

/**
 * A private directory of files. A transfer resolves to the HTTP status, and rejects when no
 * complete answer arrived.
 */
export interface MediaDirectory {
  /** `modifiedAt` is in milliseconds. */
  listFiles(): Promise<{ fileName: string; modifiedAt: number }[]>;
  /** Resolves to null when the file does not exist. */
  findUri(fileName: string): Promise<string | null>;
  /** Moves a temporary file, such as a picked image, into the directory. */
  importFile(sourceUri: string, fileName: string): Promise<void>;
  /** Sends the file as the body of a PUT request. */
  uploadFile(fileName: string, request: TransferRequest): Promise<number>;
  /** Stores the response body only when the status is 200. */
  downloadFile(fileName: string, request: TransferRequest): Promise<number>;
  removeFile(fileName: string): Promise<void>;
  removeAllFiles(): Promise<void>;
}

export interface RecordingProgress {
  durationMs: number;
  /** The input level, from 0 to 1. */
  level: number;
}

/** Records MPEG-4 audio, one recording at a time. Requires the microphone permission. */
export interface AudioRecorder {
  start(onProgress: (progress: RecordingProgress) => void): Promise<void>;
  /** Resolves to the URI of a temporary file. */
  stop(): Promise<string>;
}

export interface PlaybackListener {
  onProgress(positionMs: number): void;
  onEnd(): void;
}

/** Plays one file at a time. */
export interface AudioPlayer {
  play(uri: string, positionMs: number, listener: PlaybackListener): Promise<void>;
  stop(): Promise<void>;
}

export interface ViewCapture {
  /** Draws `view` into a temporary PNG file of the given size in pixels. Resolves to its URI. */
  captureImage(view: View, size: { width: number; height: number }): Promise<string>;
}

export interface IncomingShare {
  /**
   * Removes and returns the texts that the iOS share extension has queued, oldest first. Android
   * delivers shared text as the link `share?text=` instead.
   */
  takeSharedTexts(): Promise<string[]>;
}

export interface CaptureServices {
  imagePicker: ImagePicker;
  openMediaDirectory(directoryName: string): MediaDirectory;
  audioRecorder: AudioRecorder;
  audioPlayer: AudioPlayer;
  viewCapture: ViewCapture;
  incomingShare: IncomingShare;
}
