/** Syncs the app's store with a server and a PostgreSQL cluster of its own, while parts fail. */
import { setTimeout as sleep } from 'node:timers/promises';

import { createRandom } from '../fakes/random';
import { waitUntil } from '../stack/network';
import { type Backend, startBackend } from '../stack/startBackend';
import type { Client } from './faults/Client';
import type { RequestLog } from './faults/RequestLog';
import { runScenario, type Scenario } from './faults/runScenario';
import { type Cluster, startCluster } from './faults/startCluster';
import { runCommand } from './python';

const UPTIME_MS = 3_000;
const SHORT_OUTAGE_MS = 1_000;
/** Longer than a request waits for a database connection. */
const LONG_OUTAGE_MS = 12_000;
const SERVER_KILL_COUNT = 3;
const STORAGE_TOGGLE_COUNT = 500;
const STORAGE_TOGGLE_INTERVAL_MS = 20;
const STORAGE_FAILURE_PROBABILITY = 0.25;
const LOAD_DURATION_MS = 60_000;

/** Resolves once the clients have been syncing successfully for `UPTIME_MS`. */
async function waitForTraffic(log: RequestLog): Promise<void> {
  const initialCount = log.getSuccessCount();
  await waitUntil('a successful request', () => log.getSuccessCount() > initialCount);
  await sleep(UPTIME_MS);
}

async function killServerRepeatedly(backend: Backend, log: RequestLog): Promise<void> {
  for (let index = 0; index < SERVER_KILL_COUNT; index++) {
    await waitForTraffic(log);
    console.log(`  killing the server with ${log.inFlightCount} requests in flight`);
    await backend.stopServer('SIGKILL');
    await backend.startServer();
  }
  await waitForTraffic(log);
}

async function stopDatabaseRepeatedly(cluster: Cluster, log: RequestLog): Promise<void> {
  const outages = [
    { signal: 'SIGINT', durationMs: SHORT_OUTAGE_MS },
    { signal: 'SIGQUIT', durationMs: SHORT_OUTAGE_MS },
    { signal: 'SIGQUIT', durationMs: LONG_OUTAGE_MS },
  ] as const;
  for (const { signal, durationMs } of outages) {
    await waitForTraffic(log);
    console.log(`  sending PostgreSQL ${signal} with ${log.inFlightCount} requests in flight`);
    await cluster.stop(signal);
    await sleep(durationMs);
    await cluster.start();
  }
  await waitForTraffic(log);
}

async function failStorageAtRandom(clients: Client[]): Promise<void> {
  const random = createRandom(1);
  for (let index = 0; index < STORAGE_TOGGLE_COUNT; index++) {
    clients.forEach(
      ({ storage }) => (storage.isFailing = random.next() < STORAGE_FAILURE_PROBABILITY),
    );
    await sleep(STORAGE_TOGGLE_INTERVAL_MS);
  }
  clients.forEach(({ storage }) => (storage.isFailing = false));
}

function listScenarios(backend: Backend, cluster: Cluster): Scenario[] {
  return [
    { name: 'Server killed', clientCount: 10, run: (_, log) => killServerRepeatedly(backend, log) },
    {
      name: 'PostgreSQL stopped',
      clientCount: 20,
      run: (_, log) => stopDatabaseRepeatedly(cluster, log),
    },
    { name: 'Storage writes failing', clientCount: 10, run: failStorageAtRandom },
    { name: 'Sustained load', clientCount: 100, run: () => sleep(LOAD_DURATION_MS) },
  ];
}

async function checkScenarios(cluster: Cluster): Promise<void> {
  const environment = { DATABASE_URL: cluster.databaseUrl, DEBUG: 'false' };
  const backend = await startBackend({ environment });
  try {
    for (const scenario of listScenarios(backend, cluster)) {
      if (!(await runScenario(backend, scenario))) {
        console.error(`  FAILED: ${scenario.name}`);
        process.exitCode = 1;
      }
    }
  } finally {
    await backend.stop();
  }
}

runCommand(async () => {
  const cluster = await startCluster();
  await checkScenarios(cluster).finally(cluster.remove);
});
