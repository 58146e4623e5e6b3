import type { ReactNode } from 'react';

import { Card, Column, Row, Skeleton, SkeletonBlock } from '@/components';
import { radii } from '@/theme';

/** The shape of a few updates or reviews. */
export function CardListSkeleton(): ReactNode {
  return (
    <Skeleton>
      {[0, 1, 2].map((index) => (
        <Card key={index}>
          <Row gap="md">
            <SkeletonBlock width={38} height={38} radius={radii.full} />
            <Column fill gap="sm">
              <SkeletonBlock width="45%" />
              <SkeletonBlock width="30%" height={11} />
            </Column>
          </Row>
          <SkeletonBlock height={84} radius={radii.field} />
        </Card>
      ))}
    </Skeleton>
  );
}
