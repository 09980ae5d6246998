import type { EnergyBucket, EnergyReport } from '@home-energy/core/api/energy';
import { QUARTER_HOUR_MS } from '@home-energy/core/durations';
import { useMemo } from 'react';
import { useNowMs } from '../../data/index.ts';
import type { ChartBar } from './chart/chart-bar.ts';
import type { Measure } from './series.ts';
import { usePeriodNames } from './use-period-names.ts';

/** One bar for each bucket. `getExtras` must keep its identity between renders. */
export function useChartBars(
  { buckets, period, history }: EnergyReport,
  measure: Measure,
  getExtras: (bucket: EnergyBucket, index: number) => Partial<ChartBar>,
): ChartBar[] {
  const { getAxisLabel } = usePeriodNames();
  const nowMs = useNowMs(QUARTER_HOUR_MS);

  return useMemo(
    () =>
      buckets.map((bucket, index) => {
        const isExpected = history !== null && bucket.date >= history.firstDate;
        return {
          segments: measure.series.map(({ color, isBelowZero, getValue }) => ({
            color,
            value: (getValue(bucket) ?? 0) * (isBelowZero ? -1 : 1),
          })),
          axisLabel: getAxisLabel(period.unit, bucket),
          isGap: bucket.totals === null && isExpected && bucket.endMs <= nowMs,
          ...getExtras(bucket, index),
        };
      }),
    [buckets, period, history, measure, getExtras, getAxisLabel, nowMs],
  );
}
