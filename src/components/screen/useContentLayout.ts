import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/theme';

/** What covers the bottom of the screen, and so how much padding its content needs. */
export const BottomEdgeContext = createContext<'none' | 'tabBar' | 'footer'>('none');

export interface ContentLayout {
  contentWidth: number;
  padding: { paddingHorizontal: number; paddingBottom: number };
}

/** Centres content at a readable width and keeps it clear of the bottom bars. */
export function useContentLayout(maxWidth = sizes.maxContentWidth): ContentLayout {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const bottomEdge = useContext(BottomEdgeContext);
  const sideInset = Math.max(insets.left, insets.right);
  const paddingHorizontal = Math.max(sizes.gutter + sideInset, (width - maxWidth) / 2);
  const coveredHeight = {
    none: insets.bottom,
    tabBar: insets.bottom + sizes.tabBar + spacing.md,
    footer: 0,
  }[bottomEdge];
  return {
    contentWidth: width - 2 * paddingHorizontal,
    padding: { paddingHorizontal, paddingBottom: coveredHeight + spacing.xxl },
  };
}
