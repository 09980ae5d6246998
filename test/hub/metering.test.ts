import { cpSync, mkdirSync, readdirSync, rmdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { MINUTE_MS, SECOND_MS } from '@home-energy/core/durations';
import { describe, expect, it } from 'vitest';
import { createTemporaryDirectory } from '../support/temporary-files.ts';
import { connectHub, createHubHarness, createPlug, PLUG } from './hub-harness.ts';

describe('live power', () => {
  const listPowersW = (server) =>
    server.listMessages('power').map(({ samples }) => samples[0]?.powerW);

  it('is sent every five seconds while it is steady', async () => {
    const { clock, server, gateway } = await connectHub();

    for (let second = 0; second < 10; second++) {
      gateway.reportSample({ powerW: 1000 + second });
      await clock.advanceBy(SECOND_MS);
    }

    expect(listPowersW(server)).toEqual([1000, 1004, 1009]);
  });

  it('is sent at once after a large change', async () => {
    const { clock, server, gateway } = await connectHub();

    for (const powerW of [300, 310, 2700]) {
      gateway.reportSample({ powerW });
      await clock.advanceBy(0);
    }

    expect(listPowersW(server)).toEqual([300, 2700]);
  });

  it('leaves out a load that has been silent for over an hour', async () => {
    const { clock, server, gateway } = await connectHub();
    gateway.context.listener.onDeviceList([createPlug(), createPlug({ address: 'other' })]);
    gateway.reportSample({ powerW: 2000 });
    await clock.advanceBy(70 * MINUTE_MS);

    gateway.reportSample({ address: 'other', powerW: 5 });
    await clock.advanceBy(0);

    expect(server.listMessages('power').at(-1).samples).toMatchObject([{ address: 'other' }]);
  });

  it.each([
    ['device', (gateway) => gateway.reportDevice({ reachable: false })],
    ['gateway', (gateway) => gateway.context.listener.onConnectionChange(false)],
  ])('leaves out a meter whose %s is unreachable', async (_part, disconnect) => {
    const { clock, server, gateway } = await connectHub();
    gateway.reportSample({ powerW: 300 });
    await clock.advanceBy(0);

    disconnect(gateway);
    await clock.advanceBy(0);

    expect(listPowersW(server)).toEqual([300, undefined]);
  });
});

describe('measurements', () => {
  /** The plug's counter rises by 150 Wh each quarter-hour from 10:00, and is read each minute. */
  function createMeteredHub() {
    const harness = createHubHarness();
    const { clock, server, gateway } = harness;
    const listMeasurements = () =>
      server.listMessages('measurements').flatMap(({ measurements }) => measurements);
    return {
      ...harness,
      listMeasurements,
      listEnergiesWh: () => listMeasurements().map(({ inWh }) => inWh),
      async runMeter(minuteCount: number) {
        for (let minute = 0; minute < minuteCount; minute++) {
          gateway.reportSample({ inCounterWh: 55_000 + (10 * clock.monotonicMs()) / MINUTE_MS });
          await clock.advanceBy(MINUTE_MS);
        }
      },
      cutLink() {
        server.isDown = true;
        server.closeConnection();
      },
    };
  }

  it('are sent within a minute of each quarter-hour, and deleted once confirmed', async () => {
    const { stateDirectory, startHub, runMeter, listMeasurements } = createMeteredHub();
    await startHub();

    await runMeter(16);

    const [startMs, endMs] = ['2027-01-12T10:00Z', '2027-01-12T10:15Z'].map(Date.parse);
    expect(listMeasurements()).toEqual([{ ...PLUG, startMs, endMs, inWh: 150, outWh: null }]);
    expect(readdirSync(join(stateDirectory, 'measurements'))).toEqual([]);
  });

  it('start from a sample that came before the welcome', async () => {
    const { clock, gateway, startHub, listEnergiesWh } = createMeteredHub();
    const starting = startHub();
    gateway.reportSample({ powerW: 400 });
    await starting;

    await clock.advanceBy(16 * MINUTE_MS);

    expect(listEnergiesWh()).toEqual([100]);
  });

  it('are sent again until they are confirmed', async () => {
    const { server, startHub, runMeter } = createMeteredHub();
    await startHub();
    server.ignoredTypes = ['measurements'];
    await runMeter(16);

    server.ignoredTypes = [];
    await runMeter(10);

    const [firstBatch, ...repeats] = server.listMessages('measurements');
    expect(repeats).toEqual([firstBatch]);
  });

  it('are neither lost nor doubled by a crash during an outage', async () => {
    const { server, stateDirectory, startHub, runMeter, cutLink, listEnergiesWh } =
      createMeteredHub();
    const hub = await startHub();
    cutLink();
    await runMeter(40);
    const crashedDirectory = createTemporaryDirectory();
    cpSync(stateDirectory, crashedDirectory, { recursive: true });
    await hub.stop();

    server.isDown = false;
    await startHub({ stateDirectory: crashedDirectory });
    await runMeter(21);

    expect(listEnergiesWh()).toEqual([150, 150, 150, 150]);
  });

  it('cover the hours in which the hub was off with one span', async () => {
    const { clock, startHub, runMeter, listEnergiesWh } = createMeteredHub();
    const hub = await startHub();
    await runMeter(5);
    await hub.stop();
    await clock.advanceTo('2027-01-12T13:00Z');

    await startHub();
    await runMeter(31);

    expect(listEnergiesWh()).toEqual([13 * 150, 150]);
  });

  it('wait in memory while the disk refuses writes', async () => {
    const { stateDirectory, startHub, runMeter, listEnergiesWh } = createMeteredHub();
    await startHub();
    const blockedPath = join(stateDirectory, 'meters.json.tmp');
    mkdirSync(blockedPath);
    await runMeter(20);
    expect(listEnergiesWh()).toEqual([]);

    rmdirSync(blockedPath);
    await runMeter(11);

    expect(listEnergiesWh()).toEqual([150, 150]);
  });

  it('of an earlier epoch are dropped, with their baselines', async () => {
    const { server, startHub, runMeter, cutLink } = createMeteredHub();
    await startHub();
    cutLink();
    await runMeter(39);

    server.welcome.epoch = 2;
    server.isDown = false;
    await runMeter(7);

    expect(server.listMessages('measurements')).toMatchObject([
      { epoch: 2, measurements: [{ inWh: 50 }] },
    ]);
  });

  it('start afresh when the checkpoint is damaged', async () => {
    const { stateDirectory, startHub, runMeter, listEnergiesWh } = createMeteredHub();
    writeFileSync(join(stateDirectory, 'meters.json'), '\0\0\0');

    await startHub();
    await runMeter(16);

    expect(listEnergiesWh()).toEqual([150]);
    expect(readdirSync(stateDirectory)).toContain('meters.json.damaged');
  });

  it('from a newer release keep the hub from starting', async () => {
    const { stateDirectory, startHub } = createMeteredHub();
    writeFileSync(join(stateDirectory, 'meters.json'), '{"version":99,"data":{}}');

    await expect(startHub()).rejects.toThrow('version 99');
  });
});
