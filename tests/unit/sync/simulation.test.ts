import { createMemoryServer } from '../../../dev/memoryServer/createMemoryServer';
import { connectToMemoryServer } from '../../support/sync/servers';
import { runSimulation } from '../../support/sync/simulation';

const SEEDS = Array.from({ length: 200 }, (_, index) => index + 1);

// With the real clock stopped, a seed decides every timestamp.
beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-11T09:00:00Z') }));
afterEach(() => jest.useRealTimers());

test.each(SEEDS)('three devices converge and lose nothing with seed %i', async (seed) => {
  const server = connectToMemoryServer(createMemoryServer({ pageSize: 7 }));

  await runSimulation(server, seed, 120);
});
