import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { CalendarItem } from '@/domain/calendar/items';
import { type ColorName, useTheme } from '@/theme';

const CIRCLE = 'M1.2 4a2.8 2.8 0 1 0 5.6 0a2.8 2.8 0 1 0 -5.6 0';

/** The markers differ in shape as well as in colour. */
const MARKERS = {
  due: { color: 'accent', path: CIRCLE, isFilled: true },
  done: { color: 'success', path: 'M0.9 4.2l2.1 2.2l4.1 -4.8', isFilled: false },
  missed: { color: 'textMuted', path: CIRCLE, isFilled: false },
  bookDate: { color: 'warning', path: 'M4 0l4 4l-4 4l-4 -4z', isFilled: true },
  club: { color: 'info', path: 'M1 1h6v6h-6z', isFilled: true },
} satisfies Record<string, { color: ColorName; path: string; isFilled: boolean }>;

export type MarkerKind = keyof typeof MARKERS;
export const MARKER_KINDS = Object.keys(MARKERS) as MarkerKind[];

function getMarkerKind(item: CalendarItem): MarkerKind {
  if (item.kind === 'milestone') {
    return item.milestone.state;
  }
  return item.kind === 'club' ? 'club' : 'bookDate';
}

export function listMarkerKinds(items: readonly CalendarItem[]): MarkerKind[] {
  const kinds = items.map(getMarkerKind);
  return MARKER_KINDS.filter((kind) => kinds.includes(kind));
}

export function Marker({ kind, color }: { kind: MarkerKind; color?: ColorName }): ReactNode {
  const { path, isFilled, color: defaultColor } = MARKERS[kind];
  const paint = useTheme().colors[color ?? defaultColor];
  return (
    <Svg width={8} height={8}>
      <Path
        d={path}
        fill={isFilled ? paint : 'none'}
        stroke={isFilled ? 'none' : paint}
        strokeWidth={kind === 'done' ? 1.7 : 1.2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
