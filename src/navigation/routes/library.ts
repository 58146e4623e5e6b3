import type { RouteTable } from '../routeTable';

export interface LibraryParams {
  Book: { bookId: string };
  Roulette: undefined;
  Stats: undefined;
  Settings: undefined;
}

export const libraryRoutes: RouteTable<LibraryParams> = {};
