import type { RouteTable } from '../routeTable';

export interface SocialParams {
  Reader: { userId: string };
  FindReaders: undefined;
  CatalogBook: { catalogBookId: string };
  ReviewEditor: { bookId: string };
  Privacy: undefined;
  ActiveLinks: undefined;
  BlockedReaders: undefined;
}

export const socialRoutes: RouteTable<SocialParams> = {};
