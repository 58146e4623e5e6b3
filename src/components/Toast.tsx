import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { createContext, type ReactNode, useContext, useEffect, useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard, Platform, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore, type StoreApi, useStore } from 'zustand';

import { UNDO_TIMEOUT_MS } from '@/domain/limits';
import { createStyles, radii, sizes, spacing, useTheme } from '@/theme';

import { Button } from './Button';
import { Text } from './Text';

const TOAST_TIMEOUT_MS = 3_000;

export interface Toast {
  message: string;
  isError?: boolean;
  onUndo?(): unknown;
}

interface ToastState {
  toast: Toast | null;
  /** The mounted hosts. The last one is in the topmost window and shows the toast. */
  hostIds: string[];
  showToast(toast: Toast): void;
}

function createToastStore(): StoreApi<ToastState> {
  return createStore<ToastState>((set) => ({
    toast: null,
    hostIds: [],
    showToast: (toast) => set({ toast }),
  }));
}

const ToastContext = createContext(createToastStore());

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [store] = useState(createToastStore);
  const toast = useStore(store, (state) => state.toast);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = toast.onUndo || toast.isError ? UNDO_TIMEOUT_MS : TOAST_TIMEOUT_MS;
    const timer = setTimeout(() => store.setState({ toast: null }), timeout);
    return () => clearTimeout(timer);
  }, [store, toast]);

  return (
    <ToastContext value={store}>
      {children}
      <ToastHost />
    </ToastContext>
  );
}

export function useToast(): (toast: Toast) => void {
  return useStore(useContext(ToastContext), (state) => state.showToast);
}

/** Draws the toast. A sheet is a separate native window, so it has a host of its own. */
export function ToastHost({ edge = 'bottom' }: { edge?: 'top' | 'bottom' }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const hostId = useId();
  const store = useContext(ToastContext);
  const toast = useStore(store, (state) => (state.hostIds.at(-1) === hostId ? state.toast : null));

  useEffect(() => {
    store.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
    return () =>
      store.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
  }, [store, hostId]);

  if (!toast) {
    return null;
  }
  // The keyboard would cover a toast at the bottom.
  const position =
    edge === 'top' || Keyboard.isVisible()
      ? { top: insets.top + spacing.md }
      : { bottom: insets.bottom + sizes.tabBar + spacing.xxl };
  const undo = () => {
    store.setState({ toast: null });
    toast.onUndo?.();
  };
  return (
    <View pointerEvents="box-none" style={[styles.host, position]}>
      <Animated.View entering={FadeInDown.duration(180)} style={styles.toast}>
        {toast.isError && <CircleAlert size={18} color={colors.error} />}
        <Text variant="bodyMedium" numberOfLines={4} style={styles.message}>
          {toast.message}
        </Text>
        {toast.onUndo && (
          <Button variant="link" label={t('actions.undo')} onPress={undo} style={styles.undo} />
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  host: { position: 'absolute', left: sizes.gutter, right: sizes.gutter, alignItems: 'center' },
  toast: {
    width: '100%',
    maxWidth: 440,
    minHeight: sizes.button,
    paddingHorizontal: spacing.xl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: Platform.OS === 'android' ? radii.field : radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceSelected,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  undo: { marginRight: -spacing.xl },
}));
