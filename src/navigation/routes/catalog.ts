import { AddBookScreen } from '@/screens/catalog/AddBookScreen';
import { EditBookScreen } from '@/screens/catalog/EditBookScreen';
import { ManualBookScreen } from '@/screens/catalog/ManualBookScreen';

import type { RouteTable } from '../routeTable';

export interface CatalogParams {
  AddBook: undefined;
  ManualBook: { title?: string } | undefined;
  EditBook: { bookId: string };
}

export const catalogRoutes: RouteTable<CatalogParams> = {
  AddBook: { component: AddBookScreen, path: 'add-book' },
  ManualBook: { component: ManualBookScreen, path: 'add-book/manual' },
  EditBook: { component: EditBookScreen, path: 'books/:bookId/edit' },
};
