import { expect, test } from 'vitest';
import { bundleWorkerOnce } from '../../../../../dev/worker-bundles.ts';
import { buildDailyFile, toBytes } from '../../../../../test/support/meter-files.ts';
import { createWorkerRunner } from '../../runtime/worker-pool.ts';

const HEAP_MIB = 64;
const parseInWorker = createWorkerRunner(
  { resolveWorkerPath: bundleWorkerOnce },
  'parse-worker',
  HEAP_MIB,
);

function parseFile(content) {
  return parseInWorker({ bytes: toBytes(content), options: { timezone: 'Europe/Paris' } });
}

test("parses a file that fits in the worker's memory", async () => {
  const parsed = await parseFile(buildDailyFile('2026-12-01', 20, 40));

  expect(parsed.parts).toHaveLength(1);
});

test("refuses a file that exhausts the worker's memory", async () => {
  const parsing = parseFile(Array(2_000_000).fill('10;20;30'));

  await expect(parsing).rejects.toMatchObject({
    code: 'file-too-large',
    message: expect.stringContaining('memory'),
  });
});
