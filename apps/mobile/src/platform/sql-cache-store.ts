import type { CacheStore } from './services.ts';

export interface SqlDatabase {
  execute(sql: string, params?: (string | number)[]): Promise<{ rows: Record<string, unknown>[] }>;
}

const CREATE_TABLE = `
  CREATE TABLE IF NOT EXISTS responses_v1 (
    key TEXT PRIMARY KEY,
    saved_at_ms INTEGER NOT NULL,
    json TEXT NOT NULL
  )`;

const PRUNE_ENTRIES = `
  DELETE FROM responses_v1 WHERE key IN (
    SELECT key FROM responses_v1 WHERE instr(key, ?) = 1
    ORDER BY saved_at_ms DESC LIMIT -1 OFFSET ?
  )`;

export function createSqlCacheStore(database: SqlDatabase): CacheStore {
  let tableCreation: Promise<unknown> | undefined;

  async function executeSql(sql: string, params: (string | number)[]) {
    await (tableCreation ??= database.execute(CREATE_TABLE));
    return (await database.execute(sql, params)).rows;
  }

  return {
    async get(key) {
      const [row] = await executeSql('SELECT * FROM responses_v1 WHERE key = ?', [key]);
      return row && { json: String(row.json), savedAtMs: Number(row.saved_at_ms) };
    },
    async set(key, { savedAtMs, json }) {
      await executeSql('REPLACE INTO responses_v1 VALUES (?, ?, ?)', [key, savedAtMs, json]);
    },
    async prune(prefix, keepCount) {
      await executeSql(PRUNE_ENTRIES, [prefix, keepCount]);
    },
  };
}
