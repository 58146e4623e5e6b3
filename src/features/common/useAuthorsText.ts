import { useTranslation } from 'react-i18next';

/** The authors separated by commas, or "Unknown author". */
export function useAuthorsText(book: { authors: readonly string[] }): string {
  const { t } = useTranslation();
  return book.authors.join(', ') || t('unknownAuthor');
}
