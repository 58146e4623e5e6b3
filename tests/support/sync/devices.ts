import { type AxiosAdapter, AxiosError } from 'axios';

import { createApiClient } from '@/api/createApiClient';
import type { BuildChanges, Change } from '@/domain/changes';
import { openLibrary } from '@/state/library/openLibrary';
import { DELETION_DELAY_MS } from '@/sync/createDeletionTimer';
import { createSyncEngine } from '@/sync/createSyncEngine';

import {
  createFakeCoreServices,
  type FakeCoreServices,
} from '../../../dev/fakes/createFakeCoreServices';
import { createMemoryStorage } from '../../../dev/fakes/memoryStorage';
import { connectToMemoryServer, signIn, type TestServer } from './servers';

type Request = Parameters<AxiosAdapter>[0];

/** Decides the fate of a request. `deliver` passes it to the server. */
export type Interceptor = (
  deliver: () => ReturnType<AxiosAdapter>,
  request: Request,
) => ReturnType<AxiosAdapter>;

export function failWithNetworkError(): never {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

/** A library and its sync engine. The engine is not started, so it syncs only on request. */
export async function openDevice(
  server: TestServer,
  email?: string,
  overrides: Partial<FakeCoreServices> = {},
) {
  const session = await signIn(server, email);
  const storage = createMemoryStorage();
  const network: { intercept: Interceptor | null } = { intercept: null };
  const services = createFakeCoreServices({
    httpAdapter(request) {
      const deliver = () => server.httpAdapter(request);
      return network.intercept ? network.intercept(deliver, request) : deliver();
    },
    ...overrides,
  });
  const api = createApiClient({
    ...server,
    httpAdapter: services.httpAdapter,
    token: session.token,
  });

  async function startProcess() {
    const library = await openLibrary(session.userId, storage, services);
    return { library, engine: createSyncEngine({ library, api, services }) };
  }

  const device = {
    ...session,
    ...(await startProcess()),
    storage,
    network,
    services,
    getData: () => device.library.store.getState(),
    getStatus: () => device.engine.status.getState(),
    listBooks: () => [...device.getData().books.values()],
    edit: (build: BuildChanges) => device.library.commit(build),
    commit: (...changes: Change[]) => device.library.commit(() => changes),
    sync: () => device.engine.syncNow(),
    advanceClock(durationMs: number) {
      services.clock.setNow(new Date(services.clock.getNow().getTime() + durationMs));
    },
    /** Syncs once the undo timeout of every pending deletion has passed. */
    syncDeletions() {
      device.advanceClock(DELETION_DELAY_MS + 1_000);
      return device.sync();
    },
    /** Starts a new process: only stored state survives. */
    async restart() {
      await device.library.close();
      Object.assign(device, await startProcess());
    },
  };
  return device;
}

export type Device = Awaited<ReturnType<typeof openDevice>>;

/** Two devices of one new account, both in sync with `changes`. */
export async function openDevicePair(changes: Change[] = [], server = connectToMemoryServer()) {
  const phone = await openDevice(server);
  const tablet = await openDevice(server, phone.email);
  await phone.commit(...changes);
  await syncInTurn(phone, tablet);
  return { phone, tablet };
}

export async function syncInTurn(...devices: Device[]) {
  for (const device of devices) {
    expect(await device.sync()).toBe(true);
  }
}

/** The device's records by key, without their sync state. */
export function getRecords({ library }: Device) {
  return Object.fromEntries([...library.records].map(([key, { record }]) => [key, record]));
}
