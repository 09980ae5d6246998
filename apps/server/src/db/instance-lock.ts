import { hash, randomInt } from 'node:crypto';
import { SECOND_MS } from '@home-energy/core/durations';
import { sql } from 'kysely';
import pg from 'pg';
import { StartupError } from '../runtime/startup-error.ts';
import { buildClientConfig, type Database } from './database.ts';

const CONNECTION_TIMEOUT_MS = 10 * SECOND_MS;

/** The first key of each advisory lock. The second is the instance id, or a hash of the bus. */
const INSTANCE_LOCK_CLASS = 4201;
const BUS_LOCK_CLASS = 4202;
/** Lets one process at a time compare its bus with the others'. */
const ADMISSION_LOCK_CLASS = 4203;

const OTHER_BUS_MESSAGE =
  'Another server process is using this database, and this one cannot exchange messages with it. ' +
  'Stop it first, or give every process the same NATS_URL and SECRET.';

function buildLockKeysQuery(lockClass: number): string {
  return `
    SELECT objid::integer AS key FROM pg_locks
    WHERE locktype = 'advisory' AND classid = ${lockClass} AND mode = 'ShareLock'
      AND database = (SELECT oid FROM pg_database WHERE datname = current_database())`;
}

export async function listLiveInstanceIds(db: Database): Promise<number[]> {
  const query = sql.raw<{ key: number }>(buildLockKeysQuery(INSTANCE_LOCK_CLASS));
  return (await query.execute(db)).rows.map(({ key }) => key);
}

/** True if the instance holds no lock. It then cannot regain it before this transaction ends. */
export function isInstanceDead(instanceIdColumn: string) {
  const instanceId = sql.ref(instanceIdColumn);
  return sql<boolean>`pg_try_advisory_xact_lock(${INSTANCE_LOCK_CLASS}, ${instanceId})`;
}

async function connectClient(client: pg.Client) {
  try {
    await client.connect();
  } catch (error) {
    const summary = `Cannot connect to PostgreSQL at ${client.host}:${client.port} (DATABASE_URL)`;
    throw StartupError.fromCause(summary, error);
  }
}

async function acquireLocks(client: pg.Client, instanceId: number, busNamespace: string) {
  const busKey = hash('sha256', busNamespace, 'buffer').readUInt32BE() >>> 1;
  await client.query(`BEGIN; SELECT pg_advisory_xact_lock(${ADMISSION_LOCK_CLASS}, 0)`);
  const { rows } = await client.query<{ key: number }>(buildLockKeysQuery(BUS_LOCK_CLASS));
  if (rows.some(({ key }) => key !== busKey)) throw new StartupError(OTHER_BUS_MESSAGE);
  // Shared, because PostgreSQL may not have noticed yet that our previous connection is gone.
  await client.query(`
    SELECT pg_advisory_lock_shared(${BUS_LOCK_CLASS}, ${busKey}),
      pg_advisory_lock_shared(${INSTANCE_LOCK_CLASS}, ${instanceId});
    COMMIT`);
}

/** Marks this process as alive with a lock, which PostgreSQL frees the moment that it dies. */
export function createInstanceLock(databaseUrl: string, busNamespace: string) {
  const instanceId = randomInt(1, 2 ** 31);
  let lockHolder: pg.Client | undefined;

  return {
    instanceId,
    isHeld: () => lockHolder !== undefined,

    /** Rejects while a process on another bus is alive. */
    async acquire(): Promise<void> {
      const client = new pg.Client({
        ...buildClientConfig(databaseUrl),
        connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      });
      client.on('error', () => {
        if (lockHolder === client) lockHolder = undefined;
      });
      try {
        await connectClient(client);
        await acquireLocks(client, instanceId, busNamespace);
        lockHolder = client;
      } catch (error) {
        await client.end();
        throw error;
      }
    },

    release: () => lockHolder?.end(),
  };
}

export type InstanceLock = ReturnType<typeof createInstanceLock>;
