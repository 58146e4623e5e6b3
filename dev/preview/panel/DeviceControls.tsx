import { type ReactNode, useEffect, useState, useSyncExternalStore } from 'react';

import type { Permission, PermissionStatus } from '@/platform/core';

import type { SharedItem } from '../../fakes/device';

const HOUR_MS = 60 * 60 * 1000;
const CLOCK_STEPS = { '+1 hour': HOUR_MS, '+1 day': 24 * HOUR_MS, '+1 week': 7 * 24 * HOUR_MS };
const PERMISSIONS: Permission[] = ['camera', 'microphone', 'notifications'];

function SharedItemLink({ item }: { item: SharedItem }): ReactNode {
  if ('text' in item) {
    const href = `data:${item.mimeType};charset=utf-8,${encodeURIComponent(item.text)}`;
    return (
      <a href={href} download={item.name}>
        {item.name}
      </a>
    );
  }
  return 'url' in item ? (
    <a href={item.url} target="_blank">
      {item.url}
    </a>
  ) : (
    <img src={item.uri} alt="Shared image" width={160} />
  );
}

export function DeviceControls({ services }: Window['pacemark']): ReactNode {
  const { clock, connectivity, permissions, shareSheet, links } = services;
  const isOnline = useSyncExternalStore(connectivity.subscribe, connectivity.isOnline);
  const [now, setNow] = useState(clock.getNow);
  const [sharedItem, setSharedItem] = useState<SharedItem>();
  useEffect(() => shareSheet.onShare(setSharedItem), [shareSheet]);
  useEffect(() => clock.subscribe(() => setNow(clock.getNow())), [clock]);

  const setPermission = (permission: Permission, status: string) =>
    Object.assign(permissions.statuses, { [permission]: status as PermissionStatus });

  return (
    <>
      <section>
        <h2>Device</h2>
        <label>
          <input
            type="checkbox"
            checked={!isOnline}
            onChange={() => connectivity.setOnline(!isOnline)}
          />
          Airplane mode
        </label>
        <form action={(form) => links.receive(String(form.get('url')))}>
          <input name="url" aria-label="Link" placeholder="pacemark://library" />{' '}
          <button>Open link</button>
        </form>
        <p>Clock: {now.toLocaleString()}</p>
        {Object.entries(CLOCK_STEPS).map(([label, stepMs]) => (
          <button key={label} onClick={() => clock.setNow(new Date(+clock.getNow() + stepMs))}>
            {label}
          </button>
        ))}
        <button onClick={() => clock.setNow(new Date())}>Reset</button>
        {PERMISSIONS.map((permission) => (
          <select
            key={permission}
            aria-label={permission}
            onChange={(event) => setPermission(permission, event.target.value)}
          >
            <option value="undetermined">{permission}: ask</option>
            <option value="granted">{permission}: granted</option>
            <option value="denied">{permission}: denied</option>
          </select>
        ))}
      </section>
      {sharedItem && (
        <section>
          <h2>Share sheet</h2>
          <p>
            <SharedItemLink item={sharedItem} />
          </p>
        </section>
      )}
    </>
  );
}
