import type { ReactNode } from 'react';

export const SyncIndicator: () => ReactNode = () => null;
