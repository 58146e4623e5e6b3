import { type ReactNode, useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ConfirmProvider, ErrorBoundary, ToastProvider } from '@/components';
import { ThemeProvider } from '@/features/settings/ThemeProvider';
import { FormatContext } from '@/i18n/format';
import { SessionGate } from '@/navigation/SessionGate';
import type { Services } from '@/platform/services';
import { getRuntime } from '@/runtime/getRuntime';
import { RuntimeContext } from '@/runtime/hooks';

export function App({ services }: { services: Services }): ReactNode {
  const runtime = getRuntime(services);

  useEffect(() => {
    void runtime.session.restore();
    return runtime.incomingLinks.listen();
  }, [runtime]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <RuntimeContext value={runtime}>
          <I18nextProvider i18n={runtime.i18n}>
            <FormatContext value={runtime.format}>
              <ThemeProvider>
                <ToastProvider>
                  <ConfirmProvider>
                    <ErrorBoundary message={runtime.i18n.t('errors.crashed')}>
                      <SessionGate />
                    </ErrorBoundary>
                  </ConfirmProvider>
                </ToastProvider>
              </ThemeProvider>
            </FormatContext>
          </I18nextProvider>
        </RuntimeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
