import { MINUTE_MS, SECOND_MS } from '@home-energy/core/durations';
import { describe, expect, it, vi } from 'vitest';
import { connectHub, createHubHarness, createPlug, createTestGateway } from './hub-harness.ts';

describe('a report', () => {
  it('that changes nothing is sent only every five minutes', async () => {
    const { clock, server, gateway } = await connectHub();

    for (let minute = 1; minute <= 10; minute++) {
      await clock.advanceBy(MINUTE_MS);
      gateway.reportDevice({ linkQuality: minute });
    }

    expect(server.listMessages('state')).toMatchObject([{ linkQuality: 5 }, { linkQuality: 10 }]);
  });

  it('beyond the rate limit arrives with the next device list', async () => {
    const { clock, server, gateway } = await connectHub();

    for (let tempC = 1; tempC <= 1000; tempC++) gateway.reportDevice({ state: { tempC } });
    await clock.advanceBy(SECOND_MS);

    expect(server.listMessages('state')).toHaveLength(100);
    expect(server.messages.at(-1).devices).toMatchObject([{ state: { tempC: 1000 } }]);
  });
});

describe('driver storage', () => {
  it('survives a restart and a new epoch', async () => {
    const { server, gateway, hub, startHub } = await connectHub();
    gateway.context.storage.write({ openSeconds: 25 });
    await hub.stop();
    server.welcome.epoch = 2;

    await startHub();

    expect(gateway.context.storage.read()).toEqual({ openSeconds: 25 });
  });
});

describe('a faulty driver', () => {
  function createTwoGateways(faultyDevices = [createPlug({ address: 'faulty' })]) {
    const harness = createHubHarness();
    const faulty = createTestGateway('faulty', faultyDevices);
    return {
      ...harness,
      faulty,
      startHub: () => harness.startHub({ gateways: [faulty, harness.gateway] }),
      listReachableAddresses() {
        const { devices } = harness.server.listMessages('devices').at(-1);
        return devices.filter(({ reachable }) => reachable).map(({ address }) => address);
      },
    };
  }

  it('that goes offline makes only its own devices unreachable', async () => {
    const { faulty, startHub, listReachableAddresses } = createTwoGateways();
    await startHub();

    faulty.context.listener.onConnectionChange(false);

    expect(listReachableAddresses()).toEqual(['plug']);
  });

  it('that throws at its start is started again, without holding up the others', async () => {
    const { clock, faulty, startHub, listReachableAddresses } = createTwoGateways();
    vi.spyOn(faulty.driver, 'start').mockImplementationOnce(() => {
      throw new Error('Driver bug');
    });

    await startHub();
    expect(listReachableAddresses()).toEqual(['plug']);
    await clock.advanceBy(5 * SECOND_MS);

    expect(listReachableAddresses()).toEqual(['plug', 'faulty']);
  });

  it("that hangs on a command does not delay another gateway's", async () => {
    const { server, faulty, startHub, createCommand } = createTwoGateways();
    faulty.driver.executeCommand.mockReturnValue(new Promise(() => undefined));
    await startHub();
    const command = createCommand();

    await server.send(createCommand({ address: 'faulty' }));
    await server.send(command);

    expect(server.listMessages('ack')).toMatchObject([{ requestId: command.requestId }]);
  });

  it('that hangs on its stop does not keep the hub from stopping', async () => {
    const { clock, faulty, startHub } = createTwoGateways();
    vi.spyOn(faulty.driver, 'stop').mockReturnValueOnce(new Promise(() => undefined));
    const hub = await startHub();

    const stopping = hub.stop();
    await clock.advanceBy(5 * SECOND_MS);

    await expect(stopping).resolves.toBeUndefined();
  });

  it('that lists an invalid device loses only that device', async () => {
    const devices = [createPlug({ address: 'bad\0' }), createPlug({ address: 'good' })];
    const { startHub, listReachableAddresses } = createTwoGateways(devices);

    await startHub();

    expect(listReachableAddresses()).toEqual(['good', 'plug']);
  });

  it('that lists too many devices leaves room for the others', async () => {
    const devices = Array.from({ length: 3000 }, (_, index) => createPlug({ address: `${index}` }));
    const { startHub, listReachableAddresses } = createTwoGateways(devices);

    await startHub();

    expect(listReachableAddresses()).toContain('plug');
  });

  it("cannot send invalid values, or speak for another gateway's device", async () => {
    const { clock, server, faulty, startHub } = createTwoGateways();
    await startHub();
    server.messages = [];

    faulty.reportDevice({ address: 'faulty', state: { level: 250 } });
    faulty.reportSample({ address: 'faulty', powerW: NaN });
    faulty.reportDevice({ address: 'plug', state: { on: true } });
    faulty.reportSample({ address: 'plug', powerW: 100 });
    await clock.advanceBy(10 * SECOND_MS);

    expect(server.messages).toEqual([]);
  });
});
