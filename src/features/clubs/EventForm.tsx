import { zodResolver } from '@hookform/resolvers/zod';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import Globe from 'lucide-react-native/icons/globe';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  BackHeader,
  Banner,
  Button,
  FormField,
  ListGroup,
  Screen,
  ScrollContent,
} from '@/components';
import { MAX_EVENT_TITLE_LENGTH } from '@/domain/clubs/limits';
import { addDays, getLocalDate, getLocalInstant, getLocalTime } from '@/domain/dates';
import { DateRow, TimeRow } from '@/features/common/PickerRow';
import { useApi, useToday } from '@/runtime/hooks';

import type { ClubEvent } from './clubQueries';
import { useDateLimits } from './useDateLimits';
import { useEntryEditor } from './useEntryEditor';

const DEFAULT_DAY_OFFSET = 7;
const DEFAULT_TIME = '19:00';

/** Edits `event`, or adds one. */
export function EventForm({ clubId, event }: { clubId: string; event?: ClubEvent }): ReactNode {
  const { t } = useTranslation(['clubs', 'common']);
  const api = useApi();
  const today = useToday();
  const dateLimits = useDateLimits();
  const startsAt = event
    ? new Date(event.startsAt)
    : getLocalInstant(addDays(today, DEFAULT_DAY_OFFSET), DEFAULT_TIME);
  const schema = z
    .object({
      title: z
        .string()
        .trim()
        .min(1, t('eventEditor.titleRequired'))
        .max(MAX_EVENT_TITLE_LENGTH, t('tooLong', { limit: MAX_EVENT_TITLE_LENGTH })),
      date: z.string(),
      time: z.string(),
    })
    .transform(({ title, date, time }) => {
      return { title, startsAt: getLocalInstant(date, time).toISOString() };
    });
  const { control, handleSubmit, formState } = useForm({
    defaultValues: {
      title: event?.title ?? '',
      date: getLocalDate(startsAt),
      time: getLocalTime(startsAt),
    },
    resolver: zodResolver(schema),
  });
  const date = useController({ control, name: 'date' }).field;
  const time = useController({ control, name: 'time' }).field;

  const path = { clubId, eventId: event?.id ?? '' };
  const editor = useEntryEditor<z.output<typeof schema>>({
    kind: 'eventEditor',
    isDirty: formState.isDirty,
    create: (body) => api.post('/api/v1/clubs/{clubId}/events', { path, body }),
    existing: event && {
      title: event.title,
      update: (body) => api.put('/api/v1/clubs/{clubId}/events/{eventId}', { path, body }),
      remove: () => api.delete('/api/v1/clubs/{clubId}/events/{eventId}', { path }),
    },
  });

  return (
    <Screen
      header={<BackHeader title={t(event ? 'eventEditor.editTitle' : 'eventEditor.newTitle')} />}
      footer={
        <Button
          label={t(event ? 'common:actions.save' : 'eventEditor.add')}
          isPending={editor.isSaving}
          onPress={handleSubmit(editor.save)}
        />
      }
    >
      <ScrollContent>
        <FormField
          control={control}
          name="title"
          label={t('eventEditor.title')}
          placeholder={t('eventEditor.titlePlaceholder')}
        />
        <ListGroup>
          <DateRow
            {...dateLimits}
            icon={CalendarDays}
            title={t('eventEditor.date')}
            date={date.value}
            onChange={date.onChange}
          />
          <TimeRow
            icon={Clock}
            title={t('eventEditor.time')}
            time={time.value}
            onChange={time.onChange}
          />
        </ListGroup>
        <Banner icon={Globe} message={t('eventEditor.note')} />
        {event && (
          <Button
            variant="destructive"
            icon={Trash}
            label={t('eventEditor.remove')}
            isPending={editor.isRemoving}
            onPress={editor.confirmRemove}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
