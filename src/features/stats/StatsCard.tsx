import type { ReactNode } from 'react';

import { Card, Row, Text } from '@/components';

interface StatsCardProps {
  title: string;
  /** Shown beside the title, such as the value under the user's finger. */
  readout?: string;
  /** Says what the figures leave out. */
  note?: string | false;
  children?: ReactNode;
}

export function StatsCard({ title, readout, note, children }: StatsCardProps): ReactNode {
  return (
    <Card>
      <Row wrap justify="space-between">
        <Text variant="bodyStrong" role="heading">
          {title}
        </Text>
        {readout ? (
          <Text variant="label" color="accent" aria-live="polite">
            {readout}
          </Text>
        ) : null}
      </Row>
      {children}
      {note ? (
        <Text variant="small" color="textMuted">
          {note}
        </Text>
      ) : null}
    </Card>
  );
}
