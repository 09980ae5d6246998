import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useServices } from '../../../data/index.ts';
import {
  createStyles,
  getAdjustableViewProps,
  radius,
  spacing,
  Text,
  useFormat,
} from '../../../ui/index.ts';
import {
  crossesTick,
  SLIDER_HEIGHT,
  SLIDER_WIDTH,
  SliderLabel,
  SliderScale,
  toOffsetY,
  toPercent,
} from './slider-scale.tsx';

interface VerticalSliderProps {
  label: string;
  /** From 0 to 100. */
  value: number;
  /** What a screen reader says for `value`. */
  valueText: string;
  /** Puts 100 at the bottom. */
  isInverted?: boolean;
  disabled: boolean;
  onChange(value: number): void;
  /** Draws the slider. `draggedValue` is undefined while no finger is down. */
  children(draggedValue: number | undefined): ReactNode;
}

/** Shows the value beside the finger and calls `onChange` on release, but not on cancellation. */
export function VerticalSlider({
  valueText,
  isInverted = false,
  children,
  ...props
}: VerticalSliderProps) {
  const styles = useStyles();
  const { formatPercent } = useFormat();
  const { playHaptic } = useServices();
  const [draggedValue, setDraggedValue] = useState<number>();

  function updateDrag({ y }: { y: number }) {
    const nextValue = toPercent(y, isInverted);
    if (crossesTick(draggedValue ?? props.value, nextValue)) playHaptic('selection');
    setDraggedValue(nextValue);
  }

  function finishGesture({ y }: { y: number }, isReleased: boolean) {
    setDraggedValue(undefined);
    if (isReleased) props.onChange(toPercent(y, isInverted));
  }

  // The short distance lets the drag start before the screen's scroll view claims the touch.
  const drag = Gesture.Pan().minDistance(2).onUpdate(updateDrag).onEnd(finishGesture);
  const tap = Gesture.Tap().onEnd(finishGesture);
  const gestures = [drag, tap].map((gesture) => gesture.runOnJS(true).enabled(!props.disabled));
  const range = { min: 0, max: 100, step: 5, formatValue: () => valueText };

  return (
    <GestureDetector gesture={Gesture.Race(...gestures)}>
      <View {...getAdjustableViewProps({ ...props, ...range })} style={styles.slider}>
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.drawing]}>
          <SliderScale isInverted={isInverted} />
          {children(draggedValue)}
          {draggedValue !== undefined && (
            <SliderLabel offsetY={toOffsetY(draggedValue, isInverted)}>
              <View style={styles.bubble}>
                <Text variant="heading" color="background" tabular allowFontScaling={false}>
                  {formatPercent(draggedValue)}
                </Text>
              </View>
            </SliderLabel>
          )}
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles(({ colors }) => ({
  slider: { width: SLIDER_WIDTH, height: SLIDER_HEIGHT, borderRadius: radius.card },
  drawing: { pointerEvents: 'none' },
  bubble: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.text,
  },
}));
