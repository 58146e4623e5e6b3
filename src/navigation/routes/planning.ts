import type { RouteTable } from '../routeTable';

export interface PlanningParams {
  PlanEditor: { bookId: string; endDate?: string };
  ProgressHistory: { bookId: string };
}

export const planningRoutes: RouteTable<PlanningParams> = {};
