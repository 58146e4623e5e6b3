import type { UseQueryResult } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components';

import { useErrorMessage } from './useErrorMessage';

/** The failure state of a query that fills only part of a screen or a sheet. */
export function QueryErrorBanner({ query }: { query: UseQueryResult }): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  return (
    <Banner
      tone="warning"
      icon={CloudOff}
      message={getErrorMessage(query.error)}
      action={{ label: t('actions.retry'), onPress: () => void query.refetch() }}
    />
  );
}
