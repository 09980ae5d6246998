import { useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * Gives a late layout event to the cell's current handler. The handler of a cell that has since
 * been recycled holds its old index, and FlashList throws if the list has shrunk below that.
 */
export function ListCell({ index, onLayout, ...viewProps }: ViewProps & { index: number }) {
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
  }, [onLayout]);
  return <View {...viewProps} onLayout={(event) => onLayoutRef.current?.(event)} />;
}
