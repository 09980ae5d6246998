import { DAY_MS, HOUR_MS, MINUTE_MS } from '@home-energy/core/durations';
import { getUtcOffsetMs } from '@home-energy/core/rules/time';
import { getPosition } from 'suncalc';
import type { AmbientPower } from '../simulator/meters.ts';
import { DEMO_COORDINATES, DEMO_HOME } from './layout.ts';

// An invented household. Power depends only on the instant, so history and live values agree.

const SOLAR_PEAK_W = 4000;
const STANDBY_W = 130;
const MIDWINTER_HEATING_W = 900;
const YEAR_MS = 365.2425 * DAY_MS;
const MIDWINTER_MS = Date.parse('2026-01-15');

/** Breakfast, lunch and the evening. */
const ACTIVITY_PEAKS = [
  { hour: 7.5, widthHours: 0.9, powerW: 550 },
  { hour: 12.5, widthHours: 1, powerW: 450 },
  { hour: 19.5, widthHours: 1.9, powerW: 950 },
];

/** Each appliance runs at most once a day, on the share `dayShare` of the days. */
const APPLIANCE_CYCLES = [
  { deviceName: 'Water heater', powerW: 2400, startHour: 1, hours: 2.5, dayShare: 1 },
  { deviceName: 'Dishwasher', powerW: 1000, startHour: 20.5, hours: 1, dayShare: 0.7 },
  { deviceName: 'Washing machine', powerW: 800, startHour: 18, hours: 1.25, dayShare: 0.45 },
  { deviceName: 'Freezer', powerW: 40, startHour: 0, hours: Infinity, dayShare: 1 },
];

/** A repeatable pseudo-random number from 0 to 1. */
function hashToUnit(seed: number): number {
  return Math.abs(Math.sin(seed) * 100_000) % 1;
}

/** Drifts between 0 and 1, reaching a new pseudo-random value every `periodMs`. */
function getNoise(instantMs: number, periodMs: number): number {
  const seed = Math.floor(instantMs / periodMs);
  const progress = instantMs / periodMs - seed;
  return hashToUnit(seed) * (1 - progress) + hashToUnit(seed + 1) * progress;
}

function toLocalDayAndHour(instantMs: number) {
  const wallClockMs = instantMs + getUtcOffsetMs(instantMs, DEMO_HOME.timezone);
  return { dayIndex: Math.floor(wallClockMs / DAY_MS), hour: (wallClockMs % DAY_MS) / HOUR_MS };
}

function getSolarW(instantMs: number): number {
  const { latitude, longitude } = DEMO_COORDINATES;
  const altitudeDegrees = getPosition(new Date(instantMs), latitude, longitude).altitude;
  const clearSkyShare = Math.max(0, Math.sin((altitudeDegrees * Math.PI) / 180));
  const weatherShare = 0.15 + 0.85 * getNoise(instantMs, DAY_MS);
  const cloudShare = 0.8 + 0.2 * getNoise(instantMs, 40 * MINUTE_MS);
  return SOLAR_PEAK_W * clearSkyShare * weatherShare * cloudShare;
}

function getBaseLoadW(instantMs: number): number {
  const { hour } = toLocalDayAndHour(instantMs);
  let activityW = 0;
  for (const peak of ACTIVITY_PEAKS) {
    activityW += peak.powerW * Math.exp(-(((hour - peak.hour) / peak.widthHours) ** 2));
  }
  const winterShare = Math.max(0, Math.cos((2 * Math.PI * (instantMs - MIDWINTER_MS)) / YEAR_MS));
  const nightShare = hour < 6 || hour >= 22 ? 0.5 : 1;
  const heatingW = MIDWINTER_HEATING_W * winterShare * nightShare;
  return (
    STANDBY_W * (0.9 + 0.2 * getNoise(instantMs, MINUTE_MS)) +
    activityW * (0.5 + getNoise(instantMs, 2 * HOUR_MS)) +
    heatingW * (0.6 + 0.8 * getNoise(instantMs, 4 * DAY_MS))
  );
}

export function getAmbientPower(instantMs: number): AmbientPower {
  return {
    solarW: Math.round(getSolarW(instantMs)),
    baseLoadW: Math.round(getBaseLoadW(instantMs)),
  };
}

/** For history only: a live appliance draws power whenever its plug is on. */
export function listAppliancePowers(instantMs: number) {
  const { dayIndex, hour } = toLocalDayAndHour(instantMs);
  return APPLIANCE_CYCLES.map(({ deviceName, powerW, startHour, hours, dayShare }) => {
    const dailyRandom = hashToUnit(dayIndex + powerW);
    const endHour = startHour + hours * (0.8 + 0.4 * dailyRandom);
    const isRunning = dailyRandom < dayShare && hour >= startHour && hour < endHour;
    return { deviceName, powerW: isRunning ? powerW : 0 };
  });
}
