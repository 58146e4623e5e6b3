import { BookScreen, type BookTab } from '@/screens/library/BookScreen';
import { BookTextScreen } from '@/screens/library/BookTextScreen';
import { RouletteScreen } from '@/screens/library/RouletteScreen';
import { LicencesScreen } from '@/screens/settings/LicencesScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { StatsScreen } from '@/screens/settings/StatsScreen';

import type { RouteTable } from '../routeTable';

export interface LibraryParams {
  Book: { bookId: string; tab?: BookTab };
  BookText: { bookId: string; field: 'notes' | 'review' };
  Roulette: undefined;
  Stats: undefined;
  Settings: undefined;
  Licences: undefined;
}

export const libraryRoutes: RouteTable<LibraryParams> = {
  Book: { component: BookScreen, path: 'books/:bookId' },
  BookText: { component: BookTextScreen, path: 'books/:bookId/text/:field' },
  Roulette: { component: RouletteScreen, path: 'roulette' },
  Stats: { component: StatsScreen, path: 'stats' },
  Settings: { component: SettingsScreen, path: 'settings' },
  Licences: { component: LicencesScreen, path: 'licences' },
};
