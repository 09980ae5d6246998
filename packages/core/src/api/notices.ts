import * as z from 'zod';
import { idSchema, localDateSchema, timestampSchema } from '../model/fields.ts';
import { runSourceSchema } from '../model/run.ts';
import { canViewRun } from '../rules/automations/visibility.ts';
import { hasPermission, type HomeAccess, type Permission } from '../rules/permissions.ts';
import { shortfallSchema } from '../rules/planner/task-progress.ts';
import { defineEndpoint } from './endpoint.ts';
import { transferKindSchema } from './ownership.ts';
import { ASSIGNABLE_ROLES } from './people.ts';

export const MAX_LISTED_NOTICES = 200;

const deviceShape = { deviceId: idSchema, deviceName: z.string() };
const runShape = { runId: idSchema, source: runSourceSchema };
const answerShape = { personId: idSchema, personName: z.string(), isAccepted: z.boolean() };

/** An offer's notice goes to one person, who need not belong to the home, and ends with the offer. */
const offerNoticeSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('invitation'),
    invitationId: idSchema,
    role: z.enum(ASSIGNABLE_ROLES),
    ownerName: z.string(),
  }),
  z.object({
    type: z.literal('transfer-request'),
    transferId: idSchema,
    kind: transferKindSchema,
    ownerName: z.string(),
  }),
]);
export type OfferNotice = z.infer<typeof offerNoticeSchema>;

/** Facts rather than sentences, so that each reader gets them in their own language. */
const noticeContentSchema = z.discriminatedUnion('type', [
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
  z.object({ type: z.literal('invitation-answered'), ...answerShape }),
  z.object({ type: z.literal('transfer-answered'), ...answerShape }),
  z.object({ type: z.literal('deadline-missed'), ...deviceShape, ...shortfallSchema.shape }),
  z.object({ type: z.literal('always-on-rise'), powerW: z.number(), previousPowerW: z.number() }),
  z.object({
    type: z.literal('over-budget'),
    monthStartDate: localDateSchema,
    forecast: z.number(),
    budget: z.number(),
    currency: z.string(),
  }),
  ...offerNoticeSchema.options,
]);
export type NoticeContent = z.infer<typeof noticeContentSchema>;
export type HomeNotice = Exclude<NoticeContent, OfferNotice>;

/** Who in a home receives each type. Losing the permission also hides earlier notices. */
const NOTICE_PERMISSIONS: Record<HomeNotice['type'], Permission> = {
  'hub-offline': 'activity.view-automatic',
  'hub-online': 'activity.view-automatic',
  'keep-on-off': 'activity.view-automatic',
  'keep-on-restored': 'activity.view-automatic',
  'device-silent': 'activity.view-automatic',
  'run-failed': 'activity.view-automatic',
  'run-recovered': 'activity.view-automatic',
  'automation-loop': 'rules.edit',
  'automation-paused': 'rules.edit',
  'invitation-answered': 'home.view',
  'transfer-answered': 'home.view',
  'deadline-missed': 'energy.view',
  'always-on-rise': 'energy.view',
  'over-budget': 'energy.view',
};

/** `access` is undefined for a reader who does not belong to the notice's home. */
export function canReadNotice(content: NoticeContent, access: HomeAccess | undefined): boolean {
  if (content.type === 'invitation' || content.type === 'transfer-request') return true;
  if (!access || !hasPermission(access, NOTICE_PERMISSIONS[content.type])) return false;
  return !('source' in content) || canViewRun(access, content);
}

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
