import * as z from 'zod';

/** `lan` is equipment on the home's network, such as a Shelly meter. */
export const PROTOCOLS = ['zigbee', 'io', 'rts', 'lan'] as const;
export const protocolSchema = z.enum(PROTOCOLS);
export type Protocol = z.infer<typeof protocolSchema>;

const DEVICE_KINDS = ['switch', 'dimmer', 'cover', 'thermostat', 'meter', 'sensor'] as const;
export const deviceKindSchema = z.enum(DEVICE_KINDS);
export type DeviceKind = z.infer<typeof deviceKindSchema>;

export const COVER_TYPES = ['shutter', 'blind', 'awning', 'window'] as const;
export const coverTypeSchema = z.enum(COVER_TYPES);
export type CoverType = z.infer<typeof coverTypeSchema>;

/** `load` measures everything that the home uses, and `appliance` a part of it. */
export const METER_ROLES = ['grid', 'solar', 'load', 'appliance'] as const;
export const meterRoleSchema = z.enum(METER_ROLES);
export type MeterRole = z.infer<typeof meterRoleSchema>;

export const percentSchema = z.int().min(0).max(100);
export const linkQualitySchema = z.int().min(0).max(255);

/** Text from a gateway, without the control characters that PostgreSQL cannot store. */
export const gatewayTextSchema = z
  .string()
  .max(200)
  .regex(/^[^\p{Cc}\p{Cs}]*$/u);

/** Identifies a device within a home. Each channel of a multi-channel unit has its own address. */
export const deviceAddressSchema = z.object({
  protocol: protocolSchema,
  address: gatewayTextSchema.min(1),
});
export type DeviceAddress = z.infer<typeof deviceAddressSchema>;

export function toAddressKey({ protocol, address }: DeviceAddress): string {
  return `${protocol}:${address}`;
}

/**
 * A missing field is unknown, or does not apply to the kind. Watts are never part of the state,
 * because everyone in a home sees it and only some may see energy.
 */
export const deviceStateSchema = z
  .object({
    on: z.boolean(),
    level: percentSchema,
    /** 0 is closed, 100 is open and null is unknown. */
    position: percentSchema.nullable(),
    /** Present only while a cover travels. */
    motion: z.enum(['opening', 'closing']),
    /** The state is assumed from what was sent, because the radio is one-way. */
    estimated: z.boolean(),
    setpoint: z.number(),
    /** A setpoint that was handed over for a sleeping device, which has not confirmed it yet. */
    pendingSetpoint: z.number(),
    tempC: z.number(),
    humidityPct: z.number(),
    /** Of a door or window contact. */
    open: z.boolean(),
    occupied: z.boolean(),
    /** Of a smoke, gas or water leak detector. */
    alarm: z.boolean(),
    batteryPct: percentSchema,
  })
  .partial();
export type DeviceState = z.infer<typeof deviceStateSchema>;

export const travelTimesSchema = z.object({
  openSeconds: z.number().min(1).max(180),
  closeSeconds: z.number().min(1).max(180),
});
export type TravelTimes = z.infer<typeof travelTimesSchema>;

/** What the gateway knows about a device beyond its kind. */
export const deviceTraitsSchema = z
  .object({
    model: gatewayTextSchema,
    /** Shared by the channels of one physical unit. Unpairing one unpairs them all. */
    unitAddress: gatewayTextSchema,
    /** Reports power or energy. */
    metering: z.boolean(),
    /** The obvious role of a plug or a utility meter. */
    defaultMeterRole: meterRoleSchema,
    /** The most that the device can switch or measure. */
    maxPowerW: z.number().positive(),
    defaultCoverType: coverTypeSchema,
    /** The cover accepts `set-position`. */
    positionable: z.boolean(),
    /** Of an RTS cover, whose position is timed. */
    travelTimes: travelTimesSchema,
    /** Present when the device's own range or step is narrower than the product's. */
    setpointRange: z.object({ minC: z.number(), maxC: z.number(), stepC: z.number().positive() }),
    /** A door or window contact. */
    contact: z.boolean(),
  })
  .partial();
export type DeviceTraits = z.infer<typeof deviceTraitsSchema>;
