import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import axios from 'axios';

import type { PickedFile } from '@/platform/core';

import { createFakeCoreServices } from '../../fakes/createFakeCoreServices';
import { createFakeServices, type FakeServices } from '../../fakes/createFakeServices';
import { createFakeFilePicker } from '../../fakes/device';
import { createBrowserCaptureServices } from './createBrowserCaptureServices';
import { createBrowserRealtimeServices } from './createBrowserRealtimeServices';
import { createBrowserSignInServices } from './createBrowserSignInServices';
import { BrowserDateTimePicker } from './DateTimePicker';
import { pickBrowserFile } from './pickBrowserFile';

const SESSION_KEY = 'session';

async function pickFile(): Promise<PickedFile | null> {
  const file = await pickBrowserFile();
  return (
    file && {
      name: file.name,
      byteCount: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    }
  );
}

/** The in-memory fakes, with browser implementations where state must outlive a reload. */
export function createBrowserServices(): FakeServices {
  const core = createFakeCoreServices({
    configuration: { serverUrl: location.origin, appVersion: '1.0.0', locale: navigator.language },
    httpAdapter: axios.getAdapter('xhr'),
    openStorage: createAsyncStorage,
    secureStorage: {
      read: async () => localStorage.getItem(SESSION_KEY),
      write: async (value) => localStorage.setItem(SESSION_KEY, value),
      clear: async () => localStorage.removeItem(SESSION_KEY),
    },
    filePicker: createFakeFilePicker(pickFile),
    DateTimePicker: BrowserDateTimePicker,
  });
  return createFakeServices({
    ...core,
    ...createBrowserSignInServices(),
    ...createBrowserCaptureServices(core),
    ...createBrowserRealtimeServices(core),
  });
}
