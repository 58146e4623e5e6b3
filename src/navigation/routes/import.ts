import { ExportScreen } from '@/screens/import/ExportScreen';
import { HighlightsImportScreen } from '@/screens/import/HighlightsImportScreen';
import { ImportScreen } from '@/screens/import/ImportScreen';

import type { RouteTable } from '../routeTable';

export interface ImportParams {
  Import: undefined;
  HighlightsImport: undefined;
  Export: undefined;
}

export const importRoutes: RouteTable<ImportParams> = {
  Import: { component: ImportScreen, path: 'import' },
  HighlightsImport: { component: HighlightsImportScreen, path: 'import/highlights' },
  Export: { component: ExportScreen, path: 'export' },
};
