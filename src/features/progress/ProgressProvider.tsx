import { createContext, type ReactNode, useContext, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components';
import { isAwaitingFinish } from '@/domain/progress/changeStatus';
import { logMilestone } from '@/domain/progress/logProgress';
import type { CalendarDate } from '@/domain/records';
import { useFormat } from '@/i18n/format';
import { useAccount, useLibrary } from '@/runtime/hooks';

import { FinishForm } from './FinishForm';
import { LogForm } from './LogForm';
import { useUndoableCommit } from './useUndoableCommit';

export interface ProgressActions {
  openLogSheet(bookId: string): void;
  openFinishPrompt(bookId: string): void;
  /** Raises `current` to `targetValue`, with an undo toast and the finish prompt. */
  logMilestone(bookId: string, targetValue: number, readDate?: CalendarDate): Promise<void>;
}

const ProgressContext = createContext<ProgressActions | null>(null);

export function useProgressActions(): ProgressActions {
  const actions = useContext(ProgressContext);
  if (!actions) {
    throw new Error('useProgressActions requires a ProgressProvider.');
  }
  return actions;
}

interface SheetState {
  kind: 'log' | 'finish';
  bookId: string;
  /** True while the sheet closes itself, as opposed to being dismissed. */
  isDone: boolean;
}

/** Hosts the log sheet and the finish prompt, so that any screen can open them. */
export function ProgressProvider({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation('progress');
  const format = useFormat();
  const { store } = useAccount().library;
  const commit = useUndoableCommit();
  const [sheet, setSheet] = useState<SheetState | null>(null);
  const book = useLibrary((data) => sheet && data.books.get(sheet.bookId));

  const actions = useMemo<ProgressActions>(
    () => ({
      openLogSheet: (bookId) => setSheet({ kind: 'log', bookId, isDone: false }),
      openFinishPrompt: (bookId) => setSheet({ kind: 'finish', bookId, isDone: false }),
      async logMilestone(bookId, targetValue, readDate) {
        const progress = store.getState().books.get(bookId)?.progress;
        if (!progress || progress.current >= targetValue) {
          return;
        }
        const position = format.formatPosition(targetValue, progress.unit);
        await commit(logMilestone(bookId, targetValue, readDate), t('log.saved', { position }));
        const updatedBook = store.getState().books.get(bookId);
        if (updatedBook && isAwaitingFinish(updatedBook)) {
          setSheet({ kind: 'finish', bookId, isDone: false });
        }
      },
    }),
    [commit, format, store, t],
  );

  function handleClose(): void {
    if (sheet?.kind === 'log' && sheet.isDone && book && isAwaitingFinish(book)) {
      actions.openFinishPrompt(book.id);
    } else {
      setSheet(null);
    }
  }

  const close = () => setSheet((state) => state && { ...state, isDone: true });

  return (
    <ProgressContext value={actions}>
      {children}
      {sheet && book && (
        <Sheet
          key={sheet.kind + book.id}
          isOpen={!sheet.isDone && (sheet.kind === 'log' || isAwaitingFinish(book))}
          onClose={handleClose}
        >
          {sheet.kind === 'log' ? (
            <LogForm book={book} onSaved={close} />
          ) : (
            <FinishForm book={book} onDone={close} />
          )}
        </Sheet>
      )}
    </ProgressContext>
  );
}
