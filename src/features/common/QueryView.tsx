import type { UseQueryResult } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode, isOfflineError } from '@/api/apiError';
import { Button, EmptyState } from '@/components';

export interface QueryErrorProps {
  query: { error: unknown; isFetching: boolean; refetch(): unknown };
  /** Replaces the default state of a `not_found` error. */
  notFoundState?: ReactNode;
}

/** The offline, not-found or failure state of an online screen. */
export function QueryError({ query, notFoundState }: QueryErrorProps): ReactNode {
  const { t } = useTranslation();
  if (hasErrorCode(query.error, 'not_found')) {
    return (
      notFoundState ?? <EmptyState icon={SearchX} tone="neutral" title={t('errors.notFound')} />
    );
  }
  const isOffline = isOfflineError(query.error);
  return (
    <EmptyState
      icon={isOffline ? CloudOff : TriangleAlert}
      tone={isOffline ? 'warning' : 'error'}
      title={t(isOffline ? 'errors.offline' : 'errors.title')}
      message={t(isOffline ? 'errors.offlineHint' : 'errors.generic')}
    >
      <Button
        variant="secondary"
        label={t('actions.retry')}
        isPending={query.isFetching}
        onPress={() => query.refetch()}
      />
    </EmptyState>
  );
}

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  skeleton: ReactNode;
  children(data: Data): ReactNode;
}

export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>): ReactNode {
  if (query.isError) {
    return <QueryError query={query} />;
  }
  return query.isPending ? skeleton : children(query.data);
}
