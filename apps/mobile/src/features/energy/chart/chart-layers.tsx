import { useId } from 'react';
import Svg, { Circle, Defs, G, Line, Path, Pattern, Rect } from 'react-native-svg';
import { useTheme } from '../../../ui/index.ts';
import type { ChartBar, PlotGeometry } from './chart-bar.ts';

const OFF_PEAK_OPACITY = 0.12;
const COMPARISON_OPACITY = 0.4;
const SELECTION_OPACITY = 0.1;
const HATCH_SIZE = 6;

interface LayerProps {
  bars: readonly ChartBar[];
  plot: PlotGeometry;
}

/** What lies behind the bars: off-peak shading, hatched gaps, the selection and the comparison. */
export function BackgroundLayer(props: LayerProps & { selectedIndex?: number }) {
  const { bars, plot, selectedIndex } = props;
  const { colors } = useTheme();
  const hatchId = useId();

  return (
    <Svg width={plot.width} height={plot.height}>
      <Defs>
        <Pattern id={hatchId} width={HATCH_SIZE} height={HATCH_SIZE} patternUnits="userSpaceOnUse">
          <Line y1={HATCH_SIZE} x2={HATCH_SIZE} stroke={colors.outline} strokeOpacity={0.5} />
        </Pattern>
      </Defs>
      {bars.map(({ isGap, offPeakShare = 0, comparedValue = 0 }, index) => {
        // Whole points, so that neighbouring areas meet without a seam.
        const x = Math.round(index * plot.slotWidth);
        const slot = {
          x,
          width: Math.round((index + 1) * plot.slotWidth) - x,
          height: plot.height,
        };
        const comparedHeight = comparedValue * plot.pointsPerUnit;
        return (
          <G key={index}>
            {offPeakShare > 0 && (
              <Rect {...slot} fill={colors.success} opacity={OFF_PEAK_OPACITY * offPeakShare} />
            )}
            {isGap && <Rect {...slot} fill={`url(#${hatchId})`} />}
            {index === selectedIndex && (
              <Rect {...slot} rx={3} fill={colors.text} opacity={SELECTION_OPACITY} />
            )}
            {comparedHeight > 0 && (
              <Rect
                x={(index + 0.05) * plot.slotWidth}
                y={plot.zeroY - comparedHeight}
                width={0.9 * plot.slotWidth}
                height={comparedHeight}
                rx={2}
                fill={colors.outline}
                opacity={COMPARISON_OPACITY}
              />
            )}
          </G>
        );
      })}
    </Svg>
  );
}

export const LINE_OVERFLOW = 4;
const MAX_DOT_RADIUS = 2.5;

/** The chart library's own line cannot break at a gap. It overflows the plot by its dots' size. */
export function LineLayer({ bars, plot }: LayerProps) {
  const { colors } = useTheme();
  const points = bars.map(({ linePct }, index) =>
    linePct === undefined
      ? undefined
      : { x: (index + 0.5) * plot.slotWidth, y: LINE_OVERFLOW + plot.zeroY * (1 - linePct / 100) },
  );
  const dotRadius = Math.min(MAX_DOT_RADIUS, plot.slotWidth / 5);
  const path = points
    .map((point, index) => (point ? `${points[index - 1] ? 'L' : 'M'}${point.x} ${point.y}` : ''))
    .join('');

  return (
    <Svg width={plot.width} height={plot.height + 2 * LINE_OVERFLOW}>
      <G stroke={colors.text} strokeWidth={1.5}>
        <Path d={path} fill="none" strokeLinejoin="round" />
        {points.map(
          (point, index) =>
            point && (
              <Circle key={index} cx={point.x} cy={point.y} r={dotRadius} fill={colors.card} />
            ),
        )}
      </G>
    </Svg>
  );
}
