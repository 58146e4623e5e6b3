import type { ColorScheme } from './colors';
import type { CoverPalette } from './covers';

export interface CardColors {
  background: string;
  text: string;
  accent: string;
}

export const paperCardColors: Record<ColorScheme, CardColors> = {
  light: { background: '#F4EBD9', text: '#2A2118', accent: '#9A3B24' },
  dark: { background: '#211B15', text: '#F0E4CC', accent: '#D9A441' },
};

export const posterCardColors: Record<ColorScheme, CardColors> = {
  light: { background: '#FF8A4C', text: '#1C0A00', accent: '#FFE9DA' },
  dark: { background: '#140A05', text: '#FF8A4C', accent: '#FFE9DA' },
};

/** The accent is the highlighter behind the text. */
export const marginCardColors: Record<ColorScheme, CardColors> = {
  light: { background: '#FFFFFF', text: '#121216', accent: '#FFE98A' },
  dark: { background: '#23232A', text: '#F2F2F2', accent: '#564A1C' },
};

export const cardShadowColor = '#00000059';

/** The green channel dominates perceived brightness. */
function getBrightness(color: string): number {
  return parseInt(color.slice(3, 5), 16);
}

/** The colours of a generated cover, inverted when the cover does not suit `scheme`. */
export function getCoverCardColors(palette: CoverPalette, scheme: ColorScheme): CardColors {
  const isDark = getBrightness(palette.background) < getBrightness(palette.text);
  return isDark === (scheme === 'dark')
    ? { background: palette.background, text: palette.text, accent: palette.motif }
    : { background: palette.text, text: palette.background, accent: palette.background };
}
