import { createContext, type ReactNode, useContext } from 'react';

import { BackHeader, Screen } from '@/components';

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
