import {
  REFRESH_COOKIE_NAME,
  REFRESH_COOKIE_PATH,
} from '@home-energy/server/features/accounts/refresh-cookie';
import type { BrowserContext } from '@playwright/test';
import type { TestServer } from '../../support/test-server.ts';

// The init script runs in the page.
declare const location: URL;
declare const localStorage: { length: number; setItem(key: string, value: string): void };

/** Gives the browser what a sign-in leaves behind: the refresh cookie and the stored session. */
export async function storeSession(
  context: BrowserContext,
  server: TestServer,
  { userId, homeId }: { userId: string; homeId: string | null },
) {
  const db = server.getDb();
  const userRow = await db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const { sessions } = server.getApp().features.accounts;
  const { user, refreshToken, refreshExpiresAt } = await sessions.startSession(db, userRow);

  await context.addCookies([
    {
      name: REFRESH_COOKIE_NAME,
      value: refreshToken,
      domain: new URL(server.url).hostname,
      path: REFRESH_COOKIE_PATH,
      httpOnly: true,
    },
  ]);
  await context.addInitScript(
    (valuesByKey) => {
      // The script runs on each load, and must not undo a sign-out.
      if (location.protocol !== 'http:' || localStorage.length > 0) return;
      for (const [key, value] of Object.entries(valuesByKey)) {
        localStorage.setItem(key, JSON.stringify(value));
      }
    },
    { 'session.v1': { user, refreshExpiresAt }, 'preferences.v1': { homeId } },
  );
}
