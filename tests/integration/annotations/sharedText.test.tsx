import { act, screen } from '@testing-library/react-native';

import { putRecord } from '@/domain/changes';

import { createFakeIncomingShare } from '../../../dev/fakes/capture/devices';
import { buildBook, USER_ID } from '../../support/records';
import { press, renderApp } from '../../support/renderApp';

const TEXT = '100% sure? A+B & C #1\n吾輩は猫である 🐈 https://example.com/a?b=c%20d';
const SHARE_PATH = `share?text=${encodeURIComponent(TEXT)}`;
const CREDENTIALS = { userId: USER_ID, email: null, token: 'session-token' };
const book = buildBook();

function queueTexts(...texts: string[]) {
  const incomingShare = createFakeIncomingShare();
  texts.forEach(incomingShare.queueText);
  return { services: { incomingShare } };
}

async function expectEditorText(expected: string) {
  const fields = await screen.findAllByLabelText('Text');
  expect(fields.at(-1)?.props.value).toBe(expected);
}

describe.each([
  ['Android', () => ({ path: SHARE_PATH })],
  ['iOS', () => queueTexts(TEXT)],
])('text shared on %s', (_, createOptions) => {
  test('opens the editor with the book picker on a cold start', async () => {
    const app = await renderApp({ changes: [putRecord('book', book)], ...createOptions() });

    await screen.findByText('Which book is this from?');
    await press(/^Middlemarch, George/);
    await press('Save');

    await screen.findByText('Quote saved');
    expect([...app.getData().annotations.values()]).toMatchObject([
      { bookId: book.id, text: TEXT, source: 'shared' },
    ]);
  });

  test('opens the editor after sign-in', async () => {
    const app = await renderApp({ isSignedIn: false, ...createOptions() });

    await act(() => app.runtime.session.start(CREDENTIALS));

    await expectEditorText(TEXT);
  });
});

test('a share link opens the editor in the running app', async () => {
  const app = await renderApp();

  await app.openLink(SHARE_PATH);

  await expectEditorText(TEXT);
});

test('a queued text opens the editor when the app returns to the foreground', async () => {
  const { services } = await renderApp();

  services.incomingShare.queueText(TEXT);
  await act(async () => services.lifecycle.setForeground(true));

  await expectEditorText(TEXT);
});

test('several queued texts open one after the other', async () => {
  await renderApp({ changes: [putRecord('book', book)], ...queueTexts('First', 'Second') });

  await expectEditorText('Second');
  expect(
    screen.getAllByText('Which book is this from?', { includeHiddenElements: true }),
  ).toHaveLength(1);
  await press(/^Middlemarch, George/);
  await press('Save');

  expect(await screen.findByDisplayValue('First')).toBeOnTheScreen();
});

test('a queued text survives the end of the app as a draft', async () => {
  const app = await renderApp(queueTexts(TEXT));
  await expectEditorText(TEXT);

  await (await app.restart()).openLink('annotations/editor');

  await expectEditorText(TEXT);
});
