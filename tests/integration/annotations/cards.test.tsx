import { screen } from '@testing-library/react-native';

import { putRecord } from '@/domain/changes';
import type { Annotation } from '@/domain/records';

import { buildAnnotation, buildBook } from '../../support/records';
import { press, renderApp } from '../../support/renderApp';

const book = buildBook();

function openDesigner(fields: Partial<Annotation> = {}) {
  const annotation = buildAnnotation(book, fields);
  return renderApp({
    changes: [putRecord('book', book), putRecord('annotation', annotation)],
    path: `annotations/${annotation.id}/card`,
  });
}

test.each([
  ['Square', '1080x1080'],
  ['Story', '1080x1920'],
])('a %s card is shared at %s pixels', async (format, size) => {
  const app = await openDesigner();

  await press(format, 'tab');
  await press('Share image');

  expect(app.services.shareSheet.sharedItems).toEqual([{ uri: `file:///capture-${size}.png` }]);
});

describe.each(['Cover', 'Paper', 'Poster', 'Margin'])('the %s template', (template) => {
  test('names the author', async () => {
    await openDesigner();

    await press(template, 'radio');

    expect(screen.getByText(/George Eliot/)).toBeOnTheScreen();
  });

  test('marks a theory as the reader’s own words', async () => {
    await openDesigner({ type: 'theory' });

    await press(template, 'radio');

    expect(screen.getByText('My theory')).toBeOnTheScreen();
  });
});

test('a failed capture is reported', async () => {
  const app = await openDesigner();
  app.services.viewCapture.captureImage = () => Promise.reject(new Error('Out of memory.'));

  await press('Share image');

  expect(await screen.findByText(/image couldn’t be made/)).toBeOnTheScreen();
});

test('an annotation without text leads to the editor', async () => {
  await openDesigner({ text: '', imageMediaId: 'photo' });

  await press('Add text');

  expect(await screen.findByText('Edit annotation')).toBeOnTheScreen();
});
