import { type AxiosAdapter, AxiosError } from 'axios';
import { v4 as createUuid } from 'uuid';

import type { Clipboard, CoreServices, KeyValueStorage } from '@/platform/core';

import { createFakeClock, type FakeClock } from './clock';
import * as device from './device';
import { createMemoryStorage } from './memoryStorage';

export interface FakeCoreServices extends CoreServices {
  clock: FakeClock;
  connectivity: device.FakeConnectivity;
  lifecycle: device.FakeLifecycle;
  links: device.FakeLinks;
  permissions: device.FakePermissions;
  filePicker: device.FakeFilePicker;
  shareSheet: device.FakeShareSheet;
  clipboard: Clipboard & { copiedTexts: string[] };
}

const refuseRequest: AxiosAdapter = (config) =>
  Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config));

/** Without an `httpAdapter`, or while `connectivity` is offline, every request fails. */
export function createFakeCoreServices({
  httpAdapter = refuseRequest,
  ...overrides
}: Partial<FakeCoreServices> = {}): FakeCoreServices {
  const databases = new Map<string, KeyValueStorage>();
  const copiedTexts: string[] = [];
  const services: FakeCoreServices = {
    configuration: { serverUrl: 'https://pacemark.test', appVersion: '1.0.0', locale: 'en-GB' },
    clock: createFakeClock(),
    createId: () => createUuid(),
    httpAdapter: (config) =>
      services.connectivity.isOnline() ? httpAdapter(config) : refuseRequest(config),
    openStorage(name) {
      const storage = databases.get(name) ?? createMemoryStorage();
      databases.set(name, storage);
      return storage;
    },
    secureStorage: device.createFakeSecureStorage(),
    connectivity: device.createFakeConnectivity(),
    lifecycle: device.createFakeLifecycle(),
    links: device.createFakeLinks(),
    permissions: device.createFakePermissions(),
    filePicker: device.createFakeFilePicker(),
    shareSheet: device.createFakeShareSheet(),
    clipboard: { copiedTexts, copyText: (text) => void copiedTexts.push(text) },
    DateTimePicker: () => null,
    ...overrides,
  };
  return services;
}
