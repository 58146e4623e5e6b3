import type { ReactNode } from 'react';

import { Text } from '@/components';

/** The error of a field that is not a text input. */
export function FieldError({ message }: { message: string | undefined }): ReactNode {
  return message ? (
    <Text variant="small" color="error" role="alert">
      {message}
    </Text>
  ) : null;
}
