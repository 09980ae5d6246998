import type { MeterRole } from '@home-energy/core/model/device';
import { deriveDays } from '@home-energy/core/rules/energy/derive';
import {
  countDays,
  splitDates,
  toDateRange,
  toTimeRange,
  type DateRange,
} from '@home-energy/core/rules/energy/periods';
import type { TimeRange } from '@home-energy/core/rules/time';
import type { Database } from '../../db/database.ts';
import type { ZonedHome } from '../homes/tables.ts';
import { findMeasuredRange, readMeterSeries } from './measurement-queries.ts';
import { readMeters, type HomeMeters } from './meters.ts';
import { deleteDays, deleteDeviceDays, writeDerivedDays } from './reading-queries.ts';

// Together these keep each step to a few milliseconds, between which other requests are served.
const MAX_DAYS_PER_STEP = 60;
const MAX_METER_DAYS_PER_STEP = 60;

interface DerivationOptions {
  /** An appliance for which this is false is read only for days without a home meter. */
  hasChanged?: (deviceId: string) => boolean;
  /** The result of `readMeters`, if the caller has read it under the same lock. */
  meters?: HomeMeters;
}

function splitIntoSteps(dates: DateRange, meterCount: number): DateRange[] {
  const dayCount = Math.ceil(MAX_METER_DAYS_PER_STEP / meterCount);
  return splitDates(dates, Math.min(MAX_DAYS_PER_STEP, dayCount));
}

/** Derives and stores the local days that overlap `range`. The caller holds the home's lock. */
export async function deriveRange(
  transaction: Database,
  home: ZonedHome,
  range: TimeRange,
  { hasChanged = () => false, meters }: DerivationOptions = {},
): Promise<void> {
  const { roles: allRoles, serviceRanges } = meters ?? (await readMeters(transaction, home.id));

  async function deriveStep(dates: DateRange, roles: ReadonlyMap<string, MeterRole>) {
    const stepRange = toTimeRange(dates, home.timezone);
    const series = await readMeterSeries(transaction, home.id, stepRange, roles);
    const days = deriveDays(series, home.timezone, stepRange, serviceRanges);
    await writeDerivedDays(transaction, home.id, days);
    return days;
  }

  const neededRoles = new Map(
    [...allRoles].filter(([deviceId, role]) => role !== 'appliance' || hasChanged(deviceId)),
  );
  for (const dates of splitIntoSteps(toDateRange(range, home.timezone), neededRoles.size)) {
    const days = await deriveStep(dates, neededRoles);
    const isFullyMetered = days.filter((day) => day.hasHomeMeter).length === countDays(dates);
    if (isFullyMetered || neededRoles.size === allRoles.size) continue;
    for (const part of splitIntoSteps(dates, allRoles.size)) await deriveStep(part, allRoles);
  }
}

/** Like `deriveRange`, after a change that can leave a day without readings. */
export async function replaceRange(
  transaction: Database,
  home: ZonedHome,
  range: TimeRange,
  options?: DerivationOptions,
): Promise<void> {
  await deleteDays(transaction, 'homeReadingDays', home.id, toDateRange(range, home.timezone));
  await deriveRange(transaction, home, range, options);
}

export async function applyRoleChange(transaction: Database, home: ZonedHome, deviceId: string) {
  const meterRange = await findMeasuredRange(transaction, { homeId: home.id, meterId: deviceId });
  const homeRange = await findMeasuredRange(transaction, { homeId: home.id });
  if (!meterRange || !homeRange) return;
  // A home meter also decides what the days after its last measurement show.
  const range = { startMs: meterRange.startMs, endMs: homeRange.endMs };
  await deleteDeviceDays(transaction, home.id, deviceId);
  await replaceRange(transaction, home, range, { hasChanged: (id) => id === deviceId });
}
