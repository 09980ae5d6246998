import type { Database } from './database.ts';

const commitCallbacks = new WeakMap<Database, (() => unknown)[]>();

/** Runs `work` in a transaction, joining the current one if `db` already is one. */
export async function runTransaction<Result>(
  db: Database,
  work: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  if (db.isTransaction) return work(db);

  const callbacks: (() => unknown)[] = [];
  const result = await db.transaction().execute((transaction) => {
    commitCallbacks.set(transaction, callbacks);
    return work(transaction);
  });
  for (const callback of callbacks) callback();
  return result;
}

/** Defers `callback` until the transaction commits. Outside a transaction it runs at once. */
export function runAfterCommit(db: Database, callback: () => unknown): void {
  const callbacks = commitCallbacks.get(db);
  if (callbacks) callbacks.push(callback);
  else callback();
}
