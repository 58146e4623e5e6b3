import type { ReactNode } from 'react';
import type { Book } from '@/domain/records';

export const BookPlanTab: (props: { book: Book }) => ReactNode = () => null;
