import { parseJson } from '@home-energy/core/parse-json';
import * as z from 'zod';
import { createFilteredArraySchema, labelSchema } from '../shared/schemas.ts';
import type { BrokerMessage } from './broker.ts';
import { exposesSchema } from './exposes.ts';

/** It becomes part of a topic, so it must hold no separator or wildcard. */
export const ieeeAddressSchema = z.string().regex(/^\w{1,40}$/);

const definitionSchema = z.object({
  vendor: labelSchema.catch(''),
  model: labelSchema.catch(''),
  description: labelSchema.catch(''),
  exposes: exposesSchema,
});
export type Definition = z.infer<typeof definitionSchema>;

const unitEntrySchema = z.object({
  ieee_address: ieeeAddressSchema,
  friendly_name: z.string(),
  type: z.string().optional(),
  disabled: z.boolean().optional(),
  power_source: z.string().nullish(),
  definition: definitionSchema.nullish(),
});
export type UnitEntry = z.infer<typeof unitEntrySchema>;

/** `bridge/devices` */
export const unitListSchema = z
  .array(z.unknown())
  .refine(
    (items) => items.length === 0 || items.some((item) => unitEntrySchema.safeParse(item).success),
    'Expected entries with "ieee_address" and "friendly_name"',
  )
  .pipe(createFilteredArraySchema(unitEntrySchema))
  .transform((entries) => entries.filter(({ type }) => type !== 'Coordinator'));

/** `bridge/event` */
export const bridgeEventSchema = z.object({
  type: z.enum(['device_joined', 'device_announce', 'device_interview', 'device_leave']),
  data: unitEntrySchema.extend({ status: z.enum(['started', 'successful', 'failed']).optional() }),
});
export type BridgeEvent = z.infer<typeof bridgeEventSchema>;

/** `bridge/state` and `<name>/availability` */
export const availabilitySchema = z.object({ state: z.enum(['online', 'offline']) });

/** `bridge/logging` */
export const logLineSchema = z.object({ level: z.string(), message: z.string() });

/** `bridge/response/<request>` */
export const responseSchema = z.object({
  transaction: z.string(),
  status: z.enum(['ok', 'error']),
  data: z.unknown(),
  error: z.string().optional(),
});

/** `<name>` */
export const valuesSchema = z.record(z.string(), z.unknown());

/** Undefined for anything else, such as the empty payload that clears a retained topic. */
export function parsePayload<Payload>(
  schema: z.ZodType<Payload>,
  { payload }: BrokerMessage,
): Payload | undefined {
  const result = parseJson(schema, payload.toString());
  return result.ok ? result.value : undefined;
}
