import type { MeterRole } from '@home-energy/core/model/device';
import { deriveDays } from '@home-energy/core/rules/energy/derive';
import {
  countDays,
  toDateRange,
  toTimeRange,
  type DateRange,
} from '@home-energy/core/rules/energy/periods';
import { addDays, type TimeRange } from '@home-energy/core/rules/time';
import type { Database } from '../../db/database.ts';
import { findMeasuredRange, readMeters, readMeterSeries } from './measurement-queries.ts';
import {
  deleteAllReadings,
  deleteDeviceDays,
  deleteHomeDays,
  writeDeviceDays,
  writeHomeDays,
} from './reading-queries.ts';

// Together these keep each step to a few milliseconds, between which other requests are served.
const MAX_DAYS_PER_STEP = 60;
const MAX_METER_DAYS_PER_STEP = 240;

export interface EnergyHome {
  id: string;
  timezone: string;
}

function splitDates({ startDate, endDate }: DateRange, meterCount: number): DateRange[] {
  const dayCount = Math.min(MAX_DAYS_PER_STEP, Math.ceil(MAX_METER_DAYS_PER_STEP / meterCount));
  const steps: DateRange[] = [];
  for (let date = startDate; date < endDate; date = addDays(date, dayCount)) {
    const nextDate = addDays(date, dayCount);
    steps.push({ startDate: date, endDate: nextDate < endDate ? nextDate : endDate });
  }
  return steps;
}

/**
 * Derives and stores the local days that overlap `range`. The caller holds the home's lock.
 * An appliance that `hasChanged` rejects is read only for days without a home meter.
 */
export async function deriveRange(
  transaction: Database,
  home: EnergyHome,
  range: TimeRange,
  hasChanged: (deviceId: string) => boolean = () => false,
): Promise<void> {
  const { roles: allRoles, serviceRanges } = await readMeters(transaction, home.id);

  async function deriveStep(dates: DateRange, roles: ReadonlyMap<string, MeterRole>) {
    const stepRange = toTimeRange(dates, home.timezone);
    const series = await readMeterSeries(transaction, home.id, stepRange, roles);
    const days = deriveDays(series, home.timezone, stepRange, serviceRanges);
    await writeHomeDays(transaction, home.id, days);
    await writeDeviceDays(transaction, home.id, days);
    return days;
  }

  const neededRoles = new Map(
    [...allRoles].filter(([deviceId, role]) => role !== 'appliance' || hasChanged(deviceId)),
  );
  for (const dates of splitDates(toDateRange(range, home.timezone), neededRoles.size)) {
    const days = await deriveStep(dates, neededRoles);
    const isFullyMetered = days.filter((day) => day.hasHomeMeter).length === countDays(dates);
    if (isFullyMetered || neededRoles.size === allRoles.size) continue;
    for (const part of splitDates(dates, allRoles.size)) await deriveStep(part, allRoles);
  }
}

/** Like `deriveRange`, after a change that can leave a day without readings. */
export async function replaceRange(
  transaction: Database,
  home: EnergyHome,
  range: TimeRange,
  hasChanged?: (deviceId: string) => boolean,
): Promise<void> {
  await deleteHomeDays(transaction, home.id, toDateRange(range, home.timezone));
  await deriveRange(transaction, home, range, hasChanged);
}

export async function applyRoleChange(transaction: Database, home: EnergyHome, deviceId: string) {
  const meterRange = await findMeasuredRange(transaction, { homeId: home.id, meterId: deviceId });
  const homeRange = await findMeasuredRange(transaction, { homeId: home.id });
  if (!meterRange || !homeRange) return;
  // A home meter also decides what the days after its last measurement show.
  const range = { startMs: meterRange.startMs, endMs: homeRange.endMs };
  await deleteDeviceDays(transaction, home.id, deviceId);
  await replaceRange(transaction, home, range, (id) => id === deviceId);
}

export async function applyTimezoneChange(transaction: Database, home: EnergyHome) {
  const range = await findMeasuredRange(transaction, { homeId: home.id });
  await deleteAllReadings(transaction, home.id);
  if (range) await deriveRange(transaction, home, range, () => true);
}
