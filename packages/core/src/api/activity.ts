import * as z from 'zod';
import { idSchema, timestampSchema } from '../model/fields.ts';
import { runSchema } from '../model/run.ts';
import { commandLogEntrySchema } from './commands.ts';
import { defineEndpoint } from './endpoint.ts';

export const ACTIVITY_RETENTION_DAYS = 90;

const entryShape = {
  id: idSchema,
  ts: timestampSchema,
  /** Who asked. Null for an automatic action or a deleted account. */
  userName: z.string().nullable(),
};

/** The commands of a run appear as its steps, not as entries of their own. */
const activityEntrySchema = z.discriminatedUnion('type', [
  z.object({ ...entryShape, type: z.literal('command'), command: commandLogEntrySchema }),
  z.object({ ...entryShape, type: z.literal('run'), run: runSchema }),
]);
export type ActivityEntry = z.infer<typeof activityEntrySchema>;

/** The epoch milliseconds and the sequence number of the last entry of a page. */
const cursorSchema = z.string().regex(/^\d{1,13}-\d{1,15}$/);

const activityQuerySchema = z.object({
  /** Only the commands to this device, and the runs with a step for it. */
  deviceId: idSchema.optional(),
  /** Only the runs of this automation or routine, or of this scenario whatever started it. */
  sourceId: idSchema.optional(),
  cursor: cursorSchema.optional(),
  limit: z.coerce.number<number>().int().min(1).max(200).default(50),
});
export type ActivityQuery = z.infer<typeof activityQuerySchema>;

const activityPageSchema = z.object({
  entries: z.array(activityEntrySchema),
  nextCursor: z.string().nullable(),
});
export type ActivityPage = z.infer<typeof activityPageSchema>;

export const listActivity = defineEndpoint({
  method: 'GET',
  path: '/homes/:homeId/activity',
  summary: 'List the commands and runs that the caller may see, newest first',
  access: 'home.view',
  query: activityQuerySchema,
  response: activityPageSchema,
  topics: ['activity'],
});
