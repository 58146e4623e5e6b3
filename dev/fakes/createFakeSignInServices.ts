import type { SignInServices } from '@/platform/signIn';

import type { FakeCoreServices } from './createFakeCoreServices';

export type FakeSignInServices = SignInServices;

export const createFakeSignInServices: (core: FakeCoreServices) => FakeSignInServices = () => ({});
