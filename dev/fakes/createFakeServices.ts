import { createFakeAlertServices, type FakeAlertServices } from './createFakeAlertServices';
import { createFakeCaptureServices, type FakeCaptureServices } from './createFakeCaptureServices';
import { createFakeCoreServices, type FakeCoreServices } from './createFakeCoreServices';
import {
  createFakeRealtimeServices,
  type FakeRealtimeServices,
} from './createFakeRealtimeServices';
import { createFakeSignInServices, type FakeSignInServices } from './createFakeSignInServices';

export type FakeServices = FakeCoreServices &
  FakeSignInServices &
  FakeCaptureServices &
  FakeAlertServices &
  FakeRealtimeServices;

/** In-memory services that need neither a device nor a browser. */
export function createFakeServices(overrides: Partial<FakeServices> = {}): FakeServices {
  const core = createFakeCoreServices(overrides);
  return {
    ...createFakeSignInServices(),
    ...createFakeCaptureServices(core),
    ...createFakeAlertServices(core),
    ...createFakeRealtimeServices(),
    ...core,
  };
}
