import * as z from 'zod';
import {
  coverTypeSchema,
  deviceAddressSchema,
  gatewayTextSchema,
  linkQualitySchema,
  percentSchema,
  protocolSchema,
  travelTimesSchema,
} from './device.ts';

export const ZIGBEE_PAIRING_SECONDS = 120;
export const MAX_DEVICES_PER_HOME = 2000;

/** Work on a gateway that can outlast a command's timeout. */
export const jobRequestSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('zigbee-pairing') }),
  z.object({ type: z.literal('network-map') }),
  z.object({ type: z.literal('interview'), device: deviceAddressSchema }),
  z.object({ type: z.literal('remove'), device: deviceAddressSchema, force: z.boolean() }),
  /** Scans the radio for new IO devices. */
  z.object({ type: z.literal('discovery') }),
  /** Reads the gateway's own list again, after pairing in the maker's app. */
  z.object({ type: z.literal('rescan') }),
  z.object({ type: z.literal('key-sharing'), direction: z.enum(['give', 'take']) }),
  z.object({ type: z.literal('rts-pairing'), coverType: coverTypeSchema }),
  z.object({
    type: z.literal('travel-times'),
    device: deviceAddressSchema,
    travelTimes: travelTimesSchema,
  }),
  /** Programs the favourite position into the motor. */
  z.object({
    type: z.literal('store-favourite'),
    device: deviceAddressSchema,
    position: percentSchema,
  }),
]);
export type JobRequest = z.infer<typeof jobRequestSchema>;
export type JobType = JobRequest['type'];

export const jobTypeSchema = z.enum(jobRequestSchema.options.map(({ shape }) => shape.type.value));

/** What only the person beside the motor can tell. */
export const jobAnswerSchema = z.discriminatedUnion('question', [
  z.object({ question: z.literal('prog-pressed') }),
  z.object({ question: z.literal('jogged'), jogged: z.boolean() }),
  z.object({ question: z.literal('travel-times'), travelTimes: travelTimesSchema }),
]);
export type JobAnswer = z.infer<typeof jobAnswerSchema>;
export type JobQuestion = JobAnswer['question'];

const deviceAddressesSchema = z.array(deviceAddressSchema).max(MAX_DEVICES_PER_HOME);

export const jobProgressSchema = z
  .object({
    /** When the job will end by itself, for a countdown. */
    endsAtMs: z.int(),
    /** The job is paused until this is answered. */
    question: z.enum(jobAnswerSchema.options.map(({ shape }) => shape.question.value)),
    /** Units that have joined and are still being identified. */
    interviewCount: z.int().min(0),
    found: deviceAddressesSchema,
  })
  .partial();
export type JobProgress = z.infer<typeof jobProgressSchema>;

const networkNodeSchema = z.object({
  unitAddress: gatewayTextSchema,
  name: gatewayTextSchema,
  role: z.enum(['coordinator', 'router', 'end-device']),
  parentAddress: gatewayTextSchema.nullable(),
  linkQuality: linkQualitySchema.nullable(),
  /** False for a router that did not answer the scan. */
  responded: z.boolean(),
});
export type NetworkNode = z.infer<typeof networkNodeSchema>;

const JOB_FAILURE_REASONS = [
  'gateway-unreachable',
  'gateway-busy',
  'gateway-full',
  'gateway-error',
  'device-unreachable',
  'no-controller-found',
  'unsupported',
  'timeout',
  'interrupted',
] as const;
export type JobFailureReason = (typeof JOB_FAILURE_REASONS)[number];

export const jobResultSchema = z.discriminatedUnion('status', [
  z.object({
    status: z.literal('succeeded'),
    /** Devices that the job paired or found, including those that were paired before. */
    found: deviceAddressesSchema.optional(),
    network: z.array(networkNodeSchema).max(MAX_DEVICES_PER_HOME).optional(),
    /** Some devices did not answer, or hold another key. */
    partial: z.boolean().optional(),
  }),
  z.object({ status: z.literal('failed'), reason: z.enum(JOB_FAILURE_REASONS) }),
  z.object({ status: z.literal('cancelled') }),
]);
export type JobResult = z.infer<typeof jobResultSchema>;

export const gatewaySchema = z.object({
  /** The gateway's name in the hub's settings. */
  id: gatewayTextSchema.min(1),
  /** The product, as its owner knows it: "Velux KLF 200". */
  label: gatewayTextSchema,
  online: z.boolean(),
  protocols: z.array(protocolSchema).max(4),
  /** The app offers only these. */
  jobTypes: z.array(jobTypeSchema).max(20),
});
export type Gateway = z.infer<typeof gatewaySchema>;
