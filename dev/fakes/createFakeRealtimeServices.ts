import type { RealtimeServices } from '@/platform/realtime';

import type { FakeCoreServices } from './createFakeCoreServices';

export type FakeRealtimeServices = RealtimeServices;

export const createFakeRealtimeServices: (
  core: FakeCoreServices,
) => FakeRealtimeServices = () => ({});
