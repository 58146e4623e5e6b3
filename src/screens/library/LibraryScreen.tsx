import type { ReactNode } from 'react';

export const LibraryScreen: () => ReactNode = () => null;
