import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';

// Hashing shares Node's four worker threads with token checks, which must not queue behind it.
const limitConcurrency = pLimit(2);

export function hashPassword(password: string): Promise<string> {
  return limitConcurrency(() => hash(password.normalize('NFC')));
}

export async function verifyPassword(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) return limitConcurrency(() => verify(passwordHash, password.normalize('NFC')));
  // Take as long as a real check, so that timing does not reveal which addresses have accounts.
  await hashPassword(password);
  return false;
}
