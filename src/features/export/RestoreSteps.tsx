import ImageOff from 'lucide-react-native/icons/image-off';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, ScrollContent } from '@/components';
import type { TypedRecord } from '@/domain/changes';
import { getLocalDate } from '@/domain/dates';
import type { Count } from '@/features/common/CountTiles';
import { countLabels, CountList } from '@/features/import/CountList';
import { FileCard } from '@/features/import/FileCard';
import { ImportFrame } from '@/features/import/ImportFrame';
import { ReportHeading } from '@/features/import/ReportHeading';
import { StepHeading } from '@/features/import/StepHeading';
import type { SaveResult } from '@/features/import/useSaveRecords';
import { useFormat } from '@/i18n/format';

import type { RestorePreviewState } from './useRestore';

function useRecordCounts(records: readonly TypedRecord[]): Count[] {
  const { t } = useTranslation('export');
  const types = records.map((record) => record.type);
  return countLabels(types, (type) => t(`restore.types.${type}`));
}

interface RestorePreviewProps {
  state: RestorePreviewState;
  onChooseFile(): unknown;
  onSubmit(): unknown;
  onClose(): void;
}

export function RestorePreview({
  state,
  onChooseFile,
  onSubmit,
  onClose,
}: RestorePreviewProps): ReactNode {
  const { t } = useTranslation(['export', 'common']);
  const format = useFormat();
  const { records, existingBookCount, omittedMediaCount } = state.plan;
  const recordCounts = useRecordCounts(records);
  const existingCounts =
    existingBookCount > 0 ? [{ label: t('restore.existingBooks'), count: existingBookCount }] : [];
  const date = format.formatDate(getLocalDate(new Date(state.backup.exportedAt)), 'withYear');
  const hasRecords = records.length > 0;

  return (
    <ImportFrame
      footer={
        hasRecords ? (
          <Button label={t('restore.submit')} onPress={onSubmit} />
        ) : (
          <Button label={t('common:actions.done')} onPress={onClose} />
        )
      }
    >
      <ScrollContent>
        <FileCard
          title={t('restore.file', { date })}
          subtitle={state.fileName}
          onChange={onChooseFile}
        />
        <StepHeading
          title={hasRecords ? t('restore.heading') : t('restore.nothingNew')}
          message={hasRecords ? t('restore.message') : t('restore.nothingNewMessage')}
        />
        <CountList counts={[...recordCounts, ...existingCounts]} />
        {hasRecords && <Banner icon={Lock} message={t('restore.privacy')} />}
        {omittedMediaCount > 0 && (
          <Banner
            tone="warning"
            icon={ImageOff}
            message={t('restore.omittedMedia', { count: omittedMediaCount })}
          />
        )}
      </ScrollContent>
    </ImportFrame>
  );
}

export function RestoreReport({
  saved,
  onClose,
}: {
  saved: SaveResult;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation(['export', 'common']);
  const counts = useRecordCounts(saved.records);
  return (
    <ImportFrame footer={<Button label={t('common:actions.done')} onPress={onClose} />}>
      <ScrollContent>
        <ReportHeading
          outcome={saved.outcome}
          title={saved.outcome === 'complete' ? t('restore.done') : t('restore.partlyDone')}
        />
        <CountList counts={counts} />
      </ScrollContent>
    </ImportFrame>
  );
}
