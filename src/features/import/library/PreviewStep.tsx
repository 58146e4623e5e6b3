import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Column, ListContent, ListItemFrame, SegmentedControl, Text } from '@/components';
import type { Candidate, Duplicate, ShelfStatuses } from '@/domain/import/buildPreview';
import { getStatusFields } from '@/domain/import/createImportedBook';
import type { SkippedRow, Warning } from '@/domain/import/rows';
import { CountTiles } from '@/features/common/CountTiles';

import { PREVIEW_STATUSES, PreviewFrame } from '../PreviewFrame';
import { StepHeading } from '../StepHeading';
import { CandidateItem, DuplicateItem, SkippedItem, WarningItem } from './RowItems';
import { ShelfMapping } from './ShelfMapping';
import type { PreviewState } from './useLibraryImport';

type Tab = 'new' | 'duplicates' | 'skipped' | 'warnings';
type Item = Candidate | Duplicate | SkippedRow | Warning;

interface PreviewStepProps {
  fileCard: ReactNode;
  state: PreviewState;
  isUpdating: boolean;
  onMapShelves(statuses: ShelfStatuses): unknown;
  onSubmit(forcedRowNumbers: ReadonlySet<number>): unknown;
}

export function PreviewStep({
  fileCard,
  state,
  isUpdating,
  onMapShelves,
  onSubmit,
}: PreviewStepProps): ReactNode {
  const { t } = useTranslation('import');
  const { newBooks, duplicates, unknownShelves } = state.preview;
  const { skippedRows, warnings } = state.parsed;
  const [tab, setTab] = useState<Tab>(
    newBooks.length === 0 && duplicates.length > 0 ? 'duplicates' : 'new',
  );
  const [forcedRowNumbers, setForcedRowNumbers] = useState<ReadonlySet<number>>(new Set());

  const itemsByTab: Record<Tab, Item[]> = {
    new: newBooks,
    duplicates,
    skipped: skippedRows,
    warnings,
  };
  const tabs: Tab[] = [
    'new',
    'duplicates',
    'skipped',
    ...(warnings.length > 0 ? (['warnings'] as const) : []),
  ];
  const items = itemsByTab[tab];
  const selected = [
    ...newBooks,
    ...duplicates.filter(({ row }) => forcedRowNumbers.has(row.rowNumber)),
  ];
  const count = selected.length;

  function setForced(rowNumber: number, isForced: boolean): void {
    const others = [...forcedRowNumbers].filter((other) => other !== rowNumber);
    setForcedRowNumbers(new Set(isForced ? [...others, rowNumber] : others));
  }

  function renderRow(item: Item): ReactNode {
    if ('keptRowNumber' in item) {
      const { rowNumber } = item.row;
      const toggle = {
        isOn: forcedRowNumbers.has(rowNumber),
        onChange: (isOn: boolean) => setForced(rowNumber, isOn),
      };
      return <DuplicateItem duplicate={item} toggle={toggle} />;
    }
    if ('row' in item) {
      return <CandidateItem candidate={item} />;
    }
    return 'reason' in item ? <SkippedItem skipped={item} /> : <WarningItem warning={item} />;
  }

  const header = (
    <Column gap="lg">
      {fileCard}
      <StepHeading
        title={count > 0 ? t('preview.ready', { count }) : t('preview.nothingNew')}
        message={count > 0 ? t('preview.privacy') : t('preview.nothingNewHint')}
      />
      {count > 0 && (
        <CountTiles
          counts={PREVIEW_STATUSES.map((status) => ({
            label: t(`statuses.${status}`),
            count: selected.filter((book) => getStatusFields(book.status).status === status).length,
          }))}
        />
      )}
      {warnings.some(({ code }) => code === 'invalidEncoding') && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          title={t('preview.encodingTitle')}
          message={t('preview.encodingMessage')}
        />
      )}
      {unknownShelves.length > 0 && (
        <ShelfMapping
          shelves={unknownShelves}
          statuses={state.shelfStatuses}
          onChange={onMapShelves}
        />
      )}
      <SegmentedControl
        options={tabs.map((value) => ({
          value,
          label: t(`preview.tabs.${value}`, { count: itemsByTab[value].length }),
        }))}
        value={tab}
        onChange={setTab}
      />
      {(items.length === 0 || tab === 'duplicates') && (
        <Text variant="small" color="textMuted" align="center">
          {items.length === 0 ? t(`preview.empty.${tab}`) : t('preview.duplicatesHint')}
        </Text>
      )}
    </Column>
  );

  return (
    <PreviewFrame
      submitLabel={t('preview.submit', { count })}
      isEmpty={count === 0}
      isUpdating={isUpdating}
      onSubmit={() => onSubmit(forcedRowNumbers)}
    >
      <ListContent
        data={items}
        getItemType={() => tab}
        ListHeaderComponent={header}
        renderItem={({ item, index }) => (
          <ListItemFrame index={index} count={items.length}>
            {renderRow(item)}
          </ListItemFrame>
        )}
      />
    </PreviewFrame>
  );
}
