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

export const SLIDER_WIDTH = 136;
export const SLIDER_HEIGHT = 300;
/** Each end of the slider holds its extreme value over this distance, so that it is easy to hit. */
export const END_MARGIN = 16;
const TRAVEL_HEIGHT = SLIDER_HEIGHT - 2 * END_MARGIN;
const LABEL_HEIGHT = 36;
const LABEL_WIDTH = 80;
const HAPTIC_STEP_PCT = 10;

/** The distance of `percent` from the slider's top. */
export function toOffsetY(percent: number, isInverted = false): number {
  return END_MARGIN + (TRAVEL_HEIGHT * (isInverted ? percent : 100 - percent)) / 100;
}

function toPercent(offsetY: number, isInverted: boolean): number {
  const fraction = Math.min(1, Math.max(0, (offsetY - END_MARGIN) / TRAVEL_HEIGHT));
  return Math.round(100 * (isInverted ? fraction : 1 - fraction));
}

/** Sits to the left of the slider, level with `offsetY`. */
export function SliderLabel({ offsetY, children }: { offsetY: number; children: ReactNode }) {
  return <View style={[useStyles().label, { top: offsetY - LABEL_HEIGHT / 2 }]}>{children}</View>;
}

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

  function followFinger({ y }: { y: number }) {
    const nextValue = toPercent(y, isInverted);
    const toStepIndex = (percent: number) => Math.floor(percent / HAPTIC_STEP_PCT);
    if (toStepIndex(nextValue) !== toStepIndex(draggedValue ?? props.value))
      playHaptic('selection');
    setDraggedValue(nextValue);
  }

  function finishGesture({ y }: { y: number }, isReleased: boolean) {
    setDraggedValue(undefined);
    if (isReleased) props.onChange(toPercent(y, isInverted));
  }

  // The short distance lets the drag start before the screen's scroll view claims the touch.
  const drag = Gesture.Pan().minDistance(2).onUpdate(followFinger).onEnd(finishGesture);
  const tap = Gesture.Tap().onEnd(finishGesture);
  const gestures = [drag, tap].map((gesture) => gesture.runOnJS(true).enabled(!props.disabled));
  const range = { min: 0, max: 100, step: 5, formatValue: () => valueText };

  return (
    <GestureDetector gesture={Gesture.Race(...gestures)}>
      <View {...getAdjustableViewProps({ ...props, ...range })} style={styles.slider}>
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.drawing]}>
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
  label: {
    position: 'absolute',
    right: SLIDER_WIDTH + spacing.sm,
    width: LABEL_WIDTH,
    height: LABEL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
  bubble: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.text,
  },
}));
