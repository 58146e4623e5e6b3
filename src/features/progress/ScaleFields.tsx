import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Column, FormField, SegmentedControl, Text } from '@/components';
import { UNITS } from '@/domain/progress/units';
import type { Book, Progress, ProgressUnit } from '@/domain/records';

import { getScaleValues, type ScaleValues } from './formSchemas';
import { useProgressText } from './useProgressText';

interface ScaleFieldsProps {
  book: Book;
  /** The book's progress in the chosen unit, once the fields are valid. */
  converted?: Progress;
  onUnitChange?(unit: ProgressUnit): void;
}

/** The unit and total fields of the surrounding form. */
export function ScaleFields({ book, converted, onUnitChange }: ScaleFieldsProps): ReactNode {
  const { t } = useTranslation(['progress', 'common']);
  const formatProgress = useProgressText();
  const { control, setValue, clearErrors } = useFormContext<ScaleValues>();
  const unit = useWatch({ control, name: 'unit' });
  const { progress } = book;

  function selectUnit(selected: ProgressUnit): void {
    if (selected !== unit) {
      setValue('unit', selected, { shouldDirty: true });
      setValue('total', getScaleValues(book, selected).total);
      clearErrors();
      onUnitChange?.(selected);
    }
  }

  return (
    <Column gap="md">
      {progress.total === null && <Text color="textMuted">{t('scale.unknown')}</Text>}
      <SegmentedControl
        options={UNITS.map((value) => ({ value, label: t(`common:units.${value}`) }))}
        value={unit}
        onChange={selectUnit}
      />
      {unit !== 'percent' && (
        <FormField
          control={control}
          name="total"
          label={t(`scale.total.${unit}`)}
          keyboardType="number-pad"
        />
      )}
      {converted && converted.unit !== progress.unit && progress.current > 0 && (
        <Text variant="bodyMedium">
          {t('scale.conversion', {
            from: formatProgress(progress),
            to: formatProgress(converted).toLowerCase(),
          })}
        </Text>
      )}
    </Column>
  );
}
