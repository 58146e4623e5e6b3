import { spawnSync } from 'node:child_process';

import fc from 'fast-check';

import { addDays } from '@/domain/dates';

import { computePlan } from '../../../dev/cli/commands/plan';
import { TODAY } from '../../support/records';

const REQUEST = {
  today: TODAY,
  total: 100,
  current: 0,
  lastLogDate: null,
  startDate: null,
  endDate: '2027-01-13',
  dailyPace: null,
  excludedWeekdays: [],
  excludedDates: [],
  distribution: 'fixed',
};

/** Jest cannot change the time zone of its own process, so each zone gets a new one. */
function runCommand(input: string, timeZone = 'UTC') {
  return spawnSync(process.execPath, ['--import', 'tsx', 'dev/cli/main.ts', 'plan'], {
    input,
    encoding: 'utf8',
    env: { ...process.env, TZ: timeZone },
  });
}

test('a request gives its milestones', () => {
  expect(computePlan(REQUEST)).toEqual({
    milestones: [
      { date: '2027-01-12', targetValue: 50 },
      { date: '2027-01-13', targetValue: 100 },
    ],
  });
});

test.each([
  [{ endDate: TODAY }, 'No reading days left — change the date or exclusions'],
  [{ dailyPace: 10 }, 'Exactly one of endDate and dailyPace must be set.'],
  [{ startDate: '2027-01-10' }, 'startDate must not be before today.'],
  [{ endDate: '2027-02-30' }, 'endDate: Invalid ISO date'],
])('a request with %j gives an error', (fields, error) => {
  expect(computePlan({ ...REQUEST, ...fields })).toMatchObject({ error });
});

test('input that is not JSON exits with 1', () => {
  expect(runCommand('[{')).toMatchObject({ status: 1, stdout: '' });
});

describe('results are the same across daylight-saving changes', () => {
  // Every plan spans a change in one of the zones. Santiago's removes midnight, Lord Howe's is
  // half an hour, and Apia skipped 30 December 2011 altogether.
  const changeDates = ['2027-03-14', '2027-04-04', '2027-09-05', '2027-11-07', '2011-12-30'];
  const requests = fc.sample(
    fc
      .record({
        changeDate: fc.constantFrom(...changeDates),
        dayCount: fc.integer({ min: 2, max: 20 }),
        total: fc.integer({ min: 1, max: 900 }),
        excludedWeekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { maxLength: 3 }),
        distribution: fc.constantFrom('fixed', 'even'),
        usesPace: fc.boolean(),
      })
      .map(({ changeDate, dayCount, usesPace, ...fields }) => ({
        ...REQUEST,
        ...fields,
        today: addDays(changeDate, -dayCount),
        endDate: usesPace ? null : addDays(changeDate, dayCount),
        dailyPace: usesPace ? Math.ceil(fields.total / (2 * dayCount)) : null,
      })),
    { seed: 20270314, numRuns: 100 },
  );

  test.each(['America/Los_Angeles', 'America/Santiago', 'Australia/Lord_Howe', 'Pacific/Apia'])(
    'in %s',
    (timeZone) => {
      const { stdout } = runCommand(JSON.stringify(requests), timeZone);
      expect(JSON.parse(stdout)).toEqual(requests.map(computePlan));
    },
  );
});
