import type { ReactNode } from 'react';

import { Text } from './Text';

/** Renders nothing without a `message`. */
export function FieldError({ message }: { message: string | undefined }): ReactNode {
  return message ? (
    <Text variant="small" color="error" role="alert">
      {message}
    </Text>
  ) : null;
}
