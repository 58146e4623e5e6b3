import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { BookDetails, LengthConstraint } from '@/domain/catalog/editBook';
import { useFormat } from '@/i18n/format';

import { type BookFormValues, createBookFormSchema, getFormValues } from './bookFormSchema';

export type BookForm = UseFormReturn<BookFormValues, unknown, BookDetails>;

export function useBookForm(
  details: Partial<BookDetails>,
  constraint: LengthConstraint | null = null,
): BookForm {
  const { t } = useTranslation('catalog');
  const format = useFormat();
  return useForm({
    defaultValues: getFormValues(details),
    resolver: zodResolver(createBookFormSchema(t, format, constraint)),
  });
}
