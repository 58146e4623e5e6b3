import type { ReactNode } from 'react';

import { Badge, Card, Column, Row, Text } from '@/components';

/** Numbered steps for getting a file out of another app. */
export function Instructions({ steps }: { steps: readonly string[] }): ReactNode {
  return (
    <Card>
      {steps.map((step, index) => (
        <Row key={step} gap="md" align="flex-start">
          <Badge tone="accent" label={String(index + 1)} />
          <Column fill>
            <Text>{step}</Text>
          </Column>
        </Row>
      ))}
    </Card>
  );
}
