import BookOpen from 'lucide-react-native/icons/book-open';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useFieldArray, type UseFormReturn, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Chip,
  Column,
  FieldError,
  FormField,
  IconButton,
  ListGroup,
  Row,
  Section,
  Text,
} from '@/components';
import { MAX_OPTION_COUNT } from '@/domain/clubs/limits';
import { EditionPickerSheet } from '@/features/catalog/EditionPickerSheet';
import { BookRow } from '@/features/common/BookRow';
import { useSheet } from '@/features/common/useSheet';
import { ImageSourceSheet } from '@/features/media/ImageSourceSheet';
import { sizes } from '@/theme';

import { EMPTY_OPTION, type OptionValues, type PollValues } from './pollForm';
import { PollImage } from './PollImage';

export function PollOptionFields({ form }: { form: UseFormReturn<PollValues> }): ReactNode {
  const { t } = useTranslation('polls');
  const { control } = form;
  const { fields, append, update, remove } = useFieldArray({ control, name: 'options' });
  const errors = useFormState({ control }).errors.options;
  const bookSheet = useSheet();
  const imageSheet = useSheet();

  /** A book or a picture replaces the first text option that is still empty. */
  function addOption(build: (number: number) => OptionValues): void {
    const options = form.getValues('options');
    const index = options.findIndex(({ kind, label }) => kind === 'text' && label.trim() === '');
    if (index >= 0) {
      update(index, build(index + 1));
    } else {
      append(build(options.length + 1), { shouldFocus: false });
    }
  }

  function renderOption({ book, imageMediaId }: OptionValues, index: number): ReactNode {
    const number = index + 1;
    const removeButton = (
      <IconButton
        icon={X}
        variant="quiet"
        label={t('editor.removeOption', { number })}
        onPress={() => remove(index)}
      />
    );
    if (book) {
      return (
        <>
          <ListGroup>
            <BookRow book={{ ...book, authors: book.authors ?? [] }} trailing={removeButton} />
          </ListGroup>
          <FieldError message={errors?.[index]?.label?.message} />
        </>
      );
    }
    return (
      <Row gap="sm" align="flex-start">
        {imageMediaId !== undefined && <PollImage mediaId={imageMediaId} size={sizes.button} />}
        <Column fill>
          <FormField
            control={control}
            name={`options.${index}.label`}
            isLabelHidden
            label={t('editor.option', { number })}
            placeholder={t('editor.option', { number })}
            trailing={removeButton}
          />
        </Column>
      </Row>
    );
  }

  const count = t('editor.optionCount', { count: fields.length, limit: MAX_OPTION_COUNT });
  return (
    <Section title={t('editor.options')} action={{ label: count }}>
      {fields.map((field, index) => (
        <Column key={field.id} gap="xs">
          {renderOption(field, index)}
        </Column>
      ))}
      <FieldError message={errors?.root?.message ?? errors?.message} />
      {fields.length < MAX_OPTION_COUNT && (
        <Row gap="sm" wrap>
          <Chip icon={Plus} label={t('editor.addText')} onPress={() => append(EMPTY_OPTION)} />
          <Chip icon={BookOpen} label={t('editor.addBook')} onPress={bookSheet.open} />
          <Chip icon={ImagePlus} label={t('editor.addImage')} onPress={imageSheet.open} />
        </Row>
      )}
      {fields.some(({ book }) => book) && (
        <Text variant="small" color="textMuted">
          {t('editor.catalogNote')}
        </Text>
      )}
      <EditionPickerSheet
        {...bookSheet.control}
        onPick={(book) => addOption(() => ({ kind: 'book', label: '', book }))}
      />
      <ImageSourceSheet
        {...imageSheet.control}
        purpose="poll"
        onPick={(imageMediaId) =>
          addOption((number) => {
            return { kind: 'image', label: t('editor.imageLabel', { number }), imageMediaId };
          })
        }
      />
    </Section>
  );
}
