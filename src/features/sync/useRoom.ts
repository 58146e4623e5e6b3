import { useEffect, useEffectEvent } from 'react';

import type { RoomEvent } from '@/platform/realtime';
import { useServices } from '@/runtime/hooks';

/**
 * Receives the events of `room` while mounted; null joins no room. Events are lost while the
 * device is disconnected, so `onEvent` also gets a `reconnect` event after each connection.
 */
export function useRoom(room: string | null, onEvent: (event: RoomEvent) => void): void {
  const { liveConnection } = useServices();
  const handleEvent = useEffectEvent(onEvent);
  useEffect(
    () =>
      room === null ? undefined : liveConnection.joinRoom(room, (event) => handleEvent(event)),
    [liveConnection, room],
  );
}
