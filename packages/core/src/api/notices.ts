import * as z from 'zod';
import { idSchema, timestampSchema } from '../model/fields.ts';
import { runSourceSchema } from '../model/run.ts';
import type { Permission } from '../rules/permissions.ts';
import { defineEndpoint } from './endpoint.ts';

export const MAX_LISTED_NOTICES = 200;

const deviceShape = { deviceId: idSchema, deviceName: z.string() };
const runShape = { runId: idSchema, source: runSourceSchema };

/** Facts rather than sentences, so that each reader gets them in their own language. */
export const noticeContentSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('hub-offline'), since: timestampSchema }),
  z.object({ type: z.literal('hub-online') }),
  z.object({ type: z.literal('keep-on-off'), ...deviceShape }),
  z.object({ type: z.literal('keep-on-restored'), ...deviceShape }),
  z.object({ type: z.literal('device-silent'), ...deviceShape }),
  z.object({ type: z.literal('run-failed'), ...runShape, result: z.enum(['partial', 'failed']) }),
  z.object({ type: z.literal('run-recovered'), ...runShape }),
  z.object({ type: z.literal('automation-loop'), automationNames: z.array(z.string()) }),
  z.object({
    type: z.literal('automation-paused'),
    automationId: idSchema,
    automationName: z.string(),
  }),
]);
export type NoticeContent = z.infer<typeof noticeContentSchema>;

/** Who in a home receives each type. Losing the permission also hides earlier notices. */
export const NOTICE_PERMISSIONS: Record<NoticeContent['type'], Permission> = {
  'hub-offline': 'activity.view-automatic',
  'hub-online': 'activity.view-automatic',
  'keep-on-off': 'activity.view-automatic',
  'keep-on-restored': 'activity.view-automatic',
  'device-silent': 'activity.view-automatic',
  'run-failed': 'activity.view-automatic',
  'run-recovered': 'activity.view-automatic',
  'automation-loop': 'rules.edit',
  'automation-paused': 'rules.edit',
};

export const noticeSchema = z.object({
  id: idSchema,
  homeId: idSchema,
  homeName: z.string(),
  content: noticeContentSchema,
  isRead: z.boolean(),
  createdAt: timestampSchema,
});
export type Notice = z.infer<typeof noticeSchema>;

export const listNotices = defineEndpoint({
  method: 'GET',
  path: '/notices',
  summary: 'List the latest notices from all homes, newest first',
  access: 'signed-in',
  response: z.array(noticeSchema),
  topics: ['notices'],
});

export const markNoticesRead = defineEndpoint({
  method: 'POST',
  path: '/notices/read',
  summary: 'Mark notices as read',
  access: 'signed-in',
  body: z.object({ noticeIds: z.array(idSchema).min(1).max(MAX_LISTED_NOTICES) }),
  topics: ['notices'],
});
