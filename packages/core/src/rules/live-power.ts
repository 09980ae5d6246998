import type { LivePower } from '../api/live.ts';
import type { MeterRole } from '../model/device.ts';
import { computeSum } from '../numbers.ts';

interface MeterPower {
  deviceId: string;
  role: MeterRole | null;
  /** Null while the meter is silent. */
  powerW: number | null;
}

function sumPowerW(meters: MeterPower[]): number {
  return computeSum(meters.map(({ powerW }) => powerW ?? 0));
}

/** Undefined if no meter has the role, and null if one of those that have it is silent. */
function getRolePowerW(meters: MeterPower[], role: MeterRole): number | null | undefined {
  const metersOfRole = meters.filter((meter) => meter.role === role);
  if (metersOfRole.length === 0) return undefined;
  return metersOfRole.some(({ powerW }) => powerW === null) ? null : sumPowerW(metersOfRole);
}

/** Completes `load = grid + production` from whichever of its terms are measured. */
export function computeLivePower(meters: MeterPower[]): Omit<LivePower, 'measuredAt'> {
  const knownMeters = meters.filter(({ powerW }) => powerW !== null);
  const solarW = getRolePowerW(meters, 'solar');
  // An inverter draws a few watts at night, which is not negative production.
  const productionW = solarW === null ? null : Math.max(0, solarW ?? 0);
  let gridW = getRolePowerW(meters, 'grid');
  let loadW = getRolePowerW(meters, 'load');

  const isDeviceSum = gridW === undefined && loadW === undefined;
  if (isDeviceSum) loadW = getRolePowerW(knownMeters, 'appliance');
  if (productionW !== null && typeof gridW === 'number') loadW ??= Math.max(0, gridW + productionW);
  if (productionW !== null && typeof loadW === 'number') gridW ??= loadW - productionW;

  return {
    loadW: loadW ?? null,
    isDeviceSum,
    productionW,
    gridW: gridW ?? null,
    powerWByDeviceId: Object.fromEntries(
      knownMeters.map(({ deviceId, powerW }) => [deviceId, powerW ?? 0]),
    ),
  };
}
