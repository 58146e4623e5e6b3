import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Column, FormField, Row, Text, useIsLargeText } from '@/components';
import { BookCover } from '@/features/common/BookCover';
import { CoverLayout } from '@/features/common/CoverLayout';
import { useSheet } from '@/features/common/useSheet';
import { ImageSourceSheet } from '@/features/media/ImageSourceSheet';

import { parseAuthors } from './bookFormSchema';
import type { BookForm } from './useBookForm';

interface FieldsProps {
  form: BookForm;
}

export function CoverField({ form: { control } }: FieldsProps): ReactNode {
  const { t } = useTranslation('catalog');
  const sheet = useSheet();
  const [title, authors] = useWatch({ control, name: ['title', 'authors'] });
  const { value: coverMediaId, onChange } = useController({ control, name: 'coverMediaId' }).field;
  const book = {
    title: title.trim() || t('form.untitled'),
    authors: parseAuthors(authors),
    coverMediaId,
  };
  return (
    <>
      <CoverLayout cover={<BookCover book={book} width={80} />}>
        <Column gap="sm" align="flex-start">
          <Button
            isCompact
            variant="secondary"
            icon={Camera}
            label={t(coverMediaId ? 'form.changeCover' : 'form.addCover')}
            onPress={sheet.open}
          />
          <Text variant="small" color="textMuted">
            {t('form.coverHint')}
          </Text>
        </Column>
      </CoverLayout>
      <ImageSourceSheet
        {...sheet.control}
        purpose="cover"
        onPick={onChange}
        onRemove={coverMediaId ? () => onChange(null) : undefined}
      />
    </>
  );
}

export function TitleFields({ form: { control, setFocus } }: FieldsProps): ReactNode {
  const { t } = useTranslation('catalog');
  const nameInput = {
    autoCapitalize: 'words',
    returnKeyType: 'next',
    submitBehavior: 'submit',
  } as const;
  return (
    <>
      <FormField
        {...nameInput}
        control={control}
        name="title"
        label={t('form.title')}
        onSubmitEditing={() => setFocus('authors')}
      />
      <FormField
        {...nameInput}
        control={control}
        name="authors"
        label={t('form.authors')}
        hint={t('form.authorsHint')}
        autoCorrect={false}
        onSubmitEditing={() => setFocus('pageCount')}
      />
    </>
  );
}

export function LengthFields({ form: { control } }: FieldsProps): ReactNode {
  const { t } = useTranslation('catalog');
  const isLargeText = useIsLargeText();
  const fields = (['pageCount', 'chapterCount'] as const).map((name) => (
    <Column key={name} fill={!isLargeText}>
      <FormField
        control={control}
        name={name}
        label={t(`form.${name}`)}
        placeholder={t('form.optional')}
        inputMode="numeric"
      />
    </Column>
  ));
  return isLargeText ? (
    fields
  ) : (
    <Row gap="md" align="flex-start">
      {fields}
    </Row>
  );
}

export function ClassificationFields({ form: { control } }: FieldsProps): ReactNode {
  const { t } = useTranslation('catalog');
  const placeholder = t('form.optional');
  return (
    <>
      <FormField control={control} name="genre" label={t('form.genre')} placeholder={placeholder} />
      <FormField
        control={control}
        name="isbn"
        label={t('form.isbn')}
        placeholder={placeholder}
        autoCapitalize="characters"
        autoCorrect={false}
        keyboardType="numbers-and-punctuation"
      />
    </>
  );
}
