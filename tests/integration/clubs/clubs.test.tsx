import { act, screen, waitFor } from '@testing-library/react-native';

import { getLocalInstant } from '@/domain/dates';

import { buildClub, buildRead, CLUB_ID, createClubServer, refuse } from '../../support/clubs';
import { pick, press, renderApp, type } from '../../support/renderApp';

const CLUB_PATH = `clubs/${CLUB_ID}`;
const PACE_ROUTE = '/api/v1/clubs/{clubId}/reads/{readId}/pace';
const MEMBER_ROUTE = '/api/v1/clubs/{clubId}/members/{userId}';

function createServerWithMember() {
  const server = createClubServer();
  const reader = { id: 'user-2', displayName: 'Mei Lin', avatarMediaId: null };
  server.router.on('get', '/api/v1/clubs/{clubId}/members', () => ({
    results: [
      {
        reader,
        role: 'member' as const,
        joinedAt: '2026-12-01T12:00:00Z',
        isProfileVisible: false,
      },
    ],
    nextCursor: null,
  }));
  return server;
}

test('the club list says when it is offline', async () => {
  await renderApp({ path: 'community?section=clubs' });

  expect(await screen.findByText('Offline — try again when connected')).toBeOnTheScreen();
});

test('a new club is private and opens once created', async () => {
  const { router } = createClubServer(buildClub(), []);
  const create = jest.fn(() => buildClub());
  router.on('post', '/api/v1/clubs', create);
  await renderApp({ router, path: 'club-editor' });

  await type('Name', ' Slow Classics ');
  await press('Create club');

  expect(await screen.findByText('No reads yet')).toBeOnTheScreen();
  const body = { name: 'Slow Classics', description: '', isPublic: false };
  expect(create).toHaveBeenCalledWith(expect.objectContaining({ body }));
});

test('a failed save keeps what was typed', async () => {
  await renderApp({ path: 'club-editor' });

  await type('Name', 'Night Owls');
  await press('Create club');

  expect(await screen.findByText('Offline — try again when connected')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Night Owls')).toBeOnTheScreen();
});

test('a member gets no Pace tab, even from a link to it', async () => {
  const { router } = createClubServer(buildClub({ role: 'member' }));
  await renderApp({ router, path: `${CLUB_PATH}?tab=pace` });

  expect(await screen.findByText('Reading now')).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Pace' })).toBeNull();
});

test('acceptance check 9: the Pace tab explains why its figures are hidden', async () => {
  const { router } = createClubServer();
  router.on('get', PACE_ROUTE, () => ({ figures: null }));
  await renderApp({ router, path: CLUB_PATH });

  await press('Pace', 'tab');

  expect(await screen.findByText(/at least 3 members/)).toBeOnTheScreen();
  expect(screen.queryByText(/%/)).toBeNull();
});

test('the Pace tab compares the figures with the schedule in words', async () => {
  const { router } = createClubServer();
  const figures = { readerCount: 5, lowerQuartile: 0, median: 10, upperQuartile: 30 };
  router.on('get', PACE_ROUTE, () => ({ figures }));
  await renderApp({ router, path: `${CLUB_PATH}?tab=pace` });

  expect(await screen.findByText(/schedule is at 25%.* reader is at 10%/)).toBeOnTheScreen();
});

test.each(['clubChanged', 'reconnect'])('the club is fetched again on %s', async (eventName) => {
  const { router, state } = createClubServer(buildClub(), []);
  const { services } = await renderApp({ router, path: CLUB_PATH });
  await screen.findByText('No reads yet');

  state.reads = [buildRead()];
  await act(async () => services.liveConnection.fireEvent(`club:${CLUB_ID}`, eventName));

  expect(await screen.findByText('Reading now')).toBeOnTheScreen();
});

test('a read cannot end before it starts', async () => {
  await renderApp({ ...createClubServer(), path: `${CLUB_PATH}/read-editor?readId=read-1` });

  await press(/^Starts/);
  await pick('2027-02-10');

  expect(await screen.findByText(/can’t be before the start/)).toBeOnTheScreen();
});

test('an event is sent as the instant of its local date and time', async () => {
  const { router } = createClubServer();
  const create = jest.fn(({ body }) => ({ id: 'event-1', ...body }));
  router.on('post', '/api/v1/clubs/{clubId}/events', create);
  await renderApp({ router, path: `${CLUB_PATH}/event-editor` });

  await type('What’s happening?', 'Picnic');
  await press(/^Time/);
  await pick('12:30');
  await press('Add to the calendar');

  await screen.findByText('Event added');
  const startsAt = getLocalInstant('2027-01-18', '12:30').toISOString();
  expect(create.mock.calls[0]![0].body).toEqual({ title: 'Picnic', startsAt });
});

test('removing a member asks first', async () => {
  const { router } = createServerWithMember();
  const remove = jest.fn();
  router.on('delete', MEMBER_ROUTE, ({ path }) => remove(path.userId));
  await renderApp({ router, path: `${CLUB_PATH}?tab=members` });

  await press(/^Mei Lin/);
  await press('Remove from club');
  await screen.findByText('Remove Mei Lin?');
  expect(remove).not.toHaveBeenCalled();
  await press('Remove from club');

  await screen.findByText('Member removed');
  expect(remove).toHaveBeenCalledWith('user-2');
});

test('a member can block another whose profile is private', async () => {
  const { router, state } = createServerWithMember();
  state.club.role = 'member';
  const block = jest.fn();
  router.on('put', '/api/v1/blocks/{userId}', ({ path }) => block(path.userId));
  await renderApp({ router, path: `${CLUB_PATH}?tab=members` });

  await press(/^Mei Lin/);
  await press(/^Block/);
  await screen.findByText('Block Mei Lin?');
  await press(/^Block/);

  await waitFor(() => expect(block).toHaveBeenCalledWith('user-2'));
});

test('the last admin who tries to leave is taken to the members', async () => {
  const { router } = createServerWithMember();
  router.on('delete', MEMBER_ROUTE, () => refuse('last_admin', 409));
  await renderApp({ router, path: CLUB_PATH });

  await press('More options');
  await press('Leave club');
  await screen.findByText('Leave Slow Classics?');
  await press('Leave club');

  expect(await screen.findByText('Make someone else an admin first.')).toBeOnTheScreen();
  expect(await screen.findByText('Mei Lin')).toBeOnTheScreen();
});

test('an invite stays on screen when the server did not confirm revoking it', async () => {
  const { router } = createClubServer(buildClub({ inviteToken: 'secret' }));
  await renderApp({ router, path: CLUB_PATH });

  await press('Invite people');
  await press('Revoke link');
  await press(/revoke/i);

  expect(await screen.findByText('Offline — try again when connected')).toBeOnTheScreen();
  expect(screen.getByText(/invite\/secret$/)).toBeOnTheScreen();
});

test('a revoked invite is no longer shared', async () => {
  const { router } = createClubServer();
  router.on('get', '/api/v1/club-invites/{token}', () => refuse('not_found', 404));
  await renderApp({ router, path: 'invite/revoked' });

  expect(await screen.findByText('No longer shared')).toBeOnTheScreen();
});

test('a removed member is told why they cannot rejoin', async () => {
  const { router } = createClubServer();
  router.on('get', '/api/v1/club-invites/{token}', () => buildClub({ role: null }));
  router.on('post', '/api/v1/club-invites/{token}', () => refuse('removed_from_club', 403));
  await renderApp({ router, path: 'invite/secret' });

  await press('Join this club');

  expect(await screen.findByText(/An admin removed you/)).toBeOnTheScreen();
});
