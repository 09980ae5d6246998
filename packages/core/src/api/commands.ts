import * as z from 'zod';
import {
  commandCauseSchema,
  commandStatusSchema,
  deviceCommandSchema,
  extendCommandSchema,
  failureReasonSchema,
} from '../model/command.ts';
import { idSchema, timestampSchema } from '../model/fields.ts';
import { defineEndpoint } from './endpoint.ts';

export const MAX_GROUP_SIZE = 100;

export const commandOutcomeSchema = z.object({
  requestId: idSchema,
  deviceId: idSchema,
  status: commandStatusSchema,
  reason: failureReasonSchema.nullable(),
});
export type CommandOutcome = z.infer<typeof commandOutcomeSchema>;

/** A thermostat's own dial is not bound to the product's range and step. */
const reportedSetpointSchema = z.object({ command: z.literal('set-setpoint'), value: z.number() });

export const commandLogEntrySchema = commandOutcomeSchema
  .extend({ userId: idSchema.nullable(), cause: commandCauseSchema, ts: timestampSchema })
  .and(deviceCommandSchema.or(reportedSetpointSchema));
export type CommandLogEntry = z.infer<typeof commandLogEntrySchema>;

/** The client makes the `requestId`, so that it can repeat a request whose reply was lost. */
const commandTargetShape = { deviceId: idSchema, requestId: idSchema };

export const sendCommand = defineEndpoint({
  method: 'POST',
  path: '/homes/:homeId/send-command',
  summary: 'Log a command and relay it to the hub. The outcome follows on the live socket',
  access: 'devices.control',
  body: extendCommandSchema(commandTargetShape),
  response: commandOutcomeSchema,
});

export const sendGroupFavourite = defineEndpoint({
  method: 'POST',
  path: '/homes/:homeId/group-favourite',
  summary: 'Send Favourite to several RTS covers, 1.5 s apart',
  access: 'devices.control',
  body: z.object({ targets: z.array(z.object(commandTargetShape)).min(1).max(MAX_GROUP_SIZE) }),
  response: z.array(commandOutcomeSchema),
});

export const listCommands = defineEndpoint({
  method: 'GET',
  path: '/homes/:homeId/commands',
  summary: 'List the latest commands that the caller may see, newest first',
  access: 'home.view',
  query: z.object({
    deviceId: idSchema.optional(),
    limit: z.coerce.number<number>().int().min(1).max(200).default(50),
  }),
  response: z.array(commandLogEntrySchema),
  topics: ['activity'],
});
