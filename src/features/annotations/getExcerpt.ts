/** More than any preview shows. Laying out all 100,000 characters of a text would be slow. */
const MAX_EXCERPT_LENGTH = 1_000;

export function getExcerpt(text: string): string {
  return text.slice(0, MAX_EXCERPT_LENGTH);
}
