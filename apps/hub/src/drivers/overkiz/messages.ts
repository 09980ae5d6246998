import { gatewayTextSchema } from '@home-energy/core/model/device';
import * as z from 'zod';
import { createFilteredArraySchema, labelSchema } from '../shared/schemas.ts';

/** Only scalar states are kept: the others, such as weekly programs, are large and unused. */
const statesSchema = createFilteredArraySchema(
  z.object({ name: z.string(), value: z.union([z.number(), z.string(), z.boolean(), z.null()]) }),
).transform((states) => new Map(states.map(({ name, value }) => [name, value])));

const commandsSchema = createFilteredArraySchema(
  z.object({
    commandName: z.string(),
    nparams: z.coerce.number(),
    paramsSig: z.string().nullish(),
  }),
).transform(
  (commands) =>
    new Map(
      commands.map(({ commandName, nparams, paramsSig }) => [
        commandName,
        // The local API declares an optional parameter only in `paramsSig`.
        { acceptsParameter: nparams > 0 || Boolean(paramsSig) },
      ]),
    ),
);

const deviceSchema = z.object({
  deviceURL: gatewayTextSchema.regex(/^(io|rts):\/\//),
  label: labelSchema.catch(''),
  available: z.boolean().catch(true),
  controllableName: labelSchema.optional(),
  definition: z.object({ uiClass: z.string(), commands: commandsSchema.prefault([]) }),
  states: statesSchema.prefault([]),
});
export type OverkizDevice = z.infer<typeof deviceSchema>;

/** The reply to `GET /setup`, reduced to the IO and RTS devices by their URL. */
export const setupSchema = z
  .object({ devices: createFilteredArraySchema(deviceSchema) })
  .transform(({ devices }) => new Map(devices.map((device) => [device.deviceURL, device])));
export type Setup = z.infer<typeof setupSchema>;

const executionEventSchema = z.object({
  name: z.literal('ExecutionStateChangedEvent'),
  execId: z.string(),
  newState: z.string(),
  failureType: z.string().nullish(),
  failedCommands: createFilteredArraySchema(
    z.object({ deviceURL: z.string(), failureType: z.string().nullish() }),
  ).catch([]),
});
export type ExecutionEvent = z.infer<typeof executionEventSchema>;

export const eventsSchema = createFilteredArraySchema(
  z.discriminatedUnion('name', [
    executionEventSchema,
    z.object({
      name: z.literal('DeviceStateChangedEvent'),
      deviceURL: z.string(),
      deviceStates: statesSchema,
    }),
    z.object({
      name: z.enum(['DeviceAvailableEvent', 'DeviceUnavailableEvent']),
      deviceURL: z.string(),
    }),
    z.object({ name: z.enum(['DeviceCreatedEvent', 'DeviceUpdatedEvent', 'DeviceRemovedEvent']) }),
  ]),
);
export type OverkizEvent = z.infer<typeof eventsSchema>[number];

export interface OverkizCommand {
  name: string;
  parameters: (number | string)[];
}
