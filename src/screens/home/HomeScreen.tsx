import type { ReactNode } from 'react';

export const HomeScreen: () => ReactNode = () => null;
