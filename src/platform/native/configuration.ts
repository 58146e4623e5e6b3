import Config from 'react-native-config';
import { getVersion } from 'react-native-device-info';

import type { Configuration } from '../core';

export function readConfiguration(): Configuration {
  if (!Config.SERVER_URL) {
    throw new Error('SERVER_URL is not set. Copy .env.example to .env and rebuild the app.');
  }
  return {
    serverUrl: Config.SERVER_URL.replace(/\/+$/, ''),
    appVersion: getVersion(),
    locale: new Intl.DateTimeFormat().resolvedOptions().locale,
  };
}
