import type { ReactNode } from 'react';

export const FollowSummary: () => ReactNode = () => null;
