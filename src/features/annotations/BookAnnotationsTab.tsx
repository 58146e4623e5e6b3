import type { ReactNode } from 'react';
import type { Book } from '@/domain/records';

export const BookAnnotationsTab: (props: { book: Book }) => ReactNode = () => null;
