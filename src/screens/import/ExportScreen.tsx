import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportOptions } from '@/features/export/ExportOptions';
import { RestorePreview, RestoreReport } from '@/features/export/RestoreSteps';
import { useRestore } from '@/features/export/useRestore';
import { JobSteps } from '@/features/import/JobSteps';

export function ExportScreen(): ReactNode {
  const { t } = useTranslation('export');
  const { job, step, chooseFile, restoreBackup, close } = useRestore();
  return (
    <JobSteps title={t('title')} job={job} onChooseFile={chooseFile}>
      {step.name === 'idle' && <ExportOptions onRestore={chooseFile} />}
      {step.name === 'preview' && (
        <RestorePreview
          state={step}
          onChooseFile={chooseFile}
          onSubmit={() => restoreBackup(step.backup)}
          onClose={close}
        />
      )}
      {step.name === 'report' && <RestoreReport saved={step.saved} onClose={close} />}
    </JobSteps>
  );
}
