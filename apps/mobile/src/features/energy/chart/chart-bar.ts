export type SeriesColor = 'grid' | 'solar' | 'export' | 'outline';

export interface ChartSegment {
  /** A negative value is stacked below zero. */
  value: number;
  color: SeriesColor;
}

export interface ChartBar {
  segments: ChartSegment[];
  /** Shown under some of the bars. */
  axisLabel: string | undefined;
  /** Readings were expected here, and there are none. */
  isGap: boolean;
  /** From 0 to 1: how strongly the background is shaded. */
  offPeakShare?: number;
  /** The same bar of an earlier period, drawn paler behind this one. */
  comparedValue?: number;
  /** A point of a line, for which the top of the chart is 100. */
  linePct?: number;
}

/** In points. `zeroY` is measured from the top of the plot. */
export interface PlotGeometry {
  width: number;
  height: number;
  slotWidth: number;
  zeroY: number;
  pointsPerUnit: number;
}
