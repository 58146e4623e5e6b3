import type { ReactNode } from 'react';

export const ClubList: () => ReactNode = () => null;
