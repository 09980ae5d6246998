import type { Endpoint } from '@home-energy/core/api/endpoint';
import { resetHome } from '@home-energy/core/api/lifecycle';
import { fileBytesSchema } from '@home-energy/core/model/fields';
import { afterAll, test } from 'vitest';
import { INPUT_COUNT, startFuzzer } from './support/fuzzer.ts';

const fuzzer = await startFuzzer();
afterAll(fuzzer.server.stop);

/** Deletions go last, so that the other endpoints still find rows to work on. */
function getRank(endpoint: Endpoint): number {
  if (endpoint === resetHome) return 2;
  return endpoint.method === 'DELETE' ? 1 : 0;
}

/** Ids alone have few variations, and each file starts a process. */
function getInputCount({ body, query }: Endpoint): number {
  const hasFields = body ? body !== fileBytesSchema : query !== undefined;
  return hasFields ? INPUT_COUNT : INPUT_COUNT / 5;
}

const endpoints = fuzzer.server.getApp().endpoints.toSorted((a, b) => getRank(a) - getRank(b));

test.each(endpoints)('$method $path withstands generated input', (endpoint) =>
  fuzzer.checkInputs(getInputCount(endpoint), () => fuzzer.sendRequest(endpoint)),
);
