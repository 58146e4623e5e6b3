import FileClock from 'lucide-react-native/icons/file-clock';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, ProgressBar, ScrollContent, Text } from '@/components';
import { useFormat } from '@/i18n/format';

import { describeRefusal } from './describeRefusal';
import { ImportFrame, ImportTitleContext } from './ImportFrame';
import type { Job, JobProgress } from './useJob';

function ProgressStep({
  progress,
  onCancel,
}: {
  progress: JobProgress;
  onCancel(): void;
}): ReactNode {
  const { t } = useTranslation(['import', 'common']);
  const format = useFormat();
  const kind = progress.kind === 'saving' ? 'saving' : 'reading';
  const cancelLabel = kind === 'saving' ? t('job.stop') : t('common:actions.cancel');
  return (
    <ImportFrame footer={<Button variant="secondary" label={cancelLabel} onPress={onCancel} />}>
      <ScrollContent>
        <EmptyState icon={FileClock} title={t(`job.${kind}`)}>
          <ProgressBar fraction={progress.fraction} label={t(`job.${kind}`)} />
          <Text variant="caption" align="center">
            {format.formatAmount(Math.round(progress.fraction * 100), 'percent')}
          </Text>
          <Text color="textMuted" align="center">
            {t(`job.${kind}Hint`)}
          </Text>
        </EmptyState>
      </ScrollContent>
    </ImportFrame>
  );
}

interface JobStepsProps {
  title: string;
  job: Job;
  onChooseFile(): unknown;
  /** Additional buttons for a refused file. */
  refusalActions?: ReactNode;
  /** The current step, which is shown while no job needs the screen. */
  children: ReactNode;
}

/** Shows the progress or the refusal of `job` in place of the current step. */
export function JobSteps({
  title,
  job,
  onChooseFile,
  refusalActions,
  children,
}: JobStepsProps): ReactNode {
  const { t } = useTranslation(['import', 'common']);

  function renderStep(): ReactNode {
    if (job.progress && job.progress.kind !== 'updating') {
      return <ProgressStep progress={job.progress} onCancel={job.cancel} />;
    }
    if (!job.refusal) {
      return children;
    }
    return (
      <ImportFrame>
        <ScrollContent>
          <EmptyState
            icon={FileX}
            tone="warning"
            title={t('refused.title')}
            message={describeRefusal(job.refusal, t)}
          >
            {refusalActions}
            <Button
              variant={refusalActions ? 'secondary' : 'primary'}
              label={t('chooseAnotherFile')}
              onPress={onChooseFile}
            />
            <Button variant="quiet" label={t('common:actions.cancel')} onPress={job.clearRefusal} />
          </EmptyState>
        </ScrollContent>
      </ImportFrame>
    );
  }

  return <ImportTitleContext value={title}>{renderStep()}</ImportTitleContext>;
}
