import { useEffect, useState } from 'react';

import type { PermissionStatus } from '@/platform/core';
import { useRuntime } from '@/runtime/hooks';

import { getAlertScheduler } from './startAlerts';

export interface NotificationPermission {
  /** Null until the first check has answered. */
  status: PermissionStatus | null;
  /** Shows the system's prompt if it is still allowed, then schedules what was held back. */
  request(): Promise<PermissionStatus>;
}

export function useNotificationPermission(): NotificationPermission {
  const runtime = useRuntime();
  const { permissions, lifecycle } = runtime.services;
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    async function check(): Promise<void> {
      const checked = await permissions.check('notifications');
      // Android reports a refusal only in answer to a request, so a later check must not hide it.
      setStatus((known) => (known === 'denied' && checked === 'undetermined' ? known : checked));
    }
    void check();
    return lifecycle.subscribe((isForeground) => isForeground && void check());
  }, [permissions, lifecycle]);

  return {
    status,
    async request() {
      const result = await permissions.request('notifications');
      setStatus(result);
      void getAlertScheduler(runtime).refresh();
      return result;
    },
  };
}
