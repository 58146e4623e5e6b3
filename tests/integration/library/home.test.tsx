import { act, screen } from '@testing-library/react-native';

import { getLocalInstant } from '@/domain/dates';

import {
  addPlan,
  buildChanges,
  buildHistory,
  getDay,
  type History,
} from '../../support/readingHistory';
import { press, renderApp } from '../../support/renderApp';

const openHome = (...histories: History[]) => renderApp({ changes: buildChanges(...histories) });
/** 30 pages a day since yesterday, on track. */
const buildPlanned = (title = 'Middlemarch') => addPlan(buildHistory([[-1, 30]], { title }), -1, 8);

test('the total adds up today’s reading across books', async () => {
  const halfway = addPlan(
    buildHistory(
      [
        [-1, 30],
        [0, 45],
      ],
      { title: 'Emma' },
    ),
    -1,
    8,
  );

  await openHome(buildPlanned(), halfway);

  expect(await screen.findByText('45 pages to go')).toBeOnTheScreen();
  expect(screen.getByText('15 of 60 read today across 2 books')).toBeOnTheScreen();
});

test('units that cannot be added are counted as milestones', async () => {
  const inChapters = addPlan(buildHistory([], { pageCount: null, chapterCount: 10 }), 0, 9);

  await openHome(buildPlanned(), inChapters);

  expect(await screen.findByText('2 milestones to go')).toBeOnTheScreen();
});

test('reading past one book’s target does not count towards another’s', async () => {
  const ahead = addPlan(
    buildHistory(
      [
        [-1, 30],
        [0, 200],
      ],
      { title: 'Emma' },
    ),
    -1,
    8,
  );

  await openHome(buildPlanned(), ahead);

  expect(await screen.findByText('30 of 60 read today across 2 books')).toBeOnTheScreen();
});

test('a completed day whose units cannot be added is not called read in advance', async () => {
  const inChapters = addPlan(buildHistory([[0, 1]], { pageCount: null, chapterCount: 10 }), 0, 9);

  await openHome(addPlan(buildHistory([[0, 30]]), 0, 9), inChapters);

  expect(await screen.findByText(/^Every milestone is met/)).toBeOnTheScreen();
});

test('a percent milestone tells its target from its amount', async () => {
  const progress = { unit: 'percent', total: 100, current: 0 } as const;

  await openHome(addPlan(buildHistory([[-1, 10]], { progress }), -1, 8));

  expect(await screen.findByText('Read to 20% · 10% to go')).toBeOnTheScreen();
});

test('a day’s total in percent carries its unit', async () => {
  const progress = { unit: 'percent', total: 100, current: 0 } as const;

  await openHome(addPlan(buildHistory([[-1, 10]], { progress }), -1, 8));

  expect(await screen.findByText('0% of 10% read today')).toBeOnTheScreen();
});

test('one tap logs the milestone and completes the day', async () => {
  await openHome(buildPlanned());

  await press('Log page 60 in Middlemarch');

  expect(await screen.findByText('All done for today')).toBeOnTheScreen();
});

test('undo makes the milestone due again', async () => {
  await openHome(buildPlanned());
  await press('Log page 60 in Middlemarch');

  await press('Undo');

  expect(await screen.findByText('30 pages to go')).toBeOnTheScreen();
});

test('an excluded day is a rest day', async () => {
  await openHome(addPlan(buildHistory([[-1, 40]]), -1, 8, { excludedWeekdays: [1] }));

  expect(await screen.findByText('Rest day')).toBeOnTheScreen();
});

test('a plan that starts tomorrow is announced', async () => {
  await openHome(addPlan(buildHistory([], { status: 'want' }), 1, 10));

  expect(await screen.findByText('Your plan starts tomorrow')).toBeOnTheScreen();
});

test('a library without a plan leads to the plan editor', async () => {
  await openHome(buildHistory([], { status: 'want' }));

  await press('Plan a book');
  await press(/^Middlemarch, George Eliot/);

  expect(await screen.findByRole('button', { name: 'Save plan' })).toBeOnTheScreen();
});

test('Home rolls over when the date changes', async () => {
  const { services } = await openHome(addPlan(buildHistory([], { status: 'want' }), 1, 10));

  await act(async () => services.clock.setNow(getLocalInstant(getDay(1), '00:00')));

  expect(await screen.findByText('30 pages to go')).toBeOnTheScreen();
});

test('a passed finish date is not mistaken for having no plan', async () => {
  await openHome(addPlan(buildHistory([[-9, 40]]), -9, -2));

  expect(await screen.findByText('Ready when you are')).toBeOnTheScreen();
});
