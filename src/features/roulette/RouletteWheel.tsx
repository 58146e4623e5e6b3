import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Dices from 'lucide-react-native/icons/dices';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import { Button, Column, Row, Text } from '@/components';
import type { Book } from '@/domain/records';
import { Swipeable } from '@/features/common/Swipeable';
import { useFormat } from '@/i18n/format';

import { Reel } from './Reel';
import { useSpin } from './useSpin';

export function RouletteWheel({ candidates }: { candidates: readonly Book[] }): ReactNode {
  const { t } = useTranslation('roulette');
  const format = useFormat();
  const navigation = useNavigation();
  const { books, position, isSpinning, pickedBook, spin } = useSpin(candidates);
  const count = candidates.length;
  const length = pickedBook?.pageCount && format.formatAmount(pickedBook.pageCount, 'pages');

  return (
    <>
      <Swipeable onSwipe={(direction) => spin(direction === 'right')}>
        <Pressable accessible={false} onPress={() => spin()}>
          <Reel books={books} position={position} />
        </Pressable>
      </Swipeable>
      <Column gap="xs" aria-live="polite" style={styles.result}>
        <Text variant="caption" color="accent" align="center">
          {pickedBook ? t('picked') : t('count', { count })}
        </Text>
        <Text variant="title" role="heading" align="center" numberOfLines={3}>
          {pickedBook?.title ?? t(isSpinning ? 'spinning' : 'prompt')}
        </Text>
        <Text color="textMuted" align="center">
          {pickedBook ? [pickedBook.authors[0], length].filter(Boolean).join(' · ') : t('hint')}
        </Text>
      </Column>
      {pickedBook ? (
        <Column gap="sm">
          <Button
            icon={CalendarPlus}
            label={t('plan')}
            onPress={() => navigation.navigate('PlanEditor', { bookId: pickedBook.id })}
          />
          <Row wrap gap="sm">
            <Button
              variant="secondary"
              label={t('open')}
              onPress={() => navigation.navigate('Book', { bookId: pickedBook.id })}
              style={styles.action}
            />
            <Button
              variant="secondary"
              icon={Dices}
              label={t('spinAgain')}
              onPress={() => spin()}
              style={styles.action}
            />
          </Row>
        </Column>
      ) : (
        <Button icon={Dices} label={t('spin')} isPending={isSpinning} onPress={() => spin()} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ result: { minHeight: 84 }, action: { flexGrow: 1 } });
