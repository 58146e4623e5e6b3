import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { Column } from './Stack';

/** A screen header, followed by the search field or tabs that stay fixed under it. */
export function HeaderStack({ children }: { children: ReactNode }): ReactNode {
  return (
    <Column gap="sm" style={styles.stack}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ stack: { paddingBottom: spacing.sm } });
