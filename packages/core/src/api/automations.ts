import * as z from 'zod';
import { actionsSchema } from '../model/action.ts';
import { conditionSchema, disabledReasonSchema, triggerSchema } from '../model/automation.ts';
import { idSchema, timestampSchema } from '../model/fields.ts';
import { nameSchema } from '../model/names.ts';
import { RUN_RESULTS } from '../model/run.ts';
import { nextRunSchema } from '../model/schedule.ts';
import { defineEndpoint } from './endpoint.ts';
import { withErrorCode } from './errors.ts';

export const MAX_AUTOMATIONS_PER_HOME = 500;
export const MAX_CONDITIONS = 10;

/** An automation runs either its own `actions` or the scenario `scenarioId`. */
export const automationDraftSchema = z
  .object({
    name: nameSchema,
    enabled: z.boolean().default(true),
    trigger: triggerSchema,
    conditions: z.array(conditionSchema).max(MAX_CONDITIONS).default([]),
    actions: actionsSchema.default([]),
    scenarioId: idSchema.nullable().default(null),
    /** A thermostat gets the temperature of its current mode, if it has one, not its action's. */
    followsCalendar: z.boolean().default(false),
  })
  .refine(({ actions, scenarioId }) => actions.length > 0 || scenarioId !== null, {
    path: ['actions'],
    ...withErrorCode('no-actions'),
  })
  .refine(({ actions, scenarioId }) => actions.length === 0 || scenarioId === null, {
    path: ['scenarioId'],
    ...withErrorCode('invalid-input'),
  });
export type AutomationDraft = z.infer<typeof automationDraftSchema>;

export const automationSchema = z.object({
  ...automationDraftSchema.shape,
  id: idSchema,
  /** Null while enabled, and when a person disabled it. */
  disabledReason: disabledReasonSchema.nullable(),
  lastRunAt: timestampSchema.nullable(),
  lastResult: z.enum(RUN_RESULTS).nullable(),
  /** Null unless the trigger is a time or the sun. `previewSchedule` gives it for a draft. */
  nextRun: nextRunSchema.nullable(),
});
export type Automation = z.infer<typeof automationSchema>;

const automationEdit = { access: 'rules.edit', topics: ['automations'] } as const;

export const listAutomations = defineEndpoint({
  method: 'GET',
  path: '/homes/:homeId/automations',
  summary: 'List the automations by name, each with its last result and next run',
  access: 'scenarios.launch',
  response: z.array(automationSchema),
  topics: ['automations'],
});

export const createAutomation = defineEndpoint({
  ...automationEdit,
  method: 'POST',
  path: '/homes/:homeId/automations',
  summary: 'Add an automation. One that uses the sun needs the coordinates of the home',
  body: automationDraftSchema,
  response: automationSchema,
});

export const updateAutomation = defineEndpoint({
  ...automationEdit,
  method: 'PUT',
  path: '/homes/:homeId/automations/:automationId',
  summary: 'Replace an automation, cancelling its run in progress',
  body: automationDraftSchema,
  response: automationSchema,
});

export const enableAutomation = defineEndpoint({
  ...automationEdit,
  method: 'PUT',
  path: '/homes/:homeId/automations/:automationId/enabled',
  summary: 'Enable an automation, or disable it and cancel its run in progress',
  body: z.object({ enabled: z.boolean() }),
  response: automationSchema,
});

export const deleteAutomation = defineEndpoint({
  ...automationEdit,
  method: 'DELETE',
  path: '/homes/:homeId/automations/:automationId',
  summary: 'Delete an automation, cancelling its run in progress',
});
