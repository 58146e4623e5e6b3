import type { ReactNode } from 'react';

export const QuoteOfTheDayCard: () => ReactNode = () => null;
