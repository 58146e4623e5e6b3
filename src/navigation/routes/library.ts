import { BookScreen, type BookTab } from '@/screens/library/BookScreen';
import { BookTextScreen } from '@/screens/library/BookTextScreen';

import type { RouteTable } from '../routeTable';

export interface LibraryParams {
  Book: { bookId: string; tab?: BookTab };
  BookText: { bookId: string; field: 'notes' | 'review' };
  Roulette: undefined;
  Stats: undefined;
  Settings: undefined;
}

export const libraryRoutes: RouteTable<LibraryParams> = {
  Book: { component: BookScreen, path: 'books/:bookId' },
  BookText: { component: BookTextScreen, path: 'books/:bookId/text/:field' },
};
