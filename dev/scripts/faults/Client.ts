import { randomUUID } from 'node:crypto';

import type { AxiosAdapter } from 'axios';

import { createApiClient } from '@/api/createApiClient';
import { type BuildChanges, putRecord, removeRecord, updateBook } from '@/domain/changes';
import { createBook } from '@/domain/defaults';
import { logProgress } from '@/domain/progress/logProgress';
import type { Credentials } from '@/runtime/openAccount';
import { type Library, openLibrary } from '@/state/library/openLibrary';
import { createSyncEngine, type SyncEngine } from '@/sync/createSyncEngine';

import { createFakeCoreServices } from '../../fakes/createFakeCoreServices';
import { createMemoryStorage } from '../../fakes/memoryStorage';
import type { Random } from '../../fakes/random';

const PAGE_COUNT = 100_000;

export interface Connection {
  serverUrl: string;
  httpAdapter: AxiosAdapter;
  credentials: Credentials;
}

/** The part of a book that a client's edits determine. */
export interface BookState {
  notes: string;
  current: number;
  logCount: number;
}

/** One device: the app's store and sync engine over storage in memory. */
export class Client {
  readonly storage = createMemoryStorage();
  /** This client's books by id, as the edits that the store acknowledged left them. */
  readonly expectedBooks = new Map<string, BookState>();
  acknowledgedEditCount = 0;
  refusedEditCount = 0;
  private library!: Library;
  private engine!: SyncEngine;

  private constructor(readonly connection: Connection) {}

  static async open(connection: Connection): Promise<Client> {
    const client = new Client(connection);
    await client.startProcess();
    return client;
  }

  /** Keeps only what is stored, as when the app is closed and opened. */
  async restart(): Promise<void> {
    await this.library.close();
    await this.startProcess();
  }

  sync(): Promise<boolean> {
    return this.engine.syncNow();
  }

  hasPendingChanges(): boolean {
    return this.engine.status.getState().pendingCount > 0;
  }

  readBooks(): Map<string, BookState> {
    const { books, logsByBookId } = this.library.store.getState();
    return new Map(
      [...books.values()].map(({ id, notes, progress }) => [
        id,
        { notes, current: progress.current, logCount: logsByBookId.get(id)?.length ?? 0 },
      ]),
    );
  }

  /** Adds a book, or edits, logs progress in or deletes one that this client added. */
  async makeRandomEdit(random: Random): Promise<void> {
    const action = random.pick(['add', 'add', 'add', 'edit', 'edit', 'log', 'log', 'delete']);
    if (action === 'add' || this.expectedBooks.size === 0) {
      return this.addBook();
    }
    const [id, book] = random.pick([...this.expectedBooks]);
    if (action === 'edit') {
      const notes = `${book.notes}Edit ${this.acknowledgedEditCount}. `;
      return this.commit(updateBook(id, { notes }), id, { ...book, notes });
    }
    if (action === 'log') {
      const current = book.current + random.nextInteger(1, 40);
      const expected = { ...book, current, logCount: book.logCount + 1 };
      return this.commit(logProgress(id, { value: current }), id, expected);
    }
    return this.commit(() => [removeRecord('book', id)], id, null);
  }

  private addBook(): Promise<void> {
    const id = randomUUID();
    const book = createBook({
      id,
      title: `Book ${this.acknowledgedEditCount}`,
      authors: ['Ada Writer'],
      pageCount: PAGE_COUNT,
      origin: 'manual',
      visibility: 'followers',
      createdAt: new Date().toISOString(),
    });
    return this.commit(() => [putRecord('book', book)], id, { notes: '', current: 0, logCount: 0 });
  }

  private async commit(build: BuildChanges, id: string, expected: BookState | null): Promise<void> {
    try {
      await this.library.commit(build);
    } catch {
      this.refusedEditCount += 1;
      return;
    }
    this.acknowledgedEditCount += 1;
    if (expected) {
      this.expectedBooks.set(id, expected);
    } else {
      this.expectedBooks.delete(id);
    }
  }

  private async startProcess(): Promise<void> {
    const { serverUrl, httpAdapter, credentials } = this.connection;
    const services = createFakeCoreServices({ httpAdapter });
    const api = createApiClient({ serverUrl, httpAdapter, token: credentials.token });
    this.library = await openLibrary(credentials.userId, this.storage, services);
    this.engine = createSyncEngine({ library: this.library, api, services });
  }
}
