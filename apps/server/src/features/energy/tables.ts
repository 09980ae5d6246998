import type { MeterRole } from '@home-energy/core/model/device';
import type { MeasurementSource } from '@home-energy/core/rules/energy/readings';
import type { LocalDate } from '@home-energy/core/rules/time';
import type { Generated } from 'kysely';
import type { JsonColumn } from '../../db/columns.ts';

/** Seconds count from the start of the row's UTC day. */
export type PackedMeasurement = [
  startSecond: number,
  endSecond: number,
  inWh: number | null,
  outWh: number | null,
];

/** Hours count from the row's `startMs`. */
export type PackedReading = [
  startHour: number,
  endHour: number,
  consumedWh: number,
  producedWh: number,
  importedWh: number,
  exportedWh: number,
  basisIndex: number,
  isExportEstimated: 0 | 1,
  isSpan: 0 | 1,
];

export interface EnergyTables {
  /** What each source said: the measurements of one meter that start on one UTC day. */
  measurementDays: {
    homeId: string;
    utcDay: number;
    /** The day on which the last measurement ends. */
    lastUtcDay: number;
    source: MeasurementSource;
    /** The id of the device, of the import or, for corrections, of the home. */
    meterId: string;
    /** Null for the hub, whose meters have their device's current role. */
    role: MeterRole | null;
    /** Orders imports, of which the newest takes precedence. */
    sequence: Generated<number>;
    measurements: JsonColumn<PackedMeasurement[]>;
  };
  /** Derived from `measurementDays`, like `deviceReadingDays`. */
  homeReadingDays: {
    homeId: string;
    date: LocalDate;
    startMs: number;
    readings: JsonColumn<PackedReading[]>;
  };
  deviceReadingDays: {
    homeId: string;
    date: LocalDate;
    deviceId: string;
    consumedWh: number;
    hourlyWh: JsonColumn<(number | null)[]>;
  };
}
