import type { RouteTable } from '../routeTable';

export interface AlertsParams {
  Alerts: undefined;
  WidgetSettings: undefined;
}

export const alertsRoutes: RouteTable<AlertsParams> = {};
