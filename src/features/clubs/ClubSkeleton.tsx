import type { ReactNode } from 'react';

import { Card, Column, Row, Skeleton, SkeletonBlock } from '@/components';

export function ClubSkeleton(): ReactNode {
  return (
    <Skeleton>
      {[0, 1].map((index) => (
        <Card key={index}>
          <Row gap="lg">
            <SkeletonBlock width={64} height={96} />
            <Column fill gap="md">
              <SkeletonBlock width="40%" height={11} />
              <SkeletonBlock width="80%" height={20} />
              <SkeletonBlock width="55%" />
            </Column>
          </Row>
        </Card>
      ))}
    </Skeleton>
  );
}
