import { userInfo } from 'node:os';
import { databaseEnvironmentSchema, readEnvironment } from '@home-energy/server/environment';
import pg from 'pg';

const MIN_MAJOR_VERSION = 15;
const AUTHENTICATION_ERROR_CLASS = '28';
const UNKNOWN_DATABASE_CODE = '3D000';

const CREATE_ROLE_FIX = `Create a role, as the PostgreSQL superuser (on Debian, after "sudo -u postgres"):

  psql -U postgres -c "CREATE ROLE home_energy LOGIN CREATEDB PASSWORD 'choose-one'"

Then put this line in a file named .env, beside package.json:

  DATABASE_URL=postgres://home_energy:choose-one@127.0.0.1:5432/postgres`;

const START_SERVER_FIX = `Start it, or set DATABASE_URL (in .env) to a server that is running.

  Debian, Ubuntu: sudo systemctl start postgresql
  macOS:          brew services start postgresql@17
  Windows:        start the "postgresql" service in services.msc`;

/** The server on which development and tests create their own databases. */
function getServerUrl(): string {
  const { DATABASE_URL } = readEnvironment(databaseEnvironmentSchema.partial());
  const username = encodeURIComponent(process.env.PGUSER ?? userInfo().username);
  return DATABASE_URL ?? `postgres://${username}@127.0.0.1:5432/postgres`;
}

export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(getServerUrl());
  url.pathname = databaseName;
  return url.href;
}

function describeConnectionError(error: Error, { host, port }: pg.Client): string {
  const server = `PostgreSQL at ${host}:${port}`;
  const code = error instanceof pg.DatabaseError ? error.code : undefined;
  if (code === UNKNOWN_DATABASE_CODE) {
    return `${server} says: ${error.message}. End DATABASE_URL with /postgres instead.`;
  }
  // pg itself raises the SASL error, when the server wants a password and none is set.
  if (code?.startsWith(AUTHENTICATION_ERROR_CLASS) || error.message.startsWith('SASL')) {
    return `${server} wants a role and its password.\n\n${CREATE_ROLE_FIX}`;
  }
  return code
    ? `${server} says: ${error.message}`
    : `${server} does not answer. ${START_SERVER_FIX}`;
}

async function checkServer(client: pg.Client) {
  const { rows } = await client.query<{ majorVersion: number; canCreateDatabase: boolean }>(`
    SELECT current_setting('server_version_num')::integer / 10000 AS "majorVersion",
      rolsuper OR rolcreatedb AS "canCreateDatabase"
    FROM pg_roles WHERE rolname = current_user`);
  for (const { majorVersion, canCreateDatabase } of rows) {
    if (majorVersion < MIN_MAJOR_VERSION) {
      throw new Error(
        `PostgreSQL ${majorVersion} is too old. Set DATABASE_URL (in .env) to a server of version ${MIN_MAJOR_VERSION} or later.`,
      );
    }
    if (!canCreateDatabase) {
      throw new Error(
        `Role "${client.user}" cannot create databases. As the PostgreSQL superuser, run:\n\n  psql -U postgres -c "ALTER ROLE ${client.user} CREATEDB"`,
      );
    }
  }
}

/** Rejects with the exact fix if PostgreSQL is not usable. */
export async function runOnServer<Result>(work: (client: pg.Client) => Promise<Result>) {
  const client = new pg.Client({ connectionString: getServerUrl() });
  await client.connect().catch((error: Error) => {
    void client.end();
    throw new Error(describeConnectionError(error, client));
  });
  try {
    await checkServer(client);
    return await work(client);
  } finally {
    await client.end();
  }
}

/** Creates the database unless it exists, and returns its URL. */
export function ensureDatabase(name: string, templateName = 'template0'): Promise<string> {
  return runOnServer(async (client) => {
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [name]);
    if (rowCount === 0) {
      const [database, template] = [name, templateName].map(pg.escapeIdentifier);
      await client.query(`CREATE DATABASE ${database} TEMPLATE ${template} ENCODING 'UTF8'`);
    }
    return getDatabaseUrl(name);
  });
}

export async function dropDatabase(name: string): Promise<void> {
  const statement = `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)} WITH (FORCE)`;
  await runOnServer((client) => client.query(statement));
}
