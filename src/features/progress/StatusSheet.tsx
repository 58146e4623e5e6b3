import type { ReactNode } from 'react';
import type { Book } from '@/domain/records';
import type { SheetControl } from '@/components';

export const StatusSheet: (props: SheetControl & { book: Book }) => ReactNode = () => null;
