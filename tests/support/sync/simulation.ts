/** Three devices of one account edit and sync at random, through a faulty network and disk. */
import {
  type BuildChanges,
  getParentBookId,
  putRecord,
  removeRecord,
  restoreRecord,
  updateBook,
} from '@/domain/changes';
import { addDays } from '@/domain/dates';
import { NO_EXCLUSIONS } from '@/domain/planning/readingDays';
import { getBookRecords, replaceSchedule } from '@/domain/planning/replan';
import { computeSchedule } from '@/domain/planning/schedule';
import { logProgress } from '@/domain/progress/logProgress';
import { computeCurrent } from '@/domain/progress/logs';
import type { Book } from '@/domain/records';
import { getFieldValue, setFieldValues } from '@/sync/dirtyFields';

import { createRandom, type Random } from '../../../dev/fakes/random';
import { buildAnnotation, buildBook } from '../records';
import { type Device, failWithNetworkError, getRecords, openDevice, syncInTurn } from './devices';
import { createEmail, type TestServer } from './servers';

const HOUR_MS = 3_600_000;
const CLOCK_SKEWS_MS = [0, 30 * HOUR_MS, -400 * 24 * HOUR_MS];
const FAULTS = ['lostRequest', 'lostResponse', 'timeout', 'duplicate'] as const;
/** Each of these fields is edited by one device only, so its last value must survive. */
const OWN_FIELDS = [
  ['notes', 'customFields.Lent to'],
  ['review', 'customFields.shelf_name'],
  ['series', 'customFields.__proto__'],
];

class Simulation {
  private readonly random: Random;
  /** Requests that timed out on the device or were duplicated, and have yet to arrive. */
  private readonly delayedRequests: (() => Promise<unknown>)[] = [];
  private readonly deletedIds = new Set<string>();
  private readonly expectedRecordKeys: { bookId: string; key: string }[] = [];
  private readonly expectedValues = new Map<string, { id: string; name: string; value: string }>();
  private readonly originalBookIds = new Set<string>();
  private readonly syncingDevices = new Set<Device>();
  private editCount = 0;

  constructor(
    seed: number,
    private readonly devices: Device[],
  ) {
    this.random = createRandom(seed);
  }

  async runStep(): Promise<void> {
    const elapsedMs = this.random.nextInteger(1, 5_000);
    this.devices.forEach((device) => device.advanceClock(elapsedMs));
    const device = this.random.pick(this.devices);
    const roll = this.random.next();
    if (roll < 0.55) {
      await this.editLibrary(device);
    } else if (roll < 0.62) {
      await this.deliverDelayedRequest();
    } else if (roll < 0.64) {
      device.advanceClock(this.random.nextInteger(-HOUR_MS, HOUR_MS));
    } else if (!this.syncingDevices.has(device)) {
      await this.syncWithFaults(device);
    }
  }

  async settle(): Promise<void> {
    while (this.delayedRequests.length > 0) {
      await this.deliverDelayedRequest();
    }
    // A deletion that is dated after a clock change starts its timeout at the first sync.
    for (let round = 0; round < 5; round++) {
      for (const device of this.devices) {
        expect(await device.syncDeletions()).toBe(true);
      }
    }
  }

  verify(newDevice: Device): void {
    const { books, logsByBookId } = newDevice.getData();
    const records = getRecords(newDevice);
    for (const device of this.devices) {
      expect(device.getStatus().pendingRecords).toEqual([]);
      expect(getRecords(device)).toEqual(records);
    }
    for (const stored of newDevice.library.records.values()) {
      const bookId = getParentBookId(stored);
      expect(bookId === null || books.has(bookId)).toBe(true);
    }
    for (const book of books.values()) {
      expect(book.progress.current).toBe(computeCurrent(book, logsByBookId.get(book.id) ?? []));
    }

    const isRetained = (id: string) => this.originalBookIds.has(id) && !this.deletedIds.has(id);
    const lostKeys = this.expectedRecordKeys.filter(
      ({ bookId, key }) =>
        isRetained(bookId) && !this.deletedIds.has(key.split(':')[2]!) && !(key in records),
    );
    const lostValues = [...this.expectedValues.values()].filter(
      ({ id, name, value }) =>
        isRetained(id) && getFieldValue({ type: 'book', record: books.get(id)! }, name) !== value,
    );
    expect({ lostKeys, lostValues }).toEqual({ lostKeys: [], lostValues: [] });
  }

  private async editLibrary(device: Device): Promise<void> {
    const books = device.listBooks();
    const isCreation = books.length === 0 || this.random.next() < 0.1;
    const book = isCreation
      ? buildBook({ title: `Book ${++this.editCount}` })
      : this.random.pick(books);
    const previousKeys = new Set(device.library.records.keys());
    if (isCreation) {
      this.originalBookIds.add(book.id);
    }
    await device.edit(isCreation ? () => [putRecord('book', book)] : this.chooseEdit(device, book));
    for (const key of device.library.records.keys()) {
      if (!previousKeys.has(key)) {
        this.expectedRecordKeys.push({ bookId: book.id, key });
      }
    }
  }

  private chooseEdit(device: Device, book: Book): BuildChanges {
    const { id } = book;
    const value = `Edit ${++this.editCount}`;
    const annotation = [...device.getData().annotations.values()].find(
      (item) => item.bookId === id,
    );
    const editOwnField: BuildChanges = () => {
      const name = this.random.pick(OWN_FIELDS[this.devices.indexOf(device)]!);
      this.expectedValues.set(id + name, { id, name, value });
      return [putRecord('book', setFieldValues(book, { [name]: value }))];
    };
    const addLog: BuildChanges = (data, context) => {
      const date = addDays(context.today, -this.random.nextInteger(0, 2));
      return logProgress(id, { value: this.random.nextInteger(1, 300), date })(data, context);
    };
    const replan: BuildChanges = (data, context) => {
      const { schedule } = computeSchedule({
        ...NO_EXCLUSIONS,
        unit: 'pages',
        total: 300,
        startValue: 0,
        distribution: 'fixed',
        startDate: context.today,
        goal: { mode: 'pace', dailyPace: this.random.nextInteger(80, 300) },
      });
      return [replaceSchedule(getBookRecords(data, id)!, schedule!, context)];
    };
    const deleteRecord: BuildChanges = () => {
      const [type, deletedId] =
        annotation && this.random.next() < 0.5
          ? (['annotation', annotation.id] as const)
          : (['book', id] as const);
      if (this.random.next() < 0.3) {
        return [removeRecord(type, deletedId), restoreRecord(type, deletedId)];
      }
      this.deletedIds.add(deletedId);
      return [removeRecord(type, deletedId)];
    };
    return this.random.pick<BuildChanges>([
      ...[editOwnField, editOwnField, editOwnField, addLog, addLog, addLog, replan, deleteRecord],
      updateBook(id, { genre: value }),
      () => [putRecord('annotation', buildAnnotation(book, { text: value }))],
      () => (annotation ? [putRecord('annotation', { ...annotation, text: value })] : []),
    ]);
  }

  private async deliverDelayedRequest(): Promise<void> {
    const index = this.random.nextInteger(0, this.delayedRequests.length - 1);
    await this.delayedRequests.splice(index, 1)[0]?.();
  }

  private async syncWithFaults(device: Device): Promise<void> {
    const { storage, network } = device;
    const { setMany, removeMany } = storage;
    // A crash stops the process after this many storage writes. Edits are not interrupted.
    let remainingWriteCount = this.random.next() < 0.15 ? this.random.nextInteger(0, 3) : Infinity;
    let isWaitingForServer = false;
    const countWrite = async () => {
      if (!isWaitingForServer && remainingWriteCount-- <= 0) {
        throw new Error('The process crashed.');
      }
    };
    storage.setMany = (entries) => countWrite().then(() => setMany(entries));
    storage.removeMany = (keys) => countWrite().then(() => removeMany(keys));

    network.intercept = async (deliver) => {
      const fault = this.random.next() < 0.35 ? this.random.pick(FAULTS) : null;
      if (fault === 'timeout' || fault === 'duplicate') {
        this.delayedRequests.push(deliver);
      }
      if (fault === 'lostRequest' || fault === 'timeout') {
        failWithNetworkError();
      }
      const response = await deliver();
      // Any device, this one included, can act while the response is in transit.
      if (this.random.next() < 0.3) {
        isWaitingForServer = true;
        await this.runStep();
        isWaitingForServer = false;
      }
      return fault === 'lostResponse' ? failWithNetworkError() : response;
    };

    this.syncingDevices.add(device);
    await device.sync();
    this.syncingDevices.delete(device);
    network.intercept = null;
    Object.assign(storage, { setMany, removeMany });
    if (remainingWriteCount < 0 || this.random.next() < 0.1) {
      await device.restart();
    }
  }
}

/** Fails unless the devices converge, with no lost record and no lost edit to a distinct field. */
export async function runSimulation(server: TestServer, seed: number, stepCount: number) {
  const email = createEmail();
  const devices: Device[] = [];
  for (const skewMs of CLOCK_SKEWS_MS) {
    devices.push(await openDevice(server, email));
    devices.at(-1)!.advanceClock(skewMs);
  }
  const simulation = new Simulation(seed, devices);
  for (let step = 0; step < stepCount; step++) {
    await simulation.runStep();
  }
  await simulation.settle();

  const newDevice = await openDevice(server, email);
  await syncInTurn(newDevice);
  simulation.verify(newDevice);
}
