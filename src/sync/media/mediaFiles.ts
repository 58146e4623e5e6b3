import type { RequestParameters } from '@/api/types';
import type { AnnotationDraft } from '@/domain/annotations/draft';
import type { TypedRecord } from '@/domain/changes';

export type MediaPurpose = RequestParameters<'put', '/api/v1/uploads/{id}'>['query']['purpose'];

export type MediaKind = 'image' | 'audio';

export function getMediaKind(purpose: MediaPurpose): MediaKind {
  return purpose === 'recording' ? 'audio' : 'image';
}

/** The system's image loaders and audio players expect a file extension. */
export function getFileName(mediaId: string, kind: MediaKind): string {
  return `${mediaId}.${kind === 'audio' ? 'm4a' : 'jpg'}`;
}

export function getMediaId(fileName: string): string {
  return fileName.replace(/\.\w+$/, '');
}

function listRecordMediaIds(typed: TypedRecord): (string | null | undefined)[] {
  switch (typed.type) {
    case 'profile':
      return [typed.record.avatarMediaId];
    case 'book':
      return [typed.record.coverMediaId, typed.record.catalogSubmission?.coverMediaId];
    case 'annotation':
      return [typed.record.imageMediaId, typed.record.audioMediaId];
    default:
      return [];
  }
}

export function collectRecordMediaIds(records: Iterable<TypedRecord>): Set<string> {
  return new Set([...records].flatMap(listRecordMediaIds).filter((id) => typeof id === 'string'));
}

export function listDraftMediaIds(drafts: readonly AnnotationDraft[]): string[] {
  return drafts
    .flatMap(({ values }) => [values.imageMediaId, values.recording?.mediaId])
    .filter((id) => typeof id === 'string');
}
