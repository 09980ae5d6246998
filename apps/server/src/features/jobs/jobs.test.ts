import { deleteDevice, listDevices, updateDevice } from '@home-energy/core/api/devices';
import { answerJob, cancelJob, listJobs, startJob } from '@home-energy/core/api/jobs';
import { MINUTE_MS } from '@home-energy/core/durations';
import { JOB_TIMEOUT_MS } from '@home-energy/core/hub-protocol/connection';
import { afterAll, describe, expect, test } from 'vitest';
import { createApiClient } from '../../../../../dev/api-client.ts';
import { buildHubDevice, TEST_GATEWAY } from '../../../../../test/support/scripted-hub.ts';
import { createConnectedHome } from '../../../../../test/support/test-home.ts';
import { startTestServer } from '../../../../../test/support/test-server.ts';

const server = await startTestServer({ settings: { pollIntervalMs: MINUTE_MS } });
afterAll(server.stop);

const GATEWAY = {
  ...TEST_GATEWAY,
  jobTypes: [
    'zigbee-pairing',
    'rts-pairing',
    'rescan',
    'network-map',
    'interview',
    'remove',
    'travel-times',
    'store-favourite',
  ],
};
const DEVICES = [
  { name: 'Plug' },
  { name: 'Left relay', traits: { unitAddress: 'relay' } },
  { name: 'Right relay', traits: { unitAddress: 'relay' } },
  { name: 'Shutter', protocol: 'rts', kind: 'cover' },
];
const PAIRING = { type: 'zigbee-pairing', gatewayId: GATEWAY.id };
const PLUG_ADDRESS = { protocol: 'zigbee', address: 'Plug' };

async function createHome(gateway = GATEWAY) {
  const home = await createConnectedHome(server, DEVICES);
  const { owner, params, hub, deviceIds } = home;
  const devices = DEVICES.map(buildHubDevice);
  await hub.sendAndFlush({ type: 'devices', gateways: [gateway], devices });

  const start = (body) => owner.call(startJob, { params, body });
  const readDevices = () => owner.call(listDevices, { params });
  const getDeviceParams = (name) => ({ ...params, deviceId: deviceIds[name] });
  const reportResult = (job, result) =>
    hub.sendAndFlush({ type: 'job-result', jobId: job.id, result });
  return {
    ...home,
    startJob: start,
    readDevices,
    reportResult,
    reportProgress: (job, progress) =>
      hub.sendAndFlush({ type: 'job-progress', jobId: job.id, progress }),
    runJob: async (body, result = { status: 'succeeded' }) =>
      reportResult(await start(body), result),
    cancelJob: (job) => owner.call(cancelJob, { params: { ...params, jobId: job.id } }),
    readJobs: () => owner.call(listJobs, { params }),
    readDeviceNames: async () => (await readDevices()).map(({ name }) => name),
    deleteDevice: (name) => owner.call(deleteDevice, { params: getDeviceParams(name) }),
    updateDevice: (name, body) => owner.call(updateDevice, { params: getDeviceParams(name), body }),
  };
}

describe('starting', () => {
  test('sends a device job to the hub with the address of the device', async () => {
    const home = await createHome();

    const job = await home.startJob({ type: 'interview', deviceId: home.deviceIds.Plug });

    expect(await home.hub.receive('job-start')).toEqual({
      type: 'job-start',
      jobId: job.id,
      gatewayId: GATEWAY.id,
      request: { type: 'interview', device: PLUG_ADDRESS },
    });
  });

  test('refuses a device of another home', async () => {
    const [home, otherHome] = [await createHome(), await createHome()];

    const request = home.startJob({ type: 'interview', deviceId: otherHome.deviceIds.Plug });

    await expect(request).rejects.toMatchObject({ code: 'not-found' });
  });

  test('refuses a job type that the gateway does not declare', async () => {
    const home = await createHome();

    const request = home.startJob({ type: 'discovery', gatewayId: GATEWAY.id });

    await expect(request).rejects.toMatchObject({ code: 'unsupported-job' });
  });

  test('refuses to store a favourite in a switch', async () => {
    const home = await createHome();

    const request = home.startJob({
      type: 'store-favourite',
      deviceId: home.deviceIds.Plug,
      position: 30,
    });

    await expect(request).rejects.toMatchObject({ code: 'unsupported-job' });
  });

  test('refuses an offline gateway', async () => {
    const home = await createHome({ ...GATEWAY, online: false });

    await expect(home.startJob(PAIRING)).rejects.toMatchObject({ code: 'gateway-unreachable' });
  });

  test('refuses an offline hub', async () => {
    const home = await createHome();
    const live = await home.owner.openLiveSocket(home.homeId);
    await home.hub.close();
    await live.receive('changed', ({ topics }) => topics.includes('hub'));

    await expect(home.startJob(PAIRING)).rejects.toMatchObject({ code: 'hub-unreachable' });
  });

  test('refuses a second job on a busy gateway', async () => {
    const home = await createHome();
    await home.startJob(PAIRING);

    const request = home.startJob({ type: 'network-map', gatewayId: GATEWAY.id });

    await expect(request).rejects.toMatchObject({ code: 'gateway-busy' });
  });

  test('replaces the previous job of the same type', async () => {
    const home = await createHome();
    await home.runJob(PAIRING);

    const job = await home.startJob(PAIRING);

    expect(await home.readJobs()).toEqual([job]);
  });
});

describe('running', () => {
  test('relays a question and its answer between two server instances', async () => {
    const { owner, homeId, params, hub, reportProgress } = await createHome();
    const secondInstance = await server.addInstance();
    const callSecondInstance = createApiClient(secondInstance.url, owner.getAccessToken);
    const body = { type: 'rts-pairing', gatewayId: GATEWAY.id, coverType: 'shutter' };
    const job = await callSecondInstance(startJob, { params, body });
    await hub.receive('job-start');
    const live = await owner.openLiveSocket(homeId, secondInstance.url);

    await reportProgress(job, { question: 'jogged' });
    await live.receive('changed', ({ topics }) => topics.includes('jobs'));
    const [{ progress }] = await callSecondInstance(listJobs, { params });
    const answer = { question: progress.question, jogged: true };
    await callSecondInstance(answerJob, { params: { homeId, jobId: job.id }, body: answer });

    expect(await hub.receive('job-answer')).toEqual({ type: 'job-answer', jobId: job.id, answer });
    await secondInstance.stop();
  });

  test('cancels a job without waiting for the hub', async () => {
    const home = await createHome();
    const job = await home.startJob(PAIRING);

    await home.cancelJob(job);

    expect(await home.hub.receive('job-cancel')).toMatchObject({ jobId: job.id });
    expect(await home.readJobs()).toMatchObject([{ result: { status: 'cancelled' } }]);
  });

  test('refuses to cancel a job of another home', async () => {
    const [home, otherHome] = [await createHome(), await createHome()];
    const job = await otherHome.startJob(PAIRING);

    await expect(home.cancelJob(job)).rejects.toMatchObject({ code: 'not-found' });
  });

  test('ignores a result from the hub of another home', async () => {
    const [home, otherHome] = [await createHome(), await createHome()];
    const job = await home.startJob(PAIRING);

    await otherHome.reportResult(job, { status: 'succeeded' });

    expect(await home.readJobs()).toMatchObject([{ result: null }]);
  });

  test('fails a job as interrupted when the hub disconnects', async () => {
    const home = await createHome();
    await home.startJob(PAIRING);

    await home.hub.close();

    await expect.poll(home.readJobs).toMatchObject([{ result: { reason: 'interrupted' } }]);
  });

  test('fails a job as interrupted when its connection was replaced unnoticed', async () => {
    const home = await createHome();
    await home.startJob(PAIRING);
    const hubUpdate = server.getDb().updateTable('hubs').set('connectionNumber', 99);
    await hubUpdate.where('serial', '=', home.hubLogin.serial).execute();

    await server.clock.advanceBy(MINUTE_MS);

    expect(await home.readJobs()).toMatchObject([{ result: { reason: 'interrupted' } }]);
  });

  test('times out a job that the hub never answers', async () => {
    const home = await createHome();
    await home.startJob(PAIRING);

    for (let elapsedMs = 0; elapsedMs <= JOB_TIMEOUT_MS + MINUTE_MS; elapsedMs += MINUTE_MS / 2) {
      await server.clock.advanceBy(MINUTE_MS / 2);
      await home.hub.flush();
    }

    expect(await home.readJobs()).toMatchObject([{ result: { reason: 'timeout' } }]);
  });
});

describe('pairing again', () => {
  test('restores a deleted device with its id and settings as soon as it is found', async () => {
    const home = await createHome();
    const freezer = await home.updateDevice('Plug', { name: 'Freezer', keepOn: true });
    await home.deleteDevice('Plug');

    await home.reportProgress(await home.startJob(PAIRING), { found: [PLUG_ADDRESS] });

    expect(await home.readDevices()).toContainEqual(freezer);
  });

  test('numbers a restored name that another device has taken', async () => {
    const home = await createHome();
    await home.deleteDevice('Plug');
    await home.updateDevice('Left relay', { name: 'plug' });

    await home.runJob(PAIRING, { status: 'succeeded', found: [PLUG_ADDRESS] });

    expect(await home.readDeviceNames()).toEqual(['plug', 'Plug 2', 'Right relay', 'Shutter']);
  });

  test('leaves a device that was never deleted unchanged', async () => {
    const home = await createHome();
    const expectedDevices = await home.readDevices();

    await home.runJob(PAIRING, { status: 'succeeded', found: [PLUG_ADDRESS] });

    expect(await home.readDevices()).toEqual(expectedDevices);
  });

  test('does not restore a device that was deleted after the job found it', async () => {
    const home = await createHome();
    const job = await home.startJob(PAIRING);
    await home.reportProgress(job, { found: [PLUG_ADDRESS] });
    await home.deleteDevice('Plug');

    await home.reportResult(job, { status: 'succeeded', found: [PLUG_ADDRESS] });

    expect(await home.readDeviceNames()).not.toContain('Plug');
  });

  test('does not restore a device that a job other than pairing names', async () => {
    const home = await createHome();
    await home.deleteDevice('Right relay');
    const found = [{ protocol: 'zigbee', address: 'Right relay' }];

    await home.runJob(
      { type: 'interview', deviceId: home.deviceIds['Left relay'] },
      { status: 'succeeded', found },
    );

    expect(await home.readDeviceNames()).not.toContain('Right relay');
  });
});

describe('a search that finds a deleted device', () => {
  const RESCAN = { type: 'rescan', gatewayId: GATEWAY.id };
  const RESULT = { status: 'succeeded', found: [PLUG_ADDRESS] };

  test('leaves it out of the list and of the result', async () => {
    const home = await createHome();
    await home.deleteDevice('Plug');

    await home.runJob(RESCAN, RESULT);

    expect(await home.readDeviceNames()).not.toContain('Plug');
    expect(await home.readJobs()).toMatchObject([{ result: { found: [] } }]);
  });

  test('restores it on request', async () => {
    const home = await createHome();
    await home.deleteDevice('Plug');

    await home.runJob({ ...RESCAN, includesDeleted: true }, RESULT);

    expect(await home.readDeviceNames()).toContain('Plug');
  });

  test.each([
    ['restores it if it had left its gateway', true],
    ['does not take an outage of its gateway for unpairing', false],
  ])('%s', async (_behaviour, online) => {
    const home = await createHome();
    await home.deleteDevice('Plug');
    const sendList = (gateway, devices) =>
      home.hub.sendAndFlush({ type: 'devices', gateways: [gateway], devices });
    await sendList({ ...GATEWAY, online }, []);
    await sendList(GATEWAY, DEVICES.map(buildHubDevice));

    await home.runJob(RESCAN, RESULT);

    expect((await home.readDeviceNames()).includes('Plug')).toBe(online);
  });
});

describe('the network map', () => {
  const SCAN = { type: 'network-map', gatewayId: GATEWAY.id };
  const RESULT = { status: 'succeeded', network: [] };

  test('stays after a scan that fails', async () => {
    const home = await createHome();
    await home.runJob(SCAN, RESULT);

    await home.runJob(SCAN, { status: 'failed', reason: 'timeout' });

    expect((await home.readJobs()).map(({ result }) => result)).toContainEqual(RESULT);
  });

  test('is replaced by a scan that succeeds', async () => {
    const home = await createHome();
    await home.runJob(SCAN, RESULT);
    const job = await home.startJob(SCAN);

    await home.reportResult(job, RESULT);

    expect(await home.readJobs()).toMatchObject([{ id: job.id }]);
  });
});

describe('removing', () => {
  test('deletes every channel of the unit', async () => {
    const home = await createHome();

    await home.runJob({ type: 'remove', deviceId: home.deviceIds['Left relay'], force: false });

    expect(await home.readDeviceNames()).toEqual(['Plug', 'Shutter']);
  });

  test('keeps the device when the gateway fails', async () => {
    const home = await createHome();
    const failure = { status: 'failed', reason: 'device-unreachable' };

    await home.runJob({ type: 'remove', deviceId: home.deviceIds.Plug, force: false }, failure);

    expect(await home.readDeviceNames()).toContain('Plug');
  });

  test('deletes the device when the cancellation came too late', async () => {
    const home = await createHome();
    const job = await home.startJob({
      type: 'remove',
      deviceId: home.deviceIds.Plug,
      force: false,
    });
    await home.cancelJob(job);

    await home.reportResult(job, { status: 'succeeded' });

    expect(await home.readDeviceNames()).not.toContain('Plug');
  });
});

describe('RTS covers', () => {
  test.each([
    { reversed: false, expectedMotorPosition: 30 },
    { reversed: true, expectedMotorPosition: 70 },
  ])(
    'stores and records a favourite when reversed is $reversed',
    async ({ reversed, expectedMotorPosition }) => {
      const home = await createHome();
      await home.updateDevice('Shutter', { reversed });

      await home.runJob({
        type: 'store-favourite',
        deviceId: home.deviceIds.Shutter,
        position: 30,
      });

      expect((await home.hub.receive('job-start')).request.position).toBe(expectedMotorPosition);
      expect((await home.readDevices()).at(-1)).toMatchObject({
        name: 'Shutter',
        favouritePosition: 30,
      });
    },
  );

  test('swaps the travel times of a reversed cover', async () => {
    const home = await createHome();
    await home.updateDevice('Shutter', { reversed: true });
    const travelTimes = { openSeconds: 25, closeSeconds: 20 };

    await home.startJob({ type: 'travel-times', deviceId: home.deviceIds.Shutter, travelTimes });

    const { request } = await home.hub.receive('job-start');
    expect(request.travelTimes).toEqual({ openSeconds: 20, closeSeconds: 25 });
  });
});
