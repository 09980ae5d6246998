import * as z from 'zod';
import { createFilteredArraySchema } from '../shared/schemas.ts';

const ACCESS_BITS = { published: 1, settable: 2, gettable: 4 };

/** One value of a unit. It is recognised by `name`, and read and written by `property`. */
const featureSchema = z.object({
  type: z.string(),
  name: z.string(),
  property: z.string(),
  access: z.int(),
  endpoint: z.string().optional(),
  unit: z.string().optional(),
  value_on: z.unknown().optional(),
  value_off: z.unknown().optional(),
  value_min: z.number().optional(),
  value_max: z.number().optional(),
  value_step: z.number().optional(),
});
export type Feature = z.infer<typeof featureSchema>;

/** The features that make up a light, switch, cover, thermostat, lock or fan. */
const featureGroupSchema = z.object({
  type: z.string(),
  endpoint: z.string().optional(),
  features: createFilteredArraySchema(featureSchema),
});
export type FeatureGroup = z.infer<typeof featureGroupSchema>;

export const exposesSchema = createFilteredArraySchema(
  z.union([featureSchema, featureGroupSchema]),
).transform((exposes) => ({
  features: exposes.filter((expose) => 'property' in expose),
  groups: exposes.filter((expose) => 'features' in expose),
}));
export type Exposes = z.infer<typeof exposesSchema>;

/** A unit's values, by property. */
export type Values = Record<string, unknown>;

export function hasAccess(feature: Feature, access: keyof typeof ACCESS_BITS): boolean {
  return (feature.access & ACCESS_BITS[access]) !== 0;
}

/** `names` are in order of preference. */
export function findFeature(features: Feature[], ...names: string[]): Feature | undefined {
  return names.flatMap((name) => features.filter((feature) => feature.name === name))[0];
}

export function readNumber(values: Values, feature: Feature | undefined): number | undefined {
  const value = feature && values[feature.property];
  return typeof value === 'number' && Number.isFinite(value) ? value : undefined;
}

export function readBoolean(values: Values, feature: Feature | undefined): boolean | undefined {
  const value = feature && values[feature.property];
  if (!feature || value === undefined) return undefined;
  if (value === feature.value_on) return true;
  return value === feature.value_off ? false : undefined;
}
