import type { User } from '@home-energy/core/api/accounts';
import type { Insertable, Updateable } from 'kysely';
import { translateConstraints } from '../../db/constraints.ts';
import type { Database } from '../../db/database.ts';
import type { AccountTables, UserRow } from './tables.ts';

const reportTakenEmail = translateConstraints({
  users_email_unique: { path: 'email', code: 'email-taken' },
});

export function toUser({ passwordHash, ...profile }: UserRow): User {
  return { ...profile, hasPassword: passwordHash !== null };
}

export function getUser(db: Database, userId: string): Promise<UserRow> {
  return db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirstOrThrow();
}

export function findUserByEmail(db: Database, email: string): Promise<UserRow | undefined> {
  return db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
}

export function insertUser(db: Database, user: Insertable<AccountTables['users']>) {
  return db
    .insertInto('users')
    .values(user)
    .returningAll()
    .executeTakeFirstOrThrow()
    .catch(reportTakenEmail);
}

export function updateUser(
  db: Database,
  userId: string,
  changes: Updateable<AccountTables['users']>,
): Promise<UserRow> {
  if (Object.keys(changes).length === 0) return getUser(db, userId);
  return db
    .updateTable('users')
    .set(changes)
    .where('id', '=', userId)
    .returningAll()
    .executeTakeFirstOrThrow()
    .catch(reportTakenEmail);
}

/** Stops the address from being corrected while a proof of it is being applied. */
export function lockUserByEmail(transaction: Database, email: string) {
  return transaction
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email)
    .forNoKeyUpdate()
    .executeTakeFirst();
}
