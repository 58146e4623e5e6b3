import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Column, Cover, Text } from '@/components';
import { createStyles, radii, spacing } from '@/theme';

const MAX_COVER_WIDTH = 136;
const SIDE_COVER_SCALE = 0.86;
const FRONT_BOOK = { title: 'Middlemarch', authors: ['George Eliot'] };
const SIDE_BOOKS = [
  { direction: -1, book: { title: 'Moby-Dick', authors: ['Herman Melville'] } },
  { direction: 1, book: { title: 'Jane Eyre', authors: ['Charlotte Brontë'] } },
];

/** Three fanned covers over the headline. `isCompact` leaves room for a notice. */
export function SignInHero({ isCompact }: { isCompact: boolean }): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const heightForCovers = height - (isCompact ? 680 : 590);
  const coverWidth = Math.min(MAX_COVER_WIDTH, width * 0.33, Math.max(64, heightForCovers / 1.7));

  return (
    <Column align="center" justify="center" gap="xxl" style={styles.hero}>
      <View style={[styles.covers, { height: coverWidth * 1.7 }]}>
        {SIDE_BOOKS.map(({ direction, book }) => {
          const transform = [
            { translateX: direction * coverWidth * 0.8 },
            { translateY: coverWidth * 0.28 },
            { rotate: `${direction * 13}deg` },
          ];
          return (
            <View key={book.title} style={[styles.cover, { transform }]}>
              <Cover book={book} width={coverWidth * SIDE_COVER_SCALE} />
            </View>
          );
        })}
        <View style={styles.cover}>
          <Cover book={FRONT_BOOK} width={coverWidth} />
        </View>
      </View>
      <Column align="center" gap="sm">
        <Text variant="caption" color="accent">
          {t('common:appName')}
        </Text>
        <Text variant="display" role="heading" align="center" style={styles.headline}>
          {t('signIn.headline')}
        </Text>
        <Text color="textMuted" align="center">
          {t('signIn.tagline')}
        </Text>
      </Column>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  hero: { flexGrow: 1, paddingBottom: spacing.sm },
  covers: { alignSelf: 'stretch', alignItems: 'center' },
  cover: {
    position: 'absolute',
    borderRadius: radii.small,
    boxShadow: `0 8px 20px ${colors.shadow}`,
  },
  headline: { maxWidth: 290 },
}));
