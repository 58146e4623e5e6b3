import { NavigationContext } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import { type ReactNode, useContext, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, useWindowDimensions } from 'react-native';
import ActionSheet, { type ActionSheetRef, useScrollHandlers } from 'react-native-actions-sheet';
import { LegacyScrollView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

import { createStyles, radii, sizes, spacing, type Tone, useTheme } from '@/theme';

import { type Option, OptionCard } from './Choices';
import { ListGroup, ListRow } from './List';
import { Column } from './Stack';
import { Text } from './Text';
import { ToastHost } from './Toast';

/**
 * iOS dismisses an unmounted modal window asynchronously and reports nothing. Until it is gone, the
 * next sheet, picker or share sheet fails to appear.
 */
const DISMISSAL_DURATION_MS = Platform.OS === 'ios' ? 80 : 0;

export interface SheetControl {
  isOpen: boolean;
  /** Called once the sheet has closed, whether the user dismissed it or `isOpen` turned false. */
  onClose(): void;
}

interface SheetProps extends SheetControl {
  title?: string;
  /** Mounted only while the sheet is visible, so a form inside starts fresh each time. */
  children: ReactNode;
}

function hideSheet(sheet: ActionSheetRef | null): void {
  if (sheet?.isOpen()) {
    sheet.hide();
  }
}

/**
 * The library's own ScrollView passes `simultaneousHandlers`, which in Gesture Handler 3 only the
 * legacy component reads. Without it the sheet's drag and the scroll cancel each other.
 */
function SheetContent({ children }: { children: ReactNode }): ReactNode {
  const { height } = useWindowDimensions();
  const scrollHandlers = useScrollHandlers<LegacyScrollView>();
  return (
    <LegacyScrollView
      {...scrollHandlers}
      bounces={false}
      keyboardShouldPersistTaps="handled"
      style={{ maxHeight: height * 0.84 }}
    >
      {children}
    </LegacyScrollView>
  );
}

export function Sheet({ isOpen, onClose, title, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const navigation = useContext(NavigationContext);
  const isMotionReduced = useReducedMotion();
  const sheet = useRef<ActionSheetRef>(null);
  const [isDismissing, setDismissing] = useState(false);

  useEffect(() => {
    if (!isOpen) {
      hideSheet(sheet.current);
      return undefined;
    }
    sheet.current?.show();
    // A link or a notification can open another screen, which the sheet would cover.
    return navigation?.addListener('blur', () => hideSheet(sheet.current));
  }, [isOpen, navigation]);

  // The library calls its `onClose` while its modal window is still mounted.
  const finishClosing = useEffectEvent(() => {
    setDismissing(false);
    onClose();
  });
  useEffect(() => {
    if (!isDismissing) {
      return undefined;
    }
    const timer = setTimeout(() => finishClosing(), DISMISSAL_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isDismissing]);

  return (
    <ActionSheet
      ref={sheet}
      gestureEnabled
      animated={!isMotionReduced}
      onBeforeShow={() => setDismissing(false)}
      onClose={() => setDismissing(true)}
      backdropProps={{ role: 'button', 'aria-label': t('actions.closeSheet') }}
      overlayColor={colors.scrim}
      defaultOverlayOpacity={0.65}
      containerStyle={styles.sheet}
      indicatorStyle={styles.handle}
      ExtraOverlayComponent={<ToastHost edge="top" />}
    >
      <SheetContent>
        <Column
          gap="lg"
          style={styles.content}
          onAccessibilityEscape={() => hideSheet(sheet.current)}
        >
          {title ? (
            <Text variant="title" role="heading">
              {title}
            </Text>
          ) : null}
          {children}
        </Column>
      </SheetContent>
    </ActionSheet>
  );
}

export interface MenuItem {
  label: string;
  description?: string;
  icon: LucideIcon;
  tone?: Tone;
  onPress(): unknown;
}

/** Runs the chosen item after closing, because iOS presents one modal window at a time. */
export function MenuSheet(props: SheetControl & { title?: string; items: MenuItem[] }): ReactNode {
  const { items, onClose, ...sheet } = props;
  const chosenItem = useRef<MenuItem>(null);

  function choose(item: MenuItem): void {
    chosenItem.current = item;
    onClose();
  }

  function handleClose(): void {
    const item = chosenItem.current;
    chosenItem.current = null;
    if (item) {
      item.onPress();
    } else {
      onClose();
    }
  }

  return (
    <Sheet {...sheet} onClose={handleClose}>
      <ListGroup>
        {items.map((item) => (
          <ListRow
            key={item.label}
            title={item.label}
            subtitle={item.description}
            icon={item.icon}
            tone={item.tone}
            trailing={null}
            onPress={() => choose(item)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}

interface OptionSheetProps<Value> extends SheetControl {
  title: string;
  options: readonly (Option<Value> & { description?: string; icon?: LucideIcon })[];
  value: Value;
  onChange(value: NoInfer<Value>): unknown;
}

/** Picks one value and closes. */
export function OptionSheet<Value>(props: OptionSheetProps<Value>): ReactNode {
  const { options, value, onChange, ...sheet } = props;
  return (
    <Sheet {...sheet}>
      <Column gap="sm" role="radiogroup">
        {options.map(({ value: optionValue, ...option }) => (
          <OptionCard
            key={option.label}
            {...option}
            isSelected={optionValue === value}
            onPress={() => {
              onChange(optionValue);
              sheet.onClose();
            }}
          />
        ))}
      </Column>
    </Sheet>
  );
}

const sheetRadius = Platform.OS === 'ios' ? 34 : radii.sheet;

const useStyles = createStyles((colors) => ({
  sheet: {
    maxWidth: sizes.maxContentWidth,
    borderTopLeftRadius: sheetRadius,
    borderTopRightRadius: sheetRadius,
    backgroundColor: colors.surface,
  },
  handle: { width: 40, height: 5, marginTop: 10, backgroundColor: colors.border },
  content: { padding: sizes.gutter, paddingTop: spacing.md },
}));
