import {
  type AnnotationFilter,
  EMPTY_FILTER,
  filterAnnotations,
} from '@/domain/annotations/search';

import { buildAnnotation, buildBook, indexById } from '../../support/records';

const middlemarch = buildBook();
const janeEyre = buildBook({ title: 'Jane Eyre', authors: ['Charlotte Brontë'] });
const bird = buildAnnotation(janeEyre, { text: 'I am no bird.', isFavorite: true });
const attic = buildAnnotation(janeEyre, { type: 'theory', text: 'Her fiancé hides (a lot).' });
const grass = buildAnnotation(middlemarch, { text: 'Like hearing the grass grow.' });

test.each<[string, Partial<AnnotationFilter>, unknown[]]>([
  ['a blank query', { query: '  ' }, [bird, attic, grass]],
  ['text without case or accents', { query: 'FIANCE' }, [attic]],
  ['words in any order', { query: 'grow hearing' }, [grass]],
  ['an author and a word of the text', { query: 'bronte bird' }, [bird]],
  ['punctuation as plain text', { query: '(a' }, [attic]],
  ['a kind', { type: 'quote' }, [bird, grass]],
  ['a book', { bookId: janeEyre.id }, [bird, attic]],
  ['favourites', { isFavoriteOnly: true }, [bird]],
  ['a kind and a book', { type: 'theory', bookId: middlemarch.id }, []],
])('filters by %s', (_, filter, expected) => {
  const books = indexById([middlemarch, janeEyre]);

  expect(filterAnnotations([bird, attic, grass], books, { ...EMPTY_FILTER, ...filter })).toEqual(
    expected,
  );
});
