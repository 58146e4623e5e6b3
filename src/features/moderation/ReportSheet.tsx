import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  Button,
  Column,
  FieldError,
  FormField,
  OptionCard,
  Sheet,
  type SheetControl,
  Text,
} from '@/components';
import { useApiMutation } from '@/features/common/useApiMutation';
import { useApi } from '@/runtime/hooks';

const MAX_DETAILS_LENGTH = 1_000;
const REASONS = ['spam', 'abuse', 'inappropriate', 'incorrect', 'other'] as const;

const reportSchema = z.object({ reason: z.enum(REASONS), details: z.string() });

interface ReportTarget {
  targetType: 'review' | 'profile' | 'catalogBook' | 'club' | 'poll';
  targetId: string;
}

function ReportForm({ onSent, ...target }: ReportTarget & { onSent(): void }): ReactNode {
  const { t } = useTranslation('moderation');
  const api = useApi();

  const { control, handleSubmit } = useForm({
    resolver: zodResolver(reportSchema),
    defaultValues: { details: '' },
  });
  const reason = useController({ control, name: 'reason' });
  const report = useApiMutation(
    (values: z.infer<typeof reportSchema>) =>
      api.post('/api/v1/reports', { body: { ...target, ...values } }),
    { message: t('sent'), onSuccess: onSent },
  );

  return (
    <>
      <Text color="textMuted">{t('introduction')}</Text>
      <Column gap="sm" role="radiogroup">
        {REASONS.map((value) => (
          <OptionCard
            key={value}
            label={t(`reasons.${value}`)}
            isSelected={reason.field.value === value}
            onPress={() => reason.field.onChange(value)}
          />
        ))}
        <FieldError message={reason.fieldState.error && t('reasonRequired')} />
      </Column>
      <FormField
        control={control}
        name="details"
        label={t('details')}
        maxLength={MAX_DETAILS_LENGTH}
      />
      <Button
        label={t('send')}
        isPending={report.isPending}
        onPress={handleSubmit((values) => report.mutate(values))}
      />
    </>
  );
}

export function ReportSheet(props: SheetControl & ReportTarget): ReactNode {
  const { targetType, targetId, ...sheet } = props;
  const { t } = useTranslation('moderation');
  return (
    <Sheet {...sheet} title={t(`title.${targetType}`)}>
      <ReportForm targetType={targetType} targetId={targetId} onSent={sheet.onClose} />
    </Sheet>
  );
}
