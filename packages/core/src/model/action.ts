import * as z from 'zod';
import { withErrorCode } from '../api/errors.ts';
import { extendCommandSchema } from './command.ts';
import { idSchema } from './fields.ts';

export const MAX_ACTIONS = 30;
const MAX_DELAY_SEC = 3600;

export const actionSchema = extendCommandSchema({
  deviceId: idSchema,
  /** The wait before this action, counted from when the previous one was sent. */
  delaySec: z.int().min(0).max(MAX_DELAY_SEC, withErrorCode('delay-too-long')).default(0),
});
export type Action = z.infer<typeof actionSchema>;

export const actionsSchema = z
  .array(actionSchema)
  .max(MAX_ACTIONS, withErrorCode('too-many-actions'));
