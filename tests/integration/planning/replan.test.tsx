import { screen } from '@testing-library/react-native';

import { WEEKEND } from '@/domain/planning/readingDays';
import { replanBooks } from '@/domain/planning/replan';
import { changeStatus } from '@/domain/progress/changeStatus';
import { changeUnit } from '@/domain/progress/changeUnit';

import { TODAY } from '../../support/records';
import { press } from '../../support/renderApp';
import { createScenario } from './scenario';

/** 38 pages on each weekday from 12 to 21 January, read to page 50, opened on `today`. */
function createLapsedScenario(today = '2027-01-15') {
  const scenario = createScenario();
  const { library, bookId } = scenario;
  library.planBook(bookId, { endDate: '2027-01-21', excludedWeekdays: WEEKEND });
  library.advanceDays(1);
  library.logProgress(bookId, 50);
  library.today = today;
  return scenario;
}

test('each choice previews its pace and finish date', async () => {
  await createLapsedScenario().open();
  await press('Replan');
  expect(await screen.findByText(/^50 pages a day, up from 38 · Thu,? 21 Jan/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /Keep the pace/ })).toHaveTextContent(
    /38 pages.*25 Jan/,
  );
  expect(screen.getByRole('radio', { name: /weekends too/ })).toHaveTextContent(/36 pages.*21 Jan/);
});

test('a replan can be undone', async () => {
  const { open, getSchedule } = createLapsedScenario();
  await open();
  await press('Replan');
  await press(/Keep the pace/, 'radio');
  await press('Replan');
  expect(getSchedule()?.endDate).toBe('2027-01-25');
  await press('Undo');
  expect(getSchedule()?.endDate).toBe('2027-01-21');
});

test('a date that has passed is not offered', async () => {
  await createLapsedScenario('2027-02-01').openHome();
  await press('Replan');
  expect(await screen.findByText('Time for a new date')).toBeOnTheScreen();
  expect(screen.queryByText('Keep the finish date')).toBeNull();
});

test('the editor proposes a new date once the old one has passed', async () => {
  await createLapsedScenario('2027-02-01').open('/plan');
  expect(await screen.findByRole('button', { name: /^Finish by, Tue,? 9 Feb/ })).toBeOnTheScreen();
});

test('Home offers no replan while the book is on track', async () => {
  await createLapsedScenario('2027-01-13').openHome();
  expect(screen.queryByRole('button', { name: 'Replan' })).toBeNull();
});

test('resuming a plan that fell behind replans it', async () => {
  const { library, bookId, open } = createLapsedScenario();
  library.commit(changeStatus(bookId, 'paused'));
  await open();
  await press('Resume reading');
  await press('Resume and replan');
  expect(await screen.findByText('On track')).toBeOnTheScreen();
});

test('resuming a plan that is on track leaves it as it was', async () => {
  const { library, bookId, open, getRecords } = createLapsedScenario('2027-01-13');
  library.commit(changeStatus(bookId, 'paused'));
  await open();
  await press('Resume reading');
  expect(getRecords()).toMatchObject({
    book: { isPaused: false },
    plan: library.getRecords(bookId).plan,
  });
});

test('resuming a book whose length changed during the pause offers a replan', async () => {
  const { library, bookId, open } = createLapsedScenario('2027-01-13');
  library.commit(changeStatus(bookId, 'paused'));
  library.commit(changeUnit(bookId, { unit: 'pages', total: 600 }));
  await open();
  await press('Resume reading');
  expect(await screen.findByRole('button', { name: 'Resume and replan' })).toBeOnTheScreen();
});

test('a milestone that was done today still counts after a replan', async () => {
  const { library, bookId, open } = createLapsedScenario('2027-01-13');
  library.logProgress(bookId, 100);
  library.commit(replanBooks([bookId], 'keepDate'));
  await open();
  expect(await screen.findByText(/^Today’s reading is done/)).toBeOnTheScreen();
});

test('a break moves the reading to the days after it', async () => {
  const { open, getSchedule } = createLapsedScenario('2027-01-13');
  await open();
  await press(/^Take a break/);
  await press('3 days', 'checkbox');
  await press('Take this break');
  expect(getSchedule()?.milestones[0]).toEqual({ date: '2027-01-18', targetValue: 88 });
});

test('the chart has a text summary', async () => {
  await createLapsedScenario().open();
  expect(screen.getByRole('img', { name: /^You’re 64 pages behind/ })).toBeOnTheScreen();
});

test('the forecast compares the logged pace with the end date', async () => {
  const { library, bookId, open } = createLapsedScenario('2027-01-13');
  library.logProgress(bookId, 100);
  await open();
  expect(screen.getByText(/19 Jan, at 50 pages a day. That’s 2 days early/)).toBeOnTheScreen();
});

test('a plan of 1,800 milestones renders one page of them', async () => {
  const { library, bookId, open } = createScenario({ pageCount: 1800 });
  library.planBook(bookId, { dailyPace: 1, startDate: TODAY });
  await open();
  await press('Later');
  expect(screen.getByText('9–16 of 1,800')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^Log .*: read to page/ })).toHaveLength(8);
});
