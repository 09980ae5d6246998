import * as api from '@home-energy/core/api/lifecycle';
import type { Router } from '../../http/router.ts';
import { clearRefreshCookie } from '../accounts/refresh-cookie.ts';
import type { Homes } from '../homes/homes.ts';
import type { Hubs } from '../hubs/hubs.ts';
import { toMemberKey } from '../people/owner-transaction.ts';
import { requireHomeName } from './confirmation.ts';
import type { Deletions } from './deletions.ts';
import { replaceHub } from './hub-replacement.ts';
import type { Resets } from './resets.ts';

interface Dependencies {
  deletions: Deletions;
  homes: Homes;
  hubs: Hubs;
  resets: Resets;
}

export function registerLifecycleRoutes(router: Router, dependencies: Dependencies) {
  const { deletions, resets } = dependencies;

  router.handle(api.resetHome, (context) => {
    requireHomeName(context.home, context.body.homeName);
    return resets.resetHome(toMemberKey(context));
  });

  router.handle(api.replaceHub, (context) =>
    replaceHub(dependencies, toMemberKey(context), context.body),
  );

  router.handle(api.deleteHome, (context) => {
    requireHomeName(context.home, context.body.homeName);
    return deletions.deleteHome(context.caller.userId, context.home);
  });

  router.handle(api.deleteAccount, async ({ caller, body, reply }) => {
    await deletions.deleteAccount(caller.userId, body.currentPassword);
    clearRefreshCookie(reply);
  });
}
