import type { UsageProfile } from '../../model/flexible-load.ts';
import { computeQuantile, computeSum } from '../../numbers.ts';
import { toLocalTime, type LocalDate } from '../time.ts';

export const USAGE_PROFILE_DAYS = 28;
const MIN_DAYS_IN_USE = 3;
/** A day whose busiest hour stays below this was spent on standby. */
const MIN_IN_USE_WH = 50;
const NEED_QUANTILE = 0.9;

interface DeviceHours {
  date: LocalDate;
  hourlyWh: readonly (number | null)[];
}

/** The hour in which the use rises most over the hour before. */
function findUsualStartHour(energyWhByHour: readonly number[]): number {
  const risesWh = energyWhByHour.map(
    (energyWh, hour) => energyWh - (energyWhByHour.at(hour - 1) ?? 0),
  );
  return risesWh.indexOf(Math.max(...risesWh));
}

/** Null if the device ran on too few of the sorted `days`. */
export function buildUsageProfile(days: readonly DeviceHours[]): UsageProfile | null {
  const daysInUse = days
    .map(({ date, hourlyWh }) => ({ date, hourlyWh: hourlyWh.map((energyWh) => energyWh ?? 0) }))
    .filter(({ hourlyWh }) => Math.max(...hourlyWh) >= MIN_IN_USE_WH);
  const [firstDay] = daysInUse;
  const lastDay = daysInUse.at(-1);
  if (!firstDay || !lastDay || daysInUse.length < MIN_DAYS_IN_USE) return null;

  const peakWh = Math.max(...daysInUse.flatMap(({ hourlyWh }) => hourlyWh));
  const dailyWh = daysInUse.map(({ hourlyWh }) => computeSum(hourlyWh));
  const energyWhByHour = Array.from({ length: 24 }, (_value, hour) =>
    Math.round(computeSum(daysInUse.map(({ hourlyWh }) => hourlyWh[hour] ?? 0))),
  );
  return {
    firstDate: firstDay.date,
    lastDate: lastDay.date,
    powerW: Math.round(peakWh / 10) * 10,
    requiredKwh: Math.ceil(computeQuantile(dailyWh, NEED_QUANTILE) / 100) / 10,
    usualStart: toLocalTime(findUsualStartHour(energyWhByHour) * 60),
    energyWhByHour,
  };
}
