import { type BuildChanges, putRecord } from '../changes';
import type { Annotation, AnnotationType } from '../records';
import { hashText } from '../text';

export const ANNOTATION_TYPES: readonly AnnotationType[] = ['quote', 'note', 'theory', 'question'];

export interface Recording {
  mediaId: string;
  durationMs: number;
}

/** The fields of the editor. */
export interface AnnotationValues {
  bookId: string | null;
  type: AnnotationType;
  text: string;
  /** As typed. */
  page: string;
  isFavorite: boolean;
  imageMediaId: string | null;
  recording: Recording | null;
}

/** Unsaved input of the editor. It stays on the device. */
export interface AnnotationDraft {
  /** For the kind `edit`, the id of the annotation. */
  id: string;
  kind: 'new' | 'edit' | 'shared';
  values: AnnotationValues;
  /** The values before the first edit. */
  originalValues: AnnotationValues;
}

export function createEmptyValues(bookId: string | null): AnnotationValues {
  return {
    bookId,
    type: 'quote',
    text: '',
    page: '',
    isFavorite: false,
    imageMediaId: null,
    recording: null,
  };
}

export function getAnnotationValues(annotation: Annotation): AnnotationValues {
  const { bookId, type, text, page, isFavorite, imageMediaId, audioMediaId } = annotation;
  const recording = audioMediaId
    ? { mediaId: audioMediaId, durationMs: annotation.audioDurationMs ?? 0 }
    : null;
  return { bookId, type, text, page: String(page ?? ''), isFavorite, imageMediaId, recording };
}

/** The id derives from `text`, so a share that is delivered twice gives one draft. */
export function createSharedDraft(text: string): AnnotationDraft {
  return {
    id: `shared-${hashText(text)}`,
    kind: 'shared',
    values: { ...createEmptyValues(null), text: text.trim() },
    originalValues: createEmptyValues(null),
  };
}

export function hasContent({ text, imageMediaId, recording }: AnnotationValues): boolean {
  return text.trim() !== '' || imageMediaId !== null || recording !== null;
}

function getSource({ kind, values }: AnnotationDraft): Annotation['source'] {
  if (kind === 'shared') {
    return 'shared';
  }
  return values.imageMediaId ? 'camera' : values.recording ? 'voice' : 'typed';
}

function convertValues(values: AnnotationValues) {
  const page = values.page.trim();
  return {
    type: values.type,
    text: values.text.trim(),
    page: page === '' ? null : Number(page),
    isFavorite: values.isFavorite,
    imageMediaId: values.imageMediaId,
    audioMediaId: values.recording?.mediaId ?? null,
    audioDurationMs: values.recording?.durationMs ?? null,
  };
}

/**
 * Stores a validated draft. An edit writes only the fields that differ from `originalValues`,
 * which keeps what another device changed while the editor was open. If the
 * edited annotation has been deleted, the draft becomes a new one.
 */
export function saveDraft(draft: AnnotationDraft): BuildChanges {
  return ({ annotations }, { now, createId }) => {
    const { bookId } = draft.values;
    if (bookId === null) {
      throw new Error(`Draft ${draft.id} has no bookId.`);
    }
    const fields = convertValues(draft.values);
    const stored = annotations.get(draft.id);
    if (!stored) {
      const source = getSource(draft);
      const created = { id: createId(), bookId, location: null, source, createdAt: now };
      return [putRecord('annotation', { ...created, ...fields })];
    }
    const originalFields: Record<string, unknown> = convertValues(draft.originalValues);
    const edits = Object.entries(fields).filter(([name, value]) => value !== originalFields[name]);
    return [putRecord('annotation', { ...stored, ...Object.fromEntries(edits) })];
  };
}
