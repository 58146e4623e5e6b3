/** The app's sync engine and socket against the real server. */
import { io } from 'socket.io-client';

import { putRecord } from '@/domain/changes';
import { createSocketServices } from '@/platform/createSocketServices';
import type { PushMessage, RoomEvent } from '@/platform/realtime';

import { waitUntil } from '../../dev/stack/network';
import { type Backend, startBackend } from '../../dev/stack/startBackend';
import { buildBook } from '../support/records';
import { type Device, openDevice, openDevicePair, syncInTurn } from '../support/sync/devices';
import { connectToBackend, type TestServer } from '../support/sync/servers';
import { runSimulation } from '../support/sync/simulation';

let backend: Backend;
let server: TestServer;
const cleanups: (() => void)[] = [];

beforeAll(async () => {
  backend = await startBackend();
  server = connectToBackend(backend);
}, 120_000);
afterEach(() => cleanups.splice(0).forEach((cleanUp) => cleanUp()));
afterAll(() => backend.stop());

/** Connects as the app does, and waits for the sync request that follows registration. */
async function connectSocket({ token, library }: Device, room?: string) {
  const socket = createSocketServices({ serverUrl: server.serverUrl, platform: 'android' });
  const messages: PushMessage[] = [];
  const events: RoomEvent[] = [];
  socket.pushGateway.onMessage((message) => messages.push(message));
  if (room) {
    socket.liveConnection.joinRoom(room, (event) => events.push(event));
  }
  socket.liveConnection.connect(token);
  socket.pushGateway.register(library.getMetadata().deviceId);
  cleanups.push(socket.liveConnection.disconnect);
  await waitUntil('the registration', () => messages.pop());
  if (room) {
    await waitUntil('the join', () => events.pop());
  }
  return { ...socket, messages, events };
}

/** Registers again. The answer follows every message that the server sent before it. */
async function flushSocket({ pushGateway, messages }: Awaited<ReturnType<typeof connectSocket>>) {
  await new Promise<void>((resolve) => {
    cleanups.push(pushGateway.onMessage(() => resolve()));
    pushGateway.register('flush');
  });
  messages.pop();
}

async function pushBook(device: Device) {
  await device.commit(putRecord('book', buildBook()));
  await syncInTurn(device);
}

async function createPoll({ api }: Device) {
  const poll = await api.post('/api/v1/polls', {
    body: {
      question: 'When do we meet?',
      closesAt: new Date(Date.now() + 3_600_000).toISOString(),
      options: ['Friday', 'Sunday'].map((label) => ({ kind: 'text' as const, label })),
    },
  });
  const path = { pollId: poll.id };
  const body = { optionId: poll.options[0]!.id };
  const castVote = () => api.put('/api/v1/polls/{pollId}/vote', { path, body });
  return { poll, path, castVote, room: `poll:${poll.id}` };
}

test.each([1, 2, 3])('three devices converge and lose nothing with seed %i', (seed) =>
  runSimulation(server, seed, 120),
);

describe('push messages', () => {
  test("tell the reader's other device to sync, and nobody else", async () => {
    const { phone, tablet } = await openDevicePair([], server);
    const tabletSocket = await connectSocket(tablet);
    const otherSockets = [
      await connectSocket(phone),
      await connectSocket(await openDevice(server)),
    ];

    await pushBook(phone);

    expect(await waitUntil('the message', () => tabletSocket.messages[0])).toEqual({
      type: 'sync',
    });
    await Promise.all(otherSockets.map(flushSocket));
    expect(otherSockets.flatMap(({ messages }) => messages)).toEqual([]);
  });

  test('stop once the device unregisters', async () => {
    const { phone, tablet } = await openDevicePair([], server);
    const socket = await connectSocket(tablet);
    socket.pushGateway.unregister();
    socket.liveConnection.disconnect();
    const script = `from realtime.models import PushToken
print(PushToken.objects.filter(user="${phone.userId}").count())`;

    const countTokens = () => backend.runPython(['manage.py', 'shell', '-v', '0', '-c', script]);

    await expect(
      waitUntil('no token', async () => Number(await countTokens()) === 0),
    ).resolves.toBe(true);
  });
});

describe('a socket', () => {
  function openRawSocket(auth: object) {
    const socket = io(server.serverUrl, { auth, forceNew: true, transports: ['websocket'] });
    cleanups.push(() => socket.disconnect());
    const waitForEvent = (name: string) => new Promise((resolve) => socket.once(name, resolve));
    return { socket, waitForEvent };
  }

  test.each([{}, { token: 'forged' }, { token: 7 }])(
    'is refused with the credentials %j',
    async (auth) => {
      const { socket, waitForEvent } = openRawSocket(auth);

      await waitForEvent('connect_error');

      expect([socket.connected, socket.active]).toEqual([false, false]);
    },
  );

  test.each(['/api/v1/auth/session', '/api/v1/account'] as const)(
    'is disconnected by DELETE %s',
    async (path) => {
      const { token, api } = await openDevice(server);
      const { waitForEvent } = openRawSocket({ token });
      await waitForEvent('connect');
      const reason = waitForEvent('disconnect');

      await api.delete(path);

      expect(await reason).toBe('io server disconnect');
    },
  );

  test('cannot join a room that is private, unknown or malformed', async () => {
    const { room } = await createPoll(await openDevice(server));
    const { socket } = openRawSocket({ token: (await openDevice(server)).token });
    const rooms = [room, 'poll:1', 'club:\0', 'session:1', '', null, {}];

    const answers = await Promise.all(rooms.map((name) => socket.emitWithAck('join', name)));

    expect(answers).toEqual(rooms.map(() => false));
  });
});

describe('a room', () => {
  async function joinAsGuest() {
    const [owner, guest] = [await openDevice(server), await openDevice(server)];
    const { poll, room, ...actions } = await createPoll(owner);
    await guest.api.post('/api/v1/poll-links/{token}', { path: { token: poll.shareToken! } });
    return { owner, poll, socket: await connectSocket(guest, room), ...actions };
  }

  test('delivers its events', async () => {
    const { poll, socket, castVote } = await joinAsGuest();

    await castVote();

    const event = await waitUntil('the event', () => socket.events[0]);
    expect(event).toEqual({ name: 'pollChanged', payload: { pollId: poll.id } });
  });

  test('delivers nothing to a reader who has lost access', async () => {
    const { owner, path, socket, castVote } = await joinAsGuest();
    await owner.api.delete('/api/v1/polls/{pollId}/link', { path });
    await waitUntil('the removal', () => socket.events.at(-1)?.name === 'removed');

    await castVote();

    await flushSocket(socket);
    expect(socket.events.at(-1)?.name).toBe('removed');
  });

  test('is joined again after the server restarts', async () => {
    const { socket, castVote } = await joinAsGuest();
    await backend.stopServer('SIGKILL');
    await backend.startServer();
    await waitUntil('the reconnection', () => socket.events.length > 0);

    await castVote();

    await waitUntil('the event', () => socket.events.length > 1);
    expect(socket.events.map(({ name }) => name)).toEqual(['reconnect', 'pollChanged']);
  });
});

test('edits made before and while the server is down all arrive', async () => {
  const { phone, tablet } = await openDevicePair([putRecord('book', buildBook())], server);
  await backend.stopServer('SIGKILL');
  await phone.commit(putRecord('book', buildBook()));
  expect(await phone.sync()).toBe(false);

  await backend.startServer();
  await syncInTurn(phone, tablet);

  expect(tablet.listBooks()).toHaveLength(2);
});
