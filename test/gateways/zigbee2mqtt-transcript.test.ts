// Replays a recording of Zigbee2MQTT 2.14.4 on a simulated radio. The driver must publish what the
// recorded client did, and understand the recorded replies.
import { zigbee2mqttGatewayType } from '@home-energy/hub/drivers/zigbee2mqtt/zigbee2mqtt';
import { describe, expect, it, onTestFinished } from 'vitest';
import recording from '../fixtures/zigbee2mqtt-transcript.json' with { type: 'json' };
import { startDriver } from './driver-harness.ts';
import { startMqttBroker } from './mqtt-broker.ts';

const TRANSCRIPT = recording.map((entry) => ({
  ...entry,
  topic: entry.topic.replace('zigbee2mqtt/', ''),
}));
const DEVICE_LIST = TRANSCRIPT.find(({ topic }) => topic === 'bridge/devices').payload;

const [COORDINATOR, BULB, PLUG, BLIND, THERMOSTAT, RELAY, UNLISTED] = Array.from(
  { length: 7 },
  (_, index) => `0x00000000000a000${index}`,
);

const toDevice = (address: string) => ({ protocol: 'zigbee', address });
const listMessages = (step: string, from: string) =>
  TRANSCRIPT.filter((entry) => entry.step === step && entry.from === from);

async function connectToRecording(deviceList = DEVICE_LIST) {
  const broker = await startMqttBroker();
  onTestFinished(broker.stop);
  broker.publish('bridge/devices', deviceList, { retain: true });
  replayStep('start');
  const hub = await startDriver(zigbee2mqttGatewayType, broker.settings);

  function replayStep(step: string, transaction?: string) {
    for (const { topic, payload, retain } of listMessages(step, 'zigbee2mqtt')) {
      broker.publish(topic, payload.transaction ? { ...payload, transaction } : payload, {
        retain,
      });
    }
  }

  /** Expects the step's request from the driver, and replies as recorded. */
  async function answerRequest(step: string, defaults = {}) {
    const [{ topic, payload }] = listMessages(step, 'client');
    const findBody = () => broker.received.find((message) => message.topic === topic)?.body;
    const transaction = payload.transaction && expect.any(String);
    await expect.poll(findBody).toEqual({ ...defaults, ...payload, transaction });
    replayStep(step, findBody().transaction);
  }

  const listAddresses = () => hub.recorded.devices.map(({ address }) => address);

  return { hub, replayStep, answerRequest, listAddresses };
}

describe('the recorded network', () => {
  const expectedDevices = [
    { address: BULB, kind: 'dimmer' },
    { address: PLUG, kind: 'switch', name: 'Smart plug', traits: { metering: true } },
    { address: BLIND, kind: 'cover', traits: { positionable: true, defaultCoverType: 'blind' } },
    { address: THERMOSTAT, kind: 'thermostat', traits: { defaultMeterRole: 'appliance' } },
    { address: `${RELAY}/l1`, kind: 'switch', traits: { unitAddress: RELAY } },
    { address: `${RELAY}/l2`, kind: 'switch', traits: { unitAddress: RELAY } },
    { address: UNLISTED, kind: 'switch' },
  ];

  it('is read from the device list', async () => {
    const { hub } = await connectToRecording();

    expect(hub.recorded.devices).toMatchObject(expectedDevices);
  });

  it('is built from join events', async () => {
    const { hub, replayStep, answerRequest } = await connectToRecording([]);
    void hub.runJob({ type: 'zigbee-pairing' });

    await answerRequest('permit join');
    for (let index = 1; index <= 6; index++) replayStep(`join ${index}`);

    await expect.poll(() => hub.recorded.devices).toMatchObject(expectedDevices);
  });

  it('loses a unit that leaves', async () => {
    const { replayStep, listAddresses } = await connectToRecording();

    replayStep('device leaves');

    await expect.poll(listAddresses).not.toContain(THERMOSTAT);
  });

  it("yields a plug's meter samples", async () => {
    const { hub, replayStep } = await connectToRecording();

    replayStep('plug report');

    await expect
      .poll(() => hub.recorded.meterSamples)
      .toEqual([
        { ...toDevice(PLUG), powerW: 57 },
        { ...toDevice(PLUG), powerW: 57, inCounterWh: 12_340 },
      ]);
  });
});

describe('recorded commands', () => {
  it.each([
    ['dim by ieee', BULB, { command: 'set-level', value: 40 }, { on: true, level: 40 }],
    ['brightness 0', BULB, { command: 'set-level', value: 0 }, { on: false, level: 0 }],
    ['plug on', PLUG, { command: 'on' }, { on: true }],
    ['setpoint', THERMOSTAT, { command: 'set-setpoint', value: 19.5 }, { setpoint: 19.5 }],
    ['second endpoint', `${RELAY}/l2`, { command: 'on' }, { on: true }],
  ])('acks "%s"', async (step, address, command, expectedState) => {
    const { hub, answerRequest } = await connectToRecording();

    const result = hub.sendCommand(toDevice(address), command);
    await answerRequest(step);

    expect(await result).toEqual({ status: 'acked' });
    expect(hub.getState(toDevice(address))).toEqual(expectedState);
  });

  it.each([
    ['cover 30', { command: 'set-position', value: 30 }, { position: 30 }],
    ['cover stop', { command: 'stop' }, { position: 30 }],
    ['cover open', { command: 'open' }, { position: 30, motion: 'opening' }],
  ])('acks "%s" and follows the next report', async (step, command, expectedState) => {
    const { hub, replayStep, answerRequest } = await connectToRecording();

    const result = hub.sendCommand(toDevice(BLIND), command);
    await answerRequest(step);
    replayStep('cover report lift 70');

    expect(await result).toEqual({ status: 'acked' });
    await expect.poll(() => hub.getState(toDevice(BLIND))).toEqual(expectedState);
  });

  it('fails "set on dead device"', async () => {
    const { hub, answerRequest } = await connectToRecording();

    const result = hub.sendCommand(toDevice(BULB), { command: 'off' });
    await answerRequest('set on dead device');

    expect(await result).toEqual({ status: 'failed', reason: 'device-unreachable' });
  });
});

describe('recorded tools', () => {
  it('interviews a unit again', async () => {
    const { hub, answerRequest } = await connectToRecording();

    const result = hub.runJob({ type: 'interview', device: toDevice(BULB) });
    await answerRequest('interview');

    expect(await result).toEqual({ status: 'succeeded' });
  });

  it('maps parents and link quality', async () => {
    const { hub, answerRequest } = await connectToRecording();

    const result = hub.runJob({ type: 'network-map' });
    await answerRequest('network map');

    expect((await result).network.map(({ name, ...node }) => Object.values(node))).toEqual([
      [COORDINATOR, 'coordinator', null, null, true],
      [BULB, 'router', null, 201, true],
      [PLUG, 'router', COORDINATOR, 180, true],
      [BLIND, 'end-device', BULB, 142, true],
      [THERMOSTAT, 'router', null, 90, true],
      [RELAY, 'router', null, 120, true],
      [UNLISTED, 'router', null, null, false],
    ]);
  });

  it('removes every channel of a unit', async () => {
    const { hub, answerRequest, listAddresses } = await connectToRecording();

    const result = hub.runJob({ type: 'remove', device: toDevice(`${RELAY}/l1`), force: false });
    await answerRequest('remove', { force: false });

    expect(await result).toEqual({ status: 'succeeded' });
    expect(listAddresses()).toEqual([BULB, PLUG, BLIND, THERMOSTAT, UNLISTED]);
  });

  it.each([
    ['remove dead', false, { status: 'failed', reason: 'device-unreachable' }],
    ['remove forced', true, { status: 'succeeded' }],
  ])('reports the result of "%s"', async (step, force, expectedResult) => {
    const { hub, answerRequest } = await connectToRecording();

    const result = hub.runJob({ type: 'remove', device: toDevice(UNLISTED), force });
    await answerRequest(step, { force: false });

    expect(await result).toEqual(expectedResult);
  });
});
