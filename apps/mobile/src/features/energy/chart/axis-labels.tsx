import { StyleSheet, type TextStyle } from 'react-native';
import { Text, useFormat } from '../../../ui/index.ts';
import type { ChartBar, PlotGeometry } from './chart-bar.ts';

export const AXIS_WIDTH = 36;
export const AXIS_FONT_SIZE = 11;
export const LABEL_HEIGHT = 22;
const BAR_LABEL_WIDTH = 56;

function AxisLabel({ text, position }: { text: string; position: TextStyle }) {
  return (
    <Text
      color="secondary"
      align="center"
      maxFontSizeMultiplier={1.2}
      style={[styles.label, position]}
    >
      {text}
    </Text>
  );
}

/** The chart library would cut these to a bar's width, and put them over the bars below zero. */
export function BarLabels({ bars, plot }: { bars: ChartBar[]; plot: PlotGeometry }) {
  return bars.map(({ axisLabel }, index) => {
    const left = (index + 0.5) * plot.slotWidth - BAR_LABEL_WIDTH / 2;
    const position = { left, top: plot.height + 2, width: BAR_LABEL_WIDTH };
    return (
      axisLabel !== undefined && <AxisLabel key={index} text={axisLabel} position={position} />
    );
  });
}

/** The line's scale, to the right of the plot. */
export function PercentLabels({ plot }: { plot: PlotGeometry }) {
  const { formatPercent } = useFormat();
  return [0, 50, 100].map((percent) => {
    const top = plot.zeroY * (1 - percent / 100) - LABEL_HEIGHT / 2;
    const position = { left: plot.width + 2, top, width: AXIS_WIDTH + 4 };
    return <AxisLabel key={percent} text={formatPercent(percent)} position={position} />;
  });
}

const styles = StyleSheet.create({
  label: { position: 'absolute', fontSize: AXIS_FONT_SIZE, lineHeight: LABEL_HEIGHT },
});
