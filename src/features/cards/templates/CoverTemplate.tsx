import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { getCoverDesign, MotifShapes } from '@/components';
import { fonts } from '@/theme';

import { CardCover } from '@/features/cards/CardCover';
import { CARD_SIZES, type TemplateProps } from '@/features/cards/cardDesign';
import { CardText } from '@/features/cards/CardText';
import { FittedText } from '@/features/cards/FittedText';

/** The lower half of a generated cover, which holds its motif. */
const MOTIF_VIEW_BOX = '0 150 200 150';
const MOTIF_ASPECT_RATIO = 200 / 150;

/** Takes the colours and the motif of the book's generated cover. */
export function CoverTemplate(props: TemplateProps): ReactNode {
  const { text, book, pageLabel, caption, colors, isStory, onTruncate } = props;
  const motifWidth = CARD_SIZES.square.width * (isStory ? 0.7 : 0.56);
  return (
    <View style={[styles.card, isStory && styles.story]}>
      <View style={styles.motif}>
        <Svg width={motifWidth} height={motifWidth / MOTIF_ASPECT_RATIO} viewBox={MOTIF_VIEW_BOX}>
          <MotifShapes motif={getCoverDesign(book).motif} color={colors.accent} />
        </Svg>
      </View>
      <View style={styles.opening}>
        <CardText color={colors.accent} style={caption ? styles.caption : styles.quotationMark}>
          {caption ?? '“'}
        </CardText>
      </View>
      <FittedText
        text={text}
        color={colors.text}
        maxFontSize={isStory ? 64 : 56}
        lineHeightRatio={1.24}
        verticalAlign="flex-start"
        style={styles.text}
        onTruncate={onTruncate}
      />
      <View style={styles.footer}>
        <CardCover book={book} width={isStory ? 104 : 72} />
        <View style={styles.credits}>
          <CardText color={colors.text} numberOfLines={2} style={styles.title}>
            {book.title}
          </CardText>
          <CardText color={colors.text} numberOfLines={2} style={styles.author}>
            {[book.authors.join(', '), pageLabel].filter(Boolean).join(' · ')}
          </CardText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: 44, paddingVertical: 38 },
  story: { paddingTop: 120, paddingBottom: 120 },
  motif: { position: 'absolute', right: 0, bottom: 0, opacity: 0.14 },
  opening: { height: 60 },
  quotationMark: {
    position: 'absolute',
    fontFamily: fonts.serifSemibold,
    fontSize: 104,
    lineHeight: 116,
  },
  caption: { fontFamily: fonts.mono, fontSize: 16, letterSpacing: 2, textTransform: 'uppercase' },
  text: { fontFamily: fonts.serif },
  footer: { marginTop: 22, flexDirection: 'row', alignItems: 'center', gap: 20 },
  credits: { flex: 1, gap: 4 },
  title: { fontFamily: fonts.semibold, fontSize: 22, lineHeight: 28 },
  author: { fontFamily: fonts.regular, fontSize: 18, lineHeight: 24 },
});
