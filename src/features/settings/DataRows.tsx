import { useNavigation } from '@react-navigation/native';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import Highlighter from 'lucide-react-native/icons/highlighter';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components';

const ROWS = [
  { route: 'Import', icon: FileUp, titleKey: 'data.import' },
  { route: 'HighlightsImport', icon: Highlighter, titleKey: 'data.highlights' },
  { route: 'Export', icon: FileDown, titleKey: 'data.export' },
] as const;

export function DataRows(): ReactNode {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  return (
    <ListGroup>
      {ROWS.map(({ route, icon, titleKey }) => (
        <ListRow
          key={route}
          icon={icon}
          tone="success"
          title={t(titleKey)}
          onPress={() => navigation.navigate(route)}
        />
      ))}
    </ListGroup>
  );
}
