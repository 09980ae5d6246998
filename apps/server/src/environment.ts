import { existsSync } from 'node:fs';
import * as z from 'zod';

/** Reads the environment and `.env`. If they are invalid, it exits with what to fix. */
export function readEnvironment<Schema extends z.ZodType>(schema: Schema): z.output<Schema> {
  if (existsSync('.env')) process.loadEnvFile('.env');
  const result = schema.safeParse(process.env);
  if (result.success) return result.data;
  console.error(`Invalid settings (see docs/settings.md):\n${z.prettifyError(result.error)}`);
  process.exit(1);
}

export const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z
    .string('Required, such as postgres://user:password@localhost/home_energy')
    .regex(/^postgres(ql)?:\/\//, 'Must start with postgres://'),
});

const feedUrlSchema = z.url({ protocol: /^https?$/ }).overwrite((url) => url.replace(/\/$/, ''));
const productCodeSchema = z.string().regex(/^[A-Z0-9-]+$/);

export const serverEnvironmentSchema = databaseEnvironmentSchema.extend({
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  SECRET: z.string('Required: at least 32 random characters').min(32),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  LOG_LEVEL: z.enum(['error', 'warn', 'info', 'debug']).default('info'),
  TEMPO_FEED_URL: feedUrlSchema.default('https://www.api-couleur-tempo.fr'),
  OCTOPUS_FEED_URL: feedUrlSchema.default('https://api.octopus.energy'),
  AGILE_IMPORT_PRODUCT: productCodeSchema.default('AGILE-24-10-01'),
  AGILE_EXPORT_PRODUCT: productCodeSchema.default('AGILE-OUTGOING-19-05-13'),
  NEWS_FEED_URLS: z
    .string()
    .default('')
    .transform((urls) => urls.split(/,?\s+|,(?=https?:)/).filter(Boolean))
    .pipe(z.array(z.url({ protocol: /^https?$/ }))),
});
