import { type ReactNode, useState } from 'react';
import { Image, StyleSheet, Text, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { coverSpineColors, fonts } from '@/theme';

import { type CoverSubject, getCoverDesign, getTitleScale } from './coverDesign';
import { MotifShapes } from './MotifShapes';

const MIN_WIDTH_FOR_AUTHOR = 48;
/** The motif occupies the cover below this fraction of its width. */
const TITLE_HEIGHT_RATIO = 0.6;

interface CoverProps {
  book: CoverSubject;
  width: number;
  /** Drawn over the generated cover, which shows until the image loads or if it fails. */
  imageUri?: string | null;
}

/** A 2:3 cover. It is decorative: the title must also appear beside it. */
export function Cover({ book, width, imageUri }: CoverProps): ReactNode {
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const { palette, motif } = getCoverDesign(book);
  const height = Math.round(width * 1.5);
  const titleSize = width * getTitleScale(book.title);
  const titleLineHeight = titleSize * 1.12;
  const frame = { width, height, borderRadius: Math.max(3, width * 0.055) };

  return (
    <View aria-hidden style={[styles.cover, frame, { backgroundColor: palette.background }]}>
      <Svg width={width} height={height} viewBox="0 0 200 300" style={StyleSheet.absoluteFill}>
        <MotifShapes motif={motif} color={palette.motif} />
        <Rect width={8} height={300} fill={coverSpineColors.shadow} opacity={0.2} />
        <Rect x={8} width={3} height={300} fill={coverSpineColors.highlight} opacity={0.13} />
      </Svg>
      <View style={{ margin: width * 0.12, marginRight: width * 0.05, gap: width * 0.04 }}>
        <Text
          allowFontScaling={false}
          numberOfLines={Math.floor((width * TITLE_HEIGHT_RATIO) / titleLineHeight)}
          style={[
            styles.title,
            { color: palette.text, fontSize: titleSize, lineHeight: titleLineHeight },
          ]}
        >
          {book.title}
        </Text>
        {width >= MIN_WIDTH_FOR_AUTHOR && (
          <Text
            allowFontScaling={false}
            numberOfLines={1}
            style={[styles.author, { color: palette.text, fontSize: width * 0.062 }]}
          >
            {book.authors[0]}
          </Text>
        )}
      </View>
      {imageUri && imageUri !== failedUri ? (
        <Image
          source={{ uri: imageUri }}
          resizeMode="cover"
          onError={() => setFailedUri(imageUri)}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { overflow: 'hidden' },
  title: { fontFamily: fonts.serifSemibold, paddingTop: 1 },
  author: { fontFamily: fonts.mono, textTransform: 'uppercase' },
});
