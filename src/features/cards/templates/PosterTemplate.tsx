import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { fonts } from '@/theme';

import { CardCover } from '../CardCover';
import { CardCredits } from '../CardCredits';
import type { TemplateProps } from '../cardDesign';
import { CardText } from '../CardText';
import { FittedText } from '../FittedText';

/** Large type from edge to edge, over a solid band with a tilted cover. */
export function PosterTemplate(props: TemplateProps): ReactNode {
  const { text, book, pageLabel, caption, colors, isStory, onTruncate } = props;
  return (
    <>
      <View style={[styles.body, isStory && styles.storyBody]}>
        {caption ? (
          <CardText color={colors.text} style={styles.label}>
            {caption}
          </CardText>
        ) : null}
        <FittedText
          text={text}
          color={colors.text}
          maxFontSize={isStory ? 104 : 84}
          lineHeightRatio={1.1}
          verticalAlign="flex-start"
          style={styles.text}
          onTruncate={onTruncate}
        />
      </View>
      <View style={[styles.band, isStory && styles.storyBand, { backgroundColor: colors.text }]}>
        <CardCredits
          book={book}
          pageLabel={pageLabel}
          color={colors.background}
          authorLineCount={1}
          styles={{ ...styles, author: styles.label }}
        />
        <CardCover book={book} width={isStory ? 120 : 80} style={styles.cover} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, padding: 32, paddingBottom: 40, gap: 12 },
  storyBody: { paddingTop: 120 },
  text: { fontFamily: fonts.display, letterSpacing: -0.4 },
  band: { padding: 32, paddingVertical: 20, flexDirection: 'row', alignItems: 'center', gap: 24 },
  storyBand: { paddingBottom: 110 },
  credits: { flex: 1, gap: 4 },
  title: { fontFamily: fonts.display, fontSize: 26, lineHeight: 31 },
  label: { fontFamily: fonts.mono, fontSize: 15, letterSpacing: 1.5, textTransform: 'uppercase' },
  cover: { marginTop: -44, marginRight: 8, transform: [{ rotate: '6deg' }] },
});
