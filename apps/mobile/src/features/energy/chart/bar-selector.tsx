import { useRef } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { getAdjustableViewProps } from '../../../ui/index.ts';

export interface BarSelection {
  selectedIndex: number | undefined;
  onSelect(index: number | undefined): void;
}

interface BarSelectorProps extends BarSelection {
  label: string;
  description: string;
  barCount: number;
  slotWidth: number;
}

/** Covers the plot. A finger slides over the bars, and keys or a screen reader step through them. */
export function BarSelector(props: BarSelectorProps) {
  const { label, description, barCount, slotWidth, selectedIndex, onSelect } = props;
  // A second tap on the selected bar clears the selection.
  const clearsOnRelease = useRef(false);

  function selectTouchedBar({ nativeEvent }: GestureResponderEvent) {
    const index = Math.max(
      0,
      Math.min(barCount - 1, Math.floor(nativeEvent.locationX / slotWidth)),
    );
    if (index === selectedIndex) return;
    clearsOnRelease.current = false;
    onSelect(index);
  }

  return (
    <View
      // The slider's first position, 0, is the whole period.
      {...getAdjustableViewProps({
        label,
        min: 0,
        max: barCount,
        value: selectedIndex === undefined ? 0 : selectedIndex + 1,
        onChange: (position) => onSelect(position === 0 ? undefined : position - 1),
        formatValue: () => description,
      })}
      onStartShouldSetResponder={() => true}
      onResponderGrant={(event) => {
        clearsOnRelease.current = true;
        selectTouchedBar(event);
      }}
      onResponderMove={selectTouchedBar}
      onResponderRelease={() => clearsOnRelease.current && onSelect(undefined)}
      // The touch turned out to scroll the screen.
      onResponderTerminate={() => onSelect(undefined)}
      style={StyleSheet.absoluteFill}
    />
  );
}
