import { useTranslation } from 'react-i18next';

import { removeRecord, restoreRecord } from '@/domain/changes';
import { useCommit } from '@/features/common/useCommit';

import { useDraftStore } from './useDraftStore';

/** Returns a function that deletes an annotation and offers undo. It resolves to its success. */
export function useDeleteAnnotation(): (annotationId: string) => Promise<boolean> {
  const { t } = useTranslation('annotations');
  const commit = useCommit();
  const draftStore = useDraftStore();
  return async (annotationId) => {
    const isDeleted = await commit(() => [removeRecord('annotation', annotationId)], {
      message: t('deleted'),
      undo: () => [restoreRecord('annotation', annotationId)],
    });
    if (isDeleted) {
      await draftStore.remove(annotationId).catch(() => undefined);
    }
    return isDeleted;
  };
}
