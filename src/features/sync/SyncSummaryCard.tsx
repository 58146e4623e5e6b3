import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button, Card, Column, IconTile, Row, Text } from '@/components';
import { useFormat } from '@/i18n/format';
import { useAccount, useToday } from '@/runtime/hooks';

import { useSyncAction } from './useSyncAction';
import { SYNC_APPEARANCES, useSyncState } from './useSyncState';

export function SyncSummaryCard(): ReactNode {
  const { t } = useTranslation('sync');
  const { formatInstant } = useFormat();
  const { sync } = useAccount();
  const today = useToday();
  const state = useSyncState();
  const lastSyncedAt = useStore(sync.status, (status) => status.lastSyncedAt);
  const syncAction = useSyncAction(sync.syncNow);
  return (
    <Card>
      <Row gap="md">
        <IconTile {...SYNC_APPEARANCES[state]} size={52} />
        <Column fill aria-live="polite">
          <Text variant="title" role="heading">
            {t(`states.${state}.title`)}
          </Text>
          {lastSyncedAt !== null && (
            <Text variant="small" color="textMuted">
              {t('lastSynced', {
                time: formatInstant(new Date(lastSyncedAt).toISOString(), today),
              })}
            </Text>
          )}
        </Column>
      </Row>
      <Text color="textMuted">{t(`states.${state}.message`)}</Text>
      <Button variant="secondary" icon={RefreshCw} label={t('syncNow')} {...syncAction} />
    </Card>
  );
}
