import { useEffect, useEffectEvent, useRef } from 'react';

import type { AnnotationDraft } from '@/domain/annotations/draft';
import { useServices } from '@/runtime/hooks';

import { useDraftStore } from '../useDraftStore';

const SAVE_DELAY_MS = 400;

/** After a failed write the input is still on screen, and Save reports its own failure. */
const ignoreFailure = () => undefined;

/**
 * Stores a changed draft after each pause in typing, and at once when an attachment changes or the
 * app leaves the foreground. `closeDraft` removes it permanently, after a save or a discard.
 */
export function useDraftPersistence(
  draft: AnnotationDraft,
  hasChanges: boolean,
): { closeDraft(): Promise<void> } {
  const { lifecycle } = useServices();
  const draftStore = useDraftStore();
  const isClosed = useRef(false);

  const storeDraft = useEffectEvent(() => {
    if (hasChanges && !isClosed.current) {
      draftStore.save(draft).catch(ignoreFailure);
    }
  });

  useEffect(() => {
    const timer = setTimeout(() => storeDraft(), SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [draft.values]);

  // A recording can end in the background, where timers do not run.
  useEffect(() => storeDraft(), [draft.values.recording?.mediaId, draft.values.imageMediaId]);

  useEffect(() => lifecycle.subscribe((isForeground) => isForeground || storeDraft()), [lifecycle]);

  useEffect(() => {
    if (!hasChanges) {
      draftStore.remove(draft.id).catch(ignoreFailure);
    }
  }, [draftStore, draft.id, hasChanges]);

  return {
    closeDraft() {
      isClosed.current = true;
      return draftStore.remove(draft.id).catch(ignoreFailure);
    },
  };
}
