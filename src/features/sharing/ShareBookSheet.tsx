import type { ReactNode } from 'react';
import type { Book } from '@/domain/records';
import type { SheetControl } from '@/components';

export const ShareBookSheet: (props: SheetControl & { book: Book }) => ReactNode = () => null;
