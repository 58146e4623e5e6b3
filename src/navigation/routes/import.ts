import type { RouteTable } from '../routeTable';

export interface ImportParams {
  Import: undefined;
  HighlightsImport: undefined;
  Export: undefined;
}

export const importRoutes: RouteTable<ImportParams> = {};
