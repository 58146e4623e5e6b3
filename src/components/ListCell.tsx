import { type ReactNode, type Ref, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

interface ListCellProps extends Pick<ViewProps, 'onLayout' | 'style' | 'children'> {
  ref?: Ref<View>;
}

/**
 * A `CellRendererComponent` that never calls a stale `onLayout`. FlashList throws when a layout
 * event arrives for an index that a filter has removed: github.com/Shopify/flash-list/issues/2291.
 */
export function ListCell({ ref, onLayout, style, children }: ListCellProps): ReactNode {
  const currentOnLayout = useRef(onLayout);
  useLayoutEffect(() => {
    currentOnLayout.current = onLayout;
    return () => {
      currentOnLayout.current = undefined;
    };
  }, [onLayout]);

  return (
    <View ref={ref} style={style} onLayout={(event) => currentOnLayout.current?.(event)}>
      {children}
    </View>
  );
}
