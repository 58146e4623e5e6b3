import type { NavigatorScreenParams } from '@react-navigation/native';

import type { TabParams } from '@/screens/ScreenProps';

import { type AccountParams, accountRoutes } from './account';
import { type AlertsParams, alertsRoutes } from './alerts';
import { type AnnotationsParams, annotationsRoutes } from './annotations';
import { type CatalogParams, catalogRoutes } from './catalog';
import { type ClubsParams, clubsRoutes } from './clubs';
import { type ImportParams, importRoutes } from './import';
import { type LibraryParams, libraryRoutes } from './library';
import { type PlanningParams, planningRoutes } from './planning';
import { type SocialParams, socialRoutes } from './social';
import { type SyncParams, syncRoutes } from './sync';

type StackParams = AccountParams &
  AlertsParams &
  AnnotationsParams &
  CatalogParams &
  ClubsParams &
  ImportParams &
  LibraryParams &
  PlanningParams &
  SocialParams &
  SyncParams & { Tabs: NavigatorScreenParams<TabParams> | undefined };

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's extension point.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}

export const stackRoutes = {
  ...accountRoutes,
  ...alertsRoutes,
  ...annotationsRoutes,
  ...catalogRoutes,
  ...clubsRoutes,
  ...importRoutes,
  ...libraryRoutes,
  ...planningRoutes,
  ...socialRoutes,
  ...syncRoutes,
};
