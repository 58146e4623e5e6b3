import type { ReactNode } from 'react';
import type { Book } from '@/domain/records';

export const BookReviewsTab: (props: { book: Book }) => ReactNode = () => null;
