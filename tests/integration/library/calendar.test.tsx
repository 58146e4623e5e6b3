import { act, screen } from '@testing-library/react-native';

import { getLocalInstant } from '@/domain/dates';

import { addPlan, buildChanges, buildHistory, getDay } from '../../support/readingHistory';
import { press, renderApp } from '../../support/renderApp';

/** 30 pages a day from Saturday 9 January, of which the first day is read. */
async function openCalendar(history = addPlan(buildHistory([[-2, 30]]), -2, 7)) {
  const app = await renderApp({ changes: buildChanges(history), path: 'calendar' });
  const listDates = () =>
    app
      .getData()
      .plans.get(history.book.id)!
      .schedule!.milestones.map(({ date }) => date);
  return { ...app, listDates, getBook: () => app.getData().books.get(history.book.id)! };
}

async function toggleDay(title = 'Middlemarch') {
  const toggle = await screen.findByRole('switch', { name: title });
  await act(async () => toggle.props.onChange({ nativeEvent: { value: !toggle.props.value } }));
}

test.each([
  /^Saturday,? 9 January, Done$/,
  /^Sunday,? 10 January, Missed$/,
  /^Tuesday,? 12 January, Milestone$/,
  /^Monday,? 18 January, Milestone, Start or finish$/,
])('a day is marked and labelled %s', async (name) => {
  await openCalendar();

  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

test('a missed milestone can be logged from its day', async () => {
  const { getBook } = await openCalendar();
  await press(/^Sunday,? 10 January/);

  await press('Log page 60 in Middlemarch');

  expect(getBook().progress.current).toBe(60);
});

test('a missed milestone says so', async () => {
  await openCalendar();

  await press(/^Sunday,? 10 January/);

  expect(await screen.findByText('Read to page 60 · Missed')).toBeOnTheScreen();
});

test('a missed milestone is logged on its own date', async () => {
  const { getBook, getData } = await openCalendar();
  await press(/^Sunday,? 10 January/);

  await press('Log page 60 in Middlemarch');

  expect(getData().logsByBookId.get(getBook().id)).toContainEqual(
    expect.objectContaining({ value: 60, date: getDay(-1) }),
  );
});

test('excluding a day removes its milestone', async () => {
  const { listDates } = await openCalendar();
  await press(/^Wednesday,? 13 January/);
  await press('Skip or restore this day');

  await toggleDay();

  expect(listDates()).not.toContain(getDay(2));
});

test('restoring a day gives it a milestone', async () => {
  const { listDates } = await openCalendar(
    addPlan(buildHistory([[-2, 30]]), -2, 7, { excludedDates: [getDay(2)] }),
  );
  await press(/^Wednesday,? 13 January/);
  await press('Skip or restore this day');

  await toggleDay();

  expect(listDates()).toContain(getDay(2));
});

test('the only reading day cannot be excluded', async () => {
  await openCalendar(addPlan(buildHistory([]), 0, 0));
  await press('Skip or restore this day');

  await toggleDay();

  expect(
    await screen.findByText('No reading days left — change the date or exclusions'),
  ).toBeOnTheScreen();
});

test('a club event shows on its local day', async () => {
  const app = await openCalendar();
  const startsAt = getLocalInstant(getDay(0), '23:30').toISOString();
  const event = {
    id: '1',
    clubId: '2',
    clubName: 'Slow Classics',
    title: 'Talk',
    kind: 'event' as const,
    startsAt,
  };

  await act(() => app.getAccount().library.saveClubDates([event]));

  expect(await screen.findByText('Slow Classics · 23:30')).toBeOnTheScreen();
});

test('the next month can be shown', async () => {
  await openCalendar();

  await press('Next month');

  expect(await screen.findByRole('heading', { name: 'February' })).toBeOnTheScreen();
});

test('the export holds the milestones from today on', async () => {
  const { services } = await openCalendar();

  await press(/^Export to your calendar/);

  expect(services.shareSheet.sharedItems[0].text.match(/^SUMMARY:.*/gm)).toEqual(
    [90, 120, 150, 180, 210, 240, 270, 300].map(
      (page) => `SUMMARY:Middlemarch: Read to page ${page}`,
    ),
  );
});

test('a break from the calendar applies to every plan', async () => {
  const histories = ['Emma', 'Walden'].map((title) =>
    addPlan(buildHistory([[-1, 10]], { title }), -1, 28),
  );
  const app = await renderApp({ changes: buildChanges(...histories), path: 'calendar' });
  await press('Take a break');

  await press(/^Take (the|this|a) break/);

  const plans = [...app.getData().plans.values()];
  expect(plans.map(({ schedule }) => schedule!.excludedDates.length > 0)).toEqual([true, true]);
});
