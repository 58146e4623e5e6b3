import type { ReactNode } from 'react';
import type { AlertTarget } from '@/domain/records';

export const AlertButton: (props: { target: AlertTarget; title: string }) => ReactNode = () => null;
