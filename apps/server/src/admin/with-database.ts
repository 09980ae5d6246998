import { pino } from 'pino';
import { createDatabase, type Database } from '../db/database.ts';
import { migrateDatabase } from '../db/migrate.ts';
import { databaseEnvironmentSchema, readEnvironment } from '../environment.ts';

/** Runs an operator's command on the migrated database at `DATABASE_URL`. */
export async function runWithDatabase(work: (db: Database) => Promise<void>): Promise<void> {
  const { DATABASE_URL } = readEnvironment(databaseEnvironmentSchema);
  const db = createDatabase({ databaseUrl: DATABASE_URL, maxConnections: 1 }, pino(process.stderr));
  try {
    await migrateDatabase(db);
    await work(db);
  } finally {
    await db.destroy();
  }
}
