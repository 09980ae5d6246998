import { failureReasonSchema } from '@home-energy/core/model/command';
import * as z from 'zod';
import type { CommandResult } from '../drivers/driver.ts';

export const commandResultSchema: z.ZodType<CommandResult> = z.discriminatedUnion('status', [
  z.object({ status: z.literal('acked') }),
  z.object({ status: z.literal('failed'), reason: failureReasonSchema.catch('gateway-error') }),
]);
