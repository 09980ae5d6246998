import * as z from 'zod';
import {
  coverTypeSchema,
  gatewayTextSchema,
  percentSchema,
  travelTimesSchema,
  type DeviceAddress,
} from '../model/device.ts';
import { idSchema, timestampSchema } from '../model/fields.ts';
import { jobAnswerSchema, jobProgressSchema, jobResultSchema } from '../model/gateway.ts';
import { defineEndpoint } from './endpoint.ts';

const gatewayTarget = z.object({ gatewayId: gatewayTextSchema });
const deviceTarget = z.object({ deviceId: idSchema });

/** A `JobRequest` as the household sees it: with a device's id, and before `reversed` applies. */
const jobDraftSchema = z.discriminatedUnion('type', [
  gatewayTarget.extend({ type: z.enum(['zigbee-pairing', 'network-map']) }),
  gatewayTarget.extend({
    type: z.enum(['discovery', 'rescan']),
    /** Also restores the devices that were deleted without being unpaired. */
    includesDeleted: z.boolean().optional(),
  }),
  gatewayTarget.extend({ type: z.literal('key-sharing'), direction: z.enum(['give', 'take']) }),
  gatewayTarget.extend({ type: z.literal('rts-pairing'), coverType: coverTypeSchema }),
  deviceTarget.extend({ type: z.literal('interview') }),
  deviceTarget.extend({ type: z.literal('remove'), force: z.boolean() }),
  deviceTarget.extend({ type: z.literal('travel-times'), travelTimes: travelTimesSchema }),
  deviceTarget.extend({ type: z.literal('store-favourite'), position: percentSchema }),
]);
export type JobDraft = z.infer<typeof jobDraftSchema>;
export type DeviceJobDraft = Extract<JobDraft, { deviceId: string }>;

const jobSchema = z.object({
  id: idSchema,
  gatewayId: z.string(),
  draft: jobDraftSchema,
  progress: jobProgressSchema,
  /** Null while the job runs. */
  result: jobResultSchema.nullable(),
  startedAt: timestampSchema,
});
export type Job = z.infer<typeof jobSchema>;

/** What was found before a job was cancelled or failed stays paired. */
export function listFoundAddresses(job: Pick<Job, 'progress' | 'result'>): DeviceAddress[] {
  const finalAddresses = job.result?.status === 'succeeded' ? job.result.found : undefined;
  return finalAddresses ?? job.progress.found ?? [];
}

const jobAccess = { access: 'devices.manage', topics: ['jobs'] } as const;

export const listJobs = defineEndpoint({
  ...jobAccess,
  method: 'GET',
  path: '/homes/:homeId/jobs',
  summary: 'List the latest job of each type on each gateway, and its last network map',
  response: z.array(jobSchema),
});

export const startJob = defineEndpoint({
  ...jobAccess,
  method: 'POST',
  path: '/homes/:homeId/jobs',
  summary: 'Start pairing or a device tool. A gateway runs one job at a time',
  body: jobDraftSchema,
  response: jobSchema,
});

export const answerJob = defineEndpoint({
  ...jobAccess,
  method: 'POST',
  path: '/homes/:homeId/jobs/:jobId/answer',
  summary: 'Answer the question that a job is asking. Any other answer is ignored',
  body: jobAnswerSchema,
});

export const cancelJob = defineEndpoint({
  ...jobAccess,
  method: 'POST',
  path: '/homes/:homeId/jobs/:jobId/cancel',
  summary: 'Cancel a job, unless it has finished',
});
