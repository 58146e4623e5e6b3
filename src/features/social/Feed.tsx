import type { ReactNode } from 'react';

export const Feed: () => ReactNode = () => null;
