import * as api from '@home-energy/core/api/activity';
import type { Router } from '../../http/router.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import { listActivity } from './queries.ts';

export function registerActivityRoutes(router: Router, { db }: Runtime) {
  router.handle(api.listActivity, ({ home, caller, query }) =>
    listActivity(db, { home, userId: caller.userId }, query),
  );
}
