import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { createServer as createTlsServer } from 'node:tls';
import { SECOND_MS } from '@home-energy/core/durations';
import { zigbee2mqttGatewayType } from '@home-energy/hub/drivers/zigbee2mqtt/zigbee2mqtt';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { describeDriverContract } from './driver-contract.ts';
import { createCertificates } from './overkiz-certificates.ts';
import { checkConnection } from './driver-harness.ts';
import { listenOnLoopback, LOOPBACK_HOST } from './loopback.ts';
import { connectUnits, startBridge } from './zigbee2mqtt-harness.ts';
import { createUnit, exposeNumber, toDeviceAddress } from './zigbee2mqtt-units.ts';

const CONTRACT_BULB = createUnit('bulb');

describeDriverContract({
  gatewayType: zigbee2mqttGatewayType,
  secretSetting: 'password',
  sampleCommand: {
    device: toDeviceAddress(CONTRACT_BULB),
    command: { command: 'set-level', value: 40 },
    expectedState: { on: true, level: 40 },
  },
  async startGateway(forwardPort) {
    const bridge = await startBridge(structuredClone(CONTRACT_BULB), createUnit('double-relay'));
    return {
      settings: { ...bridge.settings, port: await forwardPort(bridge.settings.port) },
      countCommands: () => bridge.listWrites().length,
    };
  },
});

describe('the broker', () => {
  async function startTlsBridge() {
    const { settings } = await startBridge(createUnit('bulb'));
    const { authorityFile, ...certificate } = await createCertificates('localhost');
    const tlsProxy = createTlsServer(certificate, (client) =>
      pipeline(client, connect(settings.port, settings.host), client, () => undefined),
    );
    const port = await listenOnLoopback(tlsProxy);
    return { settings: { ...settings, host: 'localhost', port }, authorityFile };
  }

  it('is reached over TLS with its authority file', async () => {
    const { settings, authorityFile } = await startTlsBridge();

    const devices = await checkConnection(zigbee2mqttGatewayType, { ...settings, authorityFile });

    expect(devices).toHaveLength(1);
  });

  it('is refused when no trusted authority signed its certificate', async () => {
    const { settings } = await startTlsBridge();

    const check = checkConnection(zigbee2mqttGatewayType, { ...settings, tls: true });

    await expect(check).rejects.toThrow('Check "authorityFile"');
  });

  it("is not said to refuse the password when the port is a web page's", async () => {
    const webServer = createServer((socket) => socket.write('HTTP/1.1 400 Bad Request\r\n\r\n'));
    const port = await listenOnLoopback(webServer);

    const check = checkConnection(zigbee2mqttGatewayType, { host: LOOPBACK_HOST, port });

    await expect(check).rejects.toThrow('Check "host" and the port');
  });
});

describe('state', () => {
  it('is requested on connection', async () => {
    const bulb = createUnit('bulb');

    const { hub } = await connectUnits(bulb);

    expect(hub.getDevice(toDeviceAddress(bulb))).toMatchObject({
      state: { on: false, level: 100 },
      linkQuality: 150,
    });
  });

  it('is requested from ten units at a time', async () => {
    const bulbs = Array.from({ length: 15 }, () => createUnit('bulb'));
    const { hub } = await connectUnits(...bulbs);
    const countKnownStates = () => hub.recorded.devices.filter(({ state }) => 'on' in state).length;
    expect(countKnownStates()).toBe(10);

    await hub.clock.advanceBy(3 * SECOND_MS);

    await expect.poll(countKnownStates).toBe(15);
  });

  it('is requested again from a plug that announces itself after a power cut', async () => {
    const plug = createUnit('plug', { values: { state: 'ON' } });
    const { bridge, hub } = await connectUnits(plug);

    plug.values.state = 'OFF';
    bridge.publishEvent('device_announce', plug);

    await expect.poll(() => hub.getState(toDeviceAddress(plug))).toEqual({ on: false });
  });

  it('is taken from a retained message, whatever its order with the device list', async () => {
    const contacts = ['attic', 'yard'].map((name) => createUnit('contact', { name }));
    const bridge = await startBridge(...contacts);
    bridge.publish('bridge/devices', '', { retain: true });
    bridge.publish('attic', { contact: false }, { retain: true });
    bridge.publishUnits();
    bridge.publish('yard', { contact: true }, { retain: true });

    const { hub } = await bridge.connectDriver();

    expect(hub.recorded.devices.map(({ state }) => state.open)).toEqual([true, false]);
  });

  it.each([
    ['bulb', { state: 'ON', brightness: 1 }, { on: true, level: 1 }],
    ['bulb', { state: 'maybe', brightness: null }, {}],
    ['shutter', { state: 'OPEN', position: 0 }, { position: 0 }],
    ['shutter', { position: 124 }, { position: null }],
    ['valve', { local_temperature: 18.2 }, { setpoint: 17, tempC: 18.2, batteryPct: 80 }],
    ['contact', { contact: false, battery: 42.5 }, { open: true, batteryPct: 43 }],
  ])('of a %s that reports %j is %j', async (model, values, expectedState) => {
    const unit = createUnit(model);
    const { bridge, hub, flushMessages } = await connectUnits(unit);

    bridge.reportValues(unit, values);
    await flushMessages();

    expect(hub.getState(toDeviceAddress(unit))).toEqual(expectedState);
  });

  it('follows a unit that is renamed to a path under the name of another', async () => {
    const [plug, bulb] = [createUnit('plug', { name: 'kitchen' }), createUnit('bulb')];
    const { bridge, hub, flushMessages } = await connectUnits(plug, bulb);

    bulb.name = 'kitchen/ceiling';
    bridge.publishUnits();
    await flushMessages();
    bridge.reportValues(bulb, { state: 'ON' });
    await flushMessages();

    expect(hub.recorded.devices.map(({ state }) => state.on)).toEqual([false, true]);
  });

  it('survives arbitrary payloads on every topic', async () => {
    const bulb = createUnit('bulb', { name: 'lamp' });
    const { bridge, hub, flushMessages } = await connectUnits(bulb);
    const topics = ['lamp', 'lamp/availability', 'bridge/state', 'bridge/event', 'bridge/logging'];

    for (const payload of fc.sample(fc.oneof(fc.string(), fc.json()), 100)) {
      for (const topic of topics) bridge.publish(topic, payload);
    }
    await flushMessages();

    expect(hub.getDevice(toDeviceAddress(bulb))).toMatchObject({
      reachable: true,
      state: { on: false, level: 100 },
    });
  });
});

describe('availability', () => {
  it('applies to every channel of a unit', async () => {
    const relay = createUnit('double-relay');
    const { bridge, hub, flushMessages } = await connectUnits(relay, createUnit('bulb'));

    bridge.setAvailability(relay, 'offline');
    await flushMessages();

    expect(hub.recorded.devices.map(({ reachable }) => reachable)).toEqual([false, false, true]);
  });

  it('takes the gateway offline while Zigbee2MQTT is stopped', async () => {
    const { bridge, hub } = await connectUnits(createUnit('bulb'));

    bridge.setBridgeState('offline');
    await expect.poll(() => hub.recorded.isOnline).toBe(false);
    bridge.setBridgeState('online');
    await hub.clock.advanceBy(SECOND_MS);

    await expect.poll(() => hub.recorded.isOnline).toBe(true);
  });
});

describe('metering', () => {
  async function readSamples(unit, values) {
    const { bridge, hub, flushMessages } = await connectUnits(unit);
    hub.recorded.meterSamples = [];
    bridge.reportValues(unit, values);
    await flushMessages();
    return hub.recorded.meterSamples.map(({ protocol, address, ...sample }) => sample);
  }

  it("converts a plug's kWh to Wh", async () => {
    expect(await readSamples(createUnit('plug'), { power: 57, energy: 1.005 })).toEqual([
      { powerW: 57, inCounterWh: 1005 },
    ]);
  });

  it('takes no sample from a retained message', async () => {
    const plug = createUnit('plug', { radio: 'silent' });
    const bridge = await startBridge(plug);
    bridge.publish(plug.name, plug.values, { retain: true });

    const { hub } = await bridge.connectDriver();

    expect(hub.recorded.meterSamples).toEqual([]);
  });

  it('reads import, export and signed power from a Linky in standard mode', async () => {
    const samples = await readSamples(createUnit('linky'), {
      current_summ_delivered: 12_000.5,
      current_tier1_summ_delivered: 12_000.5,
      current_summ_received: 300,
      active_power: 900,
      apparent_power: 0,
      injected_v_a: 1400,
    });

    expect(samples).toEqual([{ powerW: -1400, inCounterWh: 12_000_500, outCounterWh: 300_000 }]);
  });

  it('sums the tariff counters of a Linky in historic mode', async () => {
    const samples = await readSamples(createUnit('linky'), {
      current_tier1_summ_delivered: 4000,
      current_tier2_summ_delivered: 6000.25,
      apparent_power: 700,
      total_apparent_power: 2100,
    });

    expect(samples).toEqual([{ powerW: 2100, inCounterWh: 10_000_250 }]);
  });

  it("signs each clamp's power by its direction of flow", async () => {
    const exposes = ['a', 'b'].flatMap((clamp) => [
      exposeNumber(`power_${clamp}`, 'W'),
      exposeNumber(`energy_${clamp}`, 'kWh'),
      exposeNumber(`energy_produced_${clamp}`, 'kWh'),
      { type: 'enum', name: `energy_flow_${clamp}`, property: `energy_flow_${clamp}`, access: 1 },
    ]);

    const samples = await readSamples(createUnit('plug', { exposes }), {
      ...{ power_a: 2144, energy_flow_a: 'producing', energy_a: 1, energy_produced_a: 2 },
      ...{ power_b: 13, energy_flow_b: 'consuming', energy_b: 3, energy_produced_b: 4 },
    });

    expect(samples).toEqual([
      { powerW: -2144, inCounterWh: 1000, outCounterWh: 2000 },
      { powerW: 13, inCounterWh: 3000, outCounterWh: 4000 },
    ]);
  });
});
