import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Chip, Row, Text } from '@/components';
import { getQuoteOfTheDay } from '@/domain/annotations/quoteOfTheDay';
import { useBook, useLibrary, useToday } from '@/runtime/hooks';
import { spacing } from '@/theme';

import { getExcerpt } from './getExcerpt';

const OPENING_QUOTATION_MARK = /^["“‘«„「『]/;

export function QuoteOfTheDayCard(): ReactNode {
  const { t } = useTranslation('annotations');
  const navigation = useNavigation();
  const today = useToday();
  const annotations = useLibrary((data) => data.annotations);
  const quote = useMemo(() => getQuoteOfTheDay(annotations, today), [annotations, today]);
  const book = useBook(quote?.bookId ?? '');
  const caption = (
    <Text variant="caption" color="accent">
      {t('quoteOfTheDay.title')}
    </Text>
  );

  if (!quote || !book) {
    return (
      <Card style={styles.card}>
        {caption}
        <Text variant="quote" color="textMuted">
          {t('quoteOfTheDay.emptyMessage')}
        </Text>
        <Row wrap style={styles.actions}>
          <Chip
            icon={Plus}
            label={t('quoteOfTheDay.add')}
            onPress={() => navigation.navigate('AnnotationEditor')}
          />
          <Chip
            label={t('quoteOfTheDay.import')}
            onPress={() => navigation.navigate('HighlightsImport')}
          />
        </Row>
      </Card>
    );
  }
  const text = getExcerpt(quote.text);
  return (
    <Card
      accessibilityHint={t('designCard')}
      onPress={() => navigation.navigate('CardDesigner', { annotationId: quote.id })}
      style={styles.card}
    >
      {caption}
      <Text variant="quote" numberOfLines={8}>
        {OPENING_QUOTATION_MARK.test(text) ? text : t('quoteOfTheDay.text', { text })}
      </Text>
      <Text variant="small" color="textMuted" numberOfLines={2}>
        {[book.authors[0], book.title].filter(Boolean).join(', ')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  actions: { columnGap: spacing.sm },
});
