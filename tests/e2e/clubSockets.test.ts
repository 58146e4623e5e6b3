import { io, type Socket } from 'socket.io-client';

import type { ApiClient } from '@/api/createApiClient';

import { createClub, createPoll, createRead, getDate, openApi } from '../../dev/browser/clubs';
import { createEmail } from '../../dev/browser/Phone';
import { signIn } from '../../dev/signIn';

const origin = process.env.PREVIEW_ORIGIN!;
const sockets: Socket[] = [];

afterEach(() => sockets.splice(0).forEach((socket) => socket.disconnect()));

function connect(auth: object) {
  const socket = io(origin, { auth, transports: ['websocket'], forceNew: true });
  sockets.push(socket);
  return socket;
}

async function connectUser() {
  const email = createEmail();
  const api = await openApi(origin, email);
  const { userId, token } = await signIn({ serverUrl: origin, standInsUrl: origin }, email);
  const socket = connect({ token });
  const received = new Set<string>();
  socket.on('roomEvent', ({ name }) => received.add(name));
  socket.on('push', ({ type }) => received.add(type));
  await socket.emitWithAck('register', { token: userId, platform: 'other' });

  /** Returns the kinds of message since the last call. The acknowledgement arrives after them. */
  async function takeMessages() {
    await socket.emitWithAck('join', 'none');
    const names = [...received].sort();
    received.clear();
    return names;
  }

  return { api, userId, takeMessages, join: (room: string) => socket.emitWithAck('join', room) };
}

function vote(api: ApiClient, poll: { id: string; options: { id: string }[] }) {
  const body = { optionId: poll.options[0]!.id };
  return api.put('/api/v1/polls/{pollId}/vote', { path: { pollId: poll.id }, body });
}

test('a visitor cannot connect', async () => {
  const error = await new Promise((resolve) => connect({}).on('connect_error', resolve));

  expect(error).toMatchObject({ message: 'not_authenticated' });
});

test('each role receives only the club messages meant for it', async () => {
  const users = await Promise.all([connectUser(), connectUser(), connectUser(), connectUser()]);
  const [admin, member, removedMember] = users;
  const { id: clubId, slug } = await createClub(admin.api);
  for (const { api } of [member, removedMember]) {
    await api.post('/api/v1/public-clubs/{slug}', { path: { slug } });
  }
  await Promise.all(users.map((user) => user.join(`club:${clubId}`)));
  await admin.api.delete('/api/v1/clubs/{clubId}/members/{userId}', {
    path: { clubId, userId: removedMember.userId },
  });
  await removedMember.join(`club:${clubId}`);
  await Promise.all(users.map((user) => user.takeMessages()));

  await createRead(admin.api, clubId, getDate(20));
  await vote(admin.api, await createPoll(admin.api, clubId));
  await admin.api.post('/api/v1/clubs/{clubId}/events', {
    path: { clubId },
    body: { title: 'Picnic', startsAt: new Date().toISOString() },
  });

  const messages = await Promise.all(users.map((user) => user.takeMessages()));
  const [toAdmin, toMember, toRemovedMember, toNonMember] = messages;
  expect({ toAdmin, toMember, toRemovedMember, toNonMember }).toEqual({
    toAdmin: ['clubChanged', 'clubDates', 'pollChanged'],
    toMember: ['clubChanged', 'clubEvent', 'clubPoll', 'pollChanged'],
    toRemovedMember: [],
    toNonMember: [],
  });
});

test('revoking the link of a poll ends its holder’s live updates', async () => {
  const [owner, guest] = await Promise.all([connectUser(), connectUser()]);
  const poll = await createPoll(owner.api, null);
  await guest.api.post('/api/v1/poll-links/{token}', { path: { token: poll.shareToken! } });
  await guest.join(`poll:${poll.id}`);

  await owner.api.delete('/api/v1/polls/{pollId}/link', { path: { pollId: poll.id } });
  expect(await guest.takeMessages()).toEqual(['pollChanged', 'removed']);
  await vote(owner.api, poll);

  expect(await guest.takeMessages()).toEqual([]);
});
