import * as z from 'zod';
import { idSchema } from '../model/fields.ts';
import {
  loadDefinitionSchema,
  loadFieldsSchema,
  MAX_POWER_W,
  usageProfileSchema,
} from '../model/flexible-load.ts';
import { loadStatusSchema } from '../rules/planner/load-status.ts';
import { timelineSchema } from '../rules/planner/timeline.ts';
import { defineEndpoint } from './endpoint.ts';

/** Catches a limit that was typed in kW or in amperes. */
const MIN_SUPPLY_LIMIT_W = 1000;

const reportedStatusSchema = loadStatusSchema
  .omit({ loadId: true })
  .extend({ reportedAtMs: z.int() });
export type ReportedStatus = z.infer<typeof reportedStatusSchema>;

export const flexibleLoadSchema = z.object({
  deviceId: idSchema,
  name: z.string(),
  definition: loadFieldsSchema,
  /** Its use before it was scheduled. Null if that was not measured. */
  baseline: usageProfileSchema.nullable(),
  /** Null until the hub has reported, and for a load that the hub leaves alone. */
  status: reportedStatusSchema.nullable(),
});
export type FlexibleLoad = z.infer<typeof flexibleLoadSchema>;

const schedulingSchema = z.object({
  loads: z.array(flexibleLoadSchema),
  supplyLimitW: z.number().nullable(),
  /** Following a surplus and shedding need a grid or whole-load meter. */
  hasHomeMeter: z.boolean(),
  /** The latest plan that the hub was sent. Null before the first. */
  timeline: timelineSchema.nullable(),
});
export type Scheduling = z.infer<typeof schedulingSchema>;

export const getScheduling = defineEndpoint({
  method: 'GET',
  path: '/homes/:homeId/scheduling',
  summary: 'Read the flexible loads, the supply limit and the current plan',
  access: 'energy.view',
  response: schedulingSchema,
  topics: ['planner', 'devices'],
});

export const getUsageProfile = defineEndpoint({
  method: 'GET',
  path: '/homes/:homeId/devices/:deviceId/usage-profile',
  summary: "Summarize a device's last four weeks, to fill in a flexible load",
  access: 'energy.manage',
  response: z.object({ profile: usageProfileSchema.nullable() }),
  topics: ['energy'],
});

export const saveFlexibleLoad = defineEndpoint({
  method: 'PUT',
  path: '/homes/:homeId/flexible-loads/:deviceId',
  summary: 'Make a switch a flexible load, or edit it',
  access: 'energy.manage',
  body: loadDefinitionSchema,
  topics: ['planner', 'savings'],
});

export const deleteFlexibleLoad = defineEndpoint({
  method: 'DELETE',
  path: '/homes/:homeId/flexible-loads/:deviceId',
  summary: 'Stop scheduling a switch. The hub returns it to its resting state',
  access: 'energy.manage',
  topics: ['planner', 'savings'],
});

export const runLoadNow = defineEndpoint({
  method: 'POST',
  path: '/homes/:homeId/flexible-loads/:deviceId/run-now',
  summary: 'Run a flexible load for its full run time, whatever the plan says',
  access: 'devices.control',
  topics: ['planner'],
});

export const resumeLoadPlan = defineEndpoint({
  method: 'POST',
  path: '/homes/:homeId/flexible-loads/:deviceId/resume',
  summary: 'End "Run now" or a manual override, and follow the plan again',
  access: 'devices.control',
  topics: ['planner'],
});

export const setSupplyLimit = defineEndpoint({
  method: 'PUT',
  path: '/homes/:homeId/supply-limit',
  summary: 'Set or clear the import above which the hub sheds flexible loads',
  access: 'energy.manage',
  body: z.object({ supplyLimitW: z.int().min(MIN_SUPPLY_LIMIT_W).max(MAX_POWER_W).nullable() }),
  topics: ['planner'],
});
