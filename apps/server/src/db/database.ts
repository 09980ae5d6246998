import { hash } from 'node:crypto';
import { SECOND_MS } from '@home-energy/core/durations';
import { CamelCasePlugin, Kysely, PostgresDialect, type CompiledQuery } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Tables } from './tables.ts';

/** The pool or a transaction. A function that takes one works with either. */
export type Database = Kysely<Tables>;

export interface PoolSettings {
  databaseUrl: string;
  maxConnections: number;
  /** PostgreSQL run-time settings, as `-c name=value`. */
  options?: string;
}

const MIN_CONNECTIONS = 2;

const { builtins } = pg.types;
const parseTimestamp = pg.types.getTypeParser(builtins.TIMESTAMPTZ) as (text: string) => Date;

// Rows come back in the API's own types: numbers, ISO timestamps and `YYYY-MM-DD` dates.
const types = new pg.TypeOverrides();
types.setTypeParser(builtins.INT8, Number);
types.setTypeParser(builtins.NUMERIC, Number);
types.setTypeParser(builtins.DATE, String);
types.setTypeParser(builtins.TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());

const SESSION_OPTIONS = [
  // JIT compilation takes longer than any of our queries.
  '-c jit=off',
  // PostgreSQL frees the locks of a machine that has vanished after 25 s, instead of two hours.
  '-c tcp_keepalives_idle=10 -c tcp_keepalives_interval=5 -c tcp_keepalives_count=3',
];

export function buildClientConfig(databaseUrl: string, options = ''): pg.ClientConfig {
  return {
    connectionString: databaseUrl,
    options: [...SESSION_OPTIONS, options].join(' '),
    keepAlive: true,
    keepAliveInitialDelayMillis: 10 * SECOND_MS,
    types,
  };
}

export function createPool(settings: PoolSettings, log: Logger): pg.Pool {
  const pool = new pg.Pool({
    ...buildClientConfig(settings.databaseUrl, settings.options),
    max: settings.maxConnections,
    // Or the first request after 10 idle seconds would wait for a connection and a new plan.
    min: MIN_CONNECTIONS,
    connectionTimeoutMillis: 30 * SECOND_MS,
  });
  // Without both listeners, a restart of PostgreSQL is an uncaught exception.
  const logConnectionError = (err: Error) => log.warn({ err }, 'Database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

export function openDatabase(settings: PoolSettings, log: Logger) {
  const pool = createPool(settings, log);
  const camelCase = new CamelCasePlugin({ maintainNestedObjectKeys: true });
  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }), plugins: [camelCase] });

  /** For the few reads where planning costs more than running. Their SQL must not vary. */
  async function executePrepared<Row>({ sql, parameters, queryId }: CompiledQuery<Row>) {
    const statement = { name: hash('sha1', sql), text: sql, values: [...parameters] };
    const { rows } = await pool.query<Record<string, unknown>>(statement);
    return (await camelCase.transformResult({ queryId, result: { rows } })).rows as Row[];
  }

  return { db, executePrepared };
}

export function createDatabase(settings: PoolSettings, log: Logger): Database {
  return openDatabase(settings, log).db;
}
