import { type ReactNode, useEffect, useSyncExternalStore } from 'react';
import { StatusBar, useColorScheme } from 'react-native';

import { useServices, useSessionState } from '@/runtime/hooks';
import { ColorSchemeContext } from '@/theme';

const subscribeToNothing = () => () => undefined;

/** Applies the profile's theme. The splash screen stays until it is known, so nothing flashes. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const { lifecycle } = useServices();
  const session = useSessionState();
  const store = session.phase === 'signedIn' ? session.account.library.store : null;
  const theme = useSyncExternalStore(
    store?.subscribe ?? subscribeToNothing,
    () => store?.getState().profile.theme ?? 'system',
  );
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;
  const isRestoring = session.phase === 'restoring';

  useEffect(() => {
    if (!isRestoring) {
      lifecycle.setColorScheme(theme);
      lifecycle.hideSplashScreen();
    }
  }, [lifecycle, theme, isRestoring]);

  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      {children}
    </ColorSchemeContext>
  );
}
