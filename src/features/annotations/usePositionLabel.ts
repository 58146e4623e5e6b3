import { useTranslation } from 'react-i18next';

import type { Annotation } from '@/domain/records';

/** "Page 12", "Location 120-124", or null for an annotation with neither. */
export function usePositionLabel(): (annotation: Annotation) => string | null {
  const { t } = useTranslation('annotations');
  return ({ page, location }) => {
    if (page !== null) {
      return t('page', { page });
    }
    return location === null ? null : t('location', { location });
  };
}
