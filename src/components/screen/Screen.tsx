import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { type ReactNode, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, sizes, spacing, typography } from '@/theme';

import { IconButton } from '../Button';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { BottomEdgeContext, useContentLayout } from './useContentLayout';

interface ScreenProps {
  /** A `TabHeader` or a `BackHeader`. */
  header?: ReactNode;
  /** Buttons that stay above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** Drawn behind the header and the content. */
  backdrop?: ReactNode;
  /** A `ScrollContent` or a `ListContent`, and any sheets. */
  children: ReactNode;
}

export function Screen({ header, footer, backdrop, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { paddingHorizontal } = useContentLayout().padding;
  const bottomEdge = useContext(BottomEdgeContext);
  const paddingBottom = Math.max(insets.bottom, spacing.md);
  return (
    // Android draws edge to edge and no longer resizes the window, so both platforms need padding.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {backdrop}
      <View style={{ paddingTop: insets.top + spacing.sm, paddingHorizontal }}>{header}</View>
      <BottomEdgeContext value={footer ? 'footer' : bottomEdge}>
        <Column fill>{children}</Column>
      </BottomEdgeContext>
      {footer ? (
        <View style={[styles.footer, { paddingHorizontal, paddingBottom }]}>{footer}</View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

interface TabHeaderProps {
  caption: string;
  title: string;
  actions?: ReactNode;
}

export function TabHeader({ caption, title, actions }: TabHeaderProps): ReactNode {
  const styles = useStyles();
  return (
    <Column style={styles.header}>
      <Text variant="caption" numberOfLines={2}>
        {caption}
      </Text>
      <Row gap="sm" align="flex-end">
        <Column fill>
          <Text variant="display" role="heading" numberOfLines={1} adjustsFontSizeToFit>
            {title}
          </Text>
        </Column>
        <Row gap="sm" style={styles.tabActions}>
          {actions}
        </Row>
      </Row>
    </Column>
  );
}

export function BackHeader({
  title,
  actions,
}: Partial<Omit<TabHeaderProps, 'caption'>>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Row gap="sm" style={styles.header}>
      <IconButton icon={ChevronLeft} label={t('actions.back')} onPress={navigation.goBack} />
      <Column fill>
        {title ? (
          <Text
            variant="heading"
            role="heading"
            align={Platform.OS === 'android' ? undefined : 'center'}
            numberOfLines={2}
          >
            {title}
          </Text>
        ) : null}
      </Column>
      <Row gap="sm" justify="flex-end" style={styles.actions}>
        {actions}
      </Row>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { paddingBottom: spacing.sm },
  // The buttons are taller than the title, and may not push it away from the caption.
  tabActions: { marginTop: typography.display.lineHeight - sizes.touchTarget },
  actions: { minWidth: sizes.touchTarget },
  footer: {
    paddingTop: spacing.md,
    gap: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
}));
