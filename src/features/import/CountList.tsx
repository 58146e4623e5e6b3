import type { ReactNode } from 'react';

import { ListGroup, ListRow, Row, StatTile } from '@/components';
import { useFormat } from '@/i18n/format';

export interface Count {
  label: string;
  count: number;
}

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

export function CountTiles({ counts }: { counts: readonly Count[] }): ReactNode {
  const format = useFormat();
  return (
    <Row gap="sm" align="stretch">
      {counts.map(({ label, count }) => (
        <StatTile key={label} label={label} value={format.formatNumber(count)} />
      ))}
    </Row>
  );
}
