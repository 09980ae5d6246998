import NativeSlider from '@react-native-community/slider';
import { useState } from 'react';
import { View } from 'react-native';
import { getAdjustableViewProps, type AdjustableProps } from './adjustable.ts';
import { Row } from './layout.tsx';
import { Text } from './text.tsx';
import { DISABLED_OPACITY, fills, TARGET_SIZE, useTheme, type FillName } from './theme.ts';

interface SliderProps extends AdjustableProps {
  tint?: FillName;
  /** The step of a screen reader's swipe or an arrow key, if `step` is too fine for them. */
  accessibilityStep?: number;
}

/** Shows its label and value, follows the finger, and calls `onChange` on release. */
export function Slider({ tint, accessibilityStep, ...props }: SliderProps) {
  const { label, value, min, max, step = 1, formatValue = String, disabled } = props;
  const { colors } = useTheme();
  const [draggedValue, setDraggedValue] = useState<number>();

  function finishDrag(releasedValue: number) {
    setDraggedValue(undefined);
    props.onChange(releasedValue);
  }

  return (
    <View {...getAdjustableViewProps({ ...props, step: accessibilityStep ?? step })}>
      <View aria-hidden>
        <Row justify="space-between">
          <Text variant="label">{label}</Text>
          <Text variant="strong" tabular>
            {formatValue(draggedValue ?? value)}
          </Text>
        </Row>
        {/* It counts from `min`, because it draws a value of 0 at its left end in any range. */}
        <NativeSlider
          value={value - min}
          maximumValue={max - min}
          step={step}
          disabled={disabled}
          tapToSeek
          onSlidingStart={() => setDraggedValue(value)}
          onValueChange={(offset) => draggedValue !== undefined && setDraggedValue(min + offset)}
          onSlidingComplete={(offset) => finishDrag(min + offset)}
          minimumTrackTintColor={tint ? fills[tint] : colors.text}
          maximumTrackTintColor={colors.outline}
          thumbTintColor={colors.text}
          style={{ height: TARGET_SIZE, opacity: disabled ? DISABLED_OPACITY : 1 }}
        />
      </View>
    </View>
  );
}
