import { useWindowDimensions } from 'react-native';

const MAX_INLINE_FONT_SCALE = 1.3;

/** Whether the system's text size is too large for text to share a row with other content. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_INLINE_FONT_SCALE;
}
