import { matchBooks } from '@/domain/highlights/matchBooks';
import { parseClippings } from '@/domain/highlights/parseClippings';
import { generateHighlightRecords, previewHighlights } from '@/domain/highlights/previewHighlights';
import { completeTask } from '@/domain/import/task';
import type { Annotation, Book } from '@/domain/records';

import { buildClipping, EDIT_CONTEXT, encodeText } from '../../support/importFiles';
import { buildAnnotation, buildBook, buildLibraryData, indexById } from '../../support/records';

function previewFile(titleLine: string, books: Book[], annotations: Annotation[] = []) {
  const data = buildLibraryData({ books: indexById(books), annotations: indexById(annotations) });
  const parsed = completeTask(parseClippings(encodeText(buildClipping({ titleLine }))));
  return completeTask(
    previewHighlights(parsed, completeTask(matchBooks(parsed.books, data)), data),
  );
}

test.each([
  ['The Warden (Barsetshire Book 1) (Trollope, Anthony)', 'The Warden'],
  ['The Warden: A Novel (Anthony Trollope)', 'The Warden'],
  ['The Warden (Anthony Trollope)', 'The Warden: A Clerical Tale'],
  ['The Warden (German Edition) (Anthony Trollope)', 'the warden'],
  ['The Warden, Revised Edition (Anthony Trollope)', 'Warden'],
  ['The Warden', 'The Warden'],
])('"%s" matches the book "%s"', (titleLine, title) => {
  const book = buildBook({ title, authors: ['Anthony Trollope'] });
  expect(previewFile(titleLine, [book]).books[0]!.target).toEqual({
    kind: 'existing',
    bookId: book.id,
  });
});

test.each([
  ['Poems (Emily Dickinson)', 'Poems'],
  ['Barsetshire: The Warden (Anthony Trollope)', 'Barsetshire: Doctor Thorne'],
])('"%s" does not match Trollope’s "%s"', (titleLine, title) => {
  const book = buildBook({ title, authors: ['Anthony Trollope'] });
  expect(previewFile(titleLine, [book]).books[0]!.target).toEqual({ kind: 'create' });
});

test('clippings that were matched by hand go to the same book again and add nothing', () => {
  const book = buildBook({ title: 'Another Title' });
  const stored = buildAnnotation(book, {
    source: 'imported',
    location: '100-102',
    text: 'Silly things do cease to be silly.',
  });
  const preview = previewFile('Emma (Jane Austen)', [book], [stored]);
  expect(preview.skippedEntries).toEqual([{ entryNumber: 1, reason: 'alreadyImported' }]);
});

test('a new book is private, has its series apart and precedes its annotations', () => {
  const preview = previewFile('The Warden (Barsetshire Book 1) (Anthony Trollope)', []);
  const [book, annotation] = generateHighlightRecords(preview, 'finished', EDIT_CONTEXT);
  expect(book!.record).toMatchObject({
    title: 'The Warden',
    series: 'Barsetshire, #1',
    status: 'finished',
    visibility: 'private',
  });
  expect(annotation!.record).toMatchObject({ bookId: book!.record.id, source: 'imported' });
});
