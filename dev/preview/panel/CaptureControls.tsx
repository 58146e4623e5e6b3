import type { ReactNode } from 'react';

export const CaptureControls: (app: Window['pacemark']) => ReactNode = () => null;
