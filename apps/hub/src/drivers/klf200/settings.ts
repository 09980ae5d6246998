import * as z from 'zod';
import { hostSchema, portSchema } from '../shared/schemas.ts';

/** The field holds the password and at least one zero byte. */
export const PASSWORD_FIELD_BYTES = 32;

const FACTORY_CERTIFICATE_SHA256 =
  '0C1EE87B02A6375C8F3B7A96D3E90C4636474069CD558EC2E934E9DFF43F7CB7';

export function normalizeFingerprint(fingerprint: string): string {
  return fingerprint.replaceAll(':', '').toUpperCase();
}

export const klf200SettingsSchema = z.strictObject({
  host: hostSchema,
  port: portSchema.default(51200),
  password: z
    .string()
    .min(1)
    .refine(
      (password) => Buffer.byteLength(password) < PASSWORD_FIELD_BYTES,
      `Expected fewer than ${PASSWORD_FIELD_BYTES} bytes`,
    ),
  certificateSha256: z
    .string()
    .overwrite(normalizeFingerprint)
    .regex(/^[0-9A-F]{64}$/, 'Expected 64 hexadecimal digits')
    .default(FACTORY_CERTIFICATE_SHA256),
});
export type Klf200Settings = z.infer<typeof klf200SettingsSchema>;
