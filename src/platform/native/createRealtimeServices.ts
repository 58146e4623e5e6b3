import type { RealtimeServices } from '../realtime';

export function createRealtimeServices(): RealtimeServices {
  return {};
}
