import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Text, Touchable } from '@/components';
import { sizes, spacing } from '@/theme';

const MAX_EXCERPT_LENGTH = 280;
const MAX_EXCERPT_LINE_COUNT = 6;

function getReviewExcerpt(body: string): string {
  const start = [...body].slice(0, MAX_EXCERPT_LENGTH).join('');
  return start.split('\n', MAX_EXCERPT_LINE_COUNT).join('\n');
}

/** The text of a review. A long one starts collapsed. */
export function ReviewBody({ body }: { body: string }): ReactNode {
  const { t } = useTranslation('reviews');
  const [isExpanded, setExpanded] = useState(false);
  if (body === '') {
    return null;
  }
  const excerpt = getReviewExcerpt(body);
  if (isExpanded || excerpt === body) {
    return <Text selectable>{body}</Text>;
  }
  return (
    <Column>
      <Text>{`${excerpt.trimEnd()}…`}</Text>
      <Touchable style={styles.readMore} onPress={() => setExpanded(true)}>
        <Text variant="label" color="accent">
          {t('readMore')}
        </Text>
      </Touchable>
    </Column>
  );
}

const styles = StyleSheet.create({
  readMore: { minHeight: sizes.touchTarget, marginBottom: -spacing.md, justifyContent: 'center' },
});
