import { Platform } from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
  RESULTS,
} from 'react-native-permissions';

import type { Permissions } from '../core';

const NATIVE_PERMISSIONS =
  Platform.OS === 'ios'
    ? { camera: PERMISSIONS.IOS.CAMERA, microphone: PERMISSIONS.IOS.MICROPHONE }
    : { camera: PERMISSIONS.ANDROID.CAMERA, microphone: PERMISSIONS.ANDROID.RECORD_AUDIO };

export const permissions: Permissions = {
  async check(permission) {
    const result =
      permission === 'notifications'
        ? (await checkNotifications()).status
        : await check(NATIVE_PERMISSIONS[permission]);
    // DENIED means "may be requested". Android reveals a refusal only in answer to a request.
    if (result === RESULTS.DENIED) {
      return 'undetermined';
    }
    return result === RESULTS.GRANTED ? 'granted' : 'denied';
  },
  async request(permission) {
    const result =
      permission === 'notifications'
        ? (await requestNotifications(['alert', 'sound'])).status
        : await request(NATIVE_PERMISSIONS[permission]);
    return result === RESULTS.GRANTED ? 'granted' : 'denied';
  },
  openSettings: () => openSettings('application'),
};
