import { ActiveLinksScreen } from '@/screens/social/ActiveLinksScreen';
import { BlockedReadersScreen } from '@/screens/social/BlockedReadersScreen';
import { CatalogBookScreen } from '@/screens/social/CatalogBookScreen';
import { FindReadersScreen } from '@/screens/social/FindReadersScreen';
import { type FollowList, FollowsScreen } from '@/screens/social/FollowsScreen';
import { PrivacyScreen } from '@/screens/social/PrivacyScreen';
import { ProfilePreviewScreen } from '@/screens/social/ProfilePreviewScreen';
import { ReaderScreen } from '@/screens/social/ReaderScreen';
import { ReviewEditorScreen } from '@/screens/social/ReviewEditorScreen';
import { SharedBookScreen } from '@/screens/social/SharedBookScreen';
import { SharedCardScreen } from '@/screens/social/SharedCardScreen';
import { SharedReaderScreen } from '@/screens/social/SharedReaderScreen';

import type { RouteTable } from '../routeTable';

export interface SocialParams {
  Reader: { userId: string };
  FindReaders: undefined;
  Follows: { list: FollowList };
  CatalogBook: { catalogBookId: string };
  ReviewEditor: { bookId: string };
  Privacy: undefined;
  ProfilePreview: undefined;
  ActiveLinks: undefined;
  BlockedReaders: undefined;
  SharedBook: { token: string };
  SharedCard: { token: string };
  SharedReader: { token: string };
}

export const socialRoutes: RouteTable<SocialParams> = {
  Reader: { component: ReaderScreen, path: 'readers/:userId' },
  FindReaders: { component: FindReadersScreen, path: 'readers' },
  Follows: { component: FollowsScreen, path: 'follows/:list' },
  CatalogBook: { component: CatalogBookScreen, path: 'catalog/:catalogBookId' },
  ReviewEditor: { component: ReviewEditorScreen, path: 'books/:bookId/review' },
  Privacy: { component: PrivacyScreen, path: 'privacy' },
  ProfilePreview: { component: ProfilePreviewScreen, path: 'privacy/preview' },
  ActiveLinks: { component: ActiveLinksScreen, path: 'privacy/links' },
  BlockedReaders: { component: BlockedReadersScreen, path: 'privacy/blocked' },
  SharedBook: { component: SharedBookScreen, path: 'b/:token' },
  SharedCard: { component: SharedCardScreen, path: 'c/:token' },
  SharedReader: { component: SharedReaderScreen, path: 'r/:token' },
};
