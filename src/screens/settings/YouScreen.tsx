import type { ReactNode } from 'react';

export const YouScreen: () => ReactNode = () => null;
