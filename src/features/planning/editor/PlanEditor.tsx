import { zodResolver } from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useMemo, useState } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BackHeader, Banner, Button, IconButton, Screen, ScrollContent } from '@/components';
import type { BuildChanges } from '@/domain/changes';
import { getReaderExclusions } from '@/domain/planning/exclusions';
import { removePlan } from '@/domain/planning/replan';
import { savePlan } from '@/domain/planning/savePlan';
import { computeSchedule } from '@/domain/planning/schedule';
import type { Book } from '@/domain/records';
import { useDiscardGuard } from '@/features/common/useDiscardGuard';
import { useBookRecords } from '@/features/progress/useBookRecords';
import { useUndoableCommit } from '@/features/progress/useUndoableCommit';
import { useWording } from '@/features/progress/useWording';
import { useLibrary, useToday } from '@/runtime/hooks';

import { GoalFields } from './GoalFields';
import { LengthFields } from './LengthFields';
import {
  createPlanSchema,
  getPlanValues,
  getStartDate,
  type PlanValues,
  type SuggestedDates,
} from './planForm';
import { PlanPreview } from './PlanPreview';
import { WeekdayPicker } from './WeekdayPicker';

interface PlanEditorProps {
  book: Book;
  suggestedDates: SuggestedDates;
  onDone(): void;
}

export function PlanEditor({ book, suggestedDates, onDone }: PlanEditorProps): ReactNode {
  const { t } = useTranslation('planning');
  const wording = useWording();
  const today = useToday();
  const commit = useUndoableCommit();
  const records = useBookRecords(book);
  const plans = useLibrary((data) => data.plans);
  const [isEditing] = useState(Boolean(records.plan?.schedule));
  const [defaultValues] = useState(() =>
    getPlanValues(records, today, suggestedDates, getReaderExclusions(plans, book.id)),
  );

  const schema = useMemo(
    () => createPlanSchema(records, today, wording),
    [records, today, wording],
  );
  const form = useForm({ defaultValues, mode: 'onChange', resolver: zodResolver(schema) });
  const values = useWatch({ control: form.control }) as PlanValues;
  const input = useMemo(() => schema.safeParse(values).data, [schema, values]);
  const result = useMemo(() => input && computeSchedule(input), [input]);
  const { allowLeaving } = useDiscardGuard(form.formState.isDirty);

  async function saveAndLeave(build: BuildChanges, message: string): Promise<void> {
    if (await commit(build, message)) {
      allowLeaving();
      onDone();
    }
  }

  const submit = form.handleSubmit(
    (validInput) =>
      result?.schedule && saveAndLeave(savePlan(book.id, validInput), t('editor.saved')),
  );

  const removeButton = isEditing && (
    <IconButton
      icon={Trash}
      label={t('editor.remove')}
      onPress={() => saveAndLeave(removePlan(book.id), t('editor.removed'))}
    />
  );

  return (
    <FormProvider {...form}>
      <Screen
        header={
          <BackHeader
            title={t(isEditing ? 'editor.editTitle' : 'editor.title')}
            actions={removeButton}
          />
        }
        footer={
          <>
            {result?.error && <Banner tone="error" message={t(`errors.${result.error}`)} />}
            <Button
              label={t('editor.save')}
              disabled={result?.error !== undefined}
              isPending={form.formState.isSubmitting}
              onPress={() => submit()}
            />
          </>
        }
      >
        <ScrollContent keyboardDismissMode="on-drag">
          <LengthFields records={records} input={input} />
          <GoalFields
            startDate={getStartDate(values, records, today)}
            schedule={result?.schedule}
          />
          <WeekdayPicker />
          {result?.schedule && <PlanPreview book={book} schedule={result.schedule} />}
        </ScrollContent>
      </Screen>
    </FormProvider>
  );
}
