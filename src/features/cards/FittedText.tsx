import { type ReactNode, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, Text, type TextStyle, View } from 'react-native';

import { estimateFontSize, hasWideCharacters, type TextBox } from '@/domain/annotations/textFit';

import { CardText } from './CardText';

const MIN_FONT_SIZE = 13;
const SHRINK_FACTOR = 0.95;
/** CJK glyphs fill their whole em square and need more space between lines. */
const MIN_WIDE_LINE_HEIGHT_RATIO = 1.45;
/** More than the largest card holds at `MIN_FONT_SIZE`. */
const MAX_LAYOUT_LENGTH = 5_000;

interface FittedTextProps {
  text: string;
  color: string;
  maxFontSize: number;
  lineHeightRatio: number;
  verticalAlign: 'flex-start' | 'center';
  style: TextStyle;
  /** Drawn behind each line. */
  highlightColor?: string;
  onTruncate(): void;
}

function MeasuredText({ box, ...props }: FittedTextProps & { box: TextBox }): ReactNode {
  const { color, maxFontSize, style, highlightColor, onTruncate } = props;
  const text = props.text.slice(0, MAX_LAYOUT_LENGTH);
  const lineHeightRatio = Math.max(
    props.lineHeightRatio,
    hasWideCharacters(text) ? MIN_WIDE_LINE_HEIGHT_RATIO : 0,
  );
  const [fontSize, setFontSize] = useState(() =>
    Math.max(MIN_FONT_SIZE, Math.min(maxFontSize, estimateFontSize(text, box, lineHeightRatio))),
  );
  const [isTruncated, setTruncated] = useState(false);
  const lineHeight = fontSize * lineHeightRatio;

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    if (nativeEvent.layout.height <= box.height + 1) {
      return;
    }
    if (fontSize > MIN_FONT_SIZE) {
      setFontSize(Math.max(MIN_FONT_SIZE, fontSize * SHRINK_FACTOR));
    } else {
      setTruncated(true);
      onTruncate();
    }
  }

  return (
    <CardText
      // A new element reports its layout even when its height equals the previous one.
      key={fontSize}
      color={color}
      numberOfLines={isTruncated ? Math.floor(box.height / lineHeight) : undefined}
      onLayout={handleLayout}
      style={[styles.text, style, { fontSize, lineHeight }]}
    >
      <Text style={{ backgroundColor: highlightColor }}>{text}</Text>
    </CardText>
  );
}

/** Takes the remaining space, and shrinks `text` until its measured height fits in it. */
export function FittedText(props: FittedTextProps): ReactNode {
  const [box, setBox] = useState<TextBox | null>(null);
  return (
    <View
      onLayout={({ nativeEvent }) => setBox(nativeEvent.layout)}
      style={[styles.box, { justifyContent: props.verticalAlign }]}
    >
      {box && box.height > 0 && (
        <MeasuredText key={`${box.width}x${box.height}`} box={box} {...props} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, alignSelf: 'stretch' },
  // Positioned absolutely, the text is measured at its full height.
  text: { position: 'absolute', left: 0, right: 0 },
});
