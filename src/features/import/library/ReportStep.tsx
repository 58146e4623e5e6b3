import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, ListContent, ListItemFrame, Section } from '@/components';

import { countLabels } from '../CountList';
import { ImportFrame } from '../ImportFrame';
import { ReportHeading } from '../ReportHeading';
import { SkipReasons } from '../SkipReasons';
import { UndoImportButton } from '../UndoImportButton';
import { PlanInvitation } from './PlanInvitation';
import { DuplicateItem, SkippedItem } from './RowItems';
import type { Report } from './useLibraryImport';

export function ReportStep({ report, onUndone }: { report: Report; onUndone(): void }): ReactNode {
  const { t } = useTranslation('import');
  const navigation = useNavigation();
  const { saved, skippedRows, duplicates, unsavedCount } = report;
  const items = [...skippedRows, ...duplicates];
  const reasons = [
    ...skippedRows.map((row) => row.reason),
    ...duplicates.map(
      ({ keptRowNumber }) =>
        (keptRowNumber === null ? 'inLibrary' : 'inFile') as 'inLibrary' | 'inFile',
    ),
    ...Array<'notReached'>(unsavedCount).fill('notReached'),
  ];

  const header = (
    <Column gap="lg">
      <ReportHeading
        outcome={saved.outcome}
        title={t('report.added', { count: saved.books.length })}
        message={
          reasons.length > 0 ? t('report.skipped', { count: reasons.length }) : t('report.allAdded')
        }
      />
      <PlanInvitation books={saved.books} />
      <SkipReasons counts={countLabels(reasons, (reason) => t(`reasons.${reason}`))} />
      {items.length > 0 && <Section title={t('report.skippedRows')} />}
    </Column>
  );

  return (
    <ImportFrame
      footer={
        <>
          <Button
            label={t('report.openLibrary')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Library' }, { pop: true })}
          />
          <UndoImportButton imported={saved} onUndone={onUndone} />
        </>
      }
    >
      <ListContent
        data={items}
        getItemType={(item) => ('row' in item ? 'duplicate' : 'skipped')}
        ListHeaderComponent={header}
        renderItem={({ item, index }) => (
          <ListItemFrame index={index} count={items.length}>
            {'row' in item ? <DuplicateItem duplicate={item} /> : <SkippedItem skipped={item} />}
          </ListItemFrame>
        )}
      />
    </ImportFrame>
  );
}
