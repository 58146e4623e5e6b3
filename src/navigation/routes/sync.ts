import type { RouteTable } from '../routeTable';

export interface SyncParams {
  SyncStatus: undefined;
}

export const syncRoutes: RouteTable<SyncParams> = {};
