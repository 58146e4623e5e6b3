import { zodResolver } from '@hookform/resolvers/zod';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  BackHeader,
  Button,
  Column,
  FieldError,
  FormField,
  ListGroup,
  Screen,
  ScrollContent,
} from '@/components';
import { addDays } from '@/domain/dates';
import { useClubMutation } from '@/features/clubs/useClubMutation';
import { useDateLimits } from '@/features/clubs/useDateLimits';
import { DateRow, TimeRow } from '@/features/common/PickerRow';
import { useDiscardGuard } from '@/features/common/useDiscardGuard';
import { PollAudienceRow } from '@/features/polls/PollAudienceRow';
import {
  buildPollRequest,
  createPollSchema,
  EMPTY_OPTION,
  type PollValues,
} from '@/features/polls/pollForm';
import { PollOptionFields } from '@/features/polls/PollOptionFields';
import type { Poll } from '@/features/polls/pollQueries';
import { useAccount, useServices, useToday } from '@/runtime/hooks';
import type { ScreenProps } from '@/screens/ScreenProps';

const DEFAULT_OPEN_DAY_COUNT = 7;
const DEFAULT_CLOSE_TIME = '20:00';

export function PollEditorScreen({ route, navigation }: ScreenProps<'PollEditor'>): ReactNode {
  const { t } = useTranslation(['polls', 'clubs']);
  const { api, media } = useAccount();
  const { clock } = useServices();
  const today = useToday();
  const { maximumDate } = useDateLimits();
  const form = useForm<PollValues>({
    defaultValues: {
      question: '',
      options: [EMPTY_OPTION, EMPTY_OPTION],
      clubId: route.params?.clubId ?? null,
      closeDate: addDays(today, DEFAULT_OPEN_DAY_COUNT),
      closeTime: DEFAULT_CLOSE_TIME,
    },
    resolver: zodResolver(createPollSchema(t, clock)),
  });
  const { control, formState } = form;
  const club = useController({ control, name: 'clubId' }).field;
  const date = useController({ control, name: 'closeDate', rules: { deps: 'closeTime' } }).field;
  const time = useController({ control, name: 'closeTime' }).field;
  const { allowLeaving } = useDiscardGuard(formState.isDirty);

  async function publishPoll(values: PollValues): Promise<Poll> {
    const mediaIds = values.options.flatMap(({ imageMediaId }) => imageMediaId ?? []);
    await Promise.all(mediaIds.map((mediaId) => media.waitUntilUploaded(mediaId)));
    return api.post('/api/v1/polls', { body: buildPollRequest(values) });
  }

  const publish = useClubMutation(publishPoll, {
    message: t('editor.published'),
    onSuccess({ id }) {
      allowLeaving();
      navigation.replace('Poll', { pollId: id });
    },
  });

  return (
    <Screen
      header={<BackHeader title={t('create')} />}
      footer={
        <Button
          label={t('editor.publish')}
          isPending={publish.isPending}
          onPress={form.handleSubmit((values) => publish.mutate(values))}
        />
      }
    >
      <ScrollContent>
        <FormField
          control={control}
          name="question"
          label={t('editor.question')}
          placeholder={t('editor.questionPlaceholder')}
        />
        <PollOptionFields form={form} />
        <Column gap="sm">
          <ListGroup>
            <PollAudienceRow clubId={club.value} onChange={club.onChange} />
            <DateRow
              icon={CalendarDays}
              title={t('editor.closeDate')}
              minimumDate={today}
              maximumDate={maximumDate}
              date={date.value}
              onChange={date.onChange}
            />
            <TimeRow
              icon={Clock}
              title={t('editor.closeTime')}
              time={time.value}
              onChange={time.onChange}
            />
          </ListGroup>
          <FieldError message={formState.errors.closeTime?.message} />
        </Column>
      </ScrollContent>
    </Screen>
  );
}
