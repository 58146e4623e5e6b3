import type { ColorScheme } from './colors';

interface ButtonColors {
  background: string;
  border: string;
  text: string;
}

/** The colours that Apple and Google prescribe for their sign-in buttons. */
export const providerButtonColors: Record<'apple' | 'google', Record<ColorScheme, ButtonColors>> = {
  apple: {
    light: { background: '#000000', border: '#000000', text: '#FFFFFF' },
    dark: { background: '#FFFFFF', border: '#FFFFFF', text: '#000000' },
  },
  google: {
    light: { background: '#FFFFFF', border: '#747775', text: '#1F1F1F' },
    dark: { background: '#131314', border: '#8E918F', text: '#E3E3E3' },
  },
};

export const googleLogoColors = {
  red: '#EA4335',
  blue: '#4285F4',
  yellow: '#FBBC05',
  green: '#34A853',
};
