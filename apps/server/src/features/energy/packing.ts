import { DAY_MS, HOUR_MS, SECOND_MS } from '@home-energy/core/durations';
import {
  READING_BASES,
  type EnergyDay,
  type EnergyReading,
  type MeterMeasurement,
} from '@home-energy/core/rules/energy/readings';
import type { PackedMeasurement, PackedReading } from './tables.ts';

export interface PackedDay {
  date: string;
  startMs: number;
  readings: PackedReading[];
}

/** Keeps thousandths, so that the fractions of a file or a shared-out span still add up. */
export function roundWh(energyWh: number): number {
  return Math.round(energyWh * 1000) / 1000;
}

export function packMeasurement(measurement: MeterMeasurement, utcDay: number): PackedMeasurement {
  const { startMs, endMs, inWh, outWh } = measurement;
  const toSecond = (instantMs: number) => (instantMs - utcDay * DAY_MS) / SECOND_MS;
  return [toSecond(startMs), toSecond(endMs), inWh && roundWh(inWh), outWh && roundWh(outWh)];
}

export function unpackMeasurement(packed: PackedMeasurement, utcDay: number): MeterMeasurement {
  const [startSecond, endSecond, inWh, outWh] = packed;
  return {
    startMs: utcDay * DAY_MS + Math.round(startSecond * SECOND_MS),
    endMs: utcDay * DAY_MS + Math.round(endSecond * SECOND_MS),
    inWh,
    outWh,
  };
}

export function packReading(reading: EnergyReading, dayStartMs: number): PackedReading {
  return [
    (reading.startMs - dayStartMs) / HOUR_MS,
    (reading.endMs - dayStartMs) / HOUR_MS,
    roundWh(reading.consumedWh),
    roundWh(reading.producedWh),
    roundWh(reading.importedWh),
    roundWh(reading.exportedWh),
    READING_BASES.indexOf(reading.basis),
    reading.isExportEstimated ? 1 : 0,
    reading.isSpan ? 1 : 0,
  ];
}

function unpackReading(packed: PackedReading, dayStartMs: number): EnergyReading {
  const [
    startHour,
    endHour,
    consumedWh,
    producedWh,
    importedWh,
    exportedWh,
    basisIndex,
    isExportEstimated,
    isSpan,
  ] = packed;
  const basis = READING_BASES[basisIndex];
  if (!basis) throw new RangeError(`basisIndex ${basisIndex} is not an index of READING_BASES`);
  return {
    startMs: dayStartMs + startHour * HOUR_MS,
    endMs: dayStartMs + endHour * HOUR_MS,
    isSpan: isSpan === 1,
    consumedWh,
    producedWh,
    importedWh,
    exportedWh,
    basis,
    isExportEstimated: isExportEstimated === 1,
  };
}

export function unpackDay({ date, startMs, readings }: PackedDay): EnergyDay {
  return { date, readings: readings.map((packed) => unpackReading(packed, startMs)) };
}
