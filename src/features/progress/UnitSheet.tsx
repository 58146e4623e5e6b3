import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Banner, Button, ListGroup, Sheet, type SheetControl, SwitchRow } from '@/components';
import { countSpareDays } from '@/domain/planning/schedule';
import { changeUnit, previewUnitChange } from '@/domain/progress/changeUnit';
import { applyScale } from '@/domain/progress/units';
import type { Book } from '@/domain/records';
import { usePlanText } from '@/features/planning/usePlanText';
import { useToday } from '@/runtime/hooks';

import { getScaleValues, parseScale, scaleSchema } from './formSchemas';
import { ScaleFields } from './ScaleFields';
import { useBookRecords } from './useBookRecords';
import { useProgressText } from './useProgressText';
import { useUndoableCommit } from './useUndoableCommit';
import { useWording } from './useWording';

function UnitForm({ book, onSaved }: { book: Book; onSaved(): void }): ReactNode {
  const { t } = useTranslation(['progress', 'planning', 'common']);
  const wording = useWording();
  const formatProgress = useProgressText();
  const { formatSummary } = usePlanText();
  const today = useToday();
  const commit = useUndoableCommit();
  const records = useBookRecords(book);
  const [distribution, setDistribution] = useState(records.plan?.schedule?.distribution);

  const schema = scaleSchema.transform(
    (values, context) => parseScale(book, values, wording, context) ?? z.NEVER,
  );
  const defaultValues = getScaleValues(book);
  const form = useForm({ defaultValues, resolver: zodResolver(schema) });
  const scale = schema.safeParse(useWatch({ control: form.control })).data;
  const preview = scale && previewUnitChange(records, { ...scale, distribution }, today);
  const schedule = preview?.schedule;

  const submit = form.handleSubmit(async (change) => {
    const position = formatProgress(applyScale(book, records.logs, change).progress).toLowerCase();
    const build = changeUnit(book.id, { ...change, distribution });
    if (await commit(build, t('unit.saved', { position }))) {
      onSaved();
    }
  });

  return (
    <FormProvider {...form}>
      <ScaleFields book={book} converted={preview?.book.progress} />
      {schedule && <Banner message={t('unit.plan', { summary: formatSummary(schedule) })} />}
      {schedule?.mode === 'endDate' &&
        (distribution === 'even' || countSpareDays(schedule) > 0) && (
          <ListGroup>
            <SwitchRow
              title={t('planning:spreadEvenly')}
              subtitle={t('planning:spreadEvenlyHint')}
              isOn={distribution === 'even'}
              onChange={(isOn) => setDistribution(isOn ? 'even' : 'fixed')}
            />
          </ListGroup>
        )}
      <Button
        label={t('common:actions.save')}
        isPending={form.formState.isSubmitting}
        onPress={() => submit()}
      />
    </FormProvider>
  );
}

export function UnitSheet({ book, ...sheet }: SheetControl & { book: Book }): ReactNode {
  const { t } = useTranslation('progress');
  return (
    <Sheet {...sheet} title={t('unit.title')}>
      <UnitForm book={book} onSaved={sheet.onClose} />
    </Sheet>
  );
}
