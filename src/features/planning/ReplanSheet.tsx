import type { ReactNode } from 'react';
import type { Book } from '@/domain/records';
import type { SheetControl } from '@/components';

export const ReplanSheet: (props: SheetControl & { book: Book }) => ReactNode = () => null;
