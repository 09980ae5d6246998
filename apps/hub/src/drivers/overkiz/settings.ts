import * as z from 'zod';
import { createPathSchema, hostSchema, portSchema } from '../shared/schemas.ts';

export function createSettingsSchema(settingsDirectory: string) {
  return z
    .strictObject({
      pin: z
        .string()
        .overwrite((pin) => pin.replace(/^(\d{4}) ?(\d{4}) ?(\d{4})$/, '$1-$2-$3'))
        .regex(/^\d{4}-\d{4}-\d{4}$/, 'Expected the PIN on the box, like 1234-5678-9012'),
      host: hostSchema.optional(),
      port: portSchema.default(8443),
      token: z
        .string()
        .trim()
        .regex(/^[!-~]+$/, 'Expected the token alone, without spaces'),
      authorityFile: createPathSchema(settingsDirectory),
    })
    .transform((settings) => ({
      ...settings,
      host: settings.host ?? `gateway-${settings.pin}.local`,
    }));
}
export type OverkizSettings = z.infer<ReturnType<typeof createSettingsSchema>>;
