import { hubMessageSchema } from '@home-energy/core/hub-protocol/from-hub';
import { MINUTE_MS } from '@home-energy/core/durations';
import { afterAll, test } from 'vitest';
import * as z from 'zod';
import { connectScriptedHub, openHubSocket } from '../support/scripted-hub.ts';
import { createTestClock } from '../support/test-clock.ts';
import { INPUT_COUNT, startFuzzer } from './support/fuzzer.ts';
import { synchronizeHub } from './support/target-home.ts';

// Only the monotonic time moves, which refills the rate limits and makes no work fall due.
let monotonicMs = 0;
const fuzzer = await startFuzzer({ ...createTestClock(), monotonicMs: () => monotonicMs });
const { server } = fuzzer;
afterAll(server.stop);

const schemasByType = Object.fromEntries(
  z
    .toJSONSchema(hubMessageSchema, { io: 'input' })
    .oneOf.map((schema) => [schema.properties.type.const, schema]),
);
const { hello: helloSchema, ...laterSchemasByType } = schemasByType;

/** An invalid message closes the socket. */
async function reconnectHub(home) {
  monotonicMs += MINUTE_MS;
  home.hub = await connectScriptedHub(server, home.hubLogin);
  const job = await synchronizeHub(server, home);
  home.idsByColumn['jobs.id'] = [job.id];
}

test('"hello" withstands generated input', () =>
  fuzzer.checkInputs(INPUT_COUNT, async ({ hubLogin }) => {
    monotonicMs += MINUTE_MS;
    const hub = await openHubSocket(server.url, hubLogin);
    const message = fuzzer.generateJson(helloSchema);
    hub.socket.send(message);
    await hub.close();
    return message;
  }));

test.each(Object.entries(laterSchemasByType))('"%s" withstands generated input', (_type, schema) =>
  fuzzer.checkInputs(INPUT_COUNT, async (home) => {
    if (home.hub.socket.readyState !== home.hub.socket.OPEN) await reconnectHub(home);
    const message = fuzzer.generateJson(schema);
    home.hub.socket.send(message);
    await home.hub.flush();
    return message;
  }),
);
