import type { JSX } from 'react';
import {
  type ClickActionProps,
  FlexWidget,
  type FlexWidgetStyle,
  TextWidget,
  type TextWidgetStyle,
  type WidgetInfo,
} from 'react-native-android-widget';

import type { WidgetSnapshot } from '@/domain/widgets/snapshot';
import { layoutWidget, listTexts, type WidgetNode } from '@/features/widgets/layoutWidget';
import { APP_URL_PREFIX } from '@/runtime/createIncomingLinks';
import type { Runtime } from '@/runtime/getRuntime';
import { type Colors, colorsByScheme } from '@/theme';

/** The library draws these elements to a bitmap. They are not React components and have no hooks. */
function renderNode(node: WidgetNode, key: number, clickProps: ClickActionProps = {}): JSX.Element {
  if ('text' in node) {
    const { text, maxLines, style } = node;
    return (
      <TextWidget
        key={key}
        text={text}
        maxLines={maxLines}
        truncate="END"
        allowFontScaling={false}
        style={style as TextWidgetStyle}
      />
    );
  }
  const { gap, ...style } = node.style;
  return (
    <FlexWidget key={key} {...clickProps} style={{ ...style, flexGap: gap } as FlexWidgetStyle}>
      {node.children.map((child, index) => renderNode(child, index))}
    </FlexWidget>
  );
}

/** Draws a widget in both colour schemes. The launcher shows the one that matches the system. */
export function renderAndroidWidget(
  { widgetName, width, height }: WidgetInfo,
  snapshot: WidgetSnapshot | null,
  { services, i18n }: Runtime,
): { light: JSX.Element; dark: JSX.Element } {
  const kind = widgetName === 'QuoteWidget' ? 'quote' : 'upcoming';
  const now = services.clock.getNow();

  function render(colors: Colors): JSX.Element {
    const { root, path } = layoutWidget(kind, snapshot, { width, height, colors, now, i18n });
    return renderNode(root, 0, {
      accessibilityLabel: listTexts(root).join(', '),
      clickAction: path ? 'OPEN_URI' : 'OPEN_APP',
      clickActionData: path ? { uri: APP_URL_PREFIX + path } : {},
    });
  }

  return { light: render(colorsByScheme.light), dark: render(colorsByScheme.dark) };
}
