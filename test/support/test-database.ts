import { hash, randomBytes } from 'node:crypto';
import { createDatabase } from '@home-energy/server/db/database';
import { migrateDatabase } from '@home-energy/server/db/migrate';
import { MIGRATIONS } from '@home-energy/server/db/migrations/index';
import { pino } from 'pino';
import { dropDatabase, ensureDatabase, getDatabaseUrl, runOnServer } from '../../dev/postgres.ts';

// Only the role that owns a database may copy it, so each role has its own template.
const templateKey = JSON.stringify([new URL(getDatabaseUrl('')).username, MIGRATIONS]);
const TEMPLATE_NAME = `home_energy_template_${hash('sha256', templateKey).slice(0, 12)}`;

let templateCreation: Promise<void> | undefined;

function createDatabaseName() {
  return `home_energy_test_${randomBytes(6).toString('hex')}`;
}

/** Migrates once for each version of the migrations, however many workers ask at once. */
function ensureTemplate() {
  return runOnServer(async (client) => {
    await client.query('SELECT pg_advisory_lock(hashtext($1))', [TEMPLATE_NAME]);
    const existing = await client.query('SELECT FROM pg_database WHERE datname = $1', [
      TEMPLATE_NAME,
    ]);
    if (existing.rowCount) return;

    const draftName = createDatabaseName();
    const databaseUrl = await ensureDatabase(draftName);
    const db = createDatabase({ databaseUrl, maxConnections: 1 }, pino());
    await migrateDatabase(db).finally(() => db.destroy());
    await client.query(`ALTER DATABASE ${draftName} RENAME TO ${TEMPLATE_NAME}`);
  });
}

/** An empty, migrated database. */
export async function createTestDatabase() {
  await (templateCreation ??= ensureTemplate());
  const name = createDatabaseName();
  const url = await ensureDatabase(name, TEMPLATE_NAME);
  // No test crashes PostgreSQL itself, so no commit needs to wait for the disk.
  await runOnServer((client) =>
    client.query(`ALTER DATABASE ${name} SET synchronous_commit = off`),
  );
  return { url, drop: () => dropDatabase(name) };
}
