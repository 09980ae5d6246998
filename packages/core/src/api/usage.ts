import * as z from 'zod';
import { deviceKindSchema } from '../model/device.ts';
import { idSchema, localTimeSchema, weekdaySchema } from '../model/fields.ts';
import { defineEndpoint } from './endpoint.ts';

/** The rules that use a device or a scenario, and whether deleting it would disable each. */
const usageSchema = z.object({
  scenarios: z.array(z.object({ id: idSchema, name: z.string() })),
  automations: z.array(z.object({ id: idSchema, name: z.string(), willBeDisabled: z.boolean() })),
  routines: z.array(
    z.object({
      id: idSchema,
      time: localTimeSchema,
      days: z.array(weekdaySchema),
      willBeDisabled: z.boolean(),
    }),
  ),
  /** The device is a flexible load. */
  isScheduled: z.boolean().optional(),
});
export type Usage = z.infer<typeof usageSchema>;

export const getDeviceUsage = defineEndpoint({
  method: 'GET',
  path: '/homes/:homeId/devices/:deviceId/usage',
  summary: 'List what uses a device, to show before deleting it',
  access: 'devices.manage',
  response: usageSchema,
  topics: ['scenarios', 'automations', 'calendar'],
});

export const getScenarioUsage = defineEndpoint({
  method: 'GET',
  path: '/homes/:homeId/scenarios/:scenarioId/usage',
  summary: 'List what runs a scenario, to show before deleting it',
  access: 'rules.edit',
  response: usageSchema,
  topics: ['automations', 'calendar'],
});

export const listDeletedDevices = defineEndpoint({
  method: 'GET',
  path: '/homes/:homeId/deleted-devices',
  summary: 'Name the deleted devices, which rules and the activity log may still refer to',
  access: 'home.view',
  response: z.array(z.object({ id: idSchema, name: z.string(), kind: deviceKindSchema })),
  topics: ['devices'],
});
