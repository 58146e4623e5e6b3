import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, G, LinearGradient, Rect, Stop } from 'react-native-svg';

import { getCoverDesign, MotifShapes } from '@/components';
import { fonts } from '@/theme';

import { CardCover } from '../CardCover';
import { CardCredits } from '../CardCredits';
import { CARD_SIZES, type TemplateProps } from '../cardDesign';
import { CardText } from '../CardText';
import { FittedText } from '../FittedText';

/** The lower half of a generated cover, which holds its motif. */
const MOTIF_VIEW_BOX = '0 150 200 150';
const MOTIF_ASPECT_RATIO = 200 / 150;

/** Takes the colours and the motif of the book's generated cover. */
export function CoverTemplate(props: TemplateProps): ReactNode {
  const { text, book, pageLabel, caption, colors, isStory, onTruncate } = props;
  const gradientId = useId();
  const motifWidth = CARD_SIZES.square.width * (isStory ? 0.7 : 0.56);
  return (
    <View style={[styles.card, isStory && styles.story]}>
      <View style={styles.motif}>
        <Svg width={motifWidth} height={motifWidth / MOTIF_ASPECT_RATIO} viewBox={MOTIF_VIEW_BOX}>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
              <Stop offset="0" stopColor={colors.background} />
              <Stop offset="1" stopColor={colors.background} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <G opacity={0.18}>
            <MotifShapes motif={getCoverDesign(book).motif} color={colors.accent} />
          </G>
          {/* Fades out the motifs that run off the left edge of a cover. */}
          <Rect x={-2} y={150} width={110} height={150} fill={`url(#${gradientId})`} />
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
        maxFontSize={isStory ? 84 : 72}
        lineHeightRatio={1.24}
        verticalAlign="flex-start"
        style={styles.text}
        onTruncate={onTruncate}
      />
      <View style={styles.footer}>
        <CardCover book={book} width={isStory ? 104 : 72} />
        <CardCredits
          book={book}
          pageLabel={pageLabel}
          color={colors.text}
          authorLineCount={2}
          styles={styles}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: 44, paddingVertical: 38 },
  story: { paddingTop: 120, paddingBottom: 120 },
  motif: { position: 'absolute', right: 0, bottom: 0 },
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
