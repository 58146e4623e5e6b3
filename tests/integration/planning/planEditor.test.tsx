import { screen } from '@testing-library/react-native';

import { getWeekday } from '@/domain/dates';
import { WEEKEND } from '@/domain/planning/readingDays';
import { changeStatus } from '@/domain/progress/changeStatus';

import { pick, press, type } from '../../support/renderApp';
import { createScenario } from './scenario';

const NO_DAYS_MESSAGE = 'No reading days left — change the date or exclusions';

async function pickEndDate(date: string) {
  await press(/^Finish by,/);
  await pick(date);
}

test('acceptance check 2: ten days without weekends give 8 milestones of about 38 pages', async () => {
  const { open, getSchedule } = createScenario();
  await open();
  await press('Plan');
  await pickEndDate('2027-01-21');
  await press('Weekends off');
  await press('Save plan');

  const { milestones } = getSchedule()!;
  expect(milestones.map(({ targetValue }) => targetValue)).toEqual([
    38, 76, 114, 152, 190, 228, 266, 300,
  ]);
  expect(milestones.map(({ date }) => getWeekday(date))).toEqual([2, 3, 4, 5, 1, 2, 3, 4]);
  expect(screen.getAllByRole('button', { name: /^Log .*: read to page/ })).toHaveLength(8);
});

test('acceptance check 3: replanning from page 100 to 5 reading days keeps the logs', async () => {
  const { library, bookId, open, getSchedule, getRecords } = createScenario();
  library.planBook(bookId, { endDate: '2027-01-21', excludedWeekdays: WEEKEND });
  library.logProgress(bookId, 60, '2027-01-10');
  library.logProgress(bookId, 100);
  await open();
  await press('Replan');
  await press('Adjust it myself');
  await press('Count days', 'checkbox');
  await type('Number of reading days', '5');
  await press('Save plan');

  expect(getSchedule()).toMatchObject({
    startValue: 100,
    endDate: '2027-01-18',
    milestones: [140, 180, 220, 260, 300].map((targetValue) => ({ targetValue })),
  });
  expect(getRecords().logs).toEqual(library.getRecords(bookId).logs);
});

test('an end date without a reading day shows the message and saves nothing', async () => {
  const { open, getRecords } = createScenario();
  await open('/plan');
  await pickEndDate('2027-01-11');
  await press('Save plan');
  expect(screen.getByText(NO_DAYS_MESSAGE)).toBeOnTheScreen();
  expect(getRecords().plan).toBeUndefined();
});

test('a pace without a reading day shows the message', async () => {
  await createScenario().open('/plan');
  await press('Daily pace', 'tab');
  await press('Weekends off');
  for (const weekday of ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday']) {
    await press(weekday, 'checkbox');
  }
  expect(screen.getByText(NO_DAYS_MESSAGE)).toBeOnTheScreen();
});

test('the preview follows the typed pace', async () => {
  await createScenario().open('/plan');
  await press('Daily pace', 'tab');
  await type('Pages a day', '50');
  expect(screen.getByText(/^6 reading days · finishes Sun,? 17 Jan/)).toBeOnTheScreen();
});

test('an invalid pace is explained beside its field', async () => {
  await createScenario().open('/plan');
  await press('Daily pace', 'tab');
  await type('Pages a day', '2.5');
  expect(screen.getByText('Enter a whole number from 1 to 100,000')).toBeOnTheScreen();
});

test('the Start row overrides the first day', async () => {
  await createScenario().open('/plan?endDate=2027-01-21');
  await press('Weekends off');
  await press(/^Start,/);
  await pick('2027-01-11');
  expect(screen.getByText('34 pages a day')).toBeOnTheScreen();
});

test('a range picked on the month grid is excluded', async () => {
  const { open, getSchedule } = createScenario();
  await open('/plan');
  await press(/^Days off/);
  await press('A range', 'tab');
  await press(/15 January/, 'checkbox');
  await press(/13 January/, 'checkbox');
  await press('Done');
  await press('Save plan');
  expect(getSchedule()?.excludedDates).toEqual(['2027-01-13', '2027-01-14', '2027-01-15']);
});

test('an unknown total is asked for and stored on the book', async () => {
  const { open, getRecords } = createScenario({ pageCount: null });
  await open('/plan');
  await type('Total pages', '1,200');
  await press('Save plan');
  expect(getRecords().book).toMatchObject({ pageCount: 1200, progress: { total: 1200 } });
});

test('a book of unknown length can be planned in percent', async () => {
  const { open, getSchedule } = createScenario({ pageCount: null });
  await open('/plan');
  await press('Percent', 'tab');
  await press('Save plan');
  expect(getSchedule()).toMatchObject({ unit: 'percent', total: 100 });
});

test('a suggested end date keeps the days off', async () => {
  const { library, bookId, open, getSchedule } = createScenario();
  library.planBook(bookId, { dailyPace: 10, excludedWeekdays: WEEKEND });
  await open('/plan?endDate=2027-02-05');
  await press('Save plan');
  expect(getSchedule()).toMatchObject({ endDate: '2027-02-05', excludedWeekdays: WEEKEND });
});

test('suggested dates for an unplanned book take the days off of the newest plan', async () => {
  const { library, open, getSchedule } = createScenario();
  library.planBook(library.addBook(), { dailyPace: 10, excludedWeekdays: [3] });
  await open('/plan?startDate=2027-02-01&endDate=2027-02-28');
  await press('Save plan');
  expect(getSchedule()).toMatchObject({ startDate: '2027-02-01', excludedWeekdays: [3] });
});

test('a removed plan comes back with undo', async () => {
  const { library, bookId, open, getSchedule } = createScenario();
  library.planBook(bookId, { dailyPace: 10 });
  await open('/plan');
  await press('Remove plan');
  expect(getSchedule()).toBeNull();
  await press('Undo');
  expect(getSchedule()?.dailyPace).toBe(10);
});

test('leaving with unsaved input asks first', async () => {
  await createScenario().open('/plan');
  await press('Weekends off');
  await press('Back');
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a failed save keeps the editor open', async () => {
  const app = await createScenario().open('/plan');
  app.failWrites();
  await press('Save plan');
  expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
  expect(screen.getByText('Plan your reading')).toBeOnTheScreen();
});

test('a finished book is started again before it is planned', async () => {
  const { library, bookId, open } = createScenario();
  library.commit(changeStatus(bookId, 'finished'));
  await open('/plan');
  await press('Read again');
  expect(screen.getByRole('button', { name: 'Save plan' })).toBeEnabled();
});
