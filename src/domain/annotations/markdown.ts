import type { Annotation, Book } from '../records';
import { compareText, foldText } from '../text';

const INLINE_SYNTAX = /[\\`*_[\]<>#|~&]/g;
const LEADING_MARKER = /^[-+=]/;
const LEADING_NUMBER = /^(\d+)([.)])/;

/** Splits `text` into lines that a Markdown reader shows literally. */
function escapeLines(text: string): string[] {
  return text
    .split(/\r\n|\r|\n/)
    .map((line) =>
      line
        .trim()
        .replace(INLINE_SYNTAX, '\\$&')
        .replace(LEADING_MARKER, '\\$&')
        .replace(LEADING_NUMBER, '$1\\$2'),
    );
}

function escapeInline(text: string): string {
  return escapeLines(text).join(' ');
}

function formatText({ type, text }: Annotation): string {
  const prefix = type === 'quote' ? '> ' : '';
  // Two trailing spaces keep a line break, as in verse.
  return text === ''
    ? ''
    : escapeLines(text)
        .map((line) => prefix + line)
        .join('  \n');
}

function compareByPosition(left: Annotation, right: Annotation): number {
  const getPage = ({ page }: Annotation) => page ?? Number.MAX_SAFE_INTEGER;
  const getLocation = ({ location }: Annotation) => parseInt(location ?? '', 10) || 0;
  return (
    getPage(left) - getPage(right) ||
    getLocation(left) - getLocation(right) ||
    compareText(left.createdAt, right.createdAt)
  );
}

/**
 * One section per book, by title, with its annotations in reading order. `describeAnnotation`
 * gives the line under each text.
 */
export function formatMarkdown(
  annotations: readonly Annotation[],
  books: ReadonlyMap<string, Book>,
  describeAnnotation: (annotation: Annotation) => string,
): string {
  const annotationsByBook = new Map<Book, Annotation[]>();
  for (const annotation of annotations) {
    const book = books.get(annotation.bookId);
    if (book) {
      const group = annotationsByBook.get(book) ?? [];
      group.push(annotation);
      annotationsByBook.set(book, group);
    }
  }
  const blocks = [...annotationsByBook]
    .sort(([left], [right]) => compareText(foldText(left.title), foldText(right.title)))
    .flatMap(([book, group]) => [
      `# ${escapeInline(book.title)}`,
      escapeInline(book.authors.join(', ')),
      ...group
        .sort(compareByPosition)
        .flatMap((annotation) => [
          formatText(annotation),
          `_${escapeInline(describeAnnotation(annotation))}_`,
        ]),
    ]);
  return `${blocks.filter(Boolean).join('\n\n')}\n`;
}
