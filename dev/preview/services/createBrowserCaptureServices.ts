import type { FakeCaptureServices } from '../../fakes/createFakeCaptureServices';
import type { FakeCoreServices } from '../../fakes/createFakeCoreServices';

export const createBrowserCaptureServices: (
  core: FakeCoreServices,
) => Partial<FakeCaptureServices> = () => ({});
