import type { CaptureServices } from '@/platform/capture';

import type { FakeCoreServices } from './createFakeCoreServices';

export type FakeCaptureServices = CaptureServices;

export const createFakeCaptureServices: (
  core: FakeCoreServices,
) => FakeCaptureServices = () => ({});
