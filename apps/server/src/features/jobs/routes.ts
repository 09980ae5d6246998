import * as api from '@home-energy/core/api/jobs';
import type { Router } from '../../http/router.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import type { Jobs } from './jobs.ts';
import { selectJobs } from './queries.ts';

export function registerJobRoutes(router: Router, { db }: Runtime, jobs: Jobs) {
  router.handle(api.listJobs, ({ home }) =>
    selectJobs(db, home.id).orderBy('startedAt', 'desc').execute(),
  );

  router.handle(api.startJob, ({ home, body }) => jobs.startJob(home.id, body));

  router.handle(api.answerJob, ({ home, params, body }) =>
    jobs.answerJob(home.id, params.jobId, body),
  );

  router.handle(api.cancelJob, ({ home, params }) => jobs.cancelJob(home.id, params.jobId));
}
