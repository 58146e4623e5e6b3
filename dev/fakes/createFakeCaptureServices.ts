import type { CaptureServices, MediaDirectory } from '@/platform/capture';

import { createFakeMediaDirectory } from './capture/createFakeMediaDirectory';
import * as devices from './capture/devices';
import type { FakeCoreServices } from './createFakeCoreServices';

export interface FakeCaptureServices extends CaptureServices {
  imagePicker: devices.FakeImagePicker;
  incomingShare: devices.FakeIncomingShare;
}

export function createFakeCaptureServices(core: FakeCoreServices): FakeCaptureServices {
  const directories = new Map<string, MediaDirectory>();
  return {
    imagePicker: devices.createFakeImagePicker(),
    audioRecorder: devices.createFakeAudioRecorder(),
    audioPlayer: devices.createFakeAudioPlayer(),
    incomingShare: devices.createFakeIncomingShare(),
    viewCapture: {
      captureImage: async (_, { width, height }) => `file:///capture-${width}x${height}.png`,
    },
    openMediaDirectory(name) {
      const directory = directories.get(name) ?? createFakeMediaDirectory(core);
      directories.set(name, directory);
      return directory;
    },
  };
}
