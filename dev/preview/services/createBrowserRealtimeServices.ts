import type { FakeRealtimeServices } from '../../fakes/createFakeRealtimeServices';
import type { FakeCoreServices } from '../../fakes/createFakeCoreServices';

export const createBrowserRealtimeServices: (
  core: FakeCoreServices,
) => Partial<FakeRealtimeServices> = () => ({});
