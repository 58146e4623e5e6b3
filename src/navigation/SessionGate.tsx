import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FailureScreen } from '@/components';
import { AccountContext, useRuntime, useSessionState } from '@/runtime/hooks';
import { SignInScreen } from '@/screens/account/SignInScreen';
import { NewerSchemaError } from '@/state/library/database';

import { AccountEffects } from './AccountEffects';
import { RootNavigator } from './RootNavigator';

/** Shows sign-in or the app, according to the session. */
export function SessionGate(): ReactNode {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const state = useSessionState();

  switch (state.phase) {
    case 'restoring':
      return null;
    case 'failed': {
      const isOutdated = state.error instanceof NewerSchemaError;
      const message = t(isOutdated ? 'errors.updateRequired' : 'errors.libraryUnavailable');
      return <FailureScreen message={message} onRetry={session.restore} />;
    }
    case 'signedOut':
      return <SignInScreen reason={state.reason} />;
    case 'signedIn':
      return (
        <AccountContext key={state.account.token} value={state.account}>
          <QueryClientProvider client={state.account.queryClient}>
            <AccountEffects />
            <RootNavigator />
          </QueryClientProvider>
        </AccountContext>
      );
  }
}
