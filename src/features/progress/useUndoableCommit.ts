import { useCallback } from 'react';

import type { BuildChanges } from '@/domain/changes';
import { withUndo } from '@/domain/progress/undo';
import { useCommit } from '@/features/common/useCommit';

type UndoableCommit = (build: BuildChanges, message: string) => Promise<boolean>;

/** Commits an edit of books, plans or logs, and shows `message` with an Undo button. */
export function useUndoableCommit(): UndoableCommit {
  const commit = useCommit();
  return useCallback(
    (build, message) => {
      const edit = withUndo(build);
      return commit(edit.build, { message, undo: edit.undo });
    },
    [commit],
  );
}
