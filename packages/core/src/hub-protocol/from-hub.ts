import * as z from 'zod';
import { failureReasonSchema } from '../model/command.ts';
import {
  deviceAddressSchema,
  deviceKindSchema,
  deviceStateSchema,
  deviceTraitsSchema,
  gatewayTextSchema,
  linkQualitySchema,
} from '../model/device.ts';
import {
  gatewaySchema,
  jobProgressSchema,
  jobResultSchema,
  MAX_DEVICES_PER_HOME,
} from '../model/gateway.ts';
import { MAX_FLEXIBLE_LOADS } from '../rules/planner/hub-plan.ts';
import {
  loadStatusSchema,
  MAX_UNCONFIRMED_SWITCHINGS,
  switchingSchema,
} from '../rules/planner/load-status.ts';
import { MAX_MEASUREMENTS_PER_BATCH } from './connection.ts';

/** `state` is the whole known state, and replaces the stored one. */
export const deviceReportSchema = deviceAddressSchema.extend({
  state: deviceStateSchema,
  reachable: z.boolean(),
  linkQuality: linkQualitySchema.optional(),
});
export type DeviceReport = z.infer<typeof deviceReportSchema>;

export const hubDeviceSchema = deviceReportSchema.extend({
  gatewayId: gatewayTextSchema,
  kind: deviceKindSchema,
  /** The gateway's label, used only to name a new device. */
  name: gatewayTextSchema,
  traits: deviceTraitsSchema,
});
export type HubDevice = z.infer<typeof hubDeviceSchema>;

/** Positive in the direction that `inWh` counts, so a grid meter is negative on export. */
export const powerSampleSchema = deviceAddressSchema.extend({
  powerW: z.number().min(-1e6).max(1e6),
});
export type PowerSample = z.infer<typeof powerSampleSchema>;

const energyWhSchema = z.int().min(0).max(1e9);

/** One UTC quarter-hour of a meter, or a longer span for a rise across an outage. */
export const measurementSchema = deviceAddressSchema
  .extend({
    startMs: z.int().min(0),
    endMs: z.int().min(0),
    inWh: energyWhSchema,
    /** Null when the meter has no reverse counter. */
    outWh: energyWhSchema.nullable(),
  })
  .refine(({ startMs, endMs }) => startMs < endMs, 'endMs must be after startMs');
export type Measurement = z.infer<typeof measurementSchema>;

export const hubMessageSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('hello'),
    protocolVersion: z.int(),
    /** Time since the program started. Claiming a released hub needs a recent restart. */
    uptimeMs: z.number().min(0).max(1e12),
  }),
  z.object({ type: z.literal('heartbeat') }),
  z.object({
    type: z.literal('devices'),
    gateways: z.array(gatewaySchema).max(50),
    devices: z.array(hubDeviceSchema).max(MAX_DEVICES_PER_HOME),
  }),
  deviceReportSchema.extend({ type: z.literal('state') }),
  /** `failed` can follow `acked` for the same request, when the device refuses the order. */
  z.object({
    type: z.literal('ack'),
    requestId: z.uuid().toLowerCase(),
    status: z.enum(['acked', 'failed']),
    state: deviceStateSchema.optional(),
    reason: failureReasonSchema.optional(),
  }),
  /** The latest power of every reachable meter. A meter that is left out is unknown. */
  z.object({
    type: z.literal('power'),
    samples: z.array(powerSampleSchema).max(MAX_DEVICES_PER_HOME),
  }),
  z.object({
    type: z.literal('measurements'),
    epoch: z.int(),
    batchId: z.int(),
    measurements: z.array(measurementSchema).max(MAX_MEASUREMENTS_PER_BATCH),
  }),
  z.object({ type: z.literal('job-progress'), jobId: z.uuid(), progress: jobProgressSchema }),
  z.object({ type: z.literal('job-result'), jobId: z.uuid(), result: jobResultSchema }),
  z.object({
    type: z.literal('plan-status'),
    loads: z.array(loadStatusSchema).max(MAX_FLEXIBLE_LOADS),
  }),
  z.object({
    type: z.literal('switchings'),
    switchings: z.array(switchingSchema).max(MAX_UNCONFIRMED_SWITCHINGS),
  }),
]);

/** A message from the hub to the server. */
export type HubMessage = z.infer<typeof hubMessageSchema>;
export type HubMessageOf<Type extends HubMessage['type']> = Extract<HubMessage, { type: Type }>;
