import type { RouteTable } from '../routeTable';

export interface AccountParams {
  EditProfile: undefined;
  DeleteAccount: undefined;
}

export const accountRoutes: RouteTable<AccountParams> = {};
