export type ColorScheme = 'light' | 'dark';

const dark = {
  background: '#09090B',
  surface: '#131318',
  surfaceRaised: '#1E1E25',
  surfaceSelected: '#34343E',
  border: '#27272E',
  text: '#F2F2F2',
  textMuted: '#A1A1AA',
  accent: '#FF8A4C',
  accentTint: '#2E1B12',
  onAccent: '#1C0A00',
  success: '#5BC98A',
  successTint: '#12261B',
  warning: '#F2B84B',
  warningTint: '#2B2210',
  info: '#6DB6EE',
  infoTint: '#12222E',
  error: '#FF7B7B',
  errorTint: '#301416',
  star: '#F2B84B',
  shadow: '#00000080',
  scrim: '#000000',
  switchThumb: '#FFFFFF',
};

export type Colors = typeof dark;
export type ColorName = keyof Colors;

const light: Colors = {
  background: '#F6F6F9',
  surface: '#FFFFFF',
  surfaceRaised: '#EBEBF0',
  surfaceSelected: '#FFFFFF',
  border: '#DCDCE1',
  text: '#121216',
  textMuted: '#55555F',
  accent: '#B93F0B',
  accentTint: '#FCEBE1',
  onAccent: '#FFFFFF',
  success: '#17703F',
  successTint: '#E2F4E9',
  warning: '#855600',
  warningTint: '#FBF0D6',
  info: '#17629F',
  infoTint: '#E1EFFA',
  error: '#B42323',
  errorTint: '#FCE6E6',
  star: '#C27C00',
  shadow: '#12121624',
  scrim: '#000000',
  switchThumb: '#FFFFFF',
};

export const colorsByScheme: Record<ColorScheme, Colors> = { light, dark };

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'info' | 'error';

export function getToneColors(
  colors: Colors,
  tone: Tone,
): { foreground: string; background: string } {
  return tone === 'neutral'
    ? { foreground: colors.textMuted, background: colors.surfaceRaised }
    : { foreground: colors[tone], background: colors[`${tone}Tint`] };
}
