import {
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
  type OptionsCommon,
} from 'react-native-image-picker';

import type { ImagePicker, PickedImage } from '@/platform/capture';

/** Keeps a photographed page legible, and makes the library convert HEIC photos to JPEG. */
const OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: 3000,
  maxHeight: 3000,
  quality: 0.8,
  assetRepresentationMode: 'compatible',
};

function convertResponse(response: ImagePickerResponse): PickedImage | null {
  if (response.errorCode) {
    throw new Error(`The image picker failed: ${response.errorMessage ?? response.errorCode}`);
  }
  const { uri, fileSize = 0, width = 0, height = 0 } = response.assets?.[0] ?? {};
  return uri ? { uri, byteCount: fileSize, pixelCount: width * height } : null;
}

export const imagePicker: ImagePicker = {
  takePhoto: async () => convertResponse(await launchCamera(OPTIONS)),
  pickFromGallery: async () => convertResponse(await launchImageLibrary(OPTIONS)),
};
