import { type BuildChanges, putRecord } from '../changes';

export type CustomField = { name: string; value: string };

/** Replaces the field named `previousName` with `field`. A null on either side adds or removes. */
export function replaceCustomField(
  bookId: string,
  previousName: string | null,
  field: CustomField | null,
): BuildChanges {
  return ({ books }) => {
    const book = books.get(bookId);
    if (!book) {
      return [];
    }
    const kept = Object.entries(book.customFields).filter(([name]) => name !== previousName);
    const customFields = Object.fromEntries(field ? [...kept, [field.name, field.value]] : kept);
    return [putRecord('book', { ...book, customFields })];
  };
}
