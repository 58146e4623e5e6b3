import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { Button, Column, RatingInput, Text } from '@/components';
import { finishBook } from '@/domain/progress/changeStatus';
import type { Book } from '@/domain/records';
import { BookCover } from '@/features/common/BookCover';

import { useUndoableCommit } from './useUndoableCommit';

export function FinishForm({ book, onDone }: { book: Book; onDone(): void }): ReactNode {
  const { t } = useTranslation('progress');
  const navigation = useNavigation();
  const commit = useUndoableCommit();
  const [rating, setRating] = useState(book.rating);

  async function finish({ opensReview }: { opensReview: boolean }): Promise<void> {
    if (await commit(finishBook(book.id, rating), t('status.changed.finished'))) {
      onDone();
      if (opensReview) {
        navigation.navigate('ReviewEditor', { bookId: book.id });
      }
    }
  }

  return (
    <>
      <Column align="center" gap="md">
        <Animated.View entering={ZoomIn.duration(280)}>
          <BookCover book={book} width={92} />
        </Animated.View>
        <Column gap="xs">
          <Text variant="title" role="heading" align="center">
            {t('finish.title')}
          </Text>
          <Text color="textMuted" align="center" numberOfLines={4}>
            {t('finish.message', { title: book.title })}
          </Text>
        </Column>
      </Column>
      <Column align="center">
        <Text variant="caption">{t('finish.rating')}</Text>
        <RatingInput rating={rating} onChange={setRating} />
      </Column>
      <Column gap="sm">
        <Button label={t('finish.confirm')} onPress={() => finish({ opensReview: false })} />
        <Button
          variant="secondary"
          label={t('finish.review')}
          onPress={() => finish({ opensReview: true })}
        />
        <Button variant="quiet" label={t('finish.later')} onPress={onDone} />
      </Column>
    </>
  );
}
