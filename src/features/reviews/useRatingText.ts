import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n/format';

interface RatingText {
  /** "4.4" */
  formatAverage(average: number): string;
  /** "38 reviews" */
  formatReviewCount(count: number): string;
}

export function useRatingText(): RatingText {
  const { t } = useTranslation('reviews');
  const format = useFormat();
  return {
    formatAverage: (average) => format.formatNumber(Math.round(average * 10) / 10),
    formatReviewCount: (count) => t('count', { count }),
  };
}
