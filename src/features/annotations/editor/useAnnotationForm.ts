import { zodResolver } from '@hookform/resolvers/zod';
import { type PathValue, useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  ANNOTATION_TYPES,
  type AnnotationValues,
  hasContent,
  type Recording,
} from '@/domain/annotations/draft';
import { MAX_TEXT_LENGTH, MAX_TOTAL } from '@/domain/limits';
import { useFormat } from '@/i18n/format';
import { useAccount } from '@/runtime/hooks';

export type AnnotationForm = UseFormReturn<AnnotationValues>;

function isValidPage(page: string): boolean {
  return page === '' || (/^\d+$/.test(page) && Number(page) >= 1 && Number(page) <= MAX_TOTAL);
}

export function useAnnotationForm(defaultValues: AnnotationValues): AnnotationForm {
  const { t } = useTranslation('annotations');
  const { formatNumber } = useFormat();
  const { library } = useAccount();
  const isInLibrary = (bookId: string | null): boolean =>
    library.store.getState().books.has(bookId ?? '');

  const schema = z
    .object({
      bookId: z.string().nullable().refine(isInLibrary, t('editor.bookRequired')),
      type: z.enum(ANNOTATION_TYPES),
      text: z
        .string()
        .max(MAX_TEXT_LENGTH, t('editor.textTooLong', { limit: formatNumber(MAX_TEXT_LENGTH) })),
      page: z
        .string()
        .trim()
        .refine(isValidPage, t('editor.pageInvalid', { limit: formatNumber(MAX_TOTAL) })),
      isFavorite: z.boolean(),
      imageMediaId: z.string().nullable(),
      recording: z.custom<Recording>().nullable(),
    })
    .refine(hasContent, { path: ['text'], message: t('editor.contentRequired') });

  return useForm({ resolver: zodResolver(schema), defaultValues });
}

/** Sets a field that has no text input, and checks the fields that show an error again. */
export function setField<Name extends keyof AnnotationValues>(
  form: AnnotationForm,
  name: Name,
  value: PathValue<AnnotationValues, Name>,
): void {
  form.setValue(name, value);
  const validatedNames = ['bookId', 'text'] as const;
  void form.trigger(validatedNames.filter((field) => form.getFieldState(field).invalid));
}
