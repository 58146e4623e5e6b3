import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components';
import type { BuildChanges } from '@/domain/changes';
import { useAccount } from '@/runtime/hooks';

interface CommitFeedback {
  /** Shown in a toast once the changes are stored. */
  message: string;
  /** The changes that the toast's Undo button commits. */
  undo?: BuildChanges;
}

type Commit = (build: BuildChanges, feedback?: CommitFeedback) => Promise<boolean>;

/** Commits changes and shows the outcome. Resolves to false when the write failed. */
export function useCommit(): Commit {
  const { t } = useTranslation();
  const { library } = useAccount();
  const showToast = useToast();

  return useCallback(
    async function commit(build: BuildChanges, feedback?: CommitFeedback): Promise<boolean> {
      try {
        await library.commit(build);
      } catch {
        showToast({ message: t('errors.saveFailed'), isError: true });
        return false;
      }
      if (feedback) {
        const { message, undo } = feedback;
        showToast({ message, onUndo: undo && (() => commit(undo)) });
      }
      return true;
    },
    [library, showToast, t],
  );
}
