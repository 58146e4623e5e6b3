import type { UseQueryResult } from '@tanstack/react-query';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/apiError';
import { EmptyState } from '@/components';
import { QueryError } from '@/features/common/QueryView';

/** The failure state of a screen that a link opened. */
export function LinkError({ query }: { query: UseQueryResult }): ReactNode {
  const { t } = useTranslation('sharing');
  return hasErrorCode(query.error, 'not_found') ? (
    <EmptyState icon={Unlink} title={t('notShared.title')} message={t('notShared.message')} />
  ) : (
    <QueryError query={query} />
  );
}
