import * as z from 'zod';
import { hostSchema, portSchema } from '../shared/schemas.ts';

export const zigbee2mqttSettingsSchema = z.strictObject({
  /** Of the MQTT broker. */
  host: hostSchema,
  port: portSchema.default(1883),
  username: z.string().optional(),
  password: z.string().optional(),
  baseTopic: z
    .string()
    .overwrite((topic) => topic.replace(/\/$/, ''))
    .regex(/^[^+#]+$/, 'Expected a topic without "+" or "#"')
    .default('zigbee2mqtt'),
});
export type Zigbee2mqttSettings = z.infer<typeof zigbee2mqttSettingsSchema>;
