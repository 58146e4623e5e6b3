import { Linking } from 'react-native';

import type { Links } from '../core';

export const links: Links = {
  getInitialUrl: () => Linking.getInitialURL(),
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
  open: (url) => Linking.openURL(url),
};
