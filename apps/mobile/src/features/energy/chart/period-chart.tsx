import { computeSum } from '@home-energy/core/numbers';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AXIS_WIDTH, BarLabels, LABEL_HEIGHT, PercentLabels } from './axis-labels.tsx';
import { computeAxis } from './axis.ts';
import { BarSelector, type BarSelection } from './bar-selector.tsx';
import type { ChartBar, PlotGeometry } from './chart-bar.ts';
import { BackgroundLayer, LINE_OVERFLOW, LineLayer } from './chart-layers.tsx';
import { PLOT_TOP, StackedBars } from './stacked-bars.tsx';

interface PeriodChartProps extends BarSelection {
  label: string;
  bars: ChartBar[];
  plotHeight: number;
  minStepValue: number;
  formatAxisValue(value: number): string;
  /** What a screen reader says of the selected bar or, without one, of the period. */
  description: string;
}

function sumAboveZero({ segments }: ChartBar): number {
  return computeSum(segments.map(({ value }) => Math.max(value, 0)));
}

function sumBelowZero({ segments }: ChartBar): number {
  return computeSum(segments.map(({ value }) => Math.min(value, 0)));
}

function computeLayout(bars: ChartBar[], width: number, height: number, minStepValue: number) {
  const highest = Math.max(...bars.flatMap((bar) => [sumAboveZero(bar), bar.comparedValue ?? 0]));
  const lowest = Math.min(...bars.map(sumBelowZero));
  const axis = computeAxis(highest, lowest, minStepValue);
  const sectionHeight = height / (axis.sectionsAbove + axis.sectionsBelow);
  const plot: PlotGeometry = {
    width,
    height,
    slotWidth: width / bars.length,
    zeroY: sectionHeight * axis.sectionsAbove,
    pointsPerUnit: sectionHeight / axis.stepValue,
  };
  return { axis, plot };
}

/** Stacked bars for the hours, days or months of a period. */
export function PeriodChart(props: PeriodChartProps) {
  const { bars, plotHeight, minStepValue, formatAxisValue, ...selectorProps } = props;
  const [width, setWidth] = useState(0);
  const hasLine = bars.some((bar) => bar.linePct !== undefined);
  const plotWidth = width - AXIS_WIDTH * (hasLine ? 2 : 1);
  const { axis, plot } = useMemo(
    () => computeLayout(bars, plotWidth, plotHeight, minStepValue),
    [bars, plotWidth, plotHeight, minStepValue],
  );
  const plotStyle = [styles.plot, { width: plotWidth, height: plotHeight }];

  return (
    <View
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={{ height: PLOT_TOP + plotHeight + LABEL_HEIGHT }}
    >
      {plotWidth > 0 && (
        <>
          <View aria-hidden style={styles.drawing}>
            <View style={plotStyle}>
              <BackgroundLayer bars={bars} plot={plot} selectedIndex={props.selectedIndex} />
              <BarLabels bars={bars} plot={plot} />
              {hasLine && <PercentLabels plot={plot} />}
            </View>
            <StackedBars bars={bars} axis={axis} plot={plot} formatAxisValue={formatAxisValue} />
            {hasLine && (
              <View style={[styles.plot, { top: PLOT_TOP - LINE_OVERFLOW }]}>
                <LineLayer bars={bars} plot={plot} />
              </View>
            )}
          </View>
          <View style={plotStyle}>
            <BarSelector {...selectorProps} barCount={bars.length} slotWidth={plot.slotWidth} />
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  plot: { position: 'absolute', top: PLOT_TOP, left: AXIS_WIDTH },
});
