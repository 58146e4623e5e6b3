import type { ReactNode } from 'react';

import { Card, Column, Row, Text } from '@/components';
import { createStyles, radii } from '@/theme';

/** Numbered steps for getting a file out of another app. */
export function Instructions({ steps }: { steps: readonly string[] }): ReactNode {
  const styles = useStyles();
  return (
    <Card>
      {steps.map((step, index) => (
        <Row key={step} gap="md" align="flex-start">
          <Text variant="bodyStrong" color="accent" align="center" style={styles.number}>
            {index + 1}
          </Text>
          <Column fill>
            <Text>{step}</Text>
          </Column>
        </Row>
      ))}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  number: {
    minWidth: 24,
    borderRadius: radii.small,
    overflow: 'hidden',
    backgroundColor: colors.accentTint,
  },
}));
