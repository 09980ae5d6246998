import type { StepReason } from '@home-energy/core/model/run';
import type { Database } from '../../db/database.ts';
import { isCommanded } from '../commands/queries.ts';
import { findDevice } from '../devices/queries.ts';
import type { OwedCommandRow } from './tables.ts';

/** A device's own refusal, such as `locked`, is never retried. */
export const RETRIED_REASONS: readonly (StepReason | null)[] = [
  'timeout',
  'expired',
  'device-unreachable',
  'gateway-busy',
  'gateway-error',
];

function selectDeviceCommands(db: Database, { homeId, deviceId }: OwedCommandRow) {
  return db
    .selectFrom('commands')
    .select(['requestId', 'status', 'reason'])
    .where((eb) => eb.and({ homeId, deviceId }))
    .where(isCommanded);
}

/** `open` is an attempt that has not been made or answered yet, and `final` an ack or a refusal. */
async function getAttemptStatus(db: Database, owed: OwedCommandRow) {
  const query = selectDeviceCommands(db, owed).where('requestId', '=', owed.requestId);
  const attempt = await query.executeTakeFirst();
  if (!attempt || attempt.status === 'sent') return 'open';
  const isUndelivered = attempt.status === 'timeout' || RETRIED_REASONS.includes(attempt.reason);
  return isUndelivered ? 'undelivered' : 'final';
}

async function isReplaced(db: Database, owed: OwedCommandRow): Promise<boolean> {
  const { owedSince, precedingRequestIds } = owed;
  const latest = await selectDeviceCommands(db, owed)
    .where('ts', '>=', owedSince)
    .where((eb) => eb('status', '=', 'acked').or('requestId', 'in', precedingRequestIds))
    .orderBy('sequence', 'desc')
    .limit(1)
    .executeTakeFirst();
  return latest !== undefined && !precedingRequestIds.includes(latest.requestId);
}

/** Resolves to undefined once the command is no longer owed. */
export async function findPendingDelivery(db: Database, owed: OwedCommandRow, nowMs: number) {
  const device = await findDevice(db, owed.homeId, owed.deviceId);
  const hasExpired = owed.expiresAt !== null && Date.parse(owed.expiresAt) <= nowMs;
  if (!device || device.keepOn || hasExpired) return undefined;
  const attemptStatus = await getAttemptStatus(db, owed);
  if (attemptStatus === 'final' || (await isReplaced(db, owed))) return undefined;
  return { device, attemptStatus };
}
