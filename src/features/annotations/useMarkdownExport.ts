import { useTranslation } from 'react-i18next';

import { formatMarkdown } from '@/domain/annotations/markdown';
import { getLocalDate } from '@/domain/dates';
import type { Annotation } from '@/domain/records';
import { useErrorToast } from '@/features/common/useErrorMessage';
import { useAccount, useServices } from '@/runtime/hooks';

import { usePositionLabel } from './usePositionLabel';

/** Returns a function that offers annotations to the share sheet as one Markdown file. */
export function useMarkdownExport(): (annotations: readonly Annotation[]) => Promise<void> {
  const { t } = useTranslation('annotations');
  const { shareSheet } = useServices();
  const { library } = useAccount();
  const getPositionLabel = usePositionLabel();
  const showError = useErrorToast();

  function describeAnnotation(annotation: Annotation): string {
    return [
      t(`types.${annotation.type}`),
      getPositionLabel(annotation),
      annotation.isFavorite && t('favorite'),
      annotation.imageMediaId && t('photo'),
      annotation.audioMediaId && t('recording'),
      getLocalDate(new Date(annotation.createdAt)),
    ]
      .filter(Boolean)
      .join(' · ');
  }

  return (annotations) => {
    const text = formatMarkdown(annotations, library.store.getState().books, describeAnnotation);
    const file = { name: t('export.fileName'), mimeType: 'text/markdown', text };
    return shareSheet.shareTextFile(file).catch(showError);
  };
}
