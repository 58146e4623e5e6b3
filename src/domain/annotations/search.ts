import type { Annotation, AnnotationType, Book } from '../records';
import { compareText, foldText } from '../text';

export interface AnnotationFilter {
  query: string;
  type: AnnotationType | null;
  bookId: string | null;
  isFavoriteOnly: boolean;
}

export const EMPTY_FILTER: AnnotationFilter = {
  query: '',
  type: null,
  bookId: null,
  isFavoriteOnly: false,
};

/** Records are immutable, so an edit folds only the text of the edited record again. */
const foldedTexts = new WeakMap<Annotation | Book, string>();

function getFoldedText(record: Annotation | Book): string {
  let text = foldedTexts.get(record);
  if (text === undefined) {
    text = foldText('title' in record ? `${record.title} ${record.authors}` : record.text);
    foldedTexts.set(record, text);
  }
  return text;
}

export function sortByNewest(annotations: Iterable<Annotation>): Annotation[] {
  return [...annotations].sort(
    (left, right) => compareText(right.createdAt, left.createdAt) || compareText(left.id, right.id),
  );
}

/** Each word of the query must occur in the text, or in the title or authors of the book. */
export function filterAnnotations(
  annotations: readonly Annotation[],
  books: ReadonlyMap<string, Book>,
  { query, type, bookId, isFavoriteOnly }: AnnotationFilter,
): Annotation[] {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  return annotations.filter((annotation) => {
    const book = books.get(annotation.bookId);
    return (
      book !== undefined &&
      (type === null || annotation.type === type) &&
      (bookId === null || annotation.bookId === bookId) &&
      (!isFavoriteOnly || annotation.isFavorite) &&
      words.every(
        (word) => getFoldedText(annotation).includes(word) || getFoldedText(book).includes(word),
      )
    );
  });
}
