import { findLibraryCopy } from '@/domain/catalog/findLibraryCopy';

import { buildBook, indexById } from '../../support/records';

const EMMA = { title: 'Emma', authors: ['Jane Austen'], isbn: null, catalogBookId: null };

test('a renamed copy matches by its catalog entry', () => {
  const copy = buildBook({ title: 'My signed copy', catalogBookId: 'entry' });
  const books = indexById([buildBook(EMMA), copy]);
  expect(findLibraryCopy(books, { ...EMMA, catalogBookId: 'entry' })).toBe(copy);
});

test('an unlinked copy matches by title and first author', () => {
  const copy = buildBook(EMMA);
  expect(findLibraryCopy(indexById([copy]), { ...EMMA, catalogBookId: 'entry' })).toBe(copy);
});

test('two absent entry ids do not match', () => {
  expect(findLibraryCopy(indexById([buildBook()]), EMMA)).toBeUndefined();
});
