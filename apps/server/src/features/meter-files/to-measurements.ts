import type { MeterMeasurement } from '@home-energy/core/rules/energy/readings';
import type { ImportedSeries } from '../energy/imported-measurements.ts';
import { compareRanges, type Interval, type Series } from './series.ts';

function pairDirections(inward: Interval[] = [], outward: Interval[] = []): MeterMeasurement[] {
  const directions: MeterMeasurement[] = [
    ...inward.map(({ startMs, endMs, energyWh }) => ({
      startMs,
      endMs,
      inWh: energyWh,
      outWh: null,
    })),
    ...outward.map(({ startMs, endMs, energyWh }) => ({
      startMs,
      endMs,
      inWh: null,
      outWh: energyWh,
    })),
  ];
  const measurements: MeterMeasurement[] = [];
  for (const measurement of directions.sort(compareRanges)) {
    const previous = measurements.at(-1);
    if (previous && compareRanges(previous, measurement) === 0) previous.outWh = measurement.outWh;
    else measurements.push(measurement);
  }
  return measurements;
}

/** A file's quantities as the meters that would have measured them. */
export function toMeasurements(series: Series): ImportedSeries[] {
  const meters: ImportedSeries[] = [
    { role: 'grid', measurements: pairDirections(series.imported, series.exported) },
    { role: 'solar', measurements: pairDirections(series.produced) },
    { role: 'load', measurements: pairDirections(series.consumed) },
  ];
  return meters.filter(({ measurements }) => measurements.length > 0);
}
