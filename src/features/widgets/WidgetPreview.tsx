import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, useWindowDimensions, View } from 'react-native';

import type { WidgetSnapshot } from '@/domain/widgets/snapshot';
import { createStyles, radii, sizes, spacing, useTheme } from '@/theme';

import { layoutWidget, type WidgetKind, type WidgetNode } from './layoutWidget';

const WIDGET_HEIGHT = 144;
const MAX_WIDGET_WIDTH = 364;

/** Draws a laid-out widget with React Native's own components. */
export function WidgetNodeView({ node }: { node: WidgetNode }): ReactNode {
  return 'text' in node ? (
    <Text allowFontScaling={false} numberOfLines={node.maxLines} style={node.style}>
      {node.text}
    </Text>
  ) : (
    <View style={node.style}>
      {node.children.map((child, index) => (
        <WidgetNodeView key={index} node={child} />
      ))}
    </View>
  );
}

/** Both widgets on a backdrop that stands for the home screen. */
export function WidgetPreview({
  snapshot,
  now,
}: {
  snapshot: WidgetSnapshot;
  now: Date;
}): ReactNode {
  const { t, i18n } = useTranslation('widgets');
  const styles = useStyles();
  const { colors } = useTheme();
  const availableWidth = useWindowDimensions().width - 2 * (sizes.gutter + spacing.md);
  const width = Math.min(availableWidth, MAX_WIDGET_WIDTH);
  const context = { width, height: WIDGET_HEIGHT, colors, now, i18n };
  const kinds: WidgetKind[] = ['upcoming', 'quote'];

  return (
    <View style={styles.backdrop}>
      {kinds.map((kind) => (
        <View
          key={kind}
          role="figure"
          aria-label={t('previewLabel', { name: t(`names.${kind}`) })}
          style={styles.widget}
        >
          <WidgetNodeView node={layoutWidget(kind, snapshot, context).root} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  backdrop: {
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card + spacing.md,
    backgroundColor: colors.accentTint,
  },
  widget: { borderRadius: radii.card, boxShadow: `0 4px 14px ${colors.shadow}` },
}));
