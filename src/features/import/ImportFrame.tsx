import { createContext, type ReactNode, useContext } from 'react';

import { BackHeader, Column, Screen, Text } from '@/components';

/** The title that every step of one import shows. */
export const ImportTitleContext = createContext('');

export function ImportFrame({
  footer,
  children,
}: {
  footer?: ReactNode;
  children: ReactNode;
}): ReactNode {
  const title = useContext(ImportTitleContext);
  return (
    <Screen header={<BackHeader title={title} />} footer={footer}>
      {children}
    </Screen>
  );
}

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
