import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { fonts } from '@/theme';

import { CardCover } from '../CardCover';
import { CardCredits } from '../CardCredits';
import type { TemplateProps } from '../cardDesign';
import { CardText } from '../CardText';
import { FittedText } from '../FittedText';

/** A highlighted passage, with its page and cover in a ruled margin. */
export function MarginTemplate(props: TemplateProps): ReactNode {
  const { text, book, pageLabel, caption, colors, isStory, onTruncate } = props;
  const padding = { paddingVertical: isStory ? 120 : 36 };
  return (
    <View style={styles.card}>
      <View style={[styles.margin, padding]}>
        <View style={styles.notes}>
          {[caption, pageLabel].filter(Boolean).map((note) => (
            <CardText key={note} color={colors.text} style={styles.note}>
              {note}
            </CardText>
          ))}
        </View>
        <CardCover book={book} width={76} />
      </View>
      <View style={[styles.rule, { backgroundColor: colors.text }]} />
      <View style={[styles.body, padding]}>
        <FittedText
          text={text}
          color={colors.text}
          highlightColor={colors.accent}
          maxFontSize={isStory ? 64 : 56}
          lineHeightRatio={1.48}
          verticalAlign="flex-start"
          style={styles.text}
          onTruncate={onTruncate}
        />
        <CardCredits book={book} color={colors.text} authorLineCount={1} styles={styles} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, flexDirection: 'row' },
  margin: { width: 124, paddingHorizontal: 20, alignItems: 'flex-end' },
  notes: { flex: 1, paddingTop: 8, gap: 12 },
  note: { fontFamily: fonts.mono, fontSize: 15, lineHeight: 20, textAlign: 'right', opacity: 0.7 },
  rule: { width: 1.5, opacity: 0.22 },
  body: { flex: 1, paddingLeft: 24, paddingRight: 32, gap: 20 },
  text: { fontFamily: fonts.medium },
  credits: { gap: 4 },
  title: { fontFamily: fonts.semibold, fontSize: 21, lineHeight: 27 },
  author: { fontFamily: fonts.mono, fontSize: 16, lineHeight: 22, opacity: 0.7 },
});
