import type { ReactNode } from 'react';
import { Image, StyleSheet, Text, View } from 'react-native';

import { hashText } from '@/domain/text';
import { coverPalettes, fonts } from '@/theme';

interface AvatarProps {
  name: string;
  size?: number;
  imageUri?: string | null;
}

export function Avatar({ name, size = 40, imageUri }: AvatarProps): ReactNode {
  const palette = coverPalettes[hashText(name) % coverPalettes.length]!;
  const words = name.trim().split(/\s+/).slice(0, 2);
  const initials = words.map((word) => [...word][0]).join('');
  const frame = { width: size, height: size, borderRadius: size / 2 };
  return (
    <View aria-hidden style={[styles.avatar, frame, { backgroundColor: palette.background }]}>
      <Text
        allowFontScaling={false}
        style={[styles.initials, { color: palette.text, fontSize: size * 0.38 }]}
      >
        {initials.toUpperCase()}
      </Text>
      {imageUri ? <Image source={{ uri: imageUri }} style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  initials: { fontFamily: fonts.display },
});
