import { io } from 'socket.io-client';

import { createEmitter } from './emitter';
import type { PushMessage, RealtimeServices, RoomEvent } from './realtime';

const MAX_RECONNECTION_DELAY_MS = 30_000;

type RoomListener = (event: RoomEvent) => void;

export interface SocketOptions {
  serverUrl: string;
  platform: 'android' | 'ios' | 'other';
}

/** Serves live events and push messages over one Socket.IO connection, while the app runs. */
export function createSocketServices({ serverUrl, platform }: SocketOptions): RealtimeServices {
  const socket = io(serverUrl, {
    autoConnect: false,
    forceNew: true,
    transports: ['websocket'],
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
  });
  const messages = createEmitter<PushMessage>();
  const listenersByRoom = new Map<string, Set<RoomListener>>();
  let pushToken: string | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  /** Sends nothing while disconnected: each connection starts by sending the current state. */
  function sendMessage(name: string, ...args: unknown[]): void {
    if (socket.connected) {
      socket.emit(name, ...args);
    }
  }

  function notifyRoom(room: string, event: RoomEvent): void {
    [...(listenersByRoom.get(room) ?? [])].forEach((listener) => listener(event));
  }

  function sendRegistration(): void {
    if (pushToken !== null) {
      // The messages sent before the registration are lost, so the device syncs after it.
      const requestSync = () => messages.emit({ type: 'sync' });
      sendMessage('register', { token: pushToken, platform }, requestSync);
    }
  }

  socket.on('connect', () => {
    sendRegistration();
    for (const room of listenersByRoom.keys()) {
      sendMessage('join', room, () => notifyRoom(room, { name: 'reconnect', payload: {} }));
    }
  });
  socket.on('connect_error', (error) => {
    // Socket.IO retries a lost connection, but not one that the server refused.
    if (error.message === 'unavailable') {
      retryTimer = setTimeout(() => socket.connect(), MAX_RECONNECTION_DELAY_MS);
    }
  });
  socket.on('disconnect', (reason) => {
    // The session was revoked. The sync is answered with the 401 that ends it on the device.
    if (reason === 'io server disconnect') {
      messages.emit({ type: 'sync' });
    }
  });
  socket.on('push', messages.emit);
  socket.on('roomEvent', ({ room, ...event }: RoomEvent & { room: string }) =>
    notifyRoom(room, event),
  );

  return {
    liveConnection: {
      connect(sessionToken) {
        socket.auth = { token: sessionToken };
        socket.connect();
      },
      disconnect() {
        clearTimeout(retryTimer);
        socket.disconnect();
      },
      joinRoom(room, listener) {
        const listeners = listenersByRoom.get(room) ?? new Set();
        listenersByRoom.set(room, listeners.add(listener));
        sendMessage('join', room);
        return () => {
          if (listeners.delete(listener) && listeners.size === 0) {
            listenersByRoom.delete(room);
            sendMessage('leave', room);
          }
        };
      },
    },
    pushGateway: {
      register(token) {
        pushToken = token;
        sendRegistration();
      },
      unregister() {
        pushToken = null;
        sendMessage('unregister');
      },
      onMessage: messages.subscribe,
    },
  };
}
