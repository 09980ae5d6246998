import * as z from 'zod';
import { MINUTE_MS } from '../../durations.ts';
import { instantMsSchema, type Task } from './hub-plan.ts';

/** Less than this is within the error of sampling. */
const MIN_SHORTFALL_MS = 10 * MINUTE_MS;

/** The run time counted for the task that ends at `deadlineMs`. */
export const progressSchema = z.object({ deadlineMs: instantMsSchema, runMs: z.int().min(0) });
type Progress = z.infer<typeof progressSchema>;

/** The run time that the task that ends at `deadlineMs` lacks. */
export const shortfallSchema = z.object({
  deadlineMs: instantMsSchema,
  missingRunMs: z.int().positive(),
});
type Shortfall = z.infer<typeof shortfallSchema>;

export function getCountedRunMs(progress: Progress | null, deadlineMs: number): number {
  return progress?.deadlineMs === deadlineMs ? progress.runMs : 0;
}

/** What `task` would lack if its deadline came after `runMs`, to the minute. */
export function findShortfall(task: Task, runMs: number): Shortfall | null {
  const missingRunMs = Math.round((task.requiredRunMs - runMs) / MINUTE_MS) * MINUTE_MS;
  return missingRunMs < MIN_SHORTFALL_MS ? null : { deadlineMs: task.endMs, missingRunMs };
}
