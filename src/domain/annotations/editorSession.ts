import type { Annotation } from '../records';
import {
  type AnnotationDraft,
  type AnnotationValues,
  createEmptyValues,
  createSharedDraft,
  getAnnotationValues,
} from './draft';

/** What the editor is opened for. Without any field it starts a new annotation. */
export interface EditorTarget {
  bookId?: string;
  annotationId?: string;
  draftId?: string;
  /** Text shared from another app. */
  text?: string;
}

export interface EditorSession {
  draft: AnnotationDraft;
  /** Whether `draft` holds input from an earlier visit. */
  isRestored: boolean;
}

interface EditorSources {
  drafts: readonly AnnotationDraft[];
  annotations: ReadonlyMap<string, Annotation>;
  createId(): string;
}

function createDraft(
  id: string,
  kind: AnnotationDraft['kind'],
  values: AnnotationValues,
): AnnotationDraft {
  return { id, kind, values, originalValues: values };
}

/** Resumes the draft that matches `target`, or starts one. Null for a deleted annotation. */
export function openEditorSession(
  { bookId, annotationId, draftId, text }: EditorTarget,
  { drafts, annotations, createId }: EditorSources,
): EditorSession | null {
  const findDraft = (id?: string) => drafts.find((draft) => draft.id === id);
  if (text !== undefined) {
    const shared = createSharedDraft(text);
    return { draft: findDraft(shared.id) ?? shared, isRestored: false };
  }

  const newDrafts = drafts.filter(
    ({ kind, values }) => kind !== 'edit' && (!bookId || values.bookId === bookId),
  );
  const id = draftId ?? annotationId;
  const stored = id === undefined ? newDrafts.at(-1) : findDraft(id);
  if (stored) {
    return { draft: stored, isRestored: true };
  }

  if (annotationId === undefined) {
    const draft = createDraft(createId(), 'new', createEmptyValues(bookId ?? null));
    return { draft, isRestored: false };
  }
  const annotation = annotations.get(annotationId);
  return annotation
    ? {
        draft: createDraft(annotationId, 'edit', getAnnotationValues(annotation)),
        isRestored: false,
      }
    : null;
}
