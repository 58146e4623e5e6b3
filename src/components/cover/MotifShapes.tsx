import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import type { CoverMotif } from '@/theme';

export function MotifShapes({ motif, color }: { motif: CoverMotif; color: string }): ReactNode {
  return motif.shapes.map(({ path, strokeWidth, opacity }) => (
    <Path
      key={path}
      d={path}
      opacity={opacity}
      fill={strokeWidth ? 'none' : color}
      stroke={strokeWidth ? color : 'none'}
      strokeWidth={strokeWidth}
    />
  ));
}
