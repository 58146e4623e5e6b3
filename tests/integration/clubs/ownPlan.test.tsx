import { act, screen, waitFor } from '@testing-library/react-native';

import { putRecord } from '@/domain/changes';

import {
  buildFollowedRead,
  buildPlan,
  buildRead,
  CLUB_ID,
  createClubServer,
} from '../../support/clubs';
import { buildBook } from '../../support/records';
import { press, renderApp } from '../../support/renderApp';

const CLUB_PATH = `clubs/${CLUB_ID}`;
const CLUB_FIELDS = { clubId: CLUB_ID, clubName: 'Slow Classics' };
const CLUB_END_DATE = buildRead().endDate;
const OLD_END_DATE = '2027-01-21';

const book = buildBook({ pageCount: 300 });
const plan = buildPlan(book, OLD_END_DATE, [0, 6]);
const plannedBook = [putRecord('book', book), putRecord('plan', plan)];

function createOptInServer() {
  const server = createClubServer();
  server.router.on('put', '/api/v1/clubs/{clubId}/reads/{readId}/opt-in', ({ body }) => {
    server.state.reads = [buildRead({ ownBookId: body.bookId })];
  });
  return server;
}

async function renderMovedRead() {
  const { router, state } = createClubServer();
  const read = buildFollowedRead(book, { acknowledgedEndDate: OLD_END_DATE });
  state.schedule.followedReads = [read];
  router.on('put', '/api/v1/clubs/{clubId}/reads/{readId}/acknowledgement', ({ body }) => {
    read.acknowledgedEndDate = body.endDate;
  });
  return { read, ...(await renderApp({ router, changes: plannedBook })) };
}

describe('opting in', () => {
  test('a read shows the daily amount in the member’s edition and reading days', async () => {
    await renderApp({ ...createClubServer(), changes: plannedBook, path: CLUB_PATH });

    expect(await screen.findByText('For you: 22 pages a day')).toBeOnTheScreen();
  });

  test('adds a copy and proposes a plan that ends on the club’s date', async () => {
    const { getData } = await renderApp({ ...createOptInServer(), path: CLUB_PATH });

    await press('Read along');
    await press('Save plan');

    const [schedule] = [...getData().plans.values()].map((saved) => saved.schedule);
    expect(schedule).toMatchObject({ total: 880, endDate: CLUB_END_DATE });
  });

  test('reuses the member’s copy and changes no plan by itself', async () => {
    const { router, state } = createOptInServer();
    const { getData } = await renderApp({ router, changes: plannedBook, path: CLUB_PATH });

    await press('Read along');
    await screen.findByRole('button', { name: 'Save plan' });

    expect(state.reads[0]?.ownBookId).toBe(book.id);
    expect([...getData().plans.values()]).toEqual([plan]);
  });

  test('the plan for an upcoming read starts with the club', async () => {
    const { router, state } = createOptInServer();
    state.reads = [buildRead({ startDate: '2027-01-20' })];
    const { getData } = await renderApp({ router, path: CLUB_PATH });

    await press('Read along');
    await press('Save plan');

    expect([...getData().plans.values()][0]?.schedule?.startDate).toBe('2027-01-20');
  });

  test('a copy finished long ago can be read again', async () => {
    const finishedBook = { ...book, status: 'finished' as const, finishedAt: '2020-05-01' };
    const changes = [putRecord('book', finishedBook)];
    const { getData } = await renderApp({ ...createOptInServer(), changes, path: CLUB_PATH });

    await press('Read along');
    await press('Read it again with the club');

    expect(getData().books.get(book.id)).toMatchObject({ status: 'reading', readIndex: 1 });
  });
});

describe('a moved end date', () => {
  test('is offered on Home and changes no plan', async () => {
    const { getData } = await renderMovedRead();

    expect(await screen.findByText(/^Middlemarch now ends/)).toBeOnTheScreen();
    expect(getData().plans.get(book.id)).toEqual(plan);
  });

  test('accepting replans to the new date with the same days off', async () => {
    const { getData } = await renderMovedRead();

    await press('Replan');
    await press(/^Save/);

    const { schedule } = getData().plans.get(book.id)!;
    expect(schedule).toMatchObject({ endDate: CLUB_END_DATE, excludedWeekdays: [0, 6] });
    expect(screen.queryByText(/^Middlemarch now ends/)).toBeNull();
  });

  test('a saved replan is acknowledged after the next sync', async () => {
    const { read, getAccount } = await renderMovedRead();
    await press('Replan');
    await press(/^Save/);

    await act(async () => getAccount().sync.status.setState({ lastSyncedAt: 1 }));

    await waitFor(() => expect(read.acknowledgedEndDate).toBe(CLUB_END_DATE));
  });

  test('dismissing ends the offer and keeps the plan', async () => {
    const { getData } = await renderMovedRead();

    await press('Keep my plan');

    await waitFor(() => expect(screen.queryByText('Keep my plan')).not.toBeOnTheScreen());
    expect(getData().plans.get(book.id)).toEqual(plan);
  });
});

describe('push messages', () => {
  test('a new event is stored and survives an offline restart', async () => {
    const { router, state } = createClubServer();
    const app = await renderApp({ router });
    const event = { ...CLUB_FIELDS, id: 'event-1', title: 'Picnic' };

    state.schedule.events = [{ ...event, startsAt: '2027-01-12T12:00:00Z' }];
    await act(async () => app.services.pushGateway.fireMessage({ ...event, type: 'clubEvent' }));
    await waitFor(() => expect(app.getData().clubDates).toHaveLength(1));
    router.on('get', '/api/v1/clubs/schedule', () => Promise.reject(new Error('Offline.')));

    expect((await app.restart()).getData().clubDates).toMatchObject([event]);
  });

  test('a new poll is shown as a notification that opens it', async () => {
    const { services } = await renderApp(createClubServer());
    const display = jest.spyOn(services.notifications, 'display');

    const message = { ...CLUB_FIELDS, title: 'Which evening?', pollId: 'poll-1' };
    await act(async () => services.pushGateway.fireMessage({ ...message, type: 'clubPoll' }));

    expect(display).toHaveBeenCalledWith({
      title: 'Slow Classics',
      body: 'New poll: Which evening?',
      path: 'polls/poll-1',
    });
  });
});
