import type { ApplianceType, LoadDefinition } from '@home-energy/core/model/flexible-load';
import { buildPreset } from '@home-energy/core/rules/planner/presets';
import { addDays } from '@home-energy/core/rules/time';
import { createHours } from './energy-fixtures.ts';

/** By default a 2,400 W water heater that needs two hours by 07:00, and rests switched on. */
export function buildDefinition(
  overrides: Partial<LoadDefinition> = {},
  applianceType: ApplianceType = 'water-heater',
): LoadDefinition {
  return {
    ...buildPreset(applianceType),
    ...(applianceType === 'water-heater' && { requiredKwh: 4.8 }),
    hasContactor: false,
    ratingW: 3680,
    isRatingConfirmed: true,
    ...overrides,
  };
}

/** Hourly measurements of `dayCount` days in Paris, with `getEnergyWh(hour)` in each hour. */
export function createDailyHours(
  startDate: string,
  dayCount: number,
  getEnergyWh: (hour: number) => number,
) {
  return createHours(startDate, addDays(startDate, dayCount), 0).map((measurement, index) => ({
    ...measurement,
    inWh: getEnergyWh(index % 24),
  }));
}

/** The default heater's energy in each hour of a day on which it starts at `startHour`. */
export function createHeaterProfile(startHour: number) {
  return (hour: number) => (hour === startHour || hour === startHour + 1 ? 2400 : 0);
}
