import { randomUUID } from 'node:crypto';
import { listCommands } from '@home-energy/core/api/commands';
import { deleteDevice, updateDevice } from '@home-energy/core/api/devices';
import * as api from '@home-energy/core/api/planner';
import { getDeviceUsage } from '@home-energy/core/api/usage';
import type { LoadDefinition } from '@home-energy/core/model/flexible-load';
import { afterAll, describe, expect, test } from 'vitest';
import { buildDefinition } from '../../../../../test/support/load-fixtures.ts';
import { createConnectedHome } from '../../../../../test/support/test-home.ts';
import { startTestServer } from '../../../../../test/support/test-server.ts';

const server = await startTestServer();
afterAll(server.stop);

async function createHome() {
  const home = await createConnectedHome(server, [
    { name: 'Heater', traits: { maxPowerW: 3680 } },
    { name: 'Lamp', kind: 'dimmer' },
  ]);
  const { owner, hub } = home;
  const params = { ...home.params, deviceId: home.deviceIds.Heater };
  return {
    ...home,
    params,
    saveLoad: (overrides?: Partial<LoadDefinition>, deviceId = params.deviceId) =>
      owner.call(api.saveFlexibleLoad, {
        params: { ...params, deviceId },
        body: buildDefinition(overrides),
      }),
    setLimit: (supplyLimitW: number) =>
      owner.call(api.setSupplyLimit, { params, body: { supplyLimitW } }),
    async listSentPlans() {
      await hub.flush();
      return hub.messages.filter(({ type }) => type === 'plan').map(({ plan }) => plan);
    },
  };
}

function buildFieldFailure(path: string, code: string) {
  return { fields: [{ path, code }] };
}

describe('saving a load', () => {
  test.each([
    [{ isRatingConfirmed: false }, 'isRatingConfirmed', 'rating-unconfirmed'],
    [{ ratingW: 2300 }, 'powerW', 'above-rating'],
    [{ powerW: 4000, ratingW: 4600 }, 'powerW', 'above-device-rating'],
    [{ window: { start: '06:00', end: '07:00', days: [1] } }, 'window.end', 'window-too-short'],
  ])('refuses %j', async (overrides, path, code) => {
    const { saveLoad } = await createHome();

    await expect(saveLoad(overrides)).rejects.toMatchObject(buildFieldFailure(path, code));
  });

  test("accepts more than the device's rating behind a contactor", async () => {
    const { saveLoad, listSentPlans } = await createHome();

    await saveLoad({ powerW: 4000, ratingW: 4600, hasContactor: true });

    expect(await listSentPlans()).toMatchObject([{ loads: [{ settings: { powerW: 4000 } }] }]);
  });

  test('refuses a "keep on" device', async () => {
    const { owner, params, saveLoad } = await createHome();
    await owner.call(updateDevice, { params, body: { keepOn: true } });

    await expect(saveLoad()).rejects.toMatchObject({ code: 'keep-on-device' });
  });

  test('refuses a device that is not a switch', async () => {
    const { saveLoad, deviceIds } = await createHome();

    await expect(saveLoad({}, deviceIds.Lamp)).rejects.toMatchObject({ code: 'unsuitable-device' });
  });

  test("refuses another home's device", async () => {
    const [{ saveLoad }, { deviceIds }] = await Promise.all([createHome(), createHome()]);

    await expect(saveLoad({}, deviceIds.Heater)).rejects.toMatchObject({ code: 'not-found' });
  });

  test('refuses a power above the supply limit', async () => {
    const { saveLoad, setLimit } = await createHome();
    await setLimit(2000);

    await expect(saveLoad()).rejects.toMatchObject(
      buildFieldFailure('powerW', 'above-supply-limit'),
    );
  });

  test('only suggests a start for an appliance that does not resume', async () => {
    const { owner, params, saveLoad, listSentPlans } = await createHome();

    await saveLoad({ mode: 'suggestion' });

    expect(await listSentPlans()).toMatchObject([{ loads: [] }]);
    const { timeline } = await owner.call(api.getScheduling, { params });
    expect(timeline.loads[0].periods.filter(({ isOn }) => isOn)).toHaveLength(1);
  });
});

describe('a saved load', () => {
  async function createHomeWithLoad() {
    const home = await createHome();
    await home.saveLoad();
    await home.hub.flush();
    return home;
  }

  test('cannot be marked "keep on"', async () => {
    const { owner, params } = await createHomeWithLoad();

    const update = owner.call(updateDevice, { params, body: { keepOn: true } });

    await expect(update).rejects.toMatchObject(buildFieldFailure('keepOn', 'scheduled-device'));
  });

  test('rules out a supply limit below its power', async () => {
    const { setLimit } = await createHomeWithLoad();

    await expect(setLimit(2000)).rejects.toMatchObject({ code: 'below-load-power' });
  });

  test("is listed among its device's uses", async () => {
    const { owner, params } = await createHomeWithLoad();

    expect(await owner.call(getDeviceUsage, { params })).toMatchObject({ isScheduled: true });
  });

  test("leaves the hub's plan when its device is deleted", async () => {
    const { owner, params, listSentPlans } = await createHomeWithLoad();

    await owner.call(deleteDevice, { params });

    expect((await listSentPlans()).at(-1)).toBeNull();
  });

  test('cannot be run now while the hub is offline', async () => {
    const { owner, params, hub } = await createHomeWithLoad();

    hub.socket.close();

    const runNow = () => owner.call(api.runLoadNow, { params }).catch(({ code }) => code);
    await expect.poll(runNow).toBe('hub-unreachable');
  });
});

test('a home without loads is sent no plan', async () => {
  const { listSentPlans } = await createHome();

  expect(await listSentPlans()).toEqual([]);
});

describe("the hub's switchings", () => {
  function buildMessage(loadId: string) {
    const switching = { requestId: randomUUID(), loadId, command: 'on', status: 'acked' };
    return { type: 'switchings', switchings: [{ ...switching, atMs: server.clock.nowMs() }] };
  }

  test('are logged once, however often they are sent', async () => {
    const { owner, params, hub } = await createHome();
    const message = buildMessage(params.deviceId);

    await hub.sendAndFlush(message);
    await hub.sendAndFlush(message);

    expect(await owner.call(listCommands, { params, query: {} })).toHaveLength(1);
  });

  test("are confirmed but not logged for another home's device", async () => {
    const [home, otherHome] = await Promise.all([createHome(), createHome()]);

    home.hub.send(buildMessage(otherHome.params.deviceId));
    await home.hub.receive('switchings-stored');

    for (const { owner, params } of [home, otherHome]) {
      expect(await owner.call(listCommands, { params, query: {} })).toEqual([]);
    }
  });
});
