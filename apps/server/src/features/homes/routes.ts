import * as api from '@home-energy/core/api/homes';
import type { Router } from '../../http/router.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import { getHubStatus } from '../hubs/queries.ts';
import type { Homes } from './homes.ts';
import { selectHomesOfUser } from './queries.ts';

export function registerHomeRoutes(router: Router, { db }: Runtime, homes: Homes) {
  router.handle(api.listHomes, ({ caller }) =>
    selectHomesOfUser(db, caller.userId).orderBy('homes.createdAt').orderBy('homes.name').execute(),
  );

  router.handle(api.claimHome, ({ body, caller }) => homes.claimHome(caller.userId, body));

  router.handle(api.updateHome, async ({ body, home }) => ({
    ...home,
    ...(await homes.updateHome(home.id, body)),
  }));

  router.handle(api.getHubStatus, ({ home }) => getHubStatus(db, home.id));
}
