import * as z from 'zod';
import { MINUTE_MS } from '../durations.ts';
import { idSchema, timestampSchema } from '../model/fields.ts';
import { gatewaySchema } from '../model/gateway.ts';
import { nameSchema } from '../model/names.ts';
import { ROLES } from '../rules/permissions.ts';
import { isValidTimezone } from '../rules/time.ts';
import { defineEndpoint } from './endpoint.ts';
import { withErrorCode } from './errors.ts';

/** The banner and the alert wait for a longer outage than this. Controls are disabled at once. */
export const HUB_OFFLINE_GRACE_MS = 2 * MINUTE_MS;

/** Case, spaces and dashes do not matter in a serial or a claim code. */
export function normalizeHubCode(code: string): string {
  return code.replace(/[^a-z0-9]/gi, '').toUpperCase();
}

const hubCodeSchema = z.string().trim().min(1, withErrorCode('required')).max(60);

export const timezoneSchema = z
  .string()
  .max(64)
  .refine(isValidTimezone, withErrorCode('invalid-timezone'));

/** Rounded to about a kilometre, which is enough for sun times and names no house. */
function createCoordinateSchema(maxDegrees: number) {
  return z
    .number()
    .min(-maxDegrees)
    .max(maxDegrees)
    .overwrite((degrees) => Math.round(degrees * 100) / 100);
}

export const coordinatesSchema = z.object({
  latitude: createCoordinateSchema(90),
  longitude: createCoordinateSchema(180),
});
export type Coordinates = z.infer<typeof coordinatesSchema>;

const gridZoneSchema = z.string().regex(/^[A-Z0-9-]{2,20}$/);

/** A home, with the caller's access to it. */
export const homeSchema = z.object({
  id: idSchema,
  name: z.string(),
  hubSerial: z.string(),
  timezone: z.string(),
  gridZone: z.string().nullable(),
  coordinates: coordinatesSchema.nullable(),
  status: z.enum(['active', 'resetting']),
  /** Rises with each reset, so that a phone that missed one still wipes its cache. */
  resetCount: z.int(),
  createdAt: timestampSchema,
  role: z.enum(ROLES),
  energyAccess: z.boolean(),
});
export type Home = z.infer<typeof homeSchema>;

const hubStatusSchema = z.object({
  /** Null while the hub is connected. */
  offlineSince: timestampSchema.nullable(),
  gateways: z.array(gatewaySchema),
});
export type HubStatus = z.infer<typeof hubStatusSchema>;

export const hubClaimSchema = z.object({ hubSerial: hubCodeSchema, claimCode: hubCodeSchema });
export type HubClaim = z.infer<typeof hubClaimSchema>;

export const listHomes = defineEndpoint({
  method: 'GET',
  path: '/homes',
  summary: 'List the homes that the caller belongs to',
  access: 'signed-in',
  response: z.array(homeSchema),
  topics: ['homes'],
});

export const claimHome = defineEndpoint({
  method: 'POST',
  path: '/homes',
  summary: 'Claim a hub, creating a home that the caller owns',
  access: 'signed-in',
  body: hubClaimSchema.extend({
    name: nameSchema,
    timezone: timezoneSchema,
    gridZone: gridZoneSchema.nullable().default(null),
  }),
  response: homeSchema,
  topics: ['homes'],
});

export const updateHome = defineEndpoint({
  method: 'PATCH',
  path: '/homes/:homeId',
  summary: 'Change the details of a home',
  access: 'home.edit',
  body: z
    .object({
      name: nameSchema,
      timezone: timezoneSchema,
      gridZone: gridZoneSchema.nullable(),
      coordinates: coordinatesSchema,
    })
    .partial(),
  response: homeSchema,
  topics: ['homes'],
});

export const getHubStatus = defineEndpoint({
  method: 'GET',
  path: '/homes/:homeId/hub',
  summary: 'Read whether the hub is connected, and what its gateways can do',
  access: 'home.view',
  response: hubStatusSchema,
  topics: ['hub'],
});
