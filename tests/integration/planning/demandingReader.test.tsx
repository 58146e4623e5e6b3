import { screen } from '@testing-library/react-native';

import { addDays } from '@/domain/dates';
import { listCurrentLogs } from '@/domain/progress/logs';

import { TODAY } from '../../support/records';
import { press, type } from '../../support/renderApp';
import { createScenario } from './scenario';

test('a third book shows the daily load of all three', async () => {
  const { library, open } = createScenario();
  library.planBook(library.addBook({ title: 'Emma' }), { dailyPace: 20 });
  library.planBook(library.addBook({ title: 'Walden' }), { dailyPace: 10 });
  await open('/plan');
  await press('Daily pace', 'tab');
  await type('Pages a day', '30');
  expect(screen.getByText('With your 2 other books')).toBeOnTheScreen();
  expect(screen.getByText('About 60 pages a day in all.')).toBeOnTheScreen();
});

test('a textbook that starts on page 15 is planned from that page', async () => {
  const { open, getRecords } = createScenario({ pageCount: 294 });
  await open('/plan');
  await press(/^Change the unit/);
  await type('Start on page', '15');
  await press('Save plan');
  expect(getRecords()).toMatchObject({
    logs: [{ kind: 'baseline', value: 14 }],
    plan: { schedule: { startValue: 14, milestones: { 0: { targetValue: 34 } } } },
  });
});

test('24 chapters over 60 days finish early until they are spread evenly', async () => {
  const endDate = addDays(TODAY, 60);
  const { open, getSchedule } = createScenario({ pageCount: null, chapterCount: 24 });
  await open(`/plan?endDate=${endDate}`);
  expect(screen.getByText('At this pace you finish 36 reading days early.')).toBeOnTheScreen();
  await press('Spread evenly');
  expect(screen.getByText('1 chapter every 2–3 days')).toBeOnTheScreen();
  await press('Save plan');
  expect(getSchedule()?.milestones.at(-1)).toEqual({ date: endDate, targetValue: 24 });
});

test('after a week of illness one action replans every book', async () => {
  const { library, bookId, openHome, getSchedule } = createScenario();
  const overdueId = library.addBook({ title: 'Walden', pageCount: 100 });
  library.planBook(bookId, { startDate: TODAY, endDate: '2027-01-30' });
  library.planBook(overdueId, { startDate: TODAY, endDate: '2027-01-15' });
  library.logProgress(bookId, 15);
  library.logProgress(overdueId, 20);
  library.advanceDays(8);
  await openHome();
  await press('Replan all');
  await press('Replan 2 books');
  expect([getSchedule(), getSchedule(overdueId)]).toMatchObject([
    { startDate: '2027-01-19', endDate: '2027-01-30' },
    { startDate: '2027-01-19', endDate: '2027-01-22' },
  ]);
});

describe('reading three days ahead', () => {
  async function readAhead() {
    const scenario = createScenario();
    scenario.library.planBook(scenario.bookId, { startDate: TODAY, endDate: '2027-01-20' });
    await scenario.open();
    await press(/^Log Thu,? 14 Jan/);
    return scenario;
  }

  test('says when reading is next due', async () => {
    await readAhead();
    expect(screen.getByText(/3 reading days ahead. Next up: Fri,? 15 Jan/)).toBeOnTheScreen();
  });

  test('can bring the finish date forward', async () => {
    const { getSchedule } = await readAhead();
    await press('Replan');
    await press(/Keep the pace/, 'radio');
    await press('Replan');
    expect(getSchedule()?.endDate).toBe('2027-01-17');
  });
});

describe('a mistyped page', () => {
  function createMistypedScenario() {
    const scenario = createScenario();
    scenario.library.logProgress(scenario.bookId, 250, '2027-01-10');
    const listLogs = () => listCurrentLogs(scenario.getRecords().book, scenario.getRecords().logs);
    return { ...scenario, listLogs };
  }

  test('is corrected from the log sheet', async () => {
    const { open, listLogs } = createMistypedScenario();
    await open();
    await press('Log progress');
    await type('Page reached', '25');
    await press('Correct that entry instead');
    expect(listLogs()).toMatchObject([{ value: 25, date: '2027-01-10' }]);
  });

  test('is corrected from the history', async () => {
    const { open, listLogs } = createMistypedScenario();
    await open('/history');
    await press(/^Yesterday/);
    await type('Page reached', '25');
    await press('Save correction');
    expect(listLogs()).toMatchObject([{ value: 25, date: '2027-01-10' }]);
  });
});
