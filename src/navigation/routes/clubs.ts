import type { RouteTable } from '../routeTable';

export interface ClubsParams {
  Club: { clubId: string };
  Poll: { pollId: string };
}

export const clubsRoutes: RouteTable<ClubsParams> = {};
