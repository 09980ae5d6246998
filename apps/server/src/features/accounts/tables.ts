import type { Language } from '@home-energy/core/model/fields';
import type { Generated, Selectable } from 'kysely';

export type ChallengePurpose = 'confirm-email' | 'magic-link' | 'password-reset';

export interface AccountTables {
  users: {
    id: Generated<string>;
    email: string;
    emailConfirmed: boolean;
    /** Null for an account that signs in by mail only. */
    passwordHash: string | null;
    displayName: string;
    language: Language;
    createdAt: string;
  };
  sessions: {
    id: Generated<string>;
    userId: string;
    /** How many times the refresh token has rotated. */
    generation: Generated<number>;
    expiresAt: string;
  };
  mailChallenges: {
    email: string;
    purpose: ChallengePurpose;
    language: Language;
    tokenHash: string;
    codeHash: string;
    wrongAttemptCount: number;
    expiresAt: string;
  };
}

export type UserRow = Selectable<AccountTables['users']>;
export type SessionRow = Selectable<AccountTables['sessions']>;
export type ChallengeRow = Selectable<AccountTables['mailChallenges']>;
