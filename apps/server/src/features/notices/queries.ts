import { canReadNotice, MAX_LISTED_NOTICES, type Notice } from '@home-energy/core/api/notices';
import { toTimestamp } from '@home-energy/core/rules/time';
import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { Alert } from '../../ports/alert-sender.ts';
import { selectHomesOfUser } from '../homes/queries.ts';

const NOTICE_COLUMNS = [
  'notices.id',
  'notices.homeId',
  'notices.content',
  'notices.isRead',
  'notices.createdAt',
  sql<string>`(SELECT name FROM homes WHERE id = notices.home_id)`.as('homeName'),
] as const;

export function insertNotice(
  db: Database,
  userId: string,
  { homeId, content }: Alert,
  nowMs: number,
): Promise<Notice> {
  return db
    .insertInto('notices')
    .values({ userId, homeId, content: JSON.stringify(content), createdAt: toTimestamp(nowMs) })
    .returning(NOTICE_COLUMNS)
    .executeTakeFirstOrThrow();
}

export async function listNotices(db: Database, userId: string): Promise<Notice[]> {
  const notices = await db
    .selectFrom('notices')
    .select(NOTICE_COLUMNS)
    .where('userId', '=', userId)
    .orderBy('sequence', 'desc')
    .limit(MAX_LISTED_NOTICES)
    .execute();
  const homes = await selectHomesOfUser(db, userId).execute();
  const homesById = new Map(homes.map((home) => [home.id, home]));
  return notices.filter(({ content, homeId }) => canReadNotice(content, homesById.get(homeId)));
}

export async function markNoticesRead(db: Database, userId: string, noticeIds: string[]) {
  await db
    .updateTable('notices')
    .set('isRead', true)
    .where('userId', '=', userId)
    .where('id', 'in', noticeIds)
    .execute();
}
