import { useMemo, useRef, useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { getAdjustableViewProps, Text } from '../../../ui/index.ts';
import { computeAxis } from './axis.ts';
import type { ChartBar, PlotGeometry } from './chart-bar.ts';
import { BackgroundLayer, LINE_OVERFLOW, LineLayer } from './chart-layers.tsx';
import { AXIS_FONT_SIZE, AXIS_WIDTH, PLOT_TOP, StackedBars } from './stacked-bars.tsx';

const LABEL_WIDTH = 56;
const LABEL_ROW_HEIGHT = 22;

export interface BarSelection {
  selectedIndex: number | undefined;
  onSelect(index: number | undefined): void;
}

interface PeriodChartProps extends BarSelection {
  label: string;
  bars: ChartBar[];
  plotHeight: number;
  minStepValue: number;
  formatAxisValue(value: number): string;
  /** What a screen reader says of the selected bar or, without one, of the period. */
  description: string;
}

function sumSide({ segments }: ChartBar, keepSide: (value: number, zero: 0) => number): number {
  return segments.reduce((sum, { value }) => sum + keepSide(value, 0), 0);
}

function computeLayout(bars: ChartBar[], width: number, height: number, minStepValue: number) {
  const highest = Math.max(
    ...bars.flatMap((bar) => [sumSide(bar, Math.max), bar.comparedValue ?? 0]),
  );
  const lowest = Math.min(...bars.map((bar) => sumSide(bar, Math.min)));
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

/** Covers the plot. A finger slides over the bars, and keys or a screen reader step through them. */
function BarSelector(props: PeriodChartProps & { slotWidth: number }) {
  const { label, bars, selectedIndex, onSelect, description, slotWidth, plotHeight } = props;
  const clearsOnRelease = useRef(false);
  const lastIndex = bars.length - 1;

  function selectTouchedBar({ nativeEvent }: GestureResponderEvent) {
    const index = Math.max(0, Math.min(lastIndex, Math.floor(nativeEvent.locationX / slotWidth)));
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
        max: bars.length,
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
      style={[styles.plot, { height: plotHeight }]}
    />
  );
}

/** Stacked bars for the hours, days or months of a period. */
export function PeriodChart(props: PeriodChartProps) {
  const { bars, plotHeight, minStepValue, selectedIndex } = props;
  const [plotWidth, setPlotWidth] = useState(0);
  const { axis, plot } = useMemo(
    () => computeLayout(bars, plotWidth, plotHeight, minStepValue),
    [bars, plotWidth, plotHeight, minStepValue],
  );

  return (
    <View
      onLayout={({ nativeEvent }) => setPlotWidth(nativeEvent.layout.width - AXIS_WIDTH)}
      style={{ height: PLOT_TOP + plotHeight + LABEL_ROW_HEIGHT }}
    >
      {plotWidth > 0 && (
        <View aria-hidden style={styles.drawing}>
          <View style={styles.plot}>
            <BackgroundLayer bars={bars} plot={plot} selectedIndex={selectedIndex} />
          </View>
          <StackedBars
            bars={bars}
            axis={axis}
            plot={plot}
            formatAxisValue={props.formatAxisValue}
          />
          <View style={[styles.plot, { top: PLOT_TOP - LINE_OVERFLOW }]}>
            <LineLayer bars={bars} plot={plot} />
          </View>
          {bars.map(({ axisLabel }, index) => {
            const left = AXIS_WIDTH + (index + 0.5) * plot.slotWidth - LABEL_WIDTH / 2;
            return (
              axisLabel !== undefined && (
                <Text
                  key={index}
                  variant="caption"
                  color="secondary"
                  align="center"
                  maxFontSizeMultiplier={1.2}
                  style={[styles.label, { left }]}
                >
                  {axisLabel}
                </Text>
              )
            );
          })}
        </View>
      )}
      <BarSelector {...props} slotWidth={plot.slotWidth} />
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  plot: { position: 'absolute', top: PLOT_TOP, left: AXIS_WIDTH, right: 0 },
  label: { position: 'absolute', bottom: 0, width: LABEL_WIDTH, fontSize: AXIS_FONT_SIZE },
});
