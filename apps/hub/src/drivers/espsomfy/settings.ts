import * as z from 'zod';
import { hostSchema, portSchema } from '../shared/schemas.ts';

export const espsomfySettingsSchema = z.strictObject({
  host: hostSchema,
  /** The web page's port: the API on port 8081 lacks the pairing calls. */
  port: portSchema.default(80),
  socketPort: portSchema.default(8080),
});
export type EspsomfySettings = z.infer<typeof espsomfySettingsSchema>;
