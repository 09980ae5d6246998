import { createHmac, hash, randomBytes, randomInt, timingSafeEqual } from 'node:crypto';

export function createRandomToken(): string {
  return randomBytes(32).toString('base64url');
}

export function createRandomCode(alphabet: string, length: number): string {
  return Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
}

/** For random secrets that are too long to guess. Passwords use Argon2 instead. */
export function hashSecret(secret: string): string {
  return hash('sha256', secret, 'base64url');
}

/** For short values, whose plain hash a reader of the database could reverse by trying them all. */
export function computeHmac(key: string, text: string): string {
  return createHmac('sha256', key).update(text).digest('base64url');
}

export function areSecretsEqual(left: string, right: string): boolean {
  return timingSafeEqual(hash('sha256', left, 'buffer'), hash('sha256', right, 'buffer'));
}
