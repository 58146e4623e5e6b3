import type { ReactNode } from 'react';

import { Column, Row, useIsLargeText } from '@/components';

interface CoverLayoutProps {
  cover: ReactNode;
  /** Stays at the end of the cover's row. */
  trailing?: ReactNode;
  align?: 'center' | 'flex-start';
  children: ReactNode;
}

/** Text beside a cover, or below it when the text is large. */
export function CoverLayout({
  cover,
  trailing,
  align = 'center',
  children,
}: CoverLayoutProps): ReactNode {
  const isStacked = useIsLargeText() && Boolean(cover);
  return (
    <Column gap="sm">
      <Row gap="md" align={align}>
        {cover}
        <Column fill gap="xs">
          {!isStacked && children}
        </Column>
        {trailing}
      </Row>
      {isStacked && <Column gap="xs">{children}</Column>}
    </Column>
  );
}
