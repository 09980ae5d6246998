import * as z from 'zod';

const MIN_AREA_M2 = 10;
const MAX_AREA_M2 = 2000;
const MIN_YEAR_BUILT = 1800;
const MAX_FUEL_KWH_PER_YEAR = 1_000_000;

export const HEATING_TYPES = [
  'electric-heaters',
  'heat-pump',
  'gas',
  'oil',
  'wood',
  'other',
] as const;
export type HeatingType = (typeof HEATING_TYPES)[number];

export const HOT_WATER_TYPES = ['electric-tank', 'heat-pump', 'other'] as const;

export const INSULATION_ITEMS = ['roof', 'walls', 'floor'] as const;
export type InsulationItem = (typeof INSULATION_ITEMS)[number];

/** `modern` is coated, gas-filled double glazing or better. */
export const GLAZING_TYPES = ['single', 'double', 'modern'] as const;
export type GlazingType = (typeof GLAZING_TYPES)[number];

/** Its `yearBuilt` has no upper limit, which depends on the date: see `createAnswersSchema`. */
export const answersSchema = z.object({
  areaM2: z.number().min(MIN_AREA_M2).max(MAX_AREA_M2),
  yearBuilt: z.int().min(MIN_YEAR_BUILT),
  heating: z.enum(HEATING_TYPES),
  /** Used only where another fuel heats the home. */
  fuelKwhPerYear: z.number().positive().max(MAX_FUEL_KWH_PER_YEAR).nullable().default(null),
  hasProgrammableThermostat: z.boolean(),
  hotWater: z.enum(HOT_WATER_TYPES),
  /** What is known to be insulated. The rest is taken to be as it was built. */
  insulation: z.array(z.enum(INSULATION_ITEMS)).max(INSULATION_ITEMS.length),
  glazing: z.enum(GLAZING_TYPES),
});
export type Answers = z.infer<typeof answersSchema>;

export function createAnswersSchema(currentYear: number) {
  return answersSchema.extend({ yearBuilt: answersSchema.shape.yearBuilt.max(currentYear) });
}

export function isHeatedByFuel(heating: HeatingType): boolean {
  return heating !== 'electric-heaters' && heating !== 'heat-pump';
}
