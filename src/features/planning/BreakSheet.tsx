import type { ReactNode } from 'react';
import type { SheetControl } from '@/components';

export const BreakSheet: (props: SheetControl & { bookId?: string }) => ReactNode = () => null;
