import type { MeterRole } from '../../model/device.ts';
import type { LocalDate, TimeRange } from '../time.ts';

/** What one meter counted over a range. A null direction was not measured. */
export interface MeterMeasurement extends TimeRange {
  /** Imported for a grid meter, produced for a solar meter, and consumed otherwise. */
  inWh: number | null;
  /** Exported, for a grid meter. */
  outWh: number | null;
}

export type MeasurementSource = 'correction' | 'hub' | 'import';

export interface MeterSeries {
  source: MeasurementSource;
  /** The device's id for the hub, and the import's id for an import. */
  meterId: string;
  role: MeterRole;
  measurements: readonly MeterMeasurement[];
}

/**
 * Where a reading's consumption comes from. Stored by index, so new values go at the end.
 * - `meter`: a whole-load meter, or a grid meter with production where there is any.
 * - `grid-only`: the home exported but production is unknown, so consumption is a lower bound.
 * - `devices`: the sum of the appliances, on a day without a home meter.
 * - `correction`: the owner's figures.
 * - `production-only`: consumption, import and export are unknown, and given as zero.
 */
export const READING_BASES = [
  'meter',
  'grid-only',
  'devices',
  'correction',
  'production-only',
] as const;
export type ReadingBasis = (typeof READING_BASES)[number];

export interface EnergyFlows {
  /** The whole load. */
  consumedWh: number;
  producedWh: number;
  importedWh: number;
  exportedWh: number;
  basis: ReadingBasis;
  /** There was production, and no meter measured how much of it was exported. */
  isExportEstimated: boolean;
}

/** The whole home's energy over one local hour, or over a span within one local day. */
export interface EnergyReading extends TimeRange, EnergyFlows {
  /**
   * Only the total of the range is known, as with a daily figure or a rise across an outage.
   * A span of production can overlap hours in which consumption was measured.
   */
  isSpan: boolean;
}

export interface EnergyDay {
  date: LocalDate;
  /** Sorted by start. An hour that nothing measured is absent. */
  readings: readonly EnergyReading[];
}

/** One appliance's energy over one local day. */
export interface DeviceDay {
  deviceId: string;
  /** Includes spans, so it can exceed the sum of `hourlyWh`. */
  consumedWh: number;
  /** By hour since local midnight. Null where the hour was not measured. */
  hourlyWh: (number | null)[];
}
