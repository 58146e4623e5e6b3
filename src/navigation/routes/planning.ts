import { PlanEditorScreen } from '@/screens/planning/PlanEditorScreen';
import { ProgressHistoryScreen } from '@/screens/planning/ProgressHistoryScreen';

import type { RouteTable } from '../routeTable';

export interface PlanningParams {
  PlanEditor: { bookId: string; startDate?: string; endDate?: string };
  ProgressHistory: { bookId: string };
}

export const planningRoutes: RouteTable<PlanningParams> = {
  PlanEditor: { component: PlanEditorScreen, path: 'books/:bookId/plan' },
  ProgressHistory: { component: ProgressHistoryScreen, path: 'books/:bookId/history' },
};
