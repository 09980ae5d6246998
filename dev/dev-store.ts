import type { Database } from '@home-energy/server/db/database';
import { sql } from 'kysely';

export type DevStore = Awaited<ReturnType<typeof openDevStore>>;

/**
 * What the stand-ins remember between starts. It lives in the development database, in a schema of
 * its own, so that it always matches the server's data.
 */
export async function openDevStore(db: Database) {
  await sql`CREATE SCHEMA IF NOT EXISTS dev`.execute(db);
  await sql`CREATE TABLE IF NOT EXISTS dev.store (key text PRIMARY KEY, json text NOT NULL)`.execute(
    db,
  );

  return {
    async readValue<Value>(key: string): Promise<Value | undefined> {
      const query = sql<{ json: string }>`SELECT json FROM dev.store WHERE key = ${key}`;
      const [row] = (await query.execute(db)).rows;
      return row && (JSON.parse(row.json) as Value);
    },
    async writeValue(key: string, value: unknown): Promise<void> {
      await sql`
        INSERT INTO dev.store VALUES (${key}, ${JSON.stringify(value)})
        ON CONFLICT (key) DO UPDATE SET json = excluded.json`.execute(db);
    },
  };
}
