import type { ReactNode } from 'react';

export const CatchUpCard: () => ReactNode = () => null;
