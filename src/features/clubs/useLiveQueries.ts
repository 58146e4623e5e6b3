import { type QueryKey, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useRoom } from '@/features/sync/useRoom';
import type { RoomEvent } from '@/platform/realtime';

/** Refetches the queries under a constant `queryKey` on each relevant event of `room`. */
export function useLiveQueries(
  room: string,
  queryKey: QueryKey,
  isRelevant: (event: RoomEvent) => boolean,
): void {
  const queryClient = useQueryClient();
  useRoom(room, (event) => isRelevant(event) && queryClient.invalidateQueries({ queryKey }));
  // No event arrives once the room is left, so the next visit must not trust the cache.
  useEffect(
    () => () => void queryClient.invalidateQueries({ queryKey, refetchType: 'none' }),
    [queryClient, queryKey],
  );
}
