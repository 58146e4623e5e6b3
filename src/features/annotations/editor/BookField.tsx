import { useIsFocused, useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useRef, useState } from 'react';
import { useController, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Column, FieldError, ListGroup, ListRow, Text } from '@/components';
import { BookPickerSheet } from '@/features/common/BookPickerSheet';
import { BookRow } from '@/features/common/BookRow';
import { useBook } from '@/runtime/hooks';

import { getExcerpt } from '../getExcerpt';
import { type AnnotationForm, setField } from './useAnnotationForm';

interface BookFieldProps {
  form: AnnotationForm;
  /** A saved annotation stays with its book. */
  isReadOnly: boolean;
  isInitiallyOpen: boolean;
}

export function BookField({ form, isReadOnly, isInitiallyOpen }: BookFieldProps): ReactNode {
  const { t } = useTranslation('annotations');
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { field, fieldState } = useController({ control: form.control, name: 'bookId' });
  const text = useWatch({ control: form.control, name: 'text' });
  const book = useBook(field.value ?? '');
  const [isOpen, setOpen] = useState(isInitiallyOpen);
  const isAddingBook = useRef(false);
  const openPicker = () => setOpen(true);
  const { submitCount } = useFormState({ control: form.control });
  const [shownSubmitCount, setShownSubmitCount] = useState(submitCount);

  // The field may be scrolled out of view, so a save without a book opens the picker.
  if (submitCount !== shownSubmitCount) {
    setShownSubmitCount(submitCount);
    setOpen(!book);
  }

  function handleClose(): void {
    setOpen(false);
    if (isAddingBook.current) {
      isAddingBook.current = false;
      navigation.navigate('AddBook');
    }
  }

  return (
    <Column gap="xs">
      <ListGroup>
        {book ? (
          <BookRow book={book} onPress={isReadOnly ? undefined : openPicker} />
        ) : (
          <ListRow icon={BookOpen} title={t('editor.chooseBook')} onPress={openPicker} />
        )}
      </ListGroup>
      <FieldError message={fieldState.error?.message} />
      <BookPickerSheet
        // Several shared texts stack their editors, and only the top one may show a sheet.
        isOpen={isOpen && isFocused}
        onClose={handleClose}
        title={t('editor.whichBook')}
        onPick={({ id }) => setField(form, 'bookId', id)}
      >
        {text !== '' && (
          <Text variant="quote" color="textMuted" numberOfLines={2}>
            {getExcerpt(text)}
          </Text>
        )}
        <Button
          isCompact
          variant="secondary"
          icon={Plus}
          label={t('editor.addBook')}
          onPress={() => {
            isAddingBook.current = true;
            setOpen(false);
          }}
        />
      </BookPickerSheet>
    </Column>
  );
}
