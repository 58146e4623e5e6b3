import type { ReactNode } from 'react';

import { Card, Skeleton, SkeletonBlock } from '@/components';
import { radii } from '@/theme';

export function PollSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Card>
        <SkeletonBlock width={52} height={24} radius={radii.full} />
        <SkeletonBlock width="80%" height={24} />
        {[0, 1, 2].map((index) => (
          <SkeletonBlock key={index} height={64} radius={radii.field} />
        ))}
      </Card>
    </Skeleton>
  );
}
