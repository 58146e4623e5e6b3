import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  Button,
  Column,
  FormField,
  OptionCard,
  Sheet,
  type SheetControl,
  Text,
  useToast,
} from '@/components';
import { useErrorToast } from '@/features/common/useErrorMessage';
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
  const showToast = useToast();
  const showError = useErrorToast();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(reportSchema),
    defaultValues: { details: '' },
  });
  const reason = useController({ control, name: 'reason' });
  const report = useMutation({
    mutationFn: (values: z.infer<typeof reportSchema>) =>
      api.post('/api/v1/reports', { body: { ...target, ...values } }),
    onSuccess() {
      onSent();
      showToast({ message: t('sent') });
    },
    onError: (error) => showError(error),
  });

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
        {reason.fieldState.error && (
          <Text variant="small" color="error" role="alert">
            {t('reasonRequired')}
          </Text>
        )}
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
