import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/features/common/useErrorMessage';

export function useSignInErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation('account');
  const getErrorMessage = useErrorMessage();
  return (error) =>
    getErrorMessage(error, {
      invalid: t('signIn.invalidEmail'),
      too_many_links: t('errors.tooManyLinks'),
      email_failed: t('errors.emailFailed'),
      account_suspended: t('errors.suspended'),
      link_expired: t('link.expiredTitle'),
      link_invalid: t('link.expiredTitle'),
      id_token_invalid: t('signIn.providerFailed'),
      provider_disabled: t('signIn.providerFailed'),
      provider_unavailable: t('signIn.providerFailed'),
    });
}
