import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { ListCell } from '../ListCell';
import { useContentLayout } from './useContentLayout';

export function ScrollContent({ contentContainerStyle, ...props }: ScrollViewProps): ReactNode {
  const { padding } = useContentLayout();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={[styles.content, padding, contentContainerStyle]}
      {...props}
    />
  );
}

/** A virtualised list that fills the screen. */
export function ListContent<Item>({
  contentContainerStyle,
  ...props
}: FlashListProps<Item>): ReactNode {
  const { padding } = useContentLayout();
  return (
    <FlashList
      CellRendererComponent={ListCell}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponentStyle={styles.listHeader}
      contentContainerStyle={[styles.list, padding, contentContainerStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.sm, gap: spacing.lg },
  list: { paddingTop: spacing.sm },
  listHeader: { marginBottom: spacing.lg },
});
