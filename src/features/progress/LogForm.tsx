import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Banner,
  Button,
  Chip,
  ChipRow,
  Column,
  FormField,
  ListGroup,
  SwitchRow,
} from '@/components';
import type { BuildChanges } from '@/domain/changes';
import { getPlanStatus } from '@/domain/planning/status';
import { correctLog, hasLaterReading, logProgress } from '@/domain/progress/logProgress';
import { listCurrentLogs } from '@/domain/progress/logs';
import type { Book, ProgressUnit } from '@/domain/records';
import { DateRow } from '@/features/common/PickerRow';
import { useToday } from '@/runtime/hooks';
import { typography } from '@/theme';

import { BookHeading } from './BookHeading';
import { getScaleValues, parseWholeNumber } from './formSchemas';
import { createLogSchema, type LogValues } from './logSchema';
import { ScaleFields } from './ScaleFields';
import { useBookRecords } from './useBookRecords';
import { useProgressText } from './useProgressText';
import { useUndoableCommit } from './useUndoableCommit';
import { useWording } from './useWording';

const INCREMENTS: Record<ProgressUnit, number[]> = {
  pages: [5, 10, 25],
  chapters: [1, 2, 3],
  percent: [1, 5, 10],
};

export function LogForm({ book, onSaved }: { book: Book; onSaved(): void }): ReactNode {
  const { t } = useTranslation(['progress', 'common']);
  const wording = useWording();
  const { format } = wording;
  const formatProgress = useProgressText();
  const today = useToday();
  const commit = useUndoableCommit();
  const { plan, logs } = useBookRecords(book);
  const { total, current } = book.progress;

  const schema = createLogSchema(book, today, wording);
  const defaultValues: LogValues = {
    ...getScaleValues(book),
    value: current > 0 ? String(current) : '',
    date: null,
    isBaseline: false,
  };
  const form = useForm({ defaultValues, resolver: zodResolver(schema) });
  const { control, setValue, formState } = form;
  const values = { ...defaultValues, ...useWatch({ control }) };
  const { unit } = values;
  const input = schema.safeParse(values).data;

  const lastLog = listCurrentLogs(book, logs).at(-1);
  const isSuperseded = values.date !== null && hasLaterReading({ book, logs }, values.date);
  const isLower = input && input.value < current && !isSuperseded;
  const todayTarget = getPlanStatus(book, plan, today)?.todayMilestone?.targetValue ?? 0;

  async function save(build: BuildChanges, message: string): Promise<void> {
    if (await commit(build, message)) {
      onSaved();
    }
  }

  const submit = form.handleSubmit((log) => {
    const position = format.formatPosition(log.value, unit);
    return save(logProgress(book.id, log), t('log.saved', { position }));
  });

  const submitCorrection = form.handleSubmit(({ value }) => {
    const message = t('log.corrected', { position: format.formatPosition(value, unit) });
    return lastLog && save(correctLog(lastLog, { value, date: lastLog.date }), message);
  });

  function enterValue(value: number): void {
    const cappedValue = Math.min(value, parseWholeNumber(values.total) || value);
    setValue('value', String(cappedValue), { shouldValidate: formState.isSubmitted });
  }

  function getHint(): string | undefined {
    if (isSuperseded) {
      return t('log.backdated', { position: format.formatPosition(current, unit) });
    }
    const amount = format.formatAmount((input?.value ?? 0) - current, unit);
    const hasGain = input && input.value > current && !values.isBaseline;
    return hasGain ? t(lastLog ? 'log.gain' : 'log.firstGain', { amount }) : undefined;
  }

  return (
    <FormProvider {...form}>
      <BookHeading book={book} title={book.title} description={formatProgress(book.progress)} />
      {total === null && <ScaleFields book={book} />}
      <Column gap="sm">
        <FormField
          control={control}
          name="value"
          label={t(`log.value.${unit}`)}
          hint={getHint()}
          placeholder="0"
          keyboardType="number-pad"
          autoFocus={total !== null}
          selectTextOnFocus
          maxFontSizeMultiplier={1.25}
          onSubmitEditing={() => submit()}
          style={styles.value}
        />
        <ChipRow>
          {todayTarget > current && (
            <Chip
              label={t('log.todayTarget', { value: format.formatNumber(todayTarget) })}
              onPress={() => enterValue(todayTarget)}
            />
          )}
          {INCREMENTS[unit].map((amount) => (
            <Chip
              key={amount}
              label={t('log.increment', { amount })}
              onPress={() => enterValue((parseWholeNumber(values.value) || current) + amount)}
            />
          ))}
          {total !== null && <Chip label={t('log.end')} onPress={() => enterValue(total)} />}
        </ChipRow>
      </Column>
      {isLower && lastLog?.unit === unit && input.value <= lastLog.total && (
        <Banner
          message={t('log.lower', { position: format.formatPosition(current, unit) })}
          action={{ label: t('log.correctLast'), onPress: () => submitCorrection() }}
        />
      )}
      <ListGroup>
        <DateRow
          title={t('log.date')}
          date={values.date ?? today}
          maximumDate={today}
          onChange={(date) => setValue('date', date < today ? date : null)}
        />
        {!lastLog && (
          <SwitchRow
            title={t('log.baseline')}
            subtitle={t('log.baselineHint')}
            isOn={values.isBaseline}
            onChange={(isOn) => setValue('isBaseline', isOn)}
          />
        )}
      </ListGroup>
      <Button
        label={t('common:actions.save')}
        isPending={formState.isSubmitting}
        onPress={() => submit()}
      />
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  value: { fontFamily: typography.display.fontFamily, fontSize: typography.display.fontSize },
});
