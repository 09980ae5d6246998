import { StyleSheet, type DimensionValue } from 'react-native';
import { spacing, Text, useFormat } from '../../../ui/index.ts';
import type { ChartBar, PlotGeometry } from './chart-bar.ts';

export const AXIS_WIDTH = 36;
export const AXIS_FONT_SIZE = 11;
export const LABEL_HEIGHT = 22;
export const LABEL_WIDTH = 64;

interface AxisLabelProps {
  text: string;
  centerX: DimensionValue;
  top?: number;
}

/** Positioned absolutely in its parent. */
export function AxisLabel({ text, centerX, top = 0 }: AxisLabelProps) {
  return (
    <Text
      color="secondary"
      align="center"
      maxFontSizeMultiplier={1.2}
      style={[styles.label, { left: centerX, top }]}
    >
      {text}
    </Text>
  );
}

/** The chart library would cut these to a bar's width, and put them over the bars below zero. */
export function BarLabels({ bars, plot }: { bars: ChartBar[]; plot: PlotGeometry }) {
  return bars.map(({ axisLabel }, index) => {
    const position = { centerX: (index + 0.5) * plot.slotWidth, top: plot.height + 2 };
    return axisLabel !== undefined && <AxisLabel key={index} text={axisLabel} {...position} />;
  });
}

/** The line's scale, to the right of the plot. */
export function PercentLabels({ plot }: { plot: PlotGeometry }) {
  const { formatPercent } = useFormat();
  return [0, 50, 100].map((percent) => (
    <AxisLabel
      key={percent}
      text={formatPercent(percent)}
      centerX={plot.width + spacing.xs + AXIS_WIDTH / 2}
      top={plot.zeroY * (1 - percent / 100) - LABEL_HEIGHT / 2}
    />
  ));
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    width: LABEL_WIDTH,
    marginLeft: -LABEL_WIDTH / 2,
    fontSize: AXIS_FONT_SIZE,
    lineHeight: LABEL_HEIGHT,
  },
});
