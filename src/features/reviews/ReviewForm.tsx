import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import Globe from 'lucide-react-native/icons/globe';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import {
  BackHeader,
  Banner,
  Button,
  Card,
  FieldError,
  FormField,
  IconButton,
  RatingInput,
  Screen,
  ScrollContent,
  Text,
} from '@/components';
import type { Book } from '@/domain/records';
import { BookRow } from '@/features/common/BookRow';
import { useDiscardGuard } from '@/features/common/useDiscardGuard';
import { pushIfDirty } from '@/features/social/syncState';
import { useNamePrompt } from '@/features/social/useNamePrompt';
import { useSocialMutation } from '@/features/social/useSocialMutation';
import { useFormat } from '@/i18n/format';
import { useAccount } from '@/runtime/hooks';
import { spacing } from '@/theme';

import { useDeleteReview } from './useDeleteReview';
import type { EntryRatings } from './useEntryRatings';

const MAX_REVIEW_LENGTH = 20_000;
const NO_RATING = 0;

interface ReviewValues {
  rating: number;
  body: string;
}

/** A public rating is whole stars, and a private one can be quarters. */
function getPrivateValues({ rating, review }: Book): ReviewValues {
  return { rating: rating === null ? NO_RATING : Math.max(1, Math.round(rating)), body: review };
}

export function ReviewForm({ book, ratings }: { book: Book; ratings: EntryRatings }): ReactNode {
  const { catalogBookId, ownReview } = ratings;
  const { t } = useTranslation('reviews');
  const format = useFormat();
  const account = useAccount();
  const navigation = useNavigation();
  const { requireName, nameSheet } = useNamePrompt();
  const tooLong = t('editor.tooLong', { limit: format.formatNumber(MAX_REVIEW_LENGTH) });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(
      z.object({
        rating: z.number().min(1, t('editor.ratingRequired')),
        body: z.string().trim().max(MAX_REVIEW_LENGTH, tooLong),
      }),
    ),
    values: ownReview ? { rating: ownReview.rating, body: ownReview.body } : getPrivateValues(book),
    resetOptions: { keepDirtyValues: true },
  });
  const rating = useController({ control, name: 'rating' });
  const { allowLeaving } = useDiscardGuard(formState.isDirty);

  function closeEditor(): void {
    allowLeaving();
    navigation.goBack();
  }

  const { deleteReview, isDeleting } = useDeleteReview(catalogBookId, closeEditor);
  const publish = useSocialMutation(
    async (body: ReviewValues) => {
      // The server needs the reader's name, and the book's visibility for the feed.
      await pushIfDirty(account, 'profile', account.userId);
      await pushIfDirty(account, 'book', book.id);
      const path = { catalogBookId };
      await account.api.put('/api/v1/catalog/{catalogBookId}/own-review', { path, body });
    },
    { message: t('editor.published'), onSuccess: closeEditor },
  );

  const deleteButton = ownReview && (
    <IconButton
      icon={Trash}
      label={t('editor.delete')}
      isPending={isDeleting}
      onPress={deleteReview}
    />
  );
  return (
    <Screen
      header={<BackHeader title={t('editor.title')} actions={deleteButton} />}
      footer={
        <Button
          label={t(ownReview ? 'editor.update' : 'editor.publish')}
          isPending={publish.isPending}
          onPress={handleSubmit((values) => requireName(() => publish.mutate(values)))}
        />
      }
    >
      <ScrollContent>
        <Banner icon={Globe} title={t('editor.publicTitle')} message={t('editor.publicMessage')} />
        <Card style={styles.card}>
          <BookRow book={book} />
          <Text variant="label" color="textMuted">
            {t('editor.rating')}
          </Text>
          <RatingInput rating={rating.field.value} onChange={rating.field.onChange} />
          <FieldError message={rating.fieldState.error?.message} />
        </Card>
        <FormField
          multiline
          control={control}
          name="body"
          label={t('editor.body')}
          placeholder={t('editor.placeholder')}
          hint={!ownReview && (book.review || book.rating) ? t('editor.prefilled') : undefined}
          style={styles.body}
        />
      </ScrollContent>
      {nameSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm, gap: spacing.xs },
  body: { minHeight: 170 },
});
