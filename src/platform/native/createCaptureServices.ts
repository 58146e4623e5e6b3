import { captureRef } from 'react-native-view-shot';

import type { CaptureServices, ViewCapture } from '../capture';
import { audioPlayer, audioRecorder } from './capture/audio';
import { imagePicker } from './capture/imagePicker';
import { openMediaDirectory } from './capture/openMediaDirectory';
import NativeAppGroup from './specs/NativeAppGroup';

const viewCapture: ViewCapture = {
  async captureImage(view, size) {
    const location = await captureRef(view, { ...size, sizeUnit: 'px', format: 'png' });
    // iOS answers with a path and Android with a URI.
    return location.startsWith('file://') ? location : `file://${location}`;
  },
};

export function createCaptureServices(): CaptureServices {
  return {
    imagePicker,
    openMediaDirectory,
    audioRecorder,
    audioPlayer,
    viewCapture,
    incomingShare: { takeSharedTexts: async () => (await NativeAppGroup?.takeSharedTexts()) ?? [] },
  };
}
