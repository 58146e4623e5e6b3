import { useEffect } from 'react';

import { useRuntime } from '@/runtime/hooks';

import { startAlerts } from './startAlerts';

/** Starts alerts, unless the entry point has already started them for headless use. */
export function useAlertEffects(): void {
  const runtime = useRuntime();
  useEffect(() => startAlerts(runtime), [runtime]);
}
