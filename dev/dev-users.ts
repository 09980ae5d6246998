import type { Role } from '@home-energy/core/rules/permissions';
import { toTimestamp } from '@home-energy/core/rules/time';
import { hashPassword } from '@home-energy/server/features/accounts/passwords';
import type { UserRow } from '@home-energy/server/features/accounts/tables';
import { findUserByEmail, insertUser } from '@home-energy/server/features/accounts/users';
import { createApiClient, type ApiClient } from './api-client.ts';
import type { DevContext } from './dev-context.ts';

export const DEMO_PASSWORD = 'demo-password';

export const DEMO_USERS: Record<Role, { email: string; displayName: string }> = {
  owner: { email: 'owner@example.com', displayName: 'Camille Martin' },
  member: { email: 'member@example.com', displayName: 'Sam Martin' },
  installer: { email: 'installer@example.com', displayName: 'Nadia Benali' },
};

export async function ensureDemoUser({ app }: DevContext, role: Role): Promise<UserRow> {
  const { db, clock } = app.runtime;
  const existingUser = await findUserByEmail(db, DEMO_USERS[role].email);
  if (existingUser) return existingUser;
  return insertUser(db, {
    ...DEMO_USERS[role],
    emailConfirmed: true,
    passwordHash: await hashPassword(DEMO_PASSWORD),
    language: 'en',
    createdAt: toTimestamp(clock.nowMs()),
  });
}

/** Starts a session without the password, which may have been changed in the app. */
export async function createUserClient(context: DevContext, user: UserRow): Promise<ApiClient> {
  const { features, runtime } = context.app;
  const { accessToken } = await features.accounts.sessions.startSession(runtime.db, user);
  return createApiClient(context.serverUrl, () => accessToken);
}
