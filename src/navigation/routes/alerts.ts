import { AlertsScreen } from '@/screens/alerts/AlertsScreen';
import { WidgetSettingsScreen } from '@/screens/alerts/WidgetSettingsScreen';

import type { RouteTable } from '../routeTable';

export interface AlertsParams {
  Alerts: undefined;
  WidgetSettings: undefined;
}

export const alertsRoutes: RouteTable<AlertsParams> = {
  Alerts: { component: AlertsScreen, path: 'alerts' },
  WidgetSettings: { component: WidgetSettingsScreen, path: 'widgets' },
};
