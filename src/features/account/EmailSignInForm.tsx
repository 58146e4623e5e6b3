import { zodResolver } from '@hookform/resolvers/zod';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, Column, FormField } from '@/components';

import { useSendLink } from './signInMutations';
import { useSignInErrorMessage } from './useSignInErrorMessage';

interface EmailSignInFormProps {
  defaultEmail: string;
  onSent(email: string): void;
}

export function EmailSignInForm({ defaultEmail, onSent }: EmailSignInFormProps): ReactNode {
  const { t } = useTranslation('account');
  const getErrorMessage = useSignInErrorMessage();
  const sendLink = useSendLink(onSent);
  // The server decides which addresses are valid. This catches only obvious typing errors.
  const email = z
    .string()
    .trim()
    .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, t('signIn.invalidEmail'));
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { email: defaultEmail },
    resolver: zodResolver(z.object({ email })),
  });
  const submit = handleSubmit((recipient) =>
    sendLink.mutate(recipient, {
      onError: (error) => setError('email', { message: getErrorMessage(error) }),
    }),
  );

  return (
    <Column gap="md">
      <FormField
        isLabelHidden
        isRound
        control={control}
        name="email"
        icon={Mail}
        label={t('signIn.email')}
        placeholder={t('signIn.email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={sendLink.isPending ? undefined : () => submit()}
      />
      <Button label={t('signIn.send')} isPending={sendLink.isPending} onPress={() => submit()} />
    </Column>
  );
}
