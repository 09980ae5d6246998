import { randomUUID } from 'node:crypto';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { hubMessageSchema, type HubMessage } from '@home-energy/core/hub-protocol/from-hub';
import { COMMAND_TIMEOUT_MS } from '@home-energy/core/model/command';
import type { Driver, DriverContext, DriverDevice } from '@home-energy/hub/drivers/driver';
import { createHub, type HubOptions } from '@home-energy/hub/hub';
import type { ConnectionListener, OpenConnection } from '@home-energy/hub/link/connection';
import { pino } from 'pino';
import { onTestFinished, vi } from 'vitest';
import { createTemporaryDirectory } from '../support/temporary-files.ts';
import { createTestClock, type TestClock } from '../support/test-clock.ts';

export const PLUG = { protocol: 'zigbee', address: 'plug' } as const;

export function createPlug(overrides?: Partial<DriverDevice>): DriverDevice {
  const traits = { metering: true, maxPowerW: 3680 };
  const state = { on: false };
  return { ...PLUG, kind: 'switch', name: 'Plug', traits, state, reachable: true, ...overrides };
}

/** A gateway whose plugs obey at once. Tests make it speak through `context.listener`. */
export function createTestGateway(id = 'test', devices = [createPlug()]) {
  const driver = {
    label: 'Test gateway',
    protocols: ['zigbee'],
    start() {
      gateway.context.listener.onDeviceList(devices);
      gateway.context.listener.onConnectionChange(true);
    },
    stop: async () => undefined,
    executeCommand: vi.fn(async (device, { command }) => {
      gateway.reportDevice({ ...device, state: { on: command === 'on' } });
      return { status: 'acked' };
    }),
    jobs: {},
  } satisfies Driver;

  const gateway = {
    id,
    driver,
    context: undefined as DriverContext,
    createDriver(context: DriverContext) {
      gateway.context = context;
      return driver;
    },
    reportDevice: (report: object) =>
      gateway.context.listener.onDeviceReport({ ...createPlug(), ...report }),
    reportSample: (sample: object) =>
      gateway.context.listener.onMeterSample({ ...PLUG, ...sample }),
  };
  return gateway;
}

/** The server's side of the protocol, in memory. It checks each message against its schema. */
function createScriptedServer(clock: TestClock) {
  let listener: ConnectionListener;

  function receiveMessage(text: string) {
    const message = hubMessageSchema.parse(JSON.parse(text));
    server.messages.push(message);
    if (server.ignoredTypes.includes(message.type)) return;
    const serverTimeMs = clock.nowMs();
    const reply = {
      hello: { type: 'welcome', ...server.welcome, serverTimeMs },
      heartbeat: { type: 'heartbeat', serverTimeMs },
      measurements: { type: 'measurements-stored', batchId: message.batchId },
    }[message.type];
    if (reply) queueMicrotask(() => server.send(reply));
  }

  const openConnection: OpenConnection = (_request, nextListener) => {
    listener = nextListener;
    server.attemptTimesMs.push(clock.monotonicMs());
    queueMicrotask(() => (server.isDown ? listener.onClose({}) : listener.onOpen()));
    return { send: receiveMessage, close: () => undefined };
  };

  const server = {
    openConnection,
    isDown: false,
    welcome: { epoch: 1, claimed: true },
    /** The messages that get no reply. */
    ignoredTypes: [] as HubMessage['type'][],
    attemptTimesMs: [] as number[],
    messages: [] as HubMessage[],
    listMessages: (type: HubMessage['type']) =>
      server.messages.filter((message) => message.type === type),
    /** Resolves once the hub has done all that needs no timer. */
    async send(message: object) {
      listener.onMessage(JSON.stringify(message));
      await yieldToEventLoop();
    },
    closeConnection: (code = 1006) => listener.onClose({ code }),
  };
  return server;
}

/** The hub program between a scripted server and a test gateway, until the current test ends. */
export function createHubHarness() {
  const clock = createTestClock('2027-01-12T10:00:00Z');
  const server = createScriptedServer(clock);
  const gateway = createTestGateway();
  const stateDirectory = createTemporaryDirectory();

  async function startHub(overrides?: Partial<HubOptions>) {
    const hub = createHub({
      serverUrl: 'http://127.0.0.1',
      serial: 'serial',
      secret: 'secret',
      stateDirectory,
      gateways: [gateway],
      clock,
      log: pino({ enabled: false }),
      openConnection: server.openConnection,
      ...overrides,
    });
    hub.start();
    onTestFinished(hub.stop);
    await yieldToEventLoop();
    return hub;
  }

  function createCommand(overrides = {}) {
    const ids = { homeId: randomUUID(), deviceId: randomUUID(), requestId: randomUUID() };
    const expiresAtMs = clock.nowMs() + COMMAND_TIMEOUT_MS;
    return { type: 'command', ...ids, ...PLUG, command: 'on', expiresAtMs, ...overrides };
  }

  return { clock, server, gateway, stateDirectory, startHub, createCommand };
}

/** A connected hub, with the messages of its handshake cleared. */
export async function connectHub() {
  const harness = createHubHarness();
  const hub = await harness.startHub();
  harness.server.messages = [];
  return { ...harness, hub };
}
