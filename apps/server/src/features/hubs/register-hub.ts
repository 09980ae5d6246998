import { normalizeHubCode } from '@home-energy/core/api/homes';
import { toTimestamp } from '@home-energy/core/rules/time';
import type { Database } from '../../db/database.ts';
import { createRandomCode, createRandomToken, hashSecret } from '../../runtime/secrets.ts';

/** Without 0, O, 1, I and L, which look alike on a label. */
const LABEL_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export interface HubCredentials {
  serial: string;
  claimCode: string;
  secret: string;
}

function createLabelCode(groupCount: number): string {
  return Array.from({ length: groupCount }, () => createRandomCode(LABEL_ALPHABET, 4)).join('-');
}

export function hashClaimCode(claimCode: string): string {
  return hashSecret(normalizeHubCode(claimCode));
}

/** Only hashes are stored, so the result is the one copy of the claim code and the secret. */
export async function registerHub(db: Database, nowMs: number): Promise<HubCredentials> {
  const serial = `HUB-${createLabelCode(2)}`;
  const claimCode = createLabelCode(3);
  const secret = createRandomToken();
  await db
    .insertInto('hubs')
    .values({
      serial,
      serialKey: normalizeHubCode(serial),
      claimCodeHash: hashClaimCode(claimCode),
      secretHash: hashSecret(secret),
      offlineSince: toTimestamp(nowMs),
    })
    .execute();
  return { serial, claimCode, secret };
}
