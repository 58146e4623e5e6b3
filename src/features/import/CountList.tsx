import type { ReactNode } from 'react';

import { ListGroup, ListRow } from '@/components';
import type { Count } from '@/features/common/CountTiles';
import { useFormat } from '@/i18n/format';

/** Counts how often each label occurs, in order of first occurrence. */
export function countLabels<Key>(keys: readonly Key[], getLabel: (key: Key) => string): Count[] {
  const counts = new Map<Key, number>();
  keys.forEach((key) => counts.set(key, (counts.get(key) ?? 0) + 1));
  return Array.from(counts, ([key, count]) => ({ label: getLabel(key), count }));
}

export function CountList({ counts }: { counts: readonly Count[] }): ReactNode {
  const format = useFormat();
  return (
    <ListGroup>
      {counts.map(({ label, count }) => (
        <ListRow key={label} title={label} value={format.formatNumber(count)} />
      ))}
    </ListGroup>
  );
}
