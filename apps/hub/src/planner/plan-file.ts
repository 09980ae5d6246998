import {
  clearObservations,
  controllerStateSchema,
  INITIAL_CONTROLLER_STATE,
} from '@home-energy/core/rules/planner/controller-state';
import { hubPlanSchema } from '@home-energy/core/rules/planner/hub-plan';
import { switchingSchema } from '@home-energy/core/rules/planner/load-status';
import type { Logger } from 'pino';
import * as z from 'zod';
import { readStateFile, writeStateFile } from '../storage/state-file.ts';

const planFileSchema = z.object({
  /** Of `plan` and `switchings`. Null before the first welcome. */
  epoch: z.int().nullable(),
  plan: hubPlanSchema.nullable(),
  controller: controllerStateSchema,
  /** Those that the server has not confirmed, oldest first. */
  switchings: z.array(switchingSchema),
});
export type PlanFile = z.infer<typeof planFileSchema>;

export function createEmptyPlanFile(): PlanFile {
  return { epoch: null, plan: null, controller: INITIAL_CONTROLLER_STATE, switchings: [] };
}

export function readPlanFile(path: string, log: Logger): PlanFile {
  const content = readStateFile(path, planFileSchema, log) ?? createEmptyPlanFile();
  return { ...content, controller: clearObservations(content.controller) };
}

/** Never throws: if the disk refuses the write, the plan still runs from memory. */
export function writePlanFile(path: string, content: PlanFile, log: Logger): void {
  try {
    writeStateFile(path, content);
  } catch (error) {
    log.error({ err: error }, 'Could not write the plan');
  }
}
