import { createEmitter } from '@/platform/emitter';
import type { LiveConnection, PushGateway, PushMessage, RoomEvent } from '@/platform/realtime';

export interface FakePushGateway extends PushGateway {
  /** Every token that was registered, in order. */
  registeredTokens: string[];
  isRegistered: boolean;
  /** Delivers `message` as if the server had sent it. */
  fireMessage(message: PushMessage): void;
}

export interface FakeLiveConnection extends LiveConnection {
  /** Delivers an event to the listeners of `room`. */
  fireEvent(room: string, name: string, payload?: RoomEvent['payload']): void;
}

export interface FakeRealtimeServices {
  pushGateway: FakePushGateway;
  liveConnection: FakeLiveConnection;
}

/** Opens no socket. */
export function createFakeRealtimeServices(): FakeRealtimeServices {
  const messages = createEmitter<PushMessage>();
  const roomEvents = createEmitter<RoomEvent & { room: string }>();
  const pushGateway: FakePushGateway = {
    registeredTokens: [],
    isRegistered: false,
    register(token) {
      pushGateway.registeredTokens.push(token);
      pushGateway.isRegistered = true;
    },
    unregister: () => void (pushGateway.isRegistered = false),
    onMessage: messages.subscribe,
    fireMessage: messages.emit,
  };
  return {
    pushGateway,
    liveConnection: {
      connect() {},
      disconnect() {},
      joinRoom: (joinedRoom, listener) =>
        roomEvents.subscribe(({ room, ...event }) => room === joinedRoom && listener(event)),
      fireEvent: (room, name, payload = {}) => roomEvents.emit({ room, name, payload }),
    },
  };
}
