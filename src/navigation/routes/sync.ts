import { SyncStatusScreen } from '@/screens/sync/SyncStatusScreen';

import type { RouteTable } from '../routeTable';

export interface SyncParams {
  SyncStatus: undefined;
}

export const syncRoutes: RouteTable<SyncParams> = {
  SyncStatus: { component: SyncStatusScreen, path: 'sync' },
};
