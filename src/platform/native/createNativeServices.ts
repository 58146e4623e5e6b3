import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import axios from 'axios';
import { v4 as createUuid } from 'uuid';

import type { CoreServices } from '../core';
import type { Services } from '../services';
import { createClock } from './clock';
import { readConfiguration } from './configuration';
import { createConnectivity } from './connectivity';
import { createCaptureServices } from './createCaptureServices';
import { createRealtimeServices } from './createRealtimeServices';
import { createSignInServices } from './createSignInServices';
import { DateTimePicker } from './DateTimePicker';
import { filePicker } from './filePicker';
import { lifecycle } from './lifecycle';
import { links } from './links';
import { createNotifications, type NotificationAppearance } from './notifications';
import { permissions } from './permissions';
import { createSecureStorage } from './secureStorage';
import { shareSheet } from './shareSheet';
import { createWidgets, type RenderWidget } from './widgets';

/** What the adapters show on the app's behalf. They may not import its strings or theme. */
interface Presentation {
  notificationAppearance: NotificationAppearance;
  renderWidget: RenderWidget;
}

export function createNativeServices(presentation: Presentation): Services {
  const core: CoreServices = {
    configuration: readConfiguration(),
    clock: createClock(),
    createId: () => createUuid(),
    httpAdapter: axios.getAdapter('xhr'),
    openStorage: createAsyncStorage,
    secureStorage: createSecureStorage(createAsyncStorage('device')),
    connectivity: createConnectivity(),
    lifecycle,
    links,
    permissions,
    filePicker,
    shareSheet,
    clipboard: { copyText: (text) => Clipboard.setString(text) },
    DateTimePicker,
  };
  return {
    ...core,
    ...createSignInServices(),
    ...createCaptureServices(),
    ...createRealtimeServices(core.configuration),
    notifications: createNotifications(presentation.notificationAppearance),
    widgets: createWidgets(presentation.renderWidget),
  };
}
