import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, ListGroup, ListRow, OptionSheet, ScrollContent } from '@/components';
import type { ColumnIndexes } from '@/domain/import/columns';
import { createExcerpt } from '@/domain/import/parseRows';
import { ASSIGNABLE_FIELDS } from '@/domain/import/sources';
import { useSheet } from '@/features/common/useSheet';

import { ImportFrame } from '../ImportFrame';
import { StepHeading } from '../StepHeading';
import type { MappedTable } from './useLibraryImport';

const SAMPLE_ROW_COUNT = 50;

interface ColumnsStepProps {
  fileCard: ReactNode;
  mapped: MappedTable;
  onChange(columns: ColumnIndexes): void;
  onSubmit(): unknown;
}

export function ColumnsStep({ fileCard, mapped, onChange, onSubmit }: ColumnsStepProps): ReactNode {
  const { t } = useTranslation('import');
  const { table, columns } = mapped;
  const sheet = useSheet();
  const [editedField, setEditedField] = useState<(typeof ASSIGNABLE_FIELDS)[number]>('title');
  const hasTitle = columns.title !== undefined;

  const sampleRows = table.rows.slice(0, SAMPLE_ROW_COUNT);
  const columnOptions = table.header.map((name, index) => ({
    value: index as number | undefined,
    label:
      name !== '' && table.header.indexOf(name) === index
        ? name
        : t('columns.unnamed', { number: index + 1 }),
    description: createExcerpt(
      sampleRows.map(({ cells }) => cells[index]?.trim()).find(Boolean) ?? '',
    ),
  }));

  return (
    <ImportFrame
      footer={<Button label={t('columns.continue')} disabled={!hasTitle} onPress={onSubmit} />}
    >
      <ScrollContent>
        {fileCard}
        <StepHeading title={t('columns.heading')} message={t('columns.message')} />
        {!hasTitle && <Banner tone="warning" message={t('columns.titleRequired')} />}
        <ListGroup>
          {ASSIGNABLE_FIELDS.map((field) => {
            const column = columnOptions[columns[field] ?? -1];
            return (
              <ListRow
                key={field}
                title={t(`columns.fields.${field}`)}
                subtitle={column?.description}
                value={column?.label ?? t('columns.none')}
                onPress={() => {
                  setEditedField(field);
                  sheet.open();
                }}
              />
            );
          })}
        </ListGroup>
      </ScrollContent>
      <OptionSheet
        {...sheet.control}
        title={t(`columns.fields.${editedField}`)}
        options={[{ value: undefined, label: t('columns.none') }, ...columnOptions]}
        value={columns[editedField]}
        onChange={(index) => onChange({ ...columns, [editedField]: index })}
      />
    </ImportFrame>
  );
}
