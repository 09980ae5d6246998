import initSqlJs from 'sql.js';
import type { SqlDatabase } from '../../apps/mobile/src/platform/sql-cache-store.ts';

/** Real SQLite in memory, behind the interface that a phone's database has. */
export async function openSqliteDatabase(
  file?: Uint8Array,
): Promise<SqlDatabase & { exportFile(): Uint8Array }> {
  const { Database } = await initSqlJs();
  const database = new Database(file);
  return {
    exportFile: () => database.export(),
    async execute(sql, params) {
      const statement = database.prepare(sql, params);
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      statement.free();
      return { rows };
    },
  };
}
