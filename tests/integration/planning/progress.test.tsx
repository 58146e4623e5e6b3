import { screen, waitFor } from '@testing-library/react-native';

import { changeStatus } from '@/domain/progress/changeStatus';

import { TODAY } from '../../support/records';
import { pick, press, type } from '../../support/renderApp';
import { createScenario } from './scenario';

async function logValue(text: string, label = 'Page reached') {
  await press('Log progress');
  await type(label, text);
  await press('Save');
}

async function chooseStatus(name: RegExp) {
  await press('More options');
  await press('Change status');
  await press(name);
}

describe('the log sheet', () => {
  test('acceptance check 4: 120 in percent mode shows an error and saves nothing', async () => {
    const { open, getRecords } = createScenario({
      progress: { unit: 'percent', total: 100, current: 0 },
    });
    await open();
    await logValue('120', 'Percent read');
    expect(screen.getByText('Enter a whole number from 0 to 100')).toBeOnTheScreen();
    expect(getRecords()).toMatchObject({ book: { progress: { current: 0 } }, logs: [] });
  });

  test('saves a typed page', async () => {
    const { open, getCurrent } = createScenario();
    await open();
    await logValue(' 42 ');
    expect(getCurrent()).toBe(42);
  });

  test('adds increments to today’s target', async () => {
    const { library, bookId, open, getCurrent } = createScenario();
    library.planBook(bookId, { dailyPace: 30, startDate: TODAY });
    await open();
    await press('Log progress');
    await press('Target: 30');
    await press('+5');
    await press('Save');
    expect(getCurrent()).toBe(35);
  });

  test('backdates a log', async () => {
    const { open, getRecords } = createScenario();
    await open();
    await press('Log progress');
    await type('Page reached', '20');
    await press(/^Read on/);
    await pick('2027-01-09');
    await press('Save');
    expect(getRecords().logs).toMatchObject([{ value: 20, date: '2027-01-09' }]);
  });

  test('asks for an unknown total along with the page', async () => {
    const { open, getRecords } = createScenario({ pageCount: null });
    await open();
    await press('Log progress');
    await type('Total pages', '240');
    await type('Page reached', '20');
    await press('Save');
    expect(getRecords().book.progress).toEqual({ unit: 'pages', total: 240, current: 20 });
  });

  test('keeps the typed value after a failed save', async () => {
    const app = await createScenario().open();
    app.failWrites();
    await logValue('42');
    expect(screen.getByDisplayValue('42')).toBeOnTheScreen();
  });
});

test('a milestone is logged with one tap and undone with another', async () => {
  const { library, bookId, open, getCurrent } = createScenario();
  library.planBook(bookId, { dailyPace: 30, startDate: TODAY });
  await open();
  await press('Log Today: read to page 30');
  expect(getCurrent()).toBe(30);
  await press('Undo');
  expect(getCurrent()).toBe(0);
});

describe('the finish prompt', () => {
  test('marks the book finished today with a private rating', async () => {
    const { open, getRecords } = createScenario();
    await open();
    await logValue('300');
    await press('4 stars', 'radio');
    await press('Mark as finished');
    expect(getRecords().book).toMatchObject({ status: 'finished', finishedAt: TODAY, rating: 4 });
  });

  test('follows the last milestone', async () => {
    const { library, bookId, open } = createScenario();
    library.planBook(bookId, { dailyPace: 300, startDate: TODAY });
    await open();
    await press('Log Today: read to page 300');
    expect(await screen.findByText('Mark Middlemarch as finished today?')).toBeOnTheScreen();
  });

  test('leads to the review editor', async () => {
    await createScenario().open();
    await logValue('300');
    await press('Finish and write a review');
    expect(await screen.findByText('Your review')).toBeOnTheScreen();
  });

  test('closes when the log is undone', async () => {
    await createScenario().open();
    await logValue('300');
    await screen.findByText('Not yet');
    await press('Undo');
    await waitFor(() => expect(screen.queryByText('Not yet')).toBeNull());
  });

  test('can be put off', async () => {
    const { open, getRecords } = createScenario();
    await open();
    await logValue('300');
    await press('Not yet');
    expect(getRecords().book.status).toBe('reading');
  });
});

describe('the status sheet', () => {
  test('pauses a book, with undo', async () => {
    const { open, getRecords } = createScenario({ status: 'reading' });
    await open();
    await chooseStatus(/^Pause/);
    expect(await screen.findByText(/no reminders are sent/)).toBeOnTheScreen();
    await press('Undo');
    expect(getRecords().book.isPaused).toBe(false);
  });

  test('marks a book as did not finish', async () => {
    await createScenario({ status: 'reading' }).open();
    await chooseStatus(/^Did not finish/);
    expect(await screen.findByText(/Not every book is for now/)).toBeOnTheScreen();
  });

  test('previews a unit change before saving it', async () => {
    const { library, bookId, open, getRecords } = createScenario();
    library.logProgress(bookId, 110);
    await open();
    await chooseStatus(/^Change unit/);
    await press('Chapters', 'tab');
    await type('Total chapters', '24');
    expect(screen.getByText('Page 110 of 300 becomes chapter 8 of 24.')).toBeOnTheScreen();
    await press('Save');
    expect(getRecords().book.progress).toEqual({ unit: 'chapters', total: 24, current: 8 });
  });

  test('refuses a total below the pages already read', async () => {
    const { library, bookId, open } = createScenario();
    library.logProgress(bookId, 110);
    await open();
    await press(/^Track by/);
    await type('Total pages', '100');
    await press('Save');
    expect(screen.getByText(/already read to page 110/)).toBeOnTheScreen();
  });
});

describe('the history', () => {
  test('removes an entry', async () => {
    const { library, bookId, open, getCurrent } = createScenario();
    library.logProgress(bookId, 20, '2027-01-10');
    library.logProgress(bookId, 50);
    await open('/history');
    await press(/^Today, Page 50/);
    await press('Remove this entry');
    expect(getCurrent()).toBe(20);
  });

  test('keeps the earlier read after reading again', async () => {
    const { library, bookId, open } = createScenario();
    library.logProgress(bookId, 300);
    library.commit(changeStatus(bookId, 'finished'));
    await open();
    await press('Read again');
    await press('Progress history');
    expect(await screen.findByText('Started 11 Jan 2027 · Finished 11 Jan 2027')).toBeOnTheScreen();
  });
});
