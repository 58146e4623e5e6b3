import type { ReactNode } from 'react';

export const CommunityRating: (props: { catalogBookId: string | null }) => ReactNode = () => null;
