import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader, EmptyState, Screen } from '@/components';
import { useReaderList } from '@/features/social/queries';
import { BlockedActions } from '@/features/social/ReaderActions';
import { ReaderList } from '@/features/social/ReaderList';

export function BlockedReadersScreen(): ReactNode {
  const { t } = useTranslation('social');
  return (
    <Screen header={<BackHeader title={t('block.listTitle')} />}>
      <ReaderList
        areProfilesHidden
        query={useReaderList('blocks')}
        Actions={BlockedActions}
        empty={
          <EmptyState icon={Ban} title={t('block.emptyTitle')} message={t('block.emptyMessage')} />
        }
      />
    </Screen>
  );
}
