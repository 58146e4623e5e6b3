import type { RouteTable } from '../routeTable';

export interface CatalogParams {
  AddBook: undefined;
  ManualBook: { title?: string } | undefined;
  EditBook: { bookId: string };
}

export const catalogRoutes: RouteTable<CatalogParams> = {};
