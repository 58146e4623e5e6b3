import type { ReactNode } from 'react';
import type { Book } from '@/domain/records';

export const BookVisibilityRow: (props: { book: Book }) => ReactNode = () => null;
