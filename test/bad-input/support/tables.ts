import type { Database } from '@home-energy/server/db/database';
import type { TableMetadata } from 'kysely';

let tables: Promise<TableMetadata[]> | undefined;

/** Read once, because introspection is slow and every test database has the same schema. */
export function listTables(db: Database): Promise<TableMetadata[]> {
  return (tables ??= db.introspection.getTables());
}
