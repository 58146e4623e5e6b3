import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, useConfirm, useToast } from '@/components';
import { type ImportedRecords, undoImport } from '@/domain/import/undoImport';
import { useCommit } from '@/features/common/useCommit';
import { useAccount } from '@/runtime/hooks';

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

  async function confirmUndo(): Promise<void> {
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
        onPress={confirmUndo}
      />
    )
  );
}
