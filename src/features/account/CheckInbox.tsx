import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Text, useToast } from '@/components';

import { useSendLink } from './signInMutations';
import { useSignInErrorMessage } from './useSignInErrorMessage';

export function CheckInbox({ email, onBack }: { email: string; onBack(): void }): ReactNode {
  const { t } = useTranslation('account');
  const showToast = useToast();
  const getErrorMessage = useSignInErrorMessage();
  const resend = useSendLink(() => showToast({ message: t('inbox.resent') }));

  return (
    <EmptyState icon={MailCheck} title={t('inbox.title')} message={t('inbox.message', { email })}>
      <Button
        variant="secondary"
        label={t('inbox.resend')}
        isPending={resend.isPending}
        onPress={() => resend.mutate({ email })}
      />
      <Button variant="link" label={t('inbox.changeEmail')} onPress={onBack} />
      <Text variant="small" color={resend.isError ? 'error' : 'textMuted'} align="center">
        {resend.isError ? getErrorMessage(resend.error) : t('inbox.hint')}
      </Text>
    </EmptyState>
  );
}
