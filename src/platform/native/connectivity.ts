import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '../core';
import { createEmitter } from '../emitter';

export function createConnectivity(): Connectivity {
  const changes = createEmitter<boolean>();
  let isOnline = true;

  // By default NetInfo polls a Google address. The app's own requests show what is reachable.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => {
    const wasOnline = isOnline;
    isOnline = isConnected ?? true;
    if (isOnline !== wasOnline) {
      changes.emit(isOnline);
    }
  });

  return { isOnline: () => isOnline, subscribe: changes.subscribe };
}
