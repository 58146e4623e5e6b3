import type { ReactNode } from 'react';
import type { Book } from '@/domain/records';

export const BookActions: (props: { book: Book }) => ReactNode = () => null;
