import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { Button, Column, FormField, ListGroup } from '@/components';
import type { BuildChanges } from '@/domain/changes';
import { correctLog, retractLog } from '@/domain/progress/logProgress';
import type { ProgressLog } from '@/domain/records';
import { DateRow } from '@/features/common/PickerRow';
import { useToday } from '@/runtime/hooks';

import { parseBoundedField } from './formSchemas';
import { useUndoableCommit } from './useUndoableCommit';
import { useWording } from './useWording';

export function CorrectionForm({ log, onDone }: { log: ProgressLog; onDone(): void }): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const today = useToday();
  const commit = useUndoableCommit();

  const schema = z
    .object({ value: z.string(), date: z.iso.date() })
    .transform((values, context) => {
      const bounds = { min: 0, max: log.total };
      const value = parseBoundedField('value', values.value, bounds, wording, context);
      return value === null ? z.NEVER : { value, date: values.date };
    });
  const { control, setValue, handleSubmit, formState } = useForm({
    defaultValues: { value: String(log.value), date: log.date },
    resolver: zodResolver(schema),
  });
  const date = useWatch({ control, name: 'date' });

  async function save(build: BuildChanges, message: string): Promise<void> {
    if (await commit(build, message)) {
      onDone();
    }
  }

  const submit = handleSubmit((correction) => {
    const position = format.formatPosition(correction.value, log.unit);
    return save(correctLog(log, correction), t('log.corrected', { position }));
  });

  return (
    <>
      <FormField
        control={control}
        name="value"
        label={t(`log.value.${log.unit}`)}
        keyboardType="number-pad"
        selectTextOnFocus
      />
      {log.kind === 'reading' && (
        <ListGroup>
          <DateRow
            title={t('log.date')}
            date={date}
            maximumDate={today}
            onChange={(picked) => setValue('date', picked < today ? picked : today)}
          />
        </ListGroup>
      )}
      <Column gap="sm">
        <Button
          label={t('history.saveCorrection')}
          isPending={formState.isSubmitting}
          onPress={() => submit()}
        />
        <Button
          variant="destructive"
          label={t('history.retract')}
          onPress={() => save(retractLog(log), t('history.retracted'))}
        />
      </Column>
    </>
  );
}
