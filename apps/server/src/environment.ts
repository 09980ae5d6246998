import { existsSync } from 'node:fs';
import * as z from 'zod';

/** Reads the environment and `.env`. If they are invalid, it exits with what to fix. */
export function readEnvironment<Schema extends z.ZodType>(schema: Schema): z.output<Schema> {
  if (existsSync('.env')) process.loadEnvFile('.env');
  const nonEmptyVariables = Object.entries(process.env).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(nonEmptyVariables));
  if (result.success) return result.data;
  console.error(`Invalid settings (see docs/settings.md):\n${z.prettifyError(result.error)}`);
  process.exit(1);
}

export const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z
    .string('Required, such as postgres://user:password@localhost/home_energy')
    .regex(/^postgres(ql)?:\/\//, { error: 'Must start with postgres://', abort: true }),
});
