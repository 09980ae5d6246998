import { exportAccountData } from '@home-energy/core/api/data-export';
import { HOUR_MS } from '@home-energy/core/durations';
import { toLocalDateTime } from '@home-energy/core/rules/time';
import type { Router } from '../../http/router.ts';
import { createRateLimit } from '../../runtime/rate-limit.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import { buildAccountArchive } from './archive.ts';

const EXPORT_RATE_LIMIT = { name: 'data export', maxAttempts: 10, windowMs: HOUR_MS };

export function registerDataExportRoutes(router: Router, runtime: Runtime) {
  const exportLimit = createRateLimit(runtime, EXPORT_RATE_LIMIT);

  router.handle(exportAccountData, async ({ caller }) => {
    await exportLimit.consumeAttempt(caller.userId);
    const archive = await buildAccountArchive(runtime, caller.userId);
    const { date } = toLocalDateTime(runtime.clock.nowMs(), 'UTC');
    return { fileName: `home-energy-data-${date}.zip`, zipBase64: archive.toString('base64') };
  });
}
