import { useEffect, useState } from 'react';

import { useServices } from '@/runtime/hooks';

const TICK_MS = 60_000;

/** The current time, to the minute. */
export function useNow(): Date {
  const { clock } = useServices();
  const [now, setNow] = useState(clock.getNow);
  useEffect(() => {
    const update = () => setNow(clock.getNow());
    const interval = setInterval(update, TICK_MS);
    const unsubscribe = clock.subscribe(update);
    return () => {
      clearInterval(interval);
      unsubscribe();
    };
  }, [clock]);
  return now;
}
