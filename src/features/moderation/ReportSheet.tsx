import type { ReactNode } from 'react';
import type { SheetControl } from '@/components';

export const ReportSheet: (
  props: SheetControl & {
    targetType: 'review' | 'profile' | 'catalogBook' | 'club' | 'poll';
    targetId: string;
  },
) => ReactNode = () => null;
