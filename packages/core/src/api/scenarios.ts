import * as z from 'zod';
import { actionsSchema } from '../model/action.ts';
import { idSchema } from '../model/fields.ts';
import { nameSchema } from '../model/names.ts';
import { runSchema } from '../model/run.ts';
import { defineEndpoint } from './endpoint.ts';
import { withErrorCode } from './errors.ts';

export const MAX_SCENARIOS_PER_HOME = 200;

/** Names from the Lucide icon set. */
export const SCENARIO_ICONS = [
  'play',
  'sunrise',
  'sun',
  'sunset',
  'moon',
  'bed',
  'house',
  'door-open',
  'blinds',
  'lightbulb',
  'flame',
  'snowflake',
  'leaf',
  'droplets',
  'coffee',
  'utensils',
  'tv',
  'party-popper',
] as const;
export type ScenarioIcon = (typeof SCENARIO_ICONS)[number];

export const scenarioDraftSchema = z.object({
  name: nameSchema,
  icon: z.enum(SCENARIO_ICONS).default('play'),
  actions: actionsSchema.min(1, withErrorCode('no-actions')),
});
export type ScenarioDraft = z.infer<typeof scenarioDraftSchema>;

export const scenarioSchema = scenarioDraftSchema.extend({
  id: idSchema,
  favourite: z.boolean(),
  /** The latest run that was not skipped. `run` live messages carry its progress. */
  lastRun: runSchema.nullable(),
});
export type Scenario = z.infer<typeof scenarioSchema>;

export const listScenarios = defineEndpoint({
  method: 'GET',
  path: '/homes/:homeId/scenarios',
  summary: 'List the scenarios by name, each with its latest run',
  access: 'scenarios.launch',
  response: z.array(scenarioSchema),
  topics: ['scenarios'],
});

export const createScenario = defineEndpoint({
  method: 'POST',
  path: '/homes/:homeId/scenarios',
  summary: 'Add a scenario',
  access: 'rules.edit',
  body: scenarioDraftSchema,
  response: scenarioSchema,
  topics: ['scenarios'],
});

export const updateScenario = defineEndpoint({
  method: 'PUT',
  path: '/homes/:homeId/scenarios/:scenarioId',
  summary: 'Replace a scenario, cancelling its run in progress',
  access: 'rules.edit',
  body: scenarioDraftSchema,
  response: scenarioSchema,
  topics: ['scenarios'],
});

export const starScenario = defineEndpoint({
  method: 'PUT',
  path: '/homes/:homeId/scenarios/:scenarioId/favourite',
  summary: 'Show a scenario on the dashboard, or stop showing it',
  access: 'favourites.edit',
  body: z.object({ favourite: z.boolean() }),
  topics: ['scenarios'],
});

export const deleteScenario = defineEndpoint({
  method: 'DELETE',
  path: '/homes/:homeId/scenarios/:scenarioId',
  summary: 'Delete a scenario, disabling the automations and routines that run it',
  access: 'rules.edit',
  topics: ['scenarios', 'automations', 'calendar'],
});

export const launchScenario = defineEndpoint({
  method: 'POST',
  path: '/homes/:homeId/scenarios/:scenarioId/launch',
  summary: 'Start a run, or return the one in progress. Its steps follow on the live socket',
  access: 'scenarios.launch',
  response: runSchema,
  topics: ['scenarios'],
});

export const getRun = defineEndpoint({
  method: 'GET',
  path: '/homes/:homeId/runs/:runId',
  summary: 'Read a run with the state of each step',
  access: 'scenarios.launch',
  response: runSchema,
  topics: ['activity'],
});

export const cancelRun = defineEndpoint({
  method: 'POST',
  path: '/homes/:homeId/runs/:runId/cancel',
  summary: 'Cancel the waiting steps of a run. An "off" whose "on" went out is sent at once',
  access: 'scenarios.launch',
  response: runSchema,
  topics: ['scenarios', 'activity'],
});
