import { formatMarkdown } from '@/domain/annotations/markdown';
import type { Annotation } from '@/domain/records';

import { buildAnnotation, buildBook, indexById } from '../../support/records';

const middlemarch = buildBook();
const emma = buildBook({ title: 'Emma', authors: [] });

function exportAnnotations(...annotations: Annotation[]) {
  return formatMarkdown(annotations, indexById([middlemarch, emma]), ({ type }) => type);
}

test('each book is a section, in the order of the titles', () => {
  const markdown = exportAnnotations(
    buildAnnotation(middlemarch, { text: 'A line.' }),
    buildAnnotation(emma, { type: 'note', text: 'A thought.' }),
  );

  expect(markdown).toBe(
    '# Emma\n\nA thought.\n\n_note_\n\n# Middlemarch\n\nGeorge Eliot\n\n> A line.\n\n_quote_\n',
  );
});

test('annotations are in reading order, by page and then by location', () => {
  const markdown = exportAnnotations(
    buildAnnotation(emma, { text: 'D', location: '1000-1004' }),
    buildAnnotation(emma, { text: 'C', location: '90' }),
    buildAnnotation(emma, { text: 'B', page: 100 }),
    buildAnnotation(emma, { text: 'A', page: 9 }),
  );

  expect(markdown.match(/^> .+/gm)).toEqual(['> A', '> B', '> C', '> D']);
});

test('a quote keeps its line breaks inside one block', () => {
  expect(exportAnnotations(buildAnnotation(emma, { text: 'One\r\nTwo' }))).toContain(
    '> One  \n> Two',
  );
});

test.each([
  ['<b>*bold*</b>', '\\<b\\>\\*bold\\*\\</b\\>'],
  ['[link](url)', '\\[link\\](url)'],
  ['# heading', '\\# heading'],
  ['- item', '\\- item'],
  ['1984. A year', '1984\\. A year'],
])('the text %s stays literal', (text, expected) => {
  expect(exportAnnotations(buildAnnotation(emma, { type: 'note', text }))).toContain(
    `\n${expected}\n`,
  );
});
