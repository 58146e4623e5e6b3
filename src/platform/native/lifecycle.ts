import { Appearance, AppState } from 'react-native';
import BootSplash from 'react-native-bootsplash';

import type { Lifecycle } from '../core';

export const lifecycle: Lifecycle = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      // iOS is `inactive` under a system dialog, which is not the background.
      if (state !== 'inactive') {
        listener(state === 'active');
      }
    });
    return () => subscription.remove();
  },
  hideSplashScreen: () => void BootSplash.hide({ fade: true }),
  setColorScheme: (scheme) =>
    Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme),
};
