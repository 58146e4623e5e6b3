import { toPng } from 'html-to-image';

import type { ViewCapture } from '@/platform/capture';

import { createFakeImagePicker } from '../../fakes/capture/devices';
import type { FakeCaptureServices } from '../../fakes/createFakeCaptureServices';
import type { FakeCoreServices } from '../../fakes/createFakeCoreServices';
import { createBrowserAudioPlayer, createBrowserAudioRecorder } from './capture/browserAudio';
import { browserImagePicker } from './capture/browserImages';
import { openBrowserMediaDirectory } from './capture/openBrowserMediaDirectory';

const viewCapture: ViewCapture = {
  // In the browser, the ref of a view is its element.
  captureImage: (view, { width, height }) =>
    toPng(view as unknown as HTMLElement, {
      canvasWidth: width,
      canvasHeight: height,
      pixelRatio: 1,
    }),
};

export function createBrowserCaptureServices(core: FakeCoreServices): Partial<FakeCaptureServices> {
  return {
    imagePicker: createFakeImagePicker(browserImagePicker),
    openMediaDirectory: (name) => openBrowserMediaDirectory(name, core),
    audioRecorder: createBrowserAudioRecorder(),
    audioPlayer: createBrowserAudioPlayer(),
    viewCapture,
  };
}
