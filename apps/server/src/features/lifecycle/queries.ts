import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';

/** The members of a home, and the users who have an invitation to it or a transfer of it. */
export async function listConcernedUserIds(db: Database, homeId: string): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    SELECT user_id AS id FROM memberships WHERE home_id = ${homeId} AND state = 'active'
    UNION
    SELECT id FROM users WHERE email IN (
      SELECT invited_email FROM memberships WHERE home_id = ${homeId}
      UNION SELECT email FROM transfers WHERE home_id = ${homeId}
    )`.execute(db);
  return rows.map(({ id }) => id);
}
