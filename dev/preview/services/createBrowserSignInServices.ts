import type { FakeSignInServices } from '../../fakes/createFakeSignInServices';
import type { FakeCoreServices } from '../../fakes/createFakeCoreServices';

export const createBrowserSignInServices: (
  core: FakeCoreServices,
) => Partial<FakeSignInServices> = () => ({});
