import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

/** A card is a picture, so the system's text size does not apply to it. */
export function CardText({ color, style, ...props }: TextProps & { color: string }): ReactNode {
  return <Text allowFontScaling={false} style={[{ color }, style]} {...props} />;
}
