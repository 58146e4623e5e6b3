import { type ReactNode, useSyncExternalStore } from 'react';

import { layoutWidget } from '@/features/widgets/layoutWidget';
import { WidgetNodeView } from '@/features/widgets/WidgetPreview';
import { colorsByScheme } from '@/theme';

const WIDGET_SIZE = { width: 328, height: 144 };

function NotificationControls({ services }: Window['pacemark']): ReactNode {
  const { notifications, clock } = services;
  const pending = useSyncExternalStore(notifications.subscribe, () => notifications.pending);
  const displayed = useSyncExternalStore(notifications.subscribe, () => notifications.displayed);
  const next = pending[0];
  return (
    <section>
      <h2>Notifications</h2>
      <p>
        {next
          ? `${pending.length} pending. Next: ${next.title}, ${new Date(next.fireAt).toLocaleString()}`
          : 'None pending. Turn alerts on in You, Alerts.'}
      </p>
      {next && <button onClick={() => clock.setNow(new Date(next.fireAt))}>Fire next alert</button>}
      {displayed.map(({ id, title, body, category }) => (
        <p key={id}>
          <strong>{title}</strong>
          <br />
          {body}
          <br />
          <button onClick={() => notifications.respond(id, 'open')}>Open</button>{' '}
          {category === 'milestone' && (
            <button onClick={() => notifications.respond(id, 'log')}>Log milestone</button>
          )}{' '}
          {(category === 'milestone' || category === 'date') && (
            <button onClick={() => notifications.respond(id, 'snooze')}>Snooze 1h</button>
          )}
        </p>
      ))}
    </section>
  );
}

function WidgetControls({ services, runtime }: Window['pacemark']): ReactNode {
  const { widgets, clock, links } = services;
  const snapshot = useSyncExternalStore(widgets.subscribe, () => widgets.snapshot);
  const minute = useSyncExternalStore(clock.subscribe, () => clock.getNow().setSeconds(0, 0));
  return (
    <section>
      <h2>Widgets</h2>
      {(['upcoming', 'quote'] as const).flatMap((kind) =>
        Object.entries(colorsByScheme).map(([scheme, colors]) => {
          const context = { ...WIDGET_SIZE, colors, now: new Date(minute), i18n: runtime.i18n };
          const { root, path } = layoutWidget(kind, snapshot, context);
          return (
            <div
              key={kind + scheme}
              style={{ borderRadius: 22, boxShadow: '0 0 0 1px #8884' }}
              onClick={() => path && links.receive(`pacemark://${path}`)}
            >
              <WidgetNodeView node={root} />
            </div>
          );
        }),
      )}
    </section>
  );
}

export function AlertControls(app: Window['pacemark']): ReactNode {
  return (
    <>
      <NotificationControls {...app} />
      <WidgetControls {...app} />
    </>
  );
}
