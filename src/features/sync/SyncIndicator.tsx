import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components';

import { SYNC_APPEARANCES, useSyncState } from './useSyncState';

/** A muted header icon that stands out only when the reader has something to do. */
export function SyncIndicator(): ReactNode {
  const { t } = useTranslation('sync');
  const { navigate } = useNavigation();
  const state = useSyncState();
  return (
    <IconButton
      icon={SYNC_APPEARANCES[state].icon}
      variant={state === 'attention' ? 'tonal' : 'quiet'}
      label={t('indicator', { state: t(`states.${state}.title`) })}
      onPress={() => navigate('SyncStatus')}
    />
  );
}
