import { type BuildChanges, putRecord } from '../changes';

export function setFavorite(annotationId: string, isFavorite: boolean): BuildChanges {
  return ({ annotations }) => {
    const annotation = annotations.get(annotationId);
    return annotation ? [putRecord('annotation', { ...annotation, isFavorite })] : [];
  };
}
