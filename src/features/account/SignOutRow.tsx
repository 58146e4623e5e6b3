import type { ReactNode } from 'react';

export const SignOutRow: () => ReactNode = () => null;
