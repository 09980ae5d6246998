import {
  importSummarySchema,
  MAX_IMPORTS_PER_HOME,
  type UploadResult,
} from '@home-energy/core/api/imports';
import { HOUR_MS, MINUTE_MS } from '@home-energy/core/durations';
import { toTimestamp } from '@home-energy/core/rules/time';
import { runTransaction } from '../../db/transaction.ts';
import { schedulePruning } from '../../runtime/pruning.ts';
import { createRateLimit } from '../../runtime/rate-limit.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import { createWorkerRunner } from '../../runtime/worker-pool.ts';
import { lockHome, requireCapacity } from '../homes/queries.ts';
import type { ReadOptions } from '../meter-files/read-series.ts';
import { countOverlap } from './overlap.ts';
import type { ParsedReadings, ParsedUpload, Upload } from './parse-upload.ts';

export const PREVIEW_LIFETIME_MS = 2 * HOUR_MS;
const UPLOAD_RATE_LIMIT = { name: 'meter-file-upload', maxAttempts: 100, windowMs: 10 * MINUTE_MS };

export function createPreviews(runtime: Runtime) {
  const { db, clock } = runtime;
  const parseInWorker = createWorkerRunner<Upload, ParsedUpload>(runtime, 'parse-worker');
  const uploadLimit = createRateLimit(runtime, UPLOAD_RATE_LIMIT);
  schedulePruning(runtime, 'imports', 'expiresAt');

  /** Replaces the home's previous preview, and returns the new one's id. */
  function savePreview(homeId: string, { description, parts }: ParsedReadings): Promise<string> {
    return runTransaction(db, async (transaction) => {
      await lockHome(transaction, homeId);
      await transaction
        .deleteFrom('imports')
        .where((eb) => eb.and({ homeId, status: 'previewed' }))
        .execute();
      await requireCapacity(transaction, homeId, 'imports', MAX_IMPORTS_PER_HOME);

      const { id: importId } = await transaction
        .insertInto('imports')
        .values({
          homeId,
          status: 'previewed',
          summary: JSON.stringify(importSummarySchema.parse(description)),
          createdAt: toTimestamp(clock.nowMs()),
          expiresAt: toTimestamp(clock.nowMs() + PREVIEW_LIFETIME_MS),
        })
        .returning('id')
        .executeTakeFirstOrThrow();
      for (const [partIndex, meters] of parts.entries()) {
        await transaction
          .insertInto('importParts')
          .values({ importId, partIndex, meters })
          .execute();
      }
      return importId;
    });
  }

  async function previewFile(
    homeId: string,
    bytes: Uint8Array,
    options: ReadOptions,
  ): Promise<UploadResult> {
    await uploadLimit.consumeAttempt(homeId);
    const parsed = await parseInWorker({ bytes, options: { ...options, nowMs: clock.nowMs() } });
    if (parsed.kind === 'plain-table') return parsed;

    const id = await savePreview(homeId, parsed);
    const overlap = await countOverlap(db, homeId, parsed.parts);
    return { kind: 'preview', preview: { id, ...parsed.description, ...overlap } };
  }

  return { previewFile };
}
