import { clampToRange } from '@home-energy/core/numbers';
import { useRef } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useServices } from '../../../data/index.ts';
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
  const { playHaptic } = useServices();
  // A second tap on the selected bar clears the selection.
  const clearsOnRelease = useRef(false);

  function getTouchedIndex({ nativeEvent }: GestureResponderEvent): number {
    return clampToRange(Math.floor(nativeEvent.locationX / slotWidth), 0, barCount - 1);
  }

  function handleGrant(event: GestureResponderEvent) {
    const index = getTouchedIndex(event);
    clearsOnRelease.current = index === selectedIndex;
    onSelect(index);
  }

  function handleMove(event: GestureResponderEvent) {
    const index = getTouchedIndex(event);
    if (index === selectedIndex) return;
    clearsOnRelease.current = false;
    playHaptic('selection');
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
      onResponderGrant={handleGrant}
      onResponderMove={handleMove}
      onResponderRelease={() => clearsOnRelease.current && onSelect(undefined)}
      // The touch turned out to scroll the screen.
      onResponderTerminate={() => onSelect(undefined)}
      style={StyleSheet.absoluteFill}
    />
  );
}
