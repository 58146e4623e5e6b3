import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';

import axios from 'axios';

import { createRandom } from '../../fakes/random';
import { signIn } from '../../signIn';
import { waitUntil } from '../../stack/network';
import type { Backend } from '../../stack/startBackend';
import { Client } from './Client';
import { RequestLog } from './RequestLog';

const CLIENTS_PER_ACCOUNT = 2;
const MAX_ROUND_COUNT = 2_000;
const RETRY_DELAY_MS = 200;

export interface Scenario {
  name: string;
  clientCount: number;
  /** The clients edit and sync without pause until this resolves. */
  run(clients: Client[], log: RequestLog): Promise<void>;
}

/** Returns the clients of one new account. */
async function openAccountClients(backend: Backend, log: RequestLog): Promise<Client[]> {
  const email = `reader-${randomUUID()}@pacemark.test`;
  const clients: Client[] = [];
  while (clients.length < CLIENTS_PER_ACCOUNT) {
    const credentials = await signIn(backend, email);
    const { serverUrl } = backend;
    clients.push(await Client.open({ serverUrl, credentials, httpAdapter: log.adapter }));
  }
  return clients;
}

async function editAndSync(client: Client, seed: number, signal: AbortSignal): Promise<void> {
  const random = createRandom(seed);
  for (let round = 0; round < MAX_ROUND_COUNT && !signal.aborted; round++) {
    await client.makeRandomEdit(random);
    // The second edit overlaps the push of the first.
    const [isSynced] = await Promise.all([client.sync(), client.makeRandomEdit(random)]);
    if (!isSynced) {
      await client.restart();
      await sleep(RETRY_DELAY_MS);
    }
  }
}

/** Counts the books that differ from the acknowledged edits, on each client and on a new one. */
async function countMismatches(clients: Client[]): Promise<number> {
  const expectedBooks = new Map(clients.flatMap((client) => [...client.expectedBooks]));
  const httpAdapter = axios.getAdapter('http');
  const newClient = await Client.open({ ...clients[0]!.connection, httpAdapter });
  let mismatchCount = 0;
  for (const client of [...clients, newClient]) {
    await waitUntil('the last pull', () => client.sync());
    const books = client.readBooks();
    const ids = [...new Set([...expectedBooks.keys(), ...books.keys()])];
    mismatchCount += ids.filter(
      (id) => !isDeepStrictEqual(books.get(id), expectedBooks.get(id)),
    ).length;
  }
  return mismatchCount;
}

function sum(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** Prints the figures. Resolves to whether nothing was lost and every status was expected. */
export async function runScenario(backend: Backend, scenario: Scenario): Promise<boolean> {
  console.log(`\n${scenario.name} (${scenario.clientCount} clients)`);
  const log = new RequestLog();
  const accounts: Client[][] = [];
  while (accounts.length < scenario.clientCount / CLIENTS_PER_ACCOUNT) {
    accounts.push(await openAccountClients(backend, log));
  }
  const clients = accounts.flat();

  const controller = new AbortController();
  await Promise.all([
    ...clients.map((client, index) => editAndSync(client, index + 1, controller.signal)),
    scenario.run(clients, log).finally(() => controller.abort()),
  ]);
  console.log(`  responses: ${log.formatCounts()}`);
  console.log(`  latency of successful requests: ${log.formatLatencies()}`);

  for (const client of clients) {
    await waitUntil(
      'an empty queue',
      async () => (await client.sync()) && !client.hasPendingChanges(),
    );
  }
  const mismatchCount = sum(await Promise.all(accounts.map(countMismatches)));
  const acknowledgedCount = sum(clients.map((client) => client.acknowledgedEditCount));
  const refusedCount = sum(clients.map((client) => client.refusedEditCount));
  const unexpectedStatuses = log.listUnexpectedStatuses();
  console.log(`  edits: ${acknowledgedCount} acknowledged, ${refusedCount} refused`);
  console.log(`  books that differ from the acknowledged edits: ${mismatchCount}`);
  console.log(`  unexpected statuses: ${unexpectedStatuses.join(', ') || 'none'}`);
  return acknowledgedCount > 0 && mismatchCount === 0 && unexpectedStatuses.length === 0;
}
