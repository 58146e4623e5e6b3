import { act, screen } from '@testing-library/react-native';

import { buildPoll, buildRead, CLUB_ID, createClubServer, refuse } from '../../support/clubs';
import { pick, press, renderApp, type } from '../../support/renderApp';

const VOTE_ROUTE = '/api/v1/polls/{pollId}/vote';

async function renderPoll(poll = buildPoll()) {
  const { router } = createClubServer();
  router.on('get', '/api/v1/polls/{pollId}', () => poll);
  const app = await renderApp({ router, path: `polls/${poll.id}` });
  await screen.findByText(poll.question);
  return { ...app, router, poll };
}

async function renderEditor() {
  const { router } = createClubServer();
  const publish = jest.fn();
  router.on('post', '/api/v1/polls', ({ body }) => publish(body) ?? buildPoll());
  const app = await renderApp({ router, path: 'poll-editor' });
  await type('Question', 'Which evening?');
  await type('Option 1', 'Friday');
  return { ...app, router, publish };
}

describe('a poll', () => {
  test('shows its results after voting', async () => {
    const { router, poll } = await renderPoll();
    router.on('put', VOTE_ROUTE, ({ body }) =>
      Object.assign(poll, { ownOptionId: body.optionId, voteCounts: [1, 3] }),
    );
    expect(screen.queryByText(/%/)).toBeNull();

    await press('Sunday', 'radio');

    expect(await screen.findByRole('radio', { name: 'Sunday, Your vote, 75%' })).toBeChecked();
  });

  test('updates when another member votes', async () => {
    const { services, poll } = await renderPoll(
      buildPoll({ ownOptionId: 'Friday', voteCounts: [1, 0] }),
    );

    poll.voteCounts = [1, 1];
    const payload = { pollId: poll.id };
    await act(async () =>
      services.liveConnection.fireEvent(`club:${CLUB_ID}`, 'pollChanged', payload),
    );

    expect(await screen.findByText(/^2 votes/)).toBeOnTheScreen();
  });

  test('says that a vote came too late and shows the final results', async () => {
    const { router, poll } = await renderPoll();
    Object.assign(poll, { isClosed: true, voteCounts: [2, 1] });
    router.on('put', VOTE_ROUTE, () => refuse('poll_closed', 409));

    await press('Sunday', 'radio');

    expect(await screen.findByText(/your vote wasn’t counted/)).toBeOnTheScreen();
    expect(await screen.findByText('Friday won with 67%')).toBeOnTheScreen();
  });

  test('shows a tie as a tie', async () => {
    await renderPoll(buildPoll({ isClosed: true, voteCounts: [2, 2] }));

    expect(screen.getByText('A tie at 50%: Friday, Sunday')).toBeOnTheScreen();
  });

  test('lets an admin make the winning book the next read with one tap', async () => {
    const read = buildRead();
    const poll = buildPoll({ isClosed: true, canManage: true, voteCounts: [3, 1] });
    Object.assign(poll.options[0]!, { kind: 'book', label: read.book.title, book: read.book });
    const { router } = await renderPoll(poll);
    router.on('post', '/api/v1/polls/{pollId}/next-read', () => {
      poll.nextReadId = read.id;
      return read;
    });

    await press('Make Middlemarch the next read');

    expect(await screen.findByText(/on the club’s reading list/)).toBeOnTheScreen();
  });
});

describe('the poll editor', () => {
  test('uploads a picture before publishing it as an option', async () => {
    const { router, services, publish } = await renderEditor();
    const upload = jest.fn();
    router.on('put', '/api/v1/uploads/{id}', ({ path }) => upload(path.id));
    services.imagePicker.queueImage();

    await press('Picture');
    await press('Choose from your photos');
    await screen.findByDisplayValue('Picture 2');
    await press('Publish poll');

    await screen.findByText('Poll published');
    expect(publish.mock.calls[0][0].options).toEqual([
      { kind: 'text', label: 'Friday' },
      { kind: 'image', label: 'Picture 2', imageMediaId: upload.mock.calls[0][0] },
    ]);
  });

  test('publishes in the chosen club', async () => {
    const { publish } = await renderEditor();

    await type('Option 2', 'Sunday');
    await press(/^Who can vote/);
    await press('Slow Classics', 'radio');
    await press('Publish poll');

    await screen.findByText('Poll published');
    expect(publish.mock.calls[0][0].clubId).toBe(CLUB_ID);
  });

  test('needs two options', async () => {
    await renderEditor();

    await press('Remove option 2');
    await press('Publish poll');

    expect(await screen.findByText('Add at least 2 options.')).toBeOnTheScreen();
  });

  test('stops at ten options', async () => {
    await renderEditor();

    for (let count = 2; count < 10; count++) {
      await press('Text');
    }

    expect(screen.queryByRole('button', { name: 'Text' })).toBeNull();
  });

  test('refuses a repeated option', async () => {
    await renderEditor();

    await type('Option 2', ' friday');
    await press('Publish poll');

    expect(await screen.findByText('This option is already in the poll.')).toBeOnTheScreen();
  });

  test('refuses a closing time that has passed', async () => {
    await renderEditor();

    await press(/^Closes/);
    await pick('2027-01-11');
    await press(/^At/);
    await pick('08:00');
    await press('Publish poll');

    expect(await screen.findByText(/closing time that is still to come/)).toBeOnTheScreen();
  });
});
