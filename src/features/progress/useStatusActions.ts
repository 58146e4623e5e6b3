import { useTranslation } from 'react-i18next';

import type { DisplayStatus } from '@/domain/library/status';
import { getPlanStatus } from '@/domain/planning/status';
import { changeStatus, readAgain } from '@/domain/progress/changeStatus';
import type { Book } from '@/domain/records';
import { useToday } from '@/runtime/hooks';

import { useBookRecords } from './useBookRecords';
import { useUndoableCommit } from './useUndoableCommit';

interface StatusActions {
  setStatus(status: DisplayStatus): Promise<boolean>;
  startNewRead(): Promise<boolean>;
  /** Resumes at once, or calls `openReplanSheet` when the plan no longer fits the book. */
  resumeBook(openReplanSheet: () => void): unknown;
}

export function useStatusActions(book: Book): StatusActions {
  const { t } = useTranslation('progress');
  const today = useToday();
  const commit = useUndoableCommit();
  const { plan } = useBookRecords(book);

  const setStatus = (status: DisplayStatus) =>
    commit(changeStatus(book.id, status), t(`status.changed.${status}`));

  return {
    setStatus,
    startNewRead: () => commit(readAgain(book.id), t('status.restarted')),
    resumeBook(openReplanSheet) {
      const status = getPlanStatus({ ...book, isPaused: false }, plan, today);
      const hasLengthChanged =
        plan?.schedule?.unit === book.progress.unit && plan.schedule.total !== book.progress.total;
      return status?.behindAmount || hasLengthChanged ? openReplanSheet() : setStatus('reading');
    },
  };
}
