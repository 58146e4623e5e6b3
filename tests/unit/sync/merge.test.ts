import { editBook } from '@/domain/catalog/editBook';
import { putRecord, updateBook, updateProfile } from '@/domain/changes';
import { addDays, getLocalDate } from '@/domain/dates';
import { logProgress } from '@/domain/progress/logProgress';
import { getRecordKey } from '@/state/library/storedRecord';

import { createMemoryServer } from '../../../dev/memoryServer/createMemoryServer';
import { buildBook, buildLog } from '../../support/records';
import {
  type Device,
  failWithNetworkError,
  openDevice,
  openDevicePair,
  syncInTurn,
} from '../../support/sync/devices';
import { connectToMemoryServer } from '../../support/sync/servers';

const book = buildBook({ customFields: { Shelf: 'A' } });
const getBook = (device: Device) => device.getData().books.get(book.id);
const openPair = () => openDevicePair([putRecord('book', book)]);

/** Runs `edit` once, between the request to `route` and its response. */
function editDuringRequest(device: Device, route: string, edit: () => Promise<unknown>) {
  device.network.intercept = async (deliver, { url }) => {
    const response = await deliver();
    if (url?.endsWith(route)) {
      device.network.intercept = null;
      await edit();
    }
    return response;
  };
}

test('a note from one device and progress from another both survive', async () => {
  const { phone, tablet } = await openPair();
  await phone.edit(updateBook(book.id, { notes: 'Lent to Sam' }));
  await tablet.edit(logProgress(book.id, { value: 40 }));

  await syncInTurn(phone, tablet, phone);

  expect(getBook(phone)).toMatchObject({ notes: 'Lent to Sam', progress: { current: 40 } });
  expect(getBook(tablet)).toEqual(getBook(phone));
});

test('a new page count from one device survives a later log from another', async () => {
  const { phone, tablet } = await openPair();
  await phone.edit(editBook(book.id, { pageCount: 450 }));
  await phone.sync();
  await tablet.edit(logProgress(book.id, { value: 40 }));

  await syncInTurn(tablet, phone, phone, tablet);

  expect(getBook(tablet)?.progress).toEqual({ unit: 'pages', total: 450, current: 40 });
});

test('settings reach the other device', async () => {
  const { phone, tablet } = await openPair();
  await phone.edit(updateProfile({ theme: 'dark' }));

  await syncInTurn(phone, tablet);

  expect(tablet.getData().profile.theme).toBe('dark');
});

test('a field edited during a push stays dirty', async () => {
  const { phone } = await openPair();
  await phone.edit(updateBook(book.id, { notes: 'First', rating: 4 }));
  editDuringRequest(phone, 'push', () => phone.edit(updateBook(book.id, { notes: 'Second' })));

  await phone.sync();

  expect(Object.keys(phone.getStatus().pendingRecords[0]!.dirtyFields)).toEqual(['notes']);
  expect(getBook(phone)?.notes).toBe('Second');
});

test('a pull keeps a dirty removal of a custom field and takes the other keys', async () => {
  const { phone, tablet } = await openPair();
  await tablet.edit(updateBook(book.id, { customFields: { Shelf: 'A', Room: 'Study' } }));
  await tablet.sync();
  editDuringRequest(phone, 'pull', () => phone.edit(updateBook(book.id, { customFields: {} })));

  await phone.sync();

  expect(getBook(phone)?.customFields).toEqual({ Room: 'Study' });
});

test('current follows the latest reading date, not the latest write', async () => {
  const { phone, tablet } = await openPair();
  const yesterday = addDays(getLocalDate(new Date()), -1);
  await phone.edit(logProgress(book.id, { value: 90 }));
  await tablet.edit(logProgress(book.id, { value: 40, date: yesterday }));

  await syncInTurn(phone, tablet, tablet, phone);

  expect([phone, tablet].map((device) => getBook(device)?.progress.current)).toEqual([90, 90]);
});

test('pulling its own push leaves the published data untouched', async () => {
  const { phone } = await openPair();
  await phone.edit(logProgress(book.id, { value: 40 }));
  const expected = phone.getData();

  await phone.sync();

  expect(phone.getData()).toBe(expected);
});

describe('an interrupted download', () => {
  async function interruptDownload() {
    const server = connectToMemoryServer(createMemoryServer({ pageSize: 2 }));
    const logs = Array.from({ length: 4 }, () => putRecord('log', buildLog(book, { value: 0 })));
    const { phone } = await openDevicePair([putRecord('book', book), ...logs], server);
    await phone.edit(updateBook(book.id, { notes: 'Now newer than its logs' }));
    await phone.sync();
    const device = await openDevice(server, phone.email);
    const cursors: number[] = [];
    device.network.intercept = (deliver, { params }) =>
      cursors.push(params.cursor) === 3 ? failWithNetworkError() : deliver();
    await device.sync();
    return { device, cursors };
  }

  test('shows no log without its book', async () => {
    const { device } = await interruptDownload();

    expect(device.getData().logsByBookId.size).toBe(0);
  });

  test('continues at the page that failed', async () => {
    const { device, cursors } = await interruptDownload();

    await device.sync();

    expect(cursors[3]).toBe(cursors[2]);
    expect(device.getData().logsByBookId.get(book.id)).toHaveLength(4);
  });
});

test('downloading again replaces an unreadable record', async () => {
  const { phone } = await openPair();
  phone.storage.entries.set(getRecordKey('book', book.id), '{');
  await phone.restart();
  expect(phone.getStatus().unreadableCount).toBe(1);

  await phone.engine.downloadAgain();

  expect(getBook(phone)).toEqual(book);
  expect(phone.getStatus().unreadableCount).toBe(0);
});
