import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ScrollContent } from '@/components';
import { countLabels } from '@/features/import/CountList';
import { ImportFrame } from '@/features/import/ImportFrame';
import { ReportHeading } from '@/features/import/ReportHeading';
import { SkipReasons } from '@/features/import/SkipReasons';
import { UndoImportButton } from '@/features/import/UndoImportButton';

import type { ReportState } from './useHighlightsImport';

export function HighlightsReport({
  state,
  onUndone,
}: {
  state: ReportState;
  onUndone(): void;
}): ReactNode {
  const { t } = useTranslation(['highlights', 'import']);
  const navigation = useNavigation();
  const { preview, saved } = state;
  const unsavedCount = preview.newCount - saved.annotations.length;
  const skippedCount = preview.skippedEntries.length + unsavedCount;
  const reasons = preview.skippedEntries.map((entry) => entry.reason);
  const counts = countLabels(reasons, (reason) => t(`reasons.${reason}`));
  if (unsavedCount > 0) {
    counts.push({ label: t('import:reasons.notReached'), count: unsavedCount });
  }
  const sentences = [
    saved.books.length > 0 && t('report.created', { count: saved.books.length }),
    skippedCount > 0 ? t('report.skipped', { count: skippedCount }) : t('import:report.allAdded'),
  ];

  return (
    <ImportFrame
      footer={
        <>
          <Button
            label={t('report.open')}
            onPress={() => navigation.dispatch(StackActions.popTo('Annotations'))}
          />
          <UndoImportButton imported={saved} onUndone={onUndone} />
        </>
      }
    >
      <ScrollContent>
        <ReportHeading
          outcome={saved.outcome}
          title={t('report.added', { count: saved.annotations.length })}
          message={sentences.filter(Boolean).join(' ')}
        />
        <SkipReasons counts={counts} />
      </ScrollContent>
    </ImportFrame>
  );
}
