import { randomUUID } from 'node:crypto';
import { API_PREFIX, type Endpoint } from '@home-energy/core/api/endpoint';
import { listHomes } from '@home-energy/core/api/homes';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { createLogCapture } from '../../support/log-capture.ts';
import { createRandom } from '../../support/random.ts';
import { createTestClock } from '../../support/test-clock.ts';
import { startTestServer } from '../../support/test-server.ts';
import { generateValue, type GeneratorContext } from './generate-value.ts';
import { listTables } from './tables.ts';
import { createTargetHome, readIdsByColumn, toIdColumn } from './target-home.ts';

export const INPUT_COUNT = Number(process.env.BAD_INPUT_COUNT ?? 40);
const SEED = process.env.BAD_INPUT_SEED ?? '1';

/** Builds a request from the endpoint's entry in the OpenAPI document. */
function generateRequest(document, { method, path }: Endpoint, context: GeneratorContext) {
  let url = API_PREFIX + path.replace(/:(\w+)/g, '{$1}');
  const { parameters = [], requestBody } = document.paths[url][method.toLowerCase()];
  const query = new URLSearchParams();
  for (const { name, schema, required, in: location } of parameters) {
    if (!required && context.random.drawChance(50)) continue;
    const value = generateValue(schema, context, name);
    const text = typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value);
    if (location === 'query') query.set(name, text);
    else url = url.replace(`{${name}}`, encodeURIComponent(text));
  }
  const request = { method, url: `${url}?${query}` };
  if (!requestBody) return request;

  const [[contentType, { schema }]] = Object.entries(requestBody.content);
  const body = JSON.stringify(generateValue(schema, context));
  return { ...request, body, headers: { 'content-type': contentType } };
}

async function readRowsMatching(db, pattern: string) {
  const queries = (await listTables(db)).map(
    ({ name }) =>
      sql`SELECT entry::text FROM ${sql.table(name)} entry WHERE entry::text ~ ${pattern}`,
  );
  return (await sql`${sql.join(queries, sql` UNION ALL `)} ORDER BY 1`.execute(db)).rows;
}

/** A server with two homes. The inputs come from the first, and also name the ids of the other. */
export async function startFuzzer(clock = createTestClock()) {
  const { log, entries: loggedErrors } = createLogCapture('error');
  const server = await startTestServer({ clock, log, settings: { maxRequestsPerMinute: 1e9 } });
  const { http, endpoints, features } = server.getApp();
  const document = (await http.inject(`${API_PREFIX}/openapi.json`)).json();
  const random = createRandom(SEED);
  const changedTopics = new Set<string>();

  const otherHome = await createTargetHome(server);
  // Clients choose request ids, so two homes may use the same one.
  const { 'commands.request_id': requestIds, ...privateIds } = otherHome.idsByColumn;
  const foreignValues = [...Object.values(privateIds).flat(), otherHome.owner.email];
  const readForeignRows = () => readRowsMatching(server.getDb(), foreignValues.join('|'));
  let home;

  function pickId(fieldName: string): string {
    const { idsByColumn } = random.drawChance(10) ? otherHome : home;
    const ids = idsByColumn[toIdColumn(fieldName)] ?? [];
    const isNew = ids.length === 0 || random.drawChance(fieldName === 'requestId' ? 50 : 3);
    return isNew ? randomUUID() : random.pickItem(ids);
  }

  function createContext(): GeneratorContext {
    const corruptionPct = random.pickItem([0, 0, 0, 3, 15]);
    const extremePct = random.pickItem([0, 20, 80]);
    return {
      random,
      pickId,
      corruptionPct,
      extremePct,
      usualValuesByField: home.usualValuesByField,
    };
  }

  async function sendRequest(endpoint: Endpoint, precedingInput = '') {
    const { headers, ...request } = generateRequest(document, endpoint, createContext());
    const authorization = `Bearer ${await home.owner.getAccessToken()}`;
    const response = await http.inject({ ...request, headers: { ...headers, authorization } });
    if (response.statusCode === 429) await server.getDb().deleteFrom('rateLimits').execute();

    const input = JSON.stringify(request);
    const leaks = foreignValues.filter((id) => response.body.includes(id) && !input.includes(id));
    expect.soft(leaks, precedingInput + input).toEqual([]);
    expect.soft(response.statusCode, precedingInput + input).toBeLessThan(500);
    return input;
  }

  /** Reads what `input` changed, as the app would, since a stored value can fail a later request. */
  async function checkEffects(input: string) {
    await server.waitUntilIdle();
    const readers = endpoints.filter(
      ({ method, topics }) => method === 'GET' && topics?.some((topic) => changedTopics.has(topic)),
    );
    changedTopics.clear();
    for (const endpoint of readers) await sendRequest(endpoint, input);
    expect.soft(loggedErrors.splice(0), input).toEqual([]);
  }

  /** Creating a home is slow, so it is kept until an input costs its owner the session or the role. */
  async function prepareHome() {
    const homes = (await home?.owner.call(listHomes).catch(() => [])) ?? [];
    if (homes[0]?.role === 'owner') {
      home.usualValuesByField.homeName = [homes[0].name];
    } else {
      home = await createTargetHome(server);
      features.live.subscribeToHome(home.homeId, ({ topics = ['devices'] }) =>
        topics.forEach((topic) => changedTopics.add(topic)),
      );
    }
    home.idsByColumn = await readIdsByColumn(server, home.homeId);
  }

  return {
    server,
    sendRequest,
    generateJson: (schema) => JSON.stringify(generateValue(schema, createContext())) ?? '',

    /**
     * Fails on a status of 500 or more, a logged error, and a read or write of the other home.
     * `sendInput` resolves to what it sent, for the failure message.
     */
    async checkInputs(inputCount: number, sendInput: (home) => Promise<string>) {
      await prepareHome();
      const foreignRows = await readForeignRows();
      for (let index = 0; index < inputCount; index++) await checkEffects(await sendInput(home));
      expect(await readForeignRows()).toEqual(foreignRows);
    },
  };
}
