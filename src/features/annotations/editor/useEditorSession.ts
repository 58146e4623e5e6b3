import { useEffect, useState } from 'react';

import {
  type EditorSession,
  type EditorTarget,
  openEditorSession,
} from '@/domain/annotations/editorSession';
import { useDraftStore } from '@/features/annotations/useDraftStore';
import { useAccount, useServices } from '@/runtime/hooks';

/** Undefined until the drafts have been read, and null when the annotation has been deleted. */
export function useEditorSession(target: EditorTarget): EditorSession | null | undefined {
  const { bookId, annotationId, draftId, text } = target;
  const { createId } = useServices();
  const { library } = useAccount();
  const draftStore = useDraftStore();
  const [session, setSession] = useState<EditorSession | null>();

  useEffect(() => {
    async function openSession(): Promise<void> {
      // Unreadable drafts must not keep the reader from writing a new annotation.
      const drafts = await draftStore.load().catch(() => []);
      const sources = { drafts, annotations: library.store.getState().annotations, createId };
      setSession(openEditorSession({ bookId, annotationId, draftId, text }, sources));
    }
    void openSession();
  }, [bookId, annotationId, draftId, text, createId, library, draftStore]);

  return session;
}
