import CircleCheck from 'lucide-react-native/icons/circle-check';
import KeyRound from 'lucide-react-native/icons/key-round';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';

import { Banner, Column, EmptyState } from '@/components';
import type { SessionEndReason } from '@/runtime/createSession';
import { useRuntime } from '@/runtime/hooks';
import { useTheme } from '@/theme';

import { CheckInbox } from './CheckInbox';
import { EmailSignInForm } from './EmailSignInForm';
import { LinkFailure } from './LinkFailure';
import { ProviderButtons } from './ProviderButtons';
import { SignInHero } from './SignInHero';
import { useRedeemLink } from './signInMutations';
import { SignInStep } from './SignInStep';

const NOTICE_STYLES = {
  expired: { tone: 'info', icon: KeyRound },
  deleted: { tone: 'success', icon: CircleCheck },
} as const;

/** Shows the current step: the choice of method, the wait for a link, or its redemption. */
export function SignInFlow({ reason }: { reason: SessionEndReason | null }): ReactNode {
  const { t } = useTranslation('account');
  const { colors } = useTheme();
  const { incomingLinks } = useRuntime();
  const [{ email, isSent }, setRequest] = useState({ email: '', isSent: false });
  const incomingToken = useStore(incomingLinks.store, (state) => state.signInToken);
  const redemption = useRedeemLink();
  const redeemLink = redemption.mutate;

  useEffect(() => {
    if (incomingToken) {
      incomingLinks.clearSignInToken();
      redeemLink(incomingToken);
    }
  }, [incomingLinks, incomingToken, redeemLink]);

  function showInbox(recipient: string): void {
    redemption.reset();
    setRequest({ email: recipient, isSent: true });
  }

  function showMethods(): void {
    redemption.reset();
    setRequest({ email, isSent: false });
  }

  if (redemption.isError) {
    return (
      <SignInStep key="failure" onBack={showMethods}>
        <LinkFailure
          token={redemption.variables}
          error={redemption.error}
          onRetry={() => redeemLink(redemption.variables)}
          onResent={showInbox}
          onBack={showMethods}
        />
      </SignInStep>
    );
  }
  if (incomingToken || !redemption.isIdle) {
    return (
      <SignInStep key="redemption">
        <EmptyState icon={KeyRound} title={t('link.signingIn')}>
          <ActivityIndicator color={colors.accent} />
        </EmptyState>
      </SignInStep>
    );
  }
  if (isSent) {
    return (
      <SignInStep key="inbox" onBack={showMethods}>
        <CheckInbox email={email} onBack={showMethods} />
      </SignInStep>
    );
  }
  const notice = reason === 'signedOut' ? null : reason;
  return (
    <SignInStep key="methods">
      <SignInHero isCompact={notice !== null} />
      <Column gap="md">
        {notice && (
          <Banner
            {...NOTICE_STYLES[notice]}
            title={t(`signIn.${notice}.title`)}
            message={t(`signIn.${notice}.message`)}
          />
        )}
        <ProviderButtons />
        <EmailSignInForm defaultEmail={email} onSent={showInbox} />
      </Column>
    </SignInStep>
  );
}
