import { appendToGroup } from '../../append-to-group.ts';
import { DAY_MS } from '../../durations.ts';
import type { MeterRole } from '../../model/device.ts';
import { getLocalDayRange, getUtcOffsetMs, toTimestamp, type TimeRange } from '../time.ts';
import { toHomeReadings, type HomeCells } from './home-readings.ts';
import { mergeLayers, sumCells, toHourCells, type HourCells } from './hour-cells.ts';
import type { DeviceDay, EnergyDay, MeterMeasurement, MeterSeries } from './readings.ts';

export interface DerivedDay extends EnergyDay {
  startMs: number;
  /** Without one, the readings are the sum of the appliances. */
  hasHomeMeter: boolean;
  devices: DeviceDay[];
}

const ALL_TIME: TimeRange = { startMs: -Infinity, endMs: Infinity };

const getInWh = ({ inWh }: MeterMeasurement) => inWh;
const getOutWh = ({ outWh }: MeterMeasurement) => outWh;

/** A solar meter can be wired either way round, so production is its larger direction. */
function getProducedWh({ inWh, outWh }: MeterMeasurement): number | null {
  return inWh === null ? outWh : Math.max(inWh, outWh ?? 0);
}

/** The hub's meters of one role add up. Each import is another view of the same energy. */
function mergeQuantity(
  series: readonly MeterSeries[],
  role: MeterRole,
  getEnergyWh: (measurement: MeterMeasurement) => number | null,
  day: TimeRange,
): HourCells {
  const ofRole = series.filter((meter) => meter.role === role);
  const files = ofRole.filter(({ source }) => source === 'import');
  const meters = ofRole.filter(({ source }) => source !== 'import');
  const meterMeasurements = meters.flatMap((meter) => meter.measurements);
  return mergeLayers([
    toHourCells(meterMeasurements, getEnergyWh, day),
    ...files.map((file) => toHourCells(file.measurements, getEnergyWh, day, { isFromFile: true })),
  ]);
}

function toHomeCells(
  series: readonly MeterSeries[],
  day: TimeRange,
  isMeterInService = false,
): HomeCells {
  const imported = mergeQuantity(series, 'grid', getInWh, day);
  const load = mergeQuantity(series, 'load', getInWh, day);
  const hasHomeMeter = isMeterInService || imported.length > 0 || load.length > 0;

  // Grid figures decide an hour's load, so a file's must give way where the hub measured the load.
  const keepHubLoad = (gridCells: HourCells) =>
    gridCells.map((cell, index) => {
      const loadCell = load[index];
      const hasHubLoad = loadCell && !loadCell.isFromFile && !loadCell.isSpread;
      return cell?.isFromFile && hasHubLoad ? undefined : cell;
    });
  return {
    imported: keepHubLoad(imported),
    exported: keepHubLoad(mergeQuantity(series, 'grid', getOutWh, day)),
    produced: mergeQuantity(series, 'solar', getProducedWh, day),
    load: hasHomeMeter ? load : mergeQuantity(series, 'appliance', getInWh, day),
    loadBasis: hasHomeMeter ? 'meter' : 'devices',
  };
}

function toDeviceDay({ meterId, measurements }: MeterSeries, day: TimeRange): DeviceDay {
  const cells = toHourCells(measurements, getInWh, day);
  return {
    deviceId: meterId,
    consumedWh: sumCells(cells) ?? 0,
    hourlyWh: Array.from(cells, (cell) => (cell && !cell.isSpread ? cell.energyWh : null)),
  };
}

/** Keyed by local days since 1970. A measurement appears in each day that it overlaps. */
function groupByLocalDay(series: readonly MeterSeries[], timezone: string, range: TimeRange) {
  const getDayIndex = (instantMs: number) =>
    Math.floor((instantMs + getUtcOffsetMs(instantMs, timezone)) / DAY_MS);
  const seriesByDay = new Map<number, MeterSeries[]>();

  for (const meter of series) {
    const measurementsByDay = new Map<number, MeterMeasurement[]>();
    for (const measurement of meter.measurements) {
      const firstDayIndex = getDayIndex(Math.max(measurement.startMs, range.startMs));
      const lastDayIndex = getDayIndex(Math.min(measurement.endMs, range.endMs) - 1);
      for (let dayIndex = firstDayIndex; dayIndex <= lastDayIndex; dayIndex++) {
        appendToGroup(measurementsByDay, dayIndex, measurement);
      }
    }
    for (const [dayIndex, measurements] of measurementsByDay) {
      appendToGroup(seriesByDay, dayIndex, { ...meter, measurements });
    }
  }
  return seriesByDay;
}

/**
 * Derives the readings of each local day that has measurements, oldest first. A correction takes
 * precedence over the hub, the hub over imports, and an import over those after it in `series`.
 * Days are independent of each other, so `range` can be any whole local days.
 * Within `serviceRanges` the home had a meter, so appliances do not fill a day that it missed.
 */
export function deriveDays(
  series: readonly MeterSeries[],
  timezone: string,
  range: TimeRange = ALL_TIME,
  serviceRanges: readonly TimeRange[] = [],
): DerivedDay[] {
  const days = [...groupByLocalDay(series, timezone, range)].sort(([a], [b]) => a - b);
  return days.map(([dayIndex, daySeries]) => {
    const date = toTimestamp(dayIndex * DAY_MS).slice(0, 10);
    const day = getLocalDayRange(date, timezone);
    const corrected = daySeries.filter(({ source }) => source === 'correction');
    const metered = daySeries.filter(({ source }) => source !== 'correction');
    const corrections: HomeCells = { ...toHomeCells(corrected, day), loadBasis: 'correction' };
    const isMeterInService = serviceRanges.some(
      ({ startMs, endMs }) => startMs <= day.startMs && endMs >= day.endMs,
    );
    const cells = toHomeCells(metered, day, isMeterInService);
    return {
      date,
      startMs: day.startMs,
      hasHomeMeter: cells.loadBasis === 'meter',
      readings: toHomeReadings(cells, corrections, day),
      devices: metered
        .filter(({ role }) => role === 'appliance')
        .map((meter) => toDeviceDay(meter, day)),
    };
  });
}
