import * as z from 'zod';
import { idSchema, timestampSchema } from '../model/fields.ts';
import { runSchema } from '../model/run.ts';
import { canViewRun } from '../rules/automations/visibility.ts';
import { hasPermission, type HomeAccess, type Permission } from '../rules/permissions.ts';
import { commandOutcomeSchema } from './commands.ts';
import { deviceStatusSchema } from './devices.ts';
import { noticeSchema } from './notices.ts';
import { TOPIC_PERMISSIONS, TOPICS } from './topics.ts';

export const LIVE_SOCKET_PATH = '/api/live';

export const LIVE_CLOSE_CODES = {
  invalidMessage: 4000,
  /** Too many messages on this socket, or too many sockets. */
  rateLimited: 4004,
  /** The token is invalid or its session has ended. Refresh it before reconnecting. */
  unauthenticated: 4401,
} as const;

export const liveRequestSchema = z.discriminatedUnion('type', [
  /** The first message, and again to switch homes. A browser's websocket cannot send headers. */
  z.object({
    type: z.literal('subscribe'),
    accessToken: z.string().max(1000),
    homeId: idSchema.nullable(),
  }),
  z.object({ type: z.literal('ping') }),
]);
export type LiveRequest = z.infer<typeof liveRequestSchema>;

/** A null figure is unknown. */
const livePowerSchema = z.object({
  measuredAt: timestampSchema,
  loadW: z.number().nullable(),
  /** The home has no meter of its own, so `loadW` is the sum of its appliances. */
  isDeviceSum: z.boolean(),
  productionW: z.number().nullable(),
  /** Negative on export. */
  gridW: z.number().nullable(),
  powerWByDeviceId: z.record(z.string(), z.number()),
});
export type LivePower = z.infer<typeof livePowerSchema>;

const changedMessageSchema = z.object({
  type: z.literal('changed'),
  topics: z.array(z.enum(TOPICS)),
});

/** Messages for the subscribers of a home. */
const homeMessageSchema = z.discriminatedUnion('type', [
  /** With `revealsPower`, the time of the change is energy data. */
  changedMessageSchema.extend({ revealsPower: z.boolean().optional() }),
  z.object({ type: z.literal('device'), device: deviceStatusSchema }),
  /** `device` comes with an ack, so that the confirmed state replaces the optimistic one at once. */
  z.object({
    type: z.literal('command'),
    outcome: commandOutcomeSchema,
    device: deviceStatusSchema.optional(),
  }),
  z.object({ type: z.literal('power'), power: livePowerSchema }),
  z.object({ type: z.literal('run'), run: runSchema }),
]);
export type HomeMessage = z.infer<typeof homeMessageSchema>;

const HOME_MESSAGE_PERMISSIONS: Record<HomeMessage['type'], Permission> = {
  changed: 'home.view',
  device: 'home.view',
  command: 'home.view',
  power: 'energy.view',
  run: 'scenarios.launch',
};

/** The part of a message that a subscriber may receive, if any. */
export function filterHomeMessage(message: HomeMessage, access: HomeAccess): HomeMessage | null {
  if (!hasPermission(access, HOME_MESSAGE_PERMISSIONS[message.type])) return null;
  if (message.type === 'run' && !canViewRun(access, message.run)) return null;
  if (message.type !== 'changed') return message;
  if (message.revealsPower && !hasPermission(access, 'energy.view')) return null;
  const topics = message.topics.filter((topic) => hasPermission(access, TOPIC_PERMISSIONS[topic]));
  return topics.length > 0 ? { type: 'changed', topics } : null;
}

/** Messages for every socket of one user. */
const userMessageSchema = z.discriminatedUnion('type', [
  changedMessageSchema,
  z.object({ type: z.literal('alert'), notice: noticeSchema }),
]);
export type UserMessage = z.infer<typeof userMessageSchema>;

const connectionMessageSchema = z.discriminatedUnion('type', [
  /**
   * Messages may have been missed before this one, so the app reads everything again. It also
   * follows any change of access, with a null `homeId` if the home is no longer the caller's.
   */
  z.object({
    type: z.literal('subscribed'),
    homeId: idSchema.nullable(),
    serverTimeMs: z.int(),
  }),
  z.object({ type: z.literal('pong'), serverTimeMs: z.int() }),
]);

export const liveMessageSchema = z.union([
  homeMessageSchema,
  userMessageSchema,
  connectionMessageSchema,
]);
export type LiveMessage = z.infer<typeof liveMessageSchema>;
