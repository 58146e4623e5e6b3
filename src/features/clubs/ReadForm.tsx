import { zodResolver } from '@hookform/resolvers/zod';
import BookPlus from 'lucide-react-native/icons/book-plus';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  BackHeader,
  Banner,
  Button,
  Column,
  FieldError,
  ListGroup,
  ListRow,
  Screen,
  ScrollContent,
  Text,
} from '@/components';
import { countReadDays, type ReadDates } from '@/domain/clubs/reads';
import type { Edition } from '@/domain/records';
import { EditionPickerSheet } from '@/features/catalog/EditionPickerSheet';
import { BookRow } from '@/features/common/BookRow';
import { DateRow } from '@/features/common/PickerRow';
import { useSheet } from '@/features/common/useSheet';
import { useFormat } from '@/i18n/format';
import { useApi } from '@/runtime/hooks';

import type { ClubRead } from './clubQueries';
import { useDateLimits } from './useDateLimits';
import { useEntryEditor } from './useEntryEditor';

interface ReadFormProps {
  clubId: string;
  /** Omitted for a new read. An existing one keeps its book. */
  read?: ClubRead;
  initialDates: ReadDates;
}

export function ReadForm({ clubId, read, initialDates }: ReadFormProps): ReactNode {
  const { t } = useTranslation(['clubs', 'common']);
  const api = useApi();
  const format = useFormat();
  const dateLimits = useDateLimits();
  const bookSheet = useSheet();
  const schema = z
    .object({
      book: z.custom<Edition>(Boolean, t('readEditor.bookRequired')),
      startDate: z.string(),
      endDate: z.string(),
    })
    .refine((dates) => countReadDays(dates) > 0, {
      path: ['endDate'],
      error: t('readEditor.endBeforeStart'),
    });
  const { control, handleSubmit, formState } = useForm({
    mode: 'onChange',
    defaultValues: {
      book: read?.book,
      startDate: initialDates.startDate,
      endDate: initialDates.endDate,
    },
    resolver: zodResolver(schema),
  });
  const { value: book, onChange: setBook } = useController({ control, name: 'book' }).field;
  const start = useController({ control, name: 'startDate', rules: { deps: 'endDate' } }).field;
  const end = useController({ control, name: 'endDate' }).field;

  const path = { clubId, readId: read?.id ?? '' };
  const editor = useEntryEditor<z.infer<typeof schema>>({
    kind: 'readEditor',
    isDirty: formState.isDirty,
    create: (body) => api.post('/api/v1/clubs/{clubId}/reads', { path, body }),
    existing: read && {
      title: read.book.title,
      update: ({ startDate, endDate }) =>
        api.put('/api/v1/clubs/{clubId}/reads/{readId}', { path, body: { startDate, endDate } }),
      remove: () => api.delete('/api/v1/clubs/{clubId}/reads/{readId}', { path }),
    },
  });

  const dayCount = countReadDays({ startDate: start.value, endDate: end.value });
  const summary: string[] = [t('readEditor.dayCount', { count: dayCount })];
  if (book?.pageCount) {
    const amount = format.formatAmount(Math.ceil(book.pageCount / dayCount), 'pages');
    summary.push(t('readEditor.dailyPages', { amount }));
  }

  return (
    <Screen
      header={<BackHeader title={t(read ? 'readEditor.editTitle' : 'reads.add')} />}
      footer={
        <Button
          label={t(read ? 'common:actions.save' : 'readEditor.add')}
          isPending={editor.isSaving}
          onPress={handleSubmit(editor.save)}
        />
      }
    >
      <ScrollContent>
        <Column gap="sm">
          <ListGroup>
            {book ? (
              <BookRow book={book} onPress={read ? undefined : bookSheet.open} />
            ) : (
              <ListRow
                icon={BookPlus}
                title={t('readEditor.chooseBook')}
                subtitle={t('readEditor.chooseHint')}
                onPress={bookSheet.open}
              />
            )}
          </ListGroup>
          <FieldError message={formState.errors.book?.message} />
          {book && !read && (
            <Text variant="small" color="textMuted">
              {t('readEditor.catalogNote')}
            </Text>
          )}
        </Column>
        <Column gap="sm">
          <ListGroup>
            <DateRow
              {...dateLimits}
              icon={CalendarDays}
              title={t('readEditor.start')}
              date={start.value}
              onChange={start.onChange}
            />
            <DateRow
              {...dateLimits}
              icon={Flag}
              title={t('readEditor.end')}
              date={end.value}
              onChange={end.onChange}
            />
          </ListGroup>
          <FieldError message={formState.errors.endDate?.message} />
        </Column>
        {dayCount > 0 && (
          <Banner
            icon={CalendarCheck}
            title={summary.join(' · ')}
            message={t(read ? 'readEditor.editNote' : 'readEditor.newNote')}
          />
        )}
        {read && (
          <Button
            variant="destructive"
            icon={Trash}
            label={t('readEditor.remove')}
            isPending={editor.isRemoving}
            onPress={editor.confirmRemove}
          />
        )}
      </ScrollContent>
      <EditionPickerSheet {...bookSheet.control} onPick={setBook} />
    </Screen>
  );
}
