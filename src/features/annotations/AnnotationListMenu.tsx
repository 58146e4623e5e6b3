import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileDown from 'lucide-react-native/icons/file-down';
import Tablet from 'lucide-react-native/icons/tablet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, type MenuItem, MenuSheet } from '@/components';
import type { Annotation } from '@/domain/records';
import { useSheet } from '@/features/common/useSheet';

import { useMarkdownExport } from './useMarkdownExport';

/** The header button that exports `annotations` and leads to the highlights import. */
export function AnnotationListMenu(props: { annotations: readonly Annotation[] }): ReactNode {
  const { annotations } = props;
  const { t } = useTranslation('annotations');
  const navigation = useNavigation();
  const exportMarkdown = useMarkdownExport();
  const sheet = useSheet();
  const count = annotations.length;

  const exportItem: MenuItem = {
    label: t('export.action'),
    description: t('export.description', { count }),
    icon: FileDown,
    onPress: () => exportMarkdown(annotations),
  };
  const importItem: MenuItem = {
    label: t('importHighlights'),
    icon: Tablet,
    onPress: () => navigation.navigate('HighlightsImport'),
  };
  return (
    <>
      <IconButton icon={Ellipsis} label={t('list.menu')} onPress={sheet.open} />
      <MenuSheet {...sheet.control} items={count > 0 ? [exportItem, importItem] : [importItem]} />
    </>
  );
}
