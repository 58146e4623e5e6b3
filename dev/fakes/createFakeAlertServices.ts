import type { AlertServices } from '@/platform/alerts';

import type { FakeCoreServices } from './createFakeCoreServices';

export type FakeAlertServices = AlertServices;

export const createFakeAlertServices: (core: FakeCoreServices) => FakeAlertServices = () => ({});
