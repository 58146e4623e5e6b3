import { Platform } from 'react-native';

import type { Configuration } from '../core';
import { createSocketServices } from '../createSocketServices';
import type { RealtimeServices } from '../realtime';

export function createRealtimeServices({ serverUrl }: Configuration): RealtimeServices {
  return createSocketServices({ serverUrl, platform: Platform.OS === 'ios' ? 'ios' : 'android' });
}
