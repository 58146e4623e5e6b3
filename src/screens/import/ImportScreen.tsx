import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components';
import type { SourceId } from '@/domain/import/sources';
import { useSheet } from '@/features/common/useSheet';
import { JobSteps } from '@/features/import/JobSteps';
import { ChangeFileSheet } from '@/features/import/library/ChangeFileSheet';
import { ColumnsStep } from '@/features/import/library/ColumnsStep';
import { DateOrderStep } from '@/features/import/library/DateOrderStep';
import { PreviewStep } from '@/features/import/library/PreviewStep';
import { ReportStep } from '@/features/import/library/ReportStep';
import { SourceStep } from '@/features/import/library/SourceStep';
import { TableCard } from '@/features/import/library/TableCard';
import { useLibraryImport } from '@/features/import/library/useLibraryImport';

export function ImportScreen(): ReactNode {
  const { t } = useTranslation('import');
  const flow = useLibraryImport();
  const { job, step } = flow;
  const changeSheet = useSheet();
  const [sourceId, setSourceId] = useState<SourceId | null>(null);
  const chooseFile = () => flow.chooseFile(sourceId);

  function renderRefusalAction(): ReactNode {
    if (job.refusal?.code === 'wrongSource') {
      const { detected } = job.refusal;
      const label = t('refused.readAs', { source: t(`sources.${detected}.name`) });
      return <Button label={label} onPress={() => flow.rereadFile(detected)} />;
    }
    const hasUnknownColumns =
      job.refusal?.code === 'notFromSource' || job.refusal?.code === 'noTitleColumn';
    return (
      hasUnknownColumns && (
        <Button label={t('refused.matchColumns')} onPress={() => flow.rereadFile('other')} />
      )
    );
  }

  function renderStep(): ReactNode {
    const fileCard = 'table' in step && <TableCard mapped={step} onChange={changeSheet.open} />;
    switch (step.name) {
      case 'source':
        return <SourceStep sourceId={sourceId} onSelect={setSourceId} onChooseFile={chooseFile} />;
      case 'columns':
        return (
          <ColumnsStep
            fileCard={fileCard}
            mapped={step}
            onChange={(columns) => flow.showStep({ ...step, columns })}
            onSubmit={() => flow.previewTable(step)}
          />
        );
      case 'dateOrder':
        return (
          <DateOrderStep
            fileCard={fileCard}
            example={step.example}
            onAnswer={(dateOrder) => flow.previewTable(step, { example: step.example, dateOrder })}
          />
        );
      case 'preview':
        return (
          <PreviewStep
            fileCard={fileCard}
            state={step}
            isUpdating={job.progress !== null}
            onMapShelves={(statuses) => flow.mapShelves(step, statuses)}
            onSubmit={(forcedRowNumbers) => flow.saveBooks(step, forcedRowNumbers)}
          />
        );
      case 'report':
        return (
          <ReportStep report={step.report} onUndone={() => flow.showStep({ name: 'source' })} />
        );
    }
  }

  return (
    <>
      <JobSteps
        title={t('title')}
        job={job}
        onChooseFile={chooseFile}
        refusalActions={renderRefusalAction()}
      >
        {renderStep()}
      </JobSteps>
      <ChangeFileSheet {...changeSheet.control} flow={flow} />
    </>
  );
}
