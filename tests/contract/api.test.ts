/** One suite for the in-memory server and for Django, so that the two cannot drift apart. */
import { createApiClient } from '@/api/createApiClient';
import { putRecord, removeRecord, updateBook, updateProfile } from '@/domain/changes';
import { MAX_CUSTOM_FIELD_COUNT, MAX_TEXT_LENGTH, MAX_TITLE_LENGTH } from '@/domain/limits';
import type { Book, Plan } from '@/domain/records';

import { type Backend, startBackend } from '../../dev/stack/startBackend';
import { buildAnnotation, buildBook, buildLog } from '../support/records';
import { getRecords, openDevice, openDevicePair, syncInTurn } from '../support/sync/devices';
import {
  connectToBackend,
  connectToMemoryServer,
  signIn,
  type TestServer,
} from '../support/sync/servers';

let backend: Backend;

beforeAll(async () => {
  backend = await startBackend();
}, 120_000);
afterAll(() => backend.stop());

function buildPlan({ id, createdAt }: Book, dailyPace: number): Plan {
  const scale = { unit: 'pages', total: 300, startValue: 0 } as const;
  return {
    id,
    schedule: {
      ...scale,
      mode: 'pace',
      startDate: '2027-01-12',
      endDate: '2027-01-13',
      dailyPace,
      distribution: 'fixed',
      excludedWeekdays: [0],
      excludedDates: ['2027-02-01'],
      milestones: [
        { date: '2027-01-12', targetValue: dailyPace },
        { date: '2027-01-13', targetValue: 300 },
      ],
      createdAt,
    },
    archivedMilestones: [
      { ...scale, date: '2027-01-12', targetValue: 20, readIndex: 0, isDone: false },
    ],
  };
}

describe.each<[string, () => TestServer]>([
  ['the in-memory server', connectToMemoryServer],
  ['Django', () => connectToBackend(backend)],
])('%s', (_, connect) => {
  let server: TestServer;

  beforeAll(() => {
    server = connect();
  });

  async function openPairWithBook(fields: Partial<Book> = {}) {
    const book = buildBook(fields);
    return { book, ...(await openDevicePair([putRecord('book', book)], server)) };
  }

  describe('sign-in', () => {
    test('finds the same account for the same address', async () => {
      const first = await signIn(server);

      expect((await signIn(server, first.email)).userId).toBe(first.userId);
    });

    test('refuses a used link', async () => {
      const { email, api } = await signIn(server);
      const body = { token: await server.readLinkToken(email) };

      const result = api.post('/api/v1/auth/magic-links/redeem', { body });

      await expect(result).rejects.toMatchObject({ status: 400, code: 'link_expired' });
    });

    test('is required', async () => {
      const result = createApiClient(server).get('/api/v1/sync/pull');

      await expect(result).rejects.toMatchObject({ status: 401, code: 'not_authenticated' });
    });

    test.each([
      ['/api/v1/auth/session', 'session_expired'],
      ['/api/v1/account', 'account_deleted'],
    ] as const)('ends with DELETE %s, and then answers %s', async (path, code) => {
      const { api } = await signIn(server);

      await api.delete(path);

      await expect(api.get('/api/v1/sync/pull')).rejects.toMatchObject({ status: 401, code });
    });
  });

  describe('sync', () => {
    test('carries every record type unchanged', async () => {
      const { phone, tablet, book } = await openPairWithBook({
        rating: 3.75,
        customFields: { lent_to: 'Sam', 'Shelf B.2': '' },
        pastReads: [{ startedAt: null, finishedAt: '2020-02-29', isAbandoned: true }],
      });
      const target = { targetType: 'start', targetId: book.id, date: '2027-01-12' } as const;
      await phone.edit(
        updateProfile({ quoteTime: '08:00', widgetQuoteSource: { kind: 'favorites' } }),
      );
      await phone.commit(
        putRecord('plan', buildPlan(book, 200)),
        putRecord('log', buildLog(book, { value: 0 })),
        putRecord('annotation', buildAnnotation(book, { text: ' Two\nlines 📚 ' })),
        putRecord('alertOverride', {
          id: Object.values(target).join(':'),
          ...target,
          setting: { mode: 'custom', time: '07:05', offsetMinutes: 60 },
        }),
      );
      const expected = getRecords(phone);

      await syncInTurn(phone, tablet);

      expect(getRecords(tablet)).toEqual(expected);
      expect(tablet.listBooks()).toEqual([
        { ...book, catalogBookId: tablet.listBooks()[0]!.catalogBookId },
      ]);
    });

    test('carries a book whose every text is at its limit', async () => {
      const text = '\u0001'.repeat(MAX_TEXT_LENGTH);
      const keys = Array.from({ length: MAX_CUSTOM_FIELD_COUNT }, (_, index) => `Field ${index}`);
      const fields = {
        title: '书'.repeat(MAX_TITLE_LENGTH),
        notes: text,
        review: text,
        customFields: Object.fromEntries(keys.map((key) => [key, text.slice(0, 5_000)])),
      };

      const { tablet } = await openPairWithBook(fields);

      expect(tablet.listBooks()).toMatchObject([fields]);
    });

    test('ends two offline replans as the later schedule', async () => {
      const { phone, tablet, book } = await openPairWithBook();
      await tablet.commit(putRecord('plan', buildPlan(book, 150)));
      tablet.advanceClock(60_000);
      await phone.commit(putRecord('plan', buildPlan(book, 200)));

      await syncInTurn(phone, tablet, phone);

      const plans = [phone, tablet].map((device) => device.getData().plans.get(book.id));
      expect(plans).toEqual([buildPlan(book, 200), buildPlan(book, 200)]);
    });

    test('keeps unsynced work under a book that another device deleted', async () => {
      const { phone, tablet, book } = await openPairWithBook();
      await tablet.edit(updateBook(book.id, { notes: 'Written offline' }));
      await phone.commit(removeRecord('book', book.id));
      await phone.syncDeletions();

      await syncInTurn(tablet, tablet, phone);

      expect(phone.listBooks()).toMatchObject([{ notes: 'Written offline' }]);
    });

    test('names the field of a rejected record', async () => {
      const { phone } = await openPairWithBook({ notes: 'x'.repeat(MAX_TEXT_LENGTH + 1) });

      const rejection = { code: 'too_long', field: 'notes' };
      expect(phone.getStatus().pendingRecords).toMatchObject([{ rejection }]);
    });

    test("rejects another user's ids", async () => {
      const { book } = await openPairWithBook();
      const otherUser = await openDevice(server);
      await otherUser.commit(putRecord('book', book), putRecord('log', buildLog(book)));

      await otherUser.sync();

      const codes = otherUser.getStatus().pendingRecords.map(({ rejection }) => rejection?.code);
      expect(codes).toEqual(['id_conflict', 'missing_book']);
    });
  });

  describe('books', () => {
    test('a book entered by hand is found in the catalog', async () => {
      const { title, authors, isbn, pageCount, chapterCount, genre, coverMediaId } = buildBook({
        title: 'The Zeppelin Keeper',
      });
      const catalogSubmission = {
        title,
        authors,
        isbn,
        pageCount,
        chapterCount,
        genre,
        coverMediaId,
      };
      await openPairWithBook({ title, catalogSubmission });
      const { api } = await signIn(server);

      const results = await api.get('/api/v1/catalog', { query: { query: 'zeppelin' } });

      expect(results).toMatchObject([catalogSubmission]);
    });

    test("a share token opens the book and reaches the owner's devices", async () => {
      const { phone, tablet, book } = await openPairWithBook();
      const { api } = await signIn(server);

      const { token } = await phone.api.put('/api/v1/links/books/{bookId}', {
        path: { bookId: book.id },
      });

      const shared = await api.get('/api/v1/shared/books/{token}', { path: { token } });
      await tablet.sync();
      expect(token).toMatch(/^[\w-]{22}$/);
      expect(shared.title).toBe(book.title);
      expect(tablet.listBooks()[0]?.shareToken).toBe(token);
    });

    test('a revoked token stays revoked when a stale device pushes the book', async () => {
      const { phone, tablet, book } = await openPairWithBook();
      const path = { bookId: book.id };
      const { token } = await phone.api.put('/api/v1/links/books/{bookId}', { path });
      await tablet.sync();
      await phone.api.delete('/api/v1/links/books/{bookId}', { path });

      await tablet.edit(updateBook(book.id, { rating: 5 }));
      await tablet.sync();

      const result = phone.api.get('/api/v1/shared/books/{token}', { path: { token } });
      await expect(result).rejects.toMatchObject({ status: 404 });
    });

    test("another user's book cannot be shared", async () => {
      const { book } = await openPairWithBook();
      const { api } = await signIn(server);

      const result = api.put('/api/v1/links/books/{bookId}', { path: { bookId: book.id } });

      await expect(result).rejects.toMatchObject({ status: 404 });
    });
  });

  describe('polls', () => {
    async function createPoll() {
      const owner = (await signIn(server)).api;
      const voter = (await signIn(server)).api;
      const poll = await owner.post('/api/v1/polls', {
        body: {
          question: 'When do we meet?',
          closesAt: new Date(Date.now() + 3_600_000).toISOString(),
          options: ['Friday', 'Sunday'].map((label) => ({ kind: 'text' as const, label })),
        },
      });
      const path = { pollId: poll.id };
      const opened = await voter.post('/api/v1/poll-links/{token}', {
        path: { token: poll.shareToken! },
      });
      const castVote = (index: number) =>
        voter.put('/api/v1/polls/{pollId}/vote', {
          path,
          body: { optionId: poll.options[index]!.id },
        });
      return { owner, voter, path, opened, castVote };
    }

    test('hide their results and link from a guest who has not voted', async () => {
      const { opened } = await createPoll();

      expect(opened).toMatchObject({ voteCounts: null, shareToken: null, canManage: false });
    });

    test('count only the last vote', async () => {
      const { castVote } = await createPoll();
      await castVote(0);

      expect((await castVote(1)).voteCounts).toEqual([0, 1]);
    });

    test('refuse a vote once closed', async () => {
      const { owner, path, castVote } = await createPoll();

      await owner.post('/api/v1/polls/{pollId}/close', { path });

      await expect(castVote(0)).rejects.toMatchObject({ status: 409, code: 'poll_closed' });
    });

    test('leave the list of a guest when the link is revoked', async () => {
      const { owner, voter, path } = await createPoll();
      expect((await voter.get('/api/v1/polls')).results).toHaveLength(1);

      await owner.delete('/api/v1/polls/{pollId}/link', { path });

      expect((await voter.get('/api/v1/polls')).results).toEqual([]);
    });
  });
});
