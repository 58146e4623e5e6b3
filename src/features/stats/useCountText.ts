import { useFormat } from '@/i18n/format';

/** Returns the interpolation values of a plural string that shows a formatted count. */
export function useCountText(): (count: number) => { count: number; value: string } {
  const format = useFormat();
  return (count) => ({ count, value: format.formatNumber(count) });
}
