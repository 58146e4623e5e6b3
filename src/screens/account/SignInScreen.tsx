import type { ReactNode } from 'react';
import type { SessionEndReason } from '@/runtime/createSession';

export const SignInScreen: (props: { reason: SessionEndReason | null }) => ReactNode = () => null;
