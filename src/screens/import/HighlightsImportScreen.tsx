import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HighlightsIntro } from '@/features/highlights/HighlightsIntro';
import { HighlightsPreviewStep } from '@/features/highlights/HighlightsPreviewStep';
import { HighlightsReport } from '@/features/highlights/HighlightsReport';
import { useHighlightsImport } from '@/features/highlights/useHighlightsImport';
import { JobSteps } from '@/features/import/JobSteps';

export function HighlightsImportScreen(): ReactNode {
  const { t } = useTranslation('highlights');
  const { job, step, chooseFile, setTarget, saveClippings, restart } = useHighlightsImport();
  return (
    <JobSteps title={t('title')} job={job} onChooseFile={chooseFile}>
      {step.name === 'intro' && <HighlightsIntro onChooseFile={chooseFile} />}
      {step.name === 'preview' && (
        <HighlightsPreviewStep
          state={step}
          isUpdating={job.progress !== null}
          onChooseFile={chooseFile}
          onSetTarget={(bookKey, target) => setTarget(step, bookKey, target)}
          onSubmit={(newBookStatus) => saveClippings(step, newBookStatus)}
        />
      )}
      {step.name === 'report' && <HighlightsReport state={step} onUndone={restart} />}
    </JobSteps>
  );
}
