import type { ReactNode } from 'react';

import { Column, Text } from '@/components';

export function StepHeading({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <Column gap="xs">
      <Text variant="display" role="heading">
        {title}
      </Text>
      <Text color="textMuted">{message}</Text>
    </Column>
  );
}
