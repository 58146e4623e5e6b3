import type { ReactNode } from 'react';

export const PollList: () => ReactNode = () => null;
