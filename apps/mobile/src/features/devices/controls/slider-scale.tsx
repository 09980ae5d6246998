import { clampToRange } from '@home-energy/core/numbers';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, spacing, Text, useFormat } from '../../../ui/index.ts';

export const SLIDER_WIDTH = 120;
export const SLIDER_HEIGHT = 300;
/** Each end of the slider holds its extreme value over this distance, so that it is easy to hit. */
export const END_MARGIN = 16;
const TRAVEL_HEIGHT = SLIDER_HEIGHT - 2 * END_MARGIN;
const LABEL_HEIGHT = 36;
const LABEL_WIDTH = 78;
const TICK_STEP_PCT = 10;
const TICK_PERCENTS = Array.from({ length: 11 }, (_, index) => index * TICK_STEP_PCT);

/** The distance of `percent` from the slider's top. */
export function toOffsetY(percent: number, isInverted = false): number {
  return END_MARGIN + (TRAVEL_HEIGHT * (isInverted ? percent : 100 - percent)) / 100;
}

export function toPercent(offsetY: number, isInverted: boolean): number {
  const fraction = clampToRange((offsetY - END_MARGIN) / TRAVEL_HEIGHT, 0, 1);
  return Math.round(100 * (isInverted ? fraction : 1 - fraction));
}

export function crossesTick(startPercent: number, endPercent: number): boolean {
  return Math.floor(startPercent / TICK_STEP_PCT) !== Math.floor(endPercent / TICK_STEP_PCT);
}

/** Sits to the left of the slider, level with `offsetY`. */
export function SliderLabel({ offsetY, children }: { offsetY: number; children: ReactNode }) {
  return <View style={[useStyles().label, { top: offsetY - LABEL_HEIGHT / 2 }]}>{children}</View>;
}

export function SliderScale({ isInverted }: { isInverted: boolean }) {
  const styles = useStyles();
  const { formatPercent } = useFormat();
  return TICK_PERCENTS.map((percent) => (
    <SliderLabel key={percent} offsetY={toOffsetY(percent, isInverted)}>
      {percent % 100 === 0 && (
        <Text variant="caption" color="secondary" tabular maxFontSizeMultiplier={1.2}>
          {formatPercent(percent)}
        </Text>
      )}
      <View style={[styles.tick, percent % 50 === 0 && styles.majorTick]} />
    </SliderLabel>
  ));
}

const useStyles = createStyles(({ colors }) => ({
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
  tick: { width: 6, height: 1, backgroundColor: colors.outline },
  majorTick: { width: 12 },
}));
