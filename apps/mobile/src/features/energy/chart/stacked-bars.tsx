import { memo } from 'react';
import type { ViewStyle } from 'react-native';
import { BarChart, type stackDataItem } from 'react-native-gifted-charts';
import { useTheme } from '../../../ui/index.ts';
import { AXIS_FONT_SIZE, AXIS_WIDTH } from './axis-labels.tsx';
import type { Axis } from './axis.ts';
import type { ChartBar, ChartSegment, PlotGeometry } from './chart-bar.ts';
import { Swatch } from './swatch.tsx';

/** Room for the upper half of the top label. */
export const PLOT_TOP = 10;
const BAR_WIDTH_SHARE = 0.68;
const END_RADIUS = 3;

/** Only the outer end of a stack is rounded. */
function getSegmentShape(segment: ChartSegment, laterSegments: ChartSegment[]): ViewStyle {
  const isCovered = laterSegments.some(({ value }) => value > 0 === segment.value > 0);
  const endRadius = isCovered ? 0 : END_RADIUS;
  return segment.value > 0
    ? { flex: 1, borderTopLeftRadius: endRadius, borderTopRightRadius: endRadius }
    : { flex: 1, borderBottomLeftRadius: endRadius, borderBottomRightRadius: endRadius };
}

/** Values are given in steps, because the library rounds fractional axis labels wrongly. */
function toStack({ segments }: ChartBar, axis: Axis, plot: PlotGeometry): stackDataItem {
  const visible = segments.filter(({ value }) => Math.abs(value) * plot.pointsPerUnit >= 0.25);
  const stacks = visible.map((segment, index) => ({
    value: segment.value / axis.stepValue,
    innerBarComponent: () => (
      <Swatch color={segment.color} shape={getSegmentShape(segment, visible.slice(index + 1))} />
    ),
  }));
  // The library reads the first item of every stack.
  return { color: 'transparent', stacks: stacks.length > 0 ? stacks : [{ value: 0 }] };
}

interface StackedBarsProps {
  bars: readonly ChartBar[];
  axis: Axis;
  plot: PlotGeometry;
  formatAxisValue(value: number): string;
}

/** Memoized, so that moving the selection redraws only the layer behind the bars. */
export const StackedBars = memo(function StackedBars(props: StackedBarsProps) {
  const { bars, axis, plot, formatAxisValue } = props;
  const { colors } = useTheme();
  const barSpacing = plot.slotWidth * (1 - BAR_WIDTH_SHARE);
  return (
    <BarChart
      stackData={bars.map((bar) => toStack(bar, axis, plot))}
      width={plot.width - barSpacing / 2}
      height={plot.zeroY}
      barWidth={plot.slotWidth * BAR_WIDTH_SHARE}
      spacing={barSpacing}
      // A browser applies this spacing twice, so the axis takes the first bar's margin instead.
      initialSpacing={0}
      endSpacing={0}
      maxValue={axis.sectionsAbove}
      noOfSections={axis.sectionsAbove}
      mostNegativeValue={-axis.sectionsBelow}
      noOfSectionsBelowXAxis={axis.sectionsBelow}
      showFractionalValues={false}
      formatYLabel={(stepCount) => formatAxisValue(Number(stepCount) * axis.stepValue)}
      yAxisExtraHeight={PLOT_TOP}
      yAxisLabelWidth={AXIS_WIDTH + barSpacing / 2}
      yAxisThickness={0}
      yAxisTextStyle={{ color: colors.secondary, fontSize: AXIS_FONT_SIZE }}
      allowFontScaling={false}
      xAxisColor={colors.outline}
      rulesType="solid"
      rulesColor={colors.hairline}
      disablePress
      disableScroll
    />
  );
});
