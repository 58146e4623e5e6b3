import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileUp from 'lucide-react-native/icons/file-up';
import Table from 'lucide-react-native/icons/table';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type MenuItem, MenuSheet, type SheetControl } from '@/components';

import type { LibraryImport } from './useLibraryImport';

/** Changes the file, or how it is parsed. */
export function ChangeFileSheet({
  flow,
  ...sheet
}: SheetControl & { flow: LibraryImport }): ReactNode {
  const { t } = useTranslation('import');
  const { step, showStep } = flow;
  const items: MenuItem[] = [
    { label: t('chooseAnotherFile'), icon: FileUp, onPress: () => flow.chooseFile(null) },
    {
      label: t('file.changeSource'),
      icon: ArrowLeftRight,
      onPress: () => showStep({ name: 'source' }),
    },
  ];
  if (step.name === 'preview') {
    const { example } = step;
    items.push({
      label: t('file.changeColumns'),
      icon: Table,
      onPress: () => showStep({ ...step, name: 'columns' }),
    });
    if (example) {
      const onPress = () => showStep({ ...step, name: 'dateOrder', example });
      items.push({ label: t('file.changeDateOrder'), icon: CalendarDays, onPress });
    }
  }
  return <MenuSheet {...sheet} items={items} />;
}
