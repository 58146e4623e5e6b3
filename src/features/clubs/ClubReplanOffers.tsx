import type { ReactNode } from 'react';

export const ClubReplanOffers: () => ReactNode = () => null;
