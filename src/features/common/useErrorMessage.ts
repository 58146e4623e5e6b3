import { useTranslation } from 'react-i18next';

import { ApiError, isOfflineError } from '@/api/apiError';
import { useToast } from '@/components';

/** The translated messages of the error codes that one request can return. */
export type MessagesByCode = Record<string, string>;

export function useErrorMessage(): (error: unknown, messages?: MessagesByCode) => string {
  const { t } = useTranslation();
  return (error, messages) => {
    const known: MessagesByCode = {
      not_found: t('errors.notFound'),
      throttled: t('errors.rateLimited'),
      ...messages,
    };
    const message = error instanceof ApiError ? known[error.code] : undefined;
    return message ?? t(isOfflineError(error) ? 'errors.offline' : 'errors.generic');
  };
}

export function useErrorToast(): (error: unknown, messages?: MessagesByCode) => void {
  const getErrorMessage = useErrorMessage();
  const showToast = useToast();
  return (error, messages) =>
    showToast({ message: getErrorMessage(error, messages), isError: true });
}
