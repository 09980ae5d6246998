import { getTimes } from 'suncalc';
import type { Coordinates } from '../../api/homes.ts';
import { MINUTE_MS } from '../../durations.ts';
import type { SunEvent } from '../../model/schedule.ts';

interface SolarDay {
  /** Null for an event that does not occur that day. */
  eventsMs: Record<SunEvent, number | null>;
  isPolarNight: boolean;
}

// Whole minutes, so that a rule runs at the time that its preview shows.
function roundToMinuteMs(time: Date | null): number | null {
  return time && Math.round(time.getTime() / MINUTE_MS) * MINUTE_MS;
}

/** The day that contains `instantMs`, from one solar midnight to the next. */
export function getSolarDay(instantMs: number, { latitude, longitude }: Coordinates): SolarDay {
  const { sunrise, sunset, alwaysDown } = getTimes(new Date(instantMs), latitude, longitude);
  return {
    eventsMs: { sunrise: roundToMinuteMs(sunrise), sunset: roundToMinuteMs(sunset) },
    isPolarNight: alwaysDown === true,
  };
}

export function isSunUp(instantMs: number, coordinates: Coordinates): boolean {
  const { eventsMs, isPolarNight } = getSolarDay(instantMs, coordinates);
  if (isPolarNight) return false;
  return instantMs >= (eventsMs.sunrise ?? -Infinity) && instantMs < (eventsMs.sunset ?? Infinity);
}
