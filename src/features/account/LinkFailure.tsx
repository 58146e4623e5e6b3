import ClockAlert from 'lucide-react-native/icons/clock-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/apiError';
import { Button, EmptyState, Text } from '@/components';

import { useSendLink } from './signInMutations';
import { useSignInErrorMessage } from './useSignInErrorMessage';

interface LinkFailureProps {
  token: string;
  error: Error;
  onRetry(): void;
  onResent(email: string): void;
  onBack(): void;
}

/** Explains why a sign-in link did not work, and offers the next action. */
export function LinkFailure(props: LinkFailureProps): ReactNode {
  const { token, error, onRetry, onResent, onBack } = props;
  const { t } = useTranslation(['account', 'common']);
  const getErrorMessage = useSignInErrorMessage();
  const resend = useSendLink(onResent);
  const expired = { icon: ClockAlert, tone: 'warning', title: t('link.expiredTitle') } as const;
  const backButton = <Button variant="link" label={t('link.back')} onPress={onBack} />;

  if (hasErrorCode(error, 'link_invalid')) {
    return (
      <EmptyState {...expired} message={t('link.invalidMessage')}>
        <Button label={t('link.back')} onPress={onBack} />
      </EmptyState>
    );
  }
  if (hasErrorCode(error, 'link_expired')) {
    return (
      <EmptyState {...expired} message={t('link.expiredMessage')}>
        <Button
          label={t('link.resend')}
          isPending={resend.isPending}
          onPress={() => resend.mutate({ token })}
        />
        {backButton}
        {resend.isError && (
          <Text variant="small" color="error" role="alert" align="center">
            {getErrorMessage(resend.error)}
          </Text>
        )}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={TriangleAlert}
      tone="warning"
      title={t('link.failedTitle')}
      message={getErrorMessage(error)}
    >
      <Button label={t('common:actions.retry')} onPress={onRetry} />
      {backButton}
    </EmptyState>
  );
}
