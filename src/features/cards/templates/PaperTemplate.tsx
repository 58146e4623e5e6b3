import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { fonts } from '@/theme';

import { CardCover } from '../CardCover';
import { CardCredits } from '../CardCredits';
import type { TemplateProps } from '../cardDesign';
import { CardText } from '../CardText';
import { FittedText } from '../FittedText';

/** A centred bookplate in a double frame. */
export function PaperTemplate(props: TemplateProps): ReactNode {
  const { text, book, pageLabel, caption, colors, isStory, onTruncate } = props;
  const border = { borderColor: colors.accent };
  const fill = { backgroundColor: colors.accent };
  return (
    <View style={[styles.outerFrame, border]}>
      <View style={[styles.innerFrame, isStory && styles.story, border]}>
        <CardCover book={book} width={isStory ? 112 : 56} />
        {caption ? (
          <CardText color={colors.accent} style={styles.smallCapitals}>
            {caption}
          </CardText>
        ) : null}
        <FittedText
          text={text}
          color={colors.text}
          maxFontSize={isStory ? 64 : 56}
          lineHeightRatio={1.3}
          verticalAlign="center"
          style={styles.text}
          onTruncate={onTruncate}
        />
        <View style={styles.ornament}>
          <View style={[styles.rule, fill]} />
          <View style={[styles.diamond, fill]} />
          <View style={[styles.rule, fill]} />
        </View>
        <CardCredits
          book={book}
          pageLabel={pageLabel}
          color={colors.text}
          authorColor={colors.accent}
          authorLineCount={2}
          styles={{ ...styles, author: styles.smallCapitals }}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  outerFrame: { flex: 1, margin: 18, padding: 4, borderWidth: 2 },
  innerFrame: {
    flex: 1,
    paddingHorizontal: 34,
    paddingVertical: 24,
    gap: 14,
    alignItems: 'center',
    borderWidth: 1,
  },
  story: { paddingVertical: 96, gap: 24 },
  text: { fontFamily: fonts.serif, textAlign: 'center' },
  ornament: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  rule: { width: 48, height: 1 },
  diamond: { width: 7, height: 7, transform: [{ rotate: '45deg' }] },
  credits: { alignSelf: 'stretch', gap: 2 },
  title: { fontFamily: fonts.serifSemibold, fontSize: 23, lineHeight: 29, textAlign: 'center' },
  smallCapitals: {
    fontFamily: fonts.serifSemibold,
    fontSize: 14,
    lineHeight: 20,
    letterSpacing: 2,
    textAlign: 'center',
    textTransform: 'uppercase',
  },
});
