import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactNode, useEffect, useState } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Badge, Card, Column, FormField, Row, Text, Touchable } from '@/components';
import type { BookRecords } from '@/domain/planning/replan';
import type { ScheduleInput } from '@/domain/planning/schedule';
import { hasLoggedReading } from '@/domain/progress/logs';
import { BookCover } from '@/features/common/BookCover';
import { ScaleFields } from '@/features/progress/ScaleFields';
import { useProgressText } from '@/features/progress/useProgressText';

import { DEFAULT_PACES, getPositionOffset, type PlanValues } from './planForm';
import { usePlanValues } from './usePlanValues';

interface LengthFieldsProps {
  records: BookRecords;
  /** Undefined while a field is invalid. */
  input: ScheduleInput | undefined;
}

/** The book's heading, which expands to its unit, total and starting point. */
export function LengthFields({ records: { book, logs }, input }: LengthFieldsProps): ReactNode {
  const { t } = useTranslation(['planning', 'common']);
  const formatProgress = useProgressText();
  const { control, values, updateValues } = usePlanValues();
  const { trigger } = useFormContext<PlanValues>();
  const { errors } = useFormState({ control });
  const [isToggled, setToggled] = useState(book.progress.total === null);
  const hasError = Boolean(errors.total ?? errors.startPosition);
  const isExpanded = isToggled || hasError;
  const progress = input && { unit: input.unit, total: input.total, current: input.startValue };
  const { unit, total, startPosition } = values;

  // The valid range of `startPosition` depends on `total`.
  useEffect(() => void trigger('startPosition'), [trigger, total]);

  return (
    <Column gap="md">
      <Touchable
        aria-label={t('editor.changeLength')}
        aria-expanded={isExpanded}
        onPress={() => setToggled(hasError || !isToggled)}
      >
        <Row gap="md">
          <BookCover book={book} width={36} />
          <Column fill>
            <Text variant="bodyStrong" numberOfLines={2}>
              {book.title}
            </Text>
            <Text variant="small" color="textMuted">
              {formatProgress(progress ?? book.progress)}
              {!isExpanded && (
                <Text variant="label" color="accent">
                  {`  ${t('editor.change')}`}
                </Text>
              )}
            </Text>
          </Column>
          <Badge label={t(`common:units.${unit}`)} icon={isExpanded ? ChevronUp : ChevronDown} />
        </Row>
      </Touchable>
      {isExpanded && (
        <Card>
          <ScaleFields
            book={book}
            converted={startPosition === '' ? progress : undefined}
            onUnitChange={(selected) =>
              updateValues({ startPosition: '', dailyPace: String(DEFAULT_PACES[selected]) })
            }
          />
          {!hasLoggedReading(book, logs) && (
            <FormField
              control={control}
              name="startPosition"
              label={t(`editor.startAt.${unit}`)}
              hint={t('editor.startAtHint')}
              placeholder={String((progress?.current ?? 0) + getPositionOffset(unit))}
              keyboardType="number-pad"
            />
          )}
        </Card>
      )}
    </Column>
  );
}
