import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useToast } from '@/components';
import { APP_URL_PREFIX } from '@/runtime/createIncomingLinks';
import { useAccount, useRuntime } from '@/runtime/hooks';

import { useSignInErrorMessage } from './useSignInErrorMessage';
import { useSignOut } from './useSignOut';

/** Handles a sign-in link that is opened while an account is already signed in. */
export function useSignInLinkEffects(): void {
  const { t } = useTranslation('account');
  const { incomingLinks, publicApi } = useRuntime();
  const account = useAccount();
  const showToast = useToast();
  const getErrorMessage = useSignInErrorMessage();
  const { confirmSignOut, signOut } = useSignOut();
  const incomingToken = useStore(incomingLinks.store, (state) => state.signInToken);

  async function offerSwitch(token: string): Promise<void> {
    const { email, isRedeemable } = await publicApi.post('/api/v1/auth/magic-links/lookup', {
      body: { token },
    });
    if (email === account.email) {
      return showToast({ message: t('link.alreadySignedIn') });
    }
    if (!isRedeemable) {
      return showToast({ message: t('link.expiredTitle'), isError: true });
    }
    const isConfirmed = await confirmSignOut({
      title: t('link.switchTitle'),
      reason: t('link.switchMessage', { email }),
      confirmLabel: t('link.switchConfirm'),
    });
    if (isConfirmed) {
      await signOut();
      // The sign-in screen is showing now, and redeems the link.
      incomingLinks.receive(`${APP_URL_PREFIX}sign-in/${token}`);
    }
  }

  const handleToken = useEffectEvent((token: string) => {
    incomingLinks.clearSignInToken();
    offerSwitch(token).catch((error) =>
      showToast({ message: getErrorMessage(error), isError: true }),
    );
  });

  useEffect(() => {
    if (incomingToken) {
      handleToken(incomingToken);
    }
  }, [incomingToken]);
}
