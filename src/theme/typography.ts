import type { TextStyle } from 'react-native';

/** Each name is both a file in assets/fonts (Android) and its PostScript name (iOS). */
export const fonts = {
  display: 'SpaceGrotesk-SemiBold',
  regular: 'Geist-Regular',
  medium: 'Geist-Medium',
  semibold: 'Geist-SemiBold',
  mono: 'GeistMono-Medium',
  serif: 'Newsreader-Regular',
  serifSemibold: 'Newsreader-SemiBold',
};

export const typography = {
  display: { fontFamily: fonts.display, fontSize: 32, lineHeight: 37, letterSpacing: -0.64 },
  title: { fontFamily: fonts.display, fontSize: 22, lineHeight: 27, letterSpacing: -0.3 },
  heading: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  bodyMedium: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 21 },
  small: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  /** For labels in a fixed grid: tabs, chart axes, calendar days. They barely scale. */
  gridLabel: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 19 },
  gridSmall: { fontFamily: fonts.regular, fontSize: 12.5, lineHeight: 17 },
  gridCaption: { fontFamily: fonts.medium, fontSize: 10.5, lineHeight: 14 },
  caption: {
    fontFamily: fonts.mono,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 1.3,
    textTransform: 'uppercase',
  },
  quote: { fontFamily: fonts.serif, fontSize: 19, lineHeight: 25 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.25,
  title: 1.4,
  heading: 1.5,
  caption: 1.5,
  gridLabel: 1.25,
  gridSmall: 1.2,
  gridCaption: 1.15,
};

/** The largest factor by which the system's text size setting enlarges a variant. */
export function getMaxFontScale(variant: TextVariant): number {
  return MAX_FONT_SCALES[variant] ?? 2;
}
