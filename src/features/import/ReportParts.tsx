import Check from 'lucide-react-native/icons/check';
import Pause from 'lucide-react-native/icons/pause';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Column, EmptyState, Section, useConfirm, useToast } from '@/components';
import { type ImportedRecords, undoImport } from '@/domain/import/undoImport';
import { useCommit } from '@/features/common/useCommit';
import { useAccount } from '@/runtime/hooks';

import { type Count, CountList } from './CountList';
import type { SaveOutcome } from './useSaveRecords';

export function ReportHeading(props: {
  outcome: SaveOutcome;
  title: string;
  message?: string;
}): ReactNode {
  const { outcome, title, message } = props;
  const { t } = useTranslation('import');
  const isComplete = outcome === 'complete';
  return (
    <Column>
      <EmptyState
        icon={isComplete ? Check : Pause}
        tone={isComplete ? 'success' : 'warning'}
        title={title}
        message={message}
      />
      {!isComplete && (
        <Banner
          tone={outcome === 'failed' ? 'error' : 'warning'}
          message={t(`report.${outcome}`)}
        />
      )}
    </Column>
  );
}

export function SkipReasons({ counts }: { counts: readonly Count[] }): ReactNode {
  const { t } = useTranslation('import');
  return (
    counts.length > 0 && (
      <Section title={t('report.reasons')}>
        <CountList counts={counts} />
      </Section>
    )
  );
}

export function UndoImportButton({
  imported,
  onUndone,
}: {
  imported: ImportedRecords;
  onUndone(): void;
}): ReactNode {
  const { t } = useTranslation('import');
  const { library } = useAccount();
  const confirm = useConfirm();
  const commit = useCommit();
  const showToast = useToast();
  const [isPending, setPending] = useState(false);

  async function undo(): Promise<void> {
    const question = {
      title: t('undo.title'),
      message: t('undo.message'),
      confirmLabel: t('undo.action'),
    };
    if (!(await confirm({ ...question, isDestructive: true }))) {
      return;
    }
    setPending(true);
    const isUndone = await commit((data) => undoImport(data, imported));
    setPending(false);
    if (isUndone) {
      const { books, annotations } = library.store.getState();
      const count =
        imported.books.filter(({ id }) => books.has(id)).length +
        imported.annotations.filter(({ id }) => annotations.has(id)).length;
      showToast({ message: count > 0 ? t('undo.keptSome', { count }) : t('undo.done') });
      onUndone();
    }
  }

  return (
    imported.books.length + imported.annotations.length > 0 && (
      <Button
        isCompact
        variant="quiet"
        label={t('undo.action')}
        isPending={isPending}
        onPress={undo}
      />
    )
  );
}
