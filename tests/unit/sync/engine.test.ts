import { AxiosError } from 'axios';

import { ApiError } from '@/api/apiError';
import { putRecord, removeRecord, updateBook } from '@/domain/changes';
import { MAX_PUSH_BYTES, MAX_TITLE_LENGTH } from '@/domain/limits';
import { DELETION_DELAY_MS } from '@/sync/createDeletionTimer';

import { createRouter } from '../../../dev/fakes/router';
import { buildBook, buildLog } from '../../support/records';
import {
  type Device,
  failWithNetworkError,
  type Interceptor,
  openDevice,
  openDevicePair,
  syncInTurn,
} from '../../support/sync/devices';
import { connectToMemoryServer } from '../../support/sync/servers';

const book = buildBook();

function refuseWith(status: number): Interceptor {
  const router = createRouter();
  router.on('post', '/api/v1/sync/push', () => {
    throw new ApiError('refused', 'Refused.', status);
  });
  return (_, request) => router.adapter(request);
}

const timeOut: Interceptor = (_, { timeout }) =>
  new Promise((_resolve, reject) => {
    setTimeout(() => reject(new AxiosError('Timeout', AxiosError.ECONNABORTED)), timeout);
  });

function recordRequests(device: Device, intercept: Interceptor = (deliver) => deliver()) {
  const requests: Parameters<Interceptor>[1][] = [];
  device.network.intercept = (deliver, request) => {
    requests.push(request);
    return intercept(deliver, request);
  };
  return requests;
}

async function startDevice() {
  const { phone } = await openDevicePair([putRecord('book', book)]);
  phone.engine.start();
  await jest.advanceTimersByTimeAsync(0);
  return phone;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each<[string, Interceptor, string]>([
  ['is down', failWithNetworkError, 'offline'],
  ['takes more than 10 seconds', timeOut, 'offline'],
  ['answers 503', refuseWith(503), 'offline'],
  ['answers 500', refuseWith(500), 'failed'],
  ['answers 401', refuseWith(401), 'failed'],
])('when the server %s', (_, intercept, phase) => {
  async function failSync() {
    const { phone, tablet } = await openDevicePair();
    phone.network.intercept = intercept;
    await phone.commit(putRecord('book', book));
    const result = phone.sync();
    await phone.edit(updateBook(book.id, { notes: 'Written meanwhile' }));
    await jest.advanceTimersByTimeAsync(10_000);
    expect(await result).toBe(false);
    return { phone, tablet };
  }

  test(`the library keeps working and the phase is ${phase}`, async () => {
    const { phone } = await failSync();

    expect(phone.listBooks()).toMatchObject([{ notes: 'Written meanwhile' }]);
    expect(phone.getStatus()).toMatchObject({ phase, pendingCount: 1 });
  });

  test('the queue survives a restart and is delivered later', async () => {
    const { phone, tablet } = await failSync();
    await phone.restart();
    phone.network.intercept = null;

    await syncInTurn(phone, tablet);

    expect(tablet.listBooks()).toMatchObject([{ notes: 'Written meanwhile' }]);
  });
});

test("a captive portal's page does not acknowledge a push", async () => {
  const { phone } = await openDevicePair();
  await phone.commit(putRecord('book', book));
  phone.network.intercept = async (_, config) => ({
    status: 200,
    statusText: 'OK',
    headers: {},
    config,
    data: '<html>Accept the terms</html>',
  });

  expect(await phone.sync()).toBe(false);
  expect(phone.getStatus().pendingCount).toBe(1);
});

describe('a started engine', () => {
  test('pushes consecutive edits together', async () => {
    const phone = await startDevice();
    const requests = recordRequests(phone);

    await phone.edit(updateBook(book.id, { rating: 4 }));
    await phone.edit(updateBook(book.id, { rating: 5 }));
    await jest.advanceTimersByTimeAsync(60_000);

    expect(requests.map(({ method }) => method)).toEqual(['post', 'get']);
  });

  test.each<[string, (device: Device) => void]>([
    ['foreground', ({ services }) => services.lifecycle.setForeground(true)],
    ['reconnect', ({ services }) => services.connectivity.setOnline(true)],
  ])('syncs on %s', async (_, trigger) => {
    const phone = await startDevice();
    const requests = recordRequests(phone);

    trigger(phone);
    await jest.advanceTimersByTimeAsync(0);

    expect(requests).toHaveLength(1);
  });

  test('pushes a deletion by itself once the undo timeout has passed', async () => {
    const phone = await startDevice();

    await phone.commit(removeRecord('book', book.id));
    await jest.advanceTimersByTimeAsync(DELETION_DELAY_MS + 100);

    expect(phone.getStatus().pendingCount).toBe(0);
  });

  test('retries with a growing delay', async () => {
    const phone = await startDevice();
    const requests = recordRequests(phone, failWithNetworkError);

    await phone.sync();
    await jest.advanceTimersByTimeAsync(2_000 + 4_000 + 8_000);

    expect(requests).toHaveLength(4);
  });

  test('leaves no timer once it is stopped', async () => {
    const phone = await startDevice();
    await phone.edit(updateBook(book.id, { rating: 4 }));

    phone.engine.stop();

    expect(jest.getTimerCount()).toBe(0);
  });
});

test('push and pull carry the app version', async () => {
  const { phone } = await openDevicePair();
  const requests = recordRequests(phone);
  await phone.commit(putRecord('book', book));

  await phone.sync();

  expect(JSON.parse(requests[0]!.data).appVersion).toBe('1.0.0');
  expect(requests[1]!.params.client).toBe('1.0.0');
});

test('a large import is pushed 500 records at a time', async () => {
  const { phone } = await openDevicePair();
  const requests = recordRequests(phone);
  await phone.edit(() => Array.from({ length: 600 }, () => putRecord('book', buildBook())));

  await phone.sync();

  const pushes = requests.filter(({ method }) => method === 'post');
  expect(pushes.map(({ data }) => JSON.parse(data).changes.length)).toEqual([500, 100]);
});

describe('a rejected record', () => {
  const invalidBook = buildBook({ title: 'x'.repeat(MAX_TITLE_LENGTH + 1) });

  test('stays on the device with its reason and does not block the queue', async () => {
    const { phone, tablet } = await openDevicePair(
      [invalidBook, book].map((item) => putRecord('book', item)),
    );

    expect(tablet.listBooks()).toEqual([book]);
    expect(phone.getStatus().pendingRecords).toMatchObject([
      { record: invalidBook, rejection: { code: 'too_long', field: 'title' } },
    ]);
  });

  test('syncs with its descendants once it is corrected', async () => {
    const { phone, tablet } = await openDevicePair([
      putRecord('book', invalidBook),
      putRecord('log', buildLog(invalidBook)),
    ]);

    await phone.edit(updateBook(invalidBook.id, { title: 'Emma' }));
    await syncInTurn(phone, tablet);

    expect(tablet.getData().logsByBookId.get(invalidBook.id)).toHaveLength(1);
  });

  test('that the server has lost is sent whole on retry', async () => {
    const phone = await openDevice(connectToMemoryServer());
    const stored = { type: 'book', record: book, dirtyFields: { notes: 1 } } as const;
    await phone.library.transact(() => ({ writes: new Map([[`record:book:${book.id}`, stored]]) }));
    await phone.sync();

    await phone.engine.retryRejected();

    expect((await phone.api.get('/api/v1/sync/pull')).books).toEqual([book]);
  });

  test('includes one whose single field exceeds a push', async () => {
    const { phone } = await openDevicePair([
      putRecord('book', buildBook({ series: 'x'.repeat(MAX_PUSH_BYTES) })),
    ]);

    expect(phone.getStatus().pendingRecords).toMatchObject([
      { rejection: { code: 'too_long', field: 'series' } },
    ]);
  });
});
