import type { Runtime } from '@/runtime/getRuntime';

import type { FakeServices } from '../fakes/createFakeServices';

declare global {
  interface Window {
    /** How the dev panel and the end-to-end tests reach the app in the phone frame. */
    pacemark: { services: FakeServices; runtime: Runtime };
  }
}
