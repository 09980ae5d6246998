import { exportAccountData } from '@home-energy/core/api/data-export';
import { HOUR_MS } from '@home-energy/core/durations';
import { toLocalDateTime } from '@home-energy/core/rules/time';
import type { Router } from '../../http/router.ts';
import { createRateLimit } from '../../runtime/rate-limit.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import { createWorkerRunner } from '../../runtime/worker-pool.ts';
import type { ArchiveRequest } from './export-worker.ts';

const EXPORT_RATE_LIMIT = { name: 'data export', maxAttempts: 10, windowMs: HOUR_MS };

export function registerDataExportRoutes(router: Router, runtime: Runtime) {
  const exportLimit = createRateLimit(runtime, EXPORT_RATE_LIMIT);
  const { databaseUrl } = runtime.settings;
  // Years of readings take seconds of computation, which would delay other homes' commands.
  const buildArchive = createWorkerRunner<ArchiveRequest, Buffer>(runtime, 'export-worker');

  router.handle(exportAccountData, async ({ caller }) => {
    await exportLimit.consumeAttempt(caller.userId);
    const nowMs = runtime.clock.nowMs();
    const archive = await buildArchive({ databaseUrl, userId: caller.userId, nowMs });
    const { date } = toLocalDateTime(nowMs, 'UTC');
    return { fileName: `home-energy-data-${date}.zip`, zipBase64: archive.toString('base64') };
  });
}
