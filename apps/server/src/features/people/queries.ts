import type {
  AssignableRole,
  Invitation,
  Member,
  ReceivedInvitation,
} from '@home-energy/core/api/people';
import type { HomeAccess } from '@home-energy/core/rules/permissions';
import { toTimestamp } from '@home-energy/core/rules/time';
import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import { requireMembershipCapacity } from '../homes/queries.ts';

export interface MemberKey {
  homeId: string;
  userId: string;
}

/** What an offer tells its recipient, for a query that joins `homes`. */
export const OFFERED_HOME_COLUMNS = [
  'homes.name as homeName',
  sql<string>`(
    SELECT display_name FROM memberships owner JOIN users ON users.id = owner.user_id
    WHERE owner.home_id = homes.id AND owner.role = 'owner'
  )`.as('ownerName'),
] as const;

/** Null while unconfirmed, because anyone can sign up with another person's address. */
export function selectConfirmedEmail(userId: string) {
  return sql<string>`(SELECT email FROM users WHERE id = ${userId} AND email_confirmed)`;
}

export function selectMembers(db: Database, homeId: string) {
  return db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(['users.id as userId', 'displayName', 'email', 'role', 'energyAccess'])
    .where('homeId', '=', homeId)
    .where('state', '=', 'active');
}

export function listMembers(db: Database, homeId: string): Promise<Member[]> {
  return selectMembers(db, homeId)
    .orderBy(sql`role = 'owner'`, 'desc')
    .orderBy('displayName')
    .orderBy('email')
    .execute();
}

export function findMember(db: Database, { homeId, userId }: MemberKey) {
  return selectMembers(db, homeId).where('userId', '=', userId).executeTakeFirst();
}

export function getOwner(db: Database, homeId: string) {
  return selectMembers(db, homeId)
    .select('language')
    .where('role', '=', 'owner')
    .executeTakeFirstOrThrow();
}

export async function insertMember(db: Database, member: MemberKey & HomeAccess, nowMs: number) {
  await requireMembershipCapacity(db, member.userId);
  await db
    .insertInto('memberships')
    .values({ ...member, state: 'active', createdAt: toTimestamp(nowMs) })
    .execute();
}

function selectOpenInvitations(db: Database, nowMs: number) {
  return db
    .selectFrom('memberships')
    .select(['memberships.id', 'homeId', 'invitedEmail as email', 'expiresAt'])
    .select(['role', 'energyAccess'])
    .where('state', '=', 'invited')
    .where('expiresAt', '>', toTimestamp(nowMs))
    .orderBy('expiresAt')
    .orderBy('invitedEmail')
    .$narrowType<{ email: string; expiresAt: string; role: AssignableRole }>();
}

export function listInvitations(
  db: Database,
  homeId: string,
  nowMs: number,
): Promise<Invitation[]> {
  return selectOpenInvitations(db, nowMs).where('homeId', '=', homeId).execute();
}

export function listReceivedInvitations(
  db: Database,
  userId: string,
  nowMs: number,
): Promise<(ReceivedInvitation & { homeId: string })[]> {
  return selectOpenInvitations(db, nowMs)
    .innerJoin('homes', 'homes.id', 'memberships.homeId')
    .select(OFFERED_HOME_COLUMNS)
    .where('invitedEmail', '=', selectConfirmedEmail(userId))
    .execute();
}

export function deleteInvitation(
  db: Database,
  homeId: string,
  filter: { id: string } | { invitedEmail: string } | { role: 'installer' },
) {
  return db
    .deleteFrom('memberships')
    .where((eb) => eb.and({ ...filter, homeId, state: 'invited' }))
    .returning(['id', 'invitedEmail as email'])
    .$narrowType<{ email: string }>()
    .executeTakeFirst();
}
