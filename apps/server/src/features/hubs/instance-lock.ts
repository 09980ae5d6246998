import { randomInt } from 'node:crypto';
import { sql } from 'kysely';
import pg from 'pg';

/** The first key of our advisory locks. The second is the instance id. */
const INSTANCE_LOCK_CLASS = 4201;

/** The ids of the server processes that are alive. */
export const liveInstanceIds = sql<number>`(
  SELECT objid::integer FROM pg_locks
  WHERE locktype = 'advisory' AND classid = ${INSTANCE_LOCK_CLASS}
    AND database = (SELECT oid FROM pg_database WHERE datname = current_database())
)`;

/** Marks this process as alive with a lock, which PostgreSQL frees the moment that it dies. */
export function createInstanceLock(databaseUrl: string) {
  const instanceId = randomInt(1, 2 ** 31);
  let lockHolder: pg.Client | undefined;

  return {
    instanceId,
    isHeld: () => lockHolder !== undefined,

    async acquire(): Promise<void> {
      const client = new pg.Client({ connectionString: databaseUrl, keepAlive: true });
      client.on('error', () => {
        if (lockHolder === client) lockHolder = undefined;
      });
      await client.connect();
      await client.query('SELECT pg_advisory_lock($1, $2)', [INSTANCE_LOCK_CLASS, instanceId]);
      lockHolder = client;
    },

    release: () => lockHolder?.end(),
  };
}
