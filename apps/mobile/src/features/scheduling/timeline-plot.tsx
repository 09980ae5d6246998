import type { LoadPeriod, TimelineSlot } from '@home-energy/core/rules/planner/timeline';
import { toLocalDateTime, type TimeRange } from '@home-energy/core/rules/time';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useHome } from '../../data/index.ts';
import { fills, useFormat, useTheme } from '../../ui/index.ts';
import { AxisLabel, LABEL_HEIGHT, LABEL_WIDTH } from '../energy/chart/axis-labels.tsx';

const PLOT_HEIGHT = 96;
const LANE_HEIGHT = 16;
const STROKE_WIDTH = 1.5;
const LABEL_INTERVAL_MINUTES = 6 * 60;
/** The top of the sun's scale is at least this, so that a dim day looks dim. */
const MIN_SOLAR_SCALE_W = 2000;

/** Maps instants to points across the timeline. */
interface TimeScale extends TimeRange {
  width: number;
}

function toX({ startMs, endMs, width }: TimeScale, instantMs: number): number {
  return (width * (instantMs - startMs)) / (endMs - startMs);
}

function toSpan(scale: TimeScale, { startMs, endMs }: TimeRange) {
  return { x: toX(scale, startMs), width: toX(scale, endMs) - toX(scale, startMs) };
}

interface LayerProps {
  scale: TimeScale;
  selectedSlot: TimeRange;
}

function SelectionBand({ scale, selectedSlot, height }: LayerProps & { height: number }) {
  const { colors } = useTheme();
  return <Rect {...toSpan(scale, selectedSlot)} height={height} fill={colors.text} opacity={0.2} />;
}

/** A stepped line, and the area between it and zero. A slot without a price is left empty. */
function buildPricePaths(slots: readonly TimelineSlot[], scale: TimeScale) {
  const prices = slots.map(({ importPrice }) => importPrice ?? 0);
  const highestPrice = Math.max(0, ...prices);
  const priceRange = highestPrice - Math.min(0, ...prices) || 1;
  const toY = (price: number) =>
    STROKE_WIDTH + ((PLOT_HEIGHT - STROKE_WIDTH) * (highestPrice - price)) / priceRange;

  const paths = { line: '', area: '' };
  for (const [index, { startMs, endMs, importPrice }] of slots.entries()) {
    if (importPrice === null) continue;
    const isContinued = typeof slots[index - 1]?.importPrice === 'number';
    const step = `${toX(scale, startMs)} ${toY(importPrice)}H${toX(scale, endMs)}`;
    paths.line += `${isContinued ? 'L' : 'M'}${step}`;
    paths.area += `M${step}V${toY(0)}H${toX(scale, startMs)}Z`;
  }
  return paths;
}

/** Zero lies just below the plot, so that the night has no outline. */
function buildSunPath(slots: readonly TimelineSlot[], scale: TimeScale): string {
  const highestW = Math.max(MIN_SOLAR_SCALE_W, ...slots.map((slot) => slot.expectedProducedW));
  const zeroY = PLOT_HEIGHT + STROKE_WIDTH;
  const steps = slots.map(
    ({ endMs, expectedProducedW }) =>
      `V${zeroY - (PLOT_HEIGHT * expectedProducedW) / highestW}H${toX(scale, endMs)}`,
  );
  return `M0 ${zeroY}${steps.join('')}V${zeroY}`;
}

export function PricePlot({ slots, ...layerProps }: LayerProps & { slots: TimelineSlot[] }) {
  const { colors } = useTheme();
  const { scale } = layerProps;
  const pricePaths = buildPricePaths(slots, scale);
  return (
    <Svg width={scale.width} height={PLOT_HEIGHT}>
      <Path d={pricePaths.area} fill={fills.grid} fillOpacity={0.2} />
      <Path
        d={buildSunPath(slots, scale)}
        fill={fills.solar}
        fillOpacity={0.7}
        stroke={colors.solar}
        strokeWidth={STROKE_WIDTH}
      />
      <Path d={pricePaths.line} fill="none" stroke={colors.grid} strokeWidth={STROKE_WIDTH} />
      <SelectionBand {...layerProps} height={PLOT_HEIGHT} />
    </Svg>
  );
}

export function RunLane({ runs, ...layerProps }: LayerProps & { runs: LoadPeriod[] }) {
  const { colors } = useTheme();
  const { scale } = layerProps;
  return (
    <Svg width={scale.width} height={LANE_HEIGHT}>
      <Rect width={scale.width} height={LANE_HEIGHT} rx={4} fill={colors.inset} />
      {runs.map((run) => (
        <Rect
          key={run.startMs}
          {...toSpan(scale, run)}
          y={0.5}
          height={LANE_HEIGHT - 1}
          rx={3}
          fill={fills.on}
          stroke={colors.on}
        />
      ))}
      <SelectionBand {...layerProps} height={LANE_HEIGHT} />
    </Svg>
  );
}

export function HourLabels({ slots, scale }: { slots: TimelineSlot[]; scale: TimeScale }) {
  const { timezone } = useHome();
  const { formatTime } = useFormat();
  const labelledSlots = slots.filter(
    ({ startMs }) => toLocalDateTime(startMs, timezone).minuteOfDay % LABEL_INTERVAL_MINUTES === 0,
  );
  return (
    <View style={{ height: LABEL_HEIGHT }}>
      {labelledSlots.map(({ startMs }) => {
        const centerX = toX(scale, startMs);
        const isInside = centerX > LABEL_WIDTH / 4 && centerX < scale.width - LABEL_WIDTH / 4;
        return isInside && <AxisLabel key={startMs} text={formatTime(startMs)} centerX={centerX} />;
      })}
    </View>
  );
}
