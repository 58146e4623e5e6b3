import type { ReactNode } from 'react';

export const AlertControls: (app: Window['pacemark']) => ReactNode = () => null;
