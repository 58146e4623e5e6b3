import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudSync from 'lucide-react-native/icons/cloud-sync';
import { useStore } from 'zustand';

import { useAccount } from '@/runtime/hooks';
import type { SyncStatus } from '@/sync/createSyncEngine';
import { isRejected } from '@/sync/pendingRecords';
import type { Tone } from '@/theme';

export type SyncState = 'synced' | 'syncing' | 'offline' | 'failed' | 'attention';

export const SYNC_APPEARANCES: Record<SyncState, { icon: LucideIcon; tone: Tone }> = {
  synced: { icon: CloudCheck, tone: 'success' },
  syncing: { icon: CloudSync, tone: 'info' },
  offline: { icon: CloudOff, tone: 'neutral' },
  failed: { icon: CloudAlert, tone: 'warning' },
  attention: { icon: CloudAlert, tone: 'warning' },
};

function getSyncState(status: SyncStatus): SyncState {
  if (status.phase === 'offline' || status.phase === 'failed') {
    return status.phase;
  }
  const hasNotice = status.recoveredRecords.length > 0 || status.unreadableCount > 0;
  if (hasNotice || status.pendingRecords.some(isRejected)) {
    return 'attention';
  }
  // A routine pull changes nothing on screen, so only the first one counts as syncing.
  return status.pendingCount > 0 || status.lastSyncedAt === null ? 'syncing' : 'synced';
}

export function useSyncState(): SyncState {
  const { sync, media } = useAccount();
  const state = useStore(sync.status, getSyncState);
  const hasRejectedFiles = useStore(media.rejectedIds, (ids) => ids.length > 0);
  return state === 'synced' && hasRejectedFiles ? 'attention' : state;
}
