import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * A FlashList cell that reports its layout to the latest `onLayout`. react-native-web calls the handler it held before
 * measuring, and FlashList throws if the cell has since been recycled and its old index is past the end of the list.
 */
export function ListCell({ onLayout, index, ...props }: ViewProps & { index: number }): ReactNode {
  const latestOnLayout = useRef(onLayout);
  useLayoutEffect(() => {
    latestOnLayout.current = onLayout;
  }, [onLayout]);
  return <View {...props} onLayout={(event) => latestOnLayout.current?.(event)} />;
}
