import type { Unsubscribe } from './core';

export type PushMessage =
  | { type: 'sync' }
  | {
      type: 'clubPoll' | 'clubEvent' | 'clubDates';
      clubId: string;
      clubName: string;
      title: string;
      pollId?: string;
    };

export interface PushGateway {
  /** Asks for push messages. `token` identifies this device. */
  register(token: string): void;
  unregister(): void;
  onMessage(handler: (message: PushMessage) => void): Unsubscribe;
}

export interface RoomEvent {
  /** Every room also has `reconnect`, when events may have been missed, and `removed`. */
  name: string;
  payload: Record<string, unknown>;
}

/** The session's socket. It reconnects by itself and delivers each event at most once. */
export interface LiveConnection {
  connect(sessionToken: string): void;
  disconnect(): void;
  /** Receives the events of a room such as `poll:<id>`, if the server allows it. */
  joinRoom(room: string, listener: (event: RoomEvent) => void): Unsubscribe;
}

export interface RealtimeServices {
  liveConnection: LiveConnection;
  pushGateway: PushGateway;
}
