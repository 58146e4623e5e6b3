import type { ReactNode } from 'react';

import { Row, StatTile } from '@/components';
import { useFormat } from '@/i18n/format';

export interface Count {
  label: string;
  count: number;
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
