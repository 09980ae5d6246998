import { Migrator, sql, type Migration } from 'kysely';
import { StartupError } from '../runtime/startup-error.ts';
import type { Database } from './database.ts';
import { MIGRATIONS } from './migrations/index.ts';

/** Applies the missing migrations in one transaction, under Kysely's advisory lock. */
export async function migrateDatabase(db: Database): Promise<void> {
  const migrations: Record<string, Migration> = {};
  for (const [name, statements] of Object.entries(MIGRATIONS)) {
    migrations[name] = {
      async up(transaction) {
        await sql.raw(statements).execute(transaction);
      },
    };
  }

  const provider = { getMigrations: () => Promise.resolve(migrations) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw StartupError.fromCause('Database migration failed', error);
}
