import * as z from 'zod';
import { extendCommandSchema } from '../model/command.ts';
import { deviceAddressSchema, percentSchema } from '../model/device.ts';
import { jobAnswerSchema, jobRequestSchema } from '../model/gateway.ts';
import { hubPlanSchema } from '../rules/planner/hub-plan.ts';

const commandMessageSchema = extendCommandSchema({
  type: z.literal('command'),
  homeId: z.uuid(),
  deviceId: z.uuid(),
  requestId: z.uuid(),
  ...deviceAddressSchema.shape,
  /** On the server's clock. The hub refuses the command from then on. */
  expiresAtMs: z.int(),
  /** With `favourite`: where the household says that the motor stops, for the estimate. */
  favouritePosition: percentSchema.optional(),
});

const controlMessageSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('welcome'),
    /** When it differs from the stored one, the hub drops everything that it had recorded. */
    epoch: z.int(),
    /** An unclaimed hub sends only heartbeats and records nothing. */
    claimed: z.boolean(),
    serverTimeMs: z.int(),
  }),
  z.object({ type: z.literal('heartbeat'), serverTimeMs: z.int() }),
  z.object({ type: z.literal('measurements-stored'), batchId: z.int() }),
  z.object({
    type: z.literal('job-start'),
    jobId: z.uuid(),
    gatewayId: z.string(),
    request: jobRequestSchema,
  }),
  z.object({ type: z.literal('job-answer'), jobId: z.uuid(), answer: jobAnswerSchema }),
  z.object({ type: z.literal('job-cancel'), jobId: z.uuid() }),
  /** Replaces the stored plan. With null, every load goes to its resting state. */
  z.object({ type: z.literal('plan'), plan: hubPlanSchema.nullable() }),
  z.object({ type: z.literal('switchings-stored'), requestIds: z.array(z.uuid()) }),
]);

export const serverMessageSchema = z.union([commandMessageSchema, controlMessageSchema]);

/** A message from the server to the hub. */
export type ServerMessage = z.infer<typeof serverMessageSchema>;
export type ServerMessageOf<Type extends ServerMessage['type']> = Extract<
  ServerMessage,
  { type: Type }
>;
