import * as z from 'zod';
import {
  coverTypeSchema,
  deviceKindSchema,
  deviceStateSchema,
  deviceTraitsSchema,
  linkQualitySchema,
  METER_ROLES,
  percentSchema,
  protocolSchema,
} from '../model/device.ts';
import { idSchema, timestampSchema } from '../model/fields.ts';
import { nameSchema } from '../model/names.ts';
import { defineEndpoint } from './endpoint.ts';

/** The part of a device that the hub reports. `reversed` is already applied to `state`. */
export const deviceStatusSchema = z.object({
  id: idSchema,
  state: deviceStateSchema,
  reachable: z.boolean(),
  lastSeen: timestampSchema.nullable(),
  linkQuality: linkQualitySchema.nullable(),
  /** Rises with each report, so that a slow reply never replaces a newer live message. */
  statusVersion: z.int(),
});
export type DeviceStatus = z.infer<typeof deviceStatusSchema>;

/** The part of a device that people edit. */
export const deviceSettingsSchema = z.object({
  name: nameSchema,
  roomId: idSchema.nullable(),
  /** Null until someone chooses. Both that and `none` count nowhere. */
  meterRole: z.enum([...METER_ROLES, 'none']).nullable(),
  /** Nothing automatic turns this switch off, and its going off raises an alert. */
  keepOn: z.boolean(),
  coverType: coverTypeSchema.nullable(),
  /** The motor runs backwards, so the server mirrors its commands and positions. */
  reversed: z.boolean(),
  favouritePosition: percentSchema.nullable(),
  /** Nothing automatic closes this cover while that contact is open or unknown. */
  doorContactId: idSchema.nullable(),
});
export type DeviceSettings = z.infer<typeof deviceSettingsSchema>;

export const deviceSchema = z.object({
  ...deviceStatusSchema.shape,
  ...deviceSettingsSchema.shape,
  homeId: idSchema,
  protocol: protocolSchema,
  address: z.string(),
  gatewayId: z.string(),
  kind: deviceKindSchema,
  /** `maxPowerW` needs energy access. */
  traits: deviceTraitsSchema,
  /** Starred for the dashboard. Unrelated to the RTS Favourite command. */
  favourite: z.boolean(),
});
export type Device = z.infer<typeof deviceSchema>;

export const listDevices = defineEndpoint({
  method: 'GET',
  path: '/homes/:homeId/devices',
  summary: 'List the devices with their last known state',
  access: 'home.view',
  response: z.array(deviceSchema),
  topics: ['devices'],
});

export const updateDevice = defineEndpoint({
  method: 'PATCH',
  path: '/homes/:homeId/devices/:deviceId',
  summary: 'Change the settings of a device',
  access: 'devices.manage',
  body: deviceSettingsSchema.partial(),
  response: deviceSchema,
  topics: ['devices'],
});

export const starDevice = defineEndpoint({
  method: 'PUT',
  path: '/homes/:homeId/devices/:deviceId/favourite',
  summary: 'Show a device on the dashboard, or stop showing it',
  access: 'favourites.edit',
  body: z.object({ favourite: z.boolean() }),
  topics: ['devices'],
});

export const deleteDevice = defineEndpoint({
  method: 'DELETE',
  path: '/homes/:homeId/devices/:deviceId',
  summary: 'Delete a device. Its history stays, and pairing it again brings it back',
  access: 'devices.manage',
  topics: ['devices'],
});
