import { useTranslation } from 'react-i18next';

import type { Progress } from '@/domain/records';
import { useFormat } from '@/i18n/format';

/** Returns a formatter of "Page 40 of 300", "Chapter 3 of 24" or "45% read". */
export function useProgressText(): (progress: Progress) => string {
  const { t } = useTranslation('progress');
  const { formatNumber } = useFormat();
  return ({ unit, total, current }) =>
    total === null
      ? t('position.unknown')
      : t(`position.${unit}`, { current: formatNumber(current), total: formatNumber(total) });
}
