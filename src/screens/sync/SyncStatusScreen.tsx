import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader, Screen, ScrollContent } from '@/components';
import {
  LibraryCountsSection,
  PendingSection,
  RecoveredSection,
  RejectedFilesNotice,
  RejectedSection,
  UnreadableNotice,
} from '@/features/sync/SyncSections';
import { SyncSummaryCard } from '@/features/sync/SyncSummaryCard';

export function SyncStatusScreen(): ReactNode {
  const { t } = useTranslation('sync');
  return (
    <Screen header={<BackHeader title={t('title')} />}>
      <ScrollContent>
        <SyncSummaryCard />
        <UnreadableNotice />
        <RejectedFilesNotice />
        <RecoveredSection />
        <RejectedSection />
        <PendingSection />
        <LibraryCountsSection />
      </ScrollContent>
    </Screen>
  );
}
