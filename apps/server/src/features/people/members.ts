import { ACTIVITY_RETENTION_DAYS } from '@home-energy/core/api/activity';
import type { MemberAccess } from '@home-energy/core/api/people';
import { DAY_MS } from '@home-energy/core/durations';
import { DEFAULT_ENERGY_ACCESS } from '@home-energy/core/rules/permissions';
import { toTimestamp } from '@home-energy/core/rules/time';
import type { Updateable } from 'kysely';
import type { Database } from '../../db/database.ts';
import { runTransaction } from '../../db/transaction.ts';
import { ApiError, requireFound } from '../../http/api-error.ts';
import { createTransactionHook } from '../../runtime/event.ts';
import { schedulePruning } from '../../runtime/pruning.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import { lockHome } from '../homes/queries.ts';
import type { HomeRow, HomeTables } from '../homes/tables.ts';
import type { Live } from '../live/live.ts';
import { createMemberMails } from './member-mails.ts';
import type { Offers } from './offers.ts';
import { runAsOwner } from './owner-transaction.ts';
import { deleteInvitation, findMember, selectMembers, type MemberKey } from './queries.ts';

async function requireNonOwner(transaction: Database, key: MemberKey) {
  const member = requireFound(await findMember(transaction, key), 'userId');
  if (member.role === 'owner') throw new ApiError('forbidden', 'Only a transfer changes the owner');
  return member;
}

/** Every change of a membership holds the home's lock. */
export function createMembers(runtime: Runtime, { live, offers }: { live: Live; offers: Offers }) {
  const { db, clock } = runtime;
  const mailMember = createMemberMails(runtime);
  const roleEndedHook = createTransactionHook<MemberKey>();
  schedulePruning(runtime, 'memberships', 'expiresAt');

  async function updateMembership(
    transaction: Database,
    key: MemberKey,
    changes: Updateable<HomeTables['memberships']>,
  ) {
    await transaction
      .updateTable('memberships')
      .set(changes)
      .where((eb) => eb.and({ ...key, state: 'active' }))
      .execute();
    live.recheckAccess(transaction, key.userId);
  }

  /** The revoked row is kept for as long as the activity log can name its user. */
  async function revokeMembership(transaction: Database, key: MemberKey) {
    await requireNonOwner(transaction, key);
    const expiresAt = toTimestamp(clock.nowMs() + ACTIVITY_RETENTION_DAYS * DAY_MS);
    await updateMembership(transaction, key, { state: 'revoked', expiresAt });
    await roleEndedHook.run(transaction, key);
  }

  async function revokeAndNotify(transaction: Database, home: HomeRow, userId: string) {
    await revokeMembership(transaction, { homeId: home.id, userId });
    await mailMember(transaction, { event: 'removed', userId, homeName: home.name });
  }

  /** Revokes the installer, or cancels the invitation of one, before another takes the role. */
  async function vacateInstallerRole(transaction: Database, home: HomeRow) {
    const query = selectMembers(transaction, home.id).where('role', '=', 'installer');
    const installer = await query.executeTakeFirst();
    if (installer) await revokeAndNotify(transaction, home, installer.userId);

    const invitation = await deleteInvitation(transaction, home.id, { role: 'installer' });
    if (invitation) await offers.announceCancellation(transaction, invitation);
  }

  function updateMember(owner: MemberKey, userId: string, changes: Partial<MemberAccess>) {
    return runAsOwner(db, owner, async (transaction, home) => {
      const key = { homeId: home.id, userId };
      const member = await requireNonOwner(transaction, key);
      const { role = member.role } = changes;
      const isNewRole = role !== member.role;
      const defaultEnergyAccess = isNewRole ? DEFAULT_ENERGY_ACCESS[role] : member.energyAccess;
      const { energyAccess = defaultEnergyAccess } = changes;

      if (isNewRole) await roleEndedHook.run(transaction, key);
      if (isNewRole && role === 'installer') await vacateInstallerRole(transaction, home);
      await updateMembership(transaction, key, { role, energyAccess });
    });
  }

  function removeMember(owner: MemberKey, userId: string) {
    return runAsOwner(db, owner, (transaction, home) => revokeAndNotify(transaction, home, userId));
  }

  function leaveHome(key: MemberKey) {
    return runTransaction(db, async (transaction) => {
      await lockHome(transaction, key.homeId);
      await revokeMembership(transaction, key);
    });
  }

  return {
    updateMember,
    removeMember,
    leaveHome,
    updateMembership,
    vacateInstallerRole,
    mailMember,
    /** Someone has left, was removed or was given another role. */
    onRoleEnded: roleEndedHook.subscribe,
  };
}

export type Members = ReturnType<typeof createMembers>;
