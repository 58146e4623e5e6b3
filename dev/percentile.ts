/** Returns the nearest-rank percentile of `values`, or NaN when there are none. */
export function getPercentile(values: readonly number[], percent: number): number {
  const sorted = values.toSorted((left, right) => left - right);
  return sorted[Math.ceil((sorted.length * percent) / 100) - 1] ?? NaN;
}
