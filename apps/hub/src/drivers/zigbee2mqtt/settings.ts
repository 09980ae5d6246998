import * as z from 'zod';
import { createExistingPathSchema, hostSchema, portSchema } from '../shared/schemas.ts';

const DEFAULT_PORTS = { tcp: 1883, tls: 8883 };

export function createSettingsSchema(settingsDirectory: string) {
  return z
    .strictObject({
      /** Of the MQTT broker. */
      host: hostSchema,
      port: portSchema.optional(),
      tls: z.boolean().optional(),
      authorityFile: createExistingPathSchema(settingsDirectory).optional(),
      username: z.string().optional(),
      password: z.string().optional(),
      baseTopic: z
        .string()
        .overwrite((topic) => topic.replace(/\/$/, ''))
        .regex(/^[^+#]+$/, 'Expected a topic without "+" or "#"')
        .default('zigbee2mqtt'),
    })
    .transform((settings) => {
      const { tls = settings.authorityFile !== undefined } = settings;
      return { ...settings, tls, port: settings.port ?? DEFAULT_PORTS[tls ? 'tls' : 'tcp'] };
    });
}
export type Zigbee2mqttSettings = z.infer<ReturnType<typeof createSettingsSchema>>;
