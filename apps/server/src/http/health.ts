import { SECOND_MS } from '@home-energy/core/durations';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { Runtime } from '../runtime/runtime.ts';
import { ApiError } from './api-error.ts';

const DATABASE_PROBE_TIMEOUT_MS = 2 * SECOND_MS;

function probeDatabase({ db, clock }: Runtime): Promise<boolean> {
  return new Promise((resolve) => {
    const cancelTimeout = clock.setTimer(DATABASE_PROBE_TIMEOUT_MS, () => resolve(false));
    sql`SELECT 1`
      .execute(db)
      .then(() => resolve(true))
      .catch(() => resolve(false))
      .finally(cancelTimeout);
  });
}

async function findReadinessProblem(runtime: Runtime): Promise<string | undefined> {
  if (!(await probeDatabase(runtime))) return 'PostgreSQL does not answer';
  if (!runtime.instanceLock.isHeld()) return 'The instance lock is not held';
  if (!runtime.bus.isConnected()) return 'NATS is not connected';
  return undefined;
}

/** `/healthz` says that the process runs, and `/readyz` that it can serve requests. */
export function registerHealthRoutes(http: FastifyInstance, runtime: Runtime): void {
  const options = { config: { access: 'probe' }, schema: { hide: true } } as const;
  http.get('/healthz', options, () => ({ status: 'ok' }));
  http.get('/readyz', options, async () => {
    const problem = await findReadinessProblem(runtime);
    if (problem) throw new ApiError('unavailable', problem);
    return { status: 'ok' };
  });
}
