import * as api from '@home-energy/core/api/notices';
import type { Router } from '../../http/router.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import { listNotices, markNoticesRead } from './queries.ts';

export function registerNoticeRoutes(router: Router, { db }: Runtime) {
  router.handle(api.listNotices, ({ caller }) => listNotices(db, caller.userId));

  router.handle(api.markNoticesRead, ({ caller, body }) =>
    markNoticesRead(db, caller.userId, body.noticeIds),
  );
}
