import { deleteHome, resetHome } from '@home-energy/core/api/lifecycle';
import { listNotices } from '@home-energy/core/api/notices';
import { deleteFlexibleLoad, setSupplyLimit } from '@home-energy/core/api/planner';
import { MINUTE_MS, SECOND_MS } from '@home-energy/core/durations';
import { describe, expect, it } from 'vitest';
import { startScheduledSystem } from '../support/scheduled-system.ts';

/** The heater has run for 20 of its 60 minutes. */
async function startMidRun() {
  const system = await startScheduledSystem('2027-01-12 22:00');
  await system.saveLoad({ requiredKwh: 2.4, restingState: 'off' });
  await system.advanceTo('2027-01-12 22:20');
  return system;
}

describe('an overload', () => {
  async function startTwoLoads() {
    const system = await startScheduledSystem('2027-01-12 21:58', {
      devices: [{ name: 'Car', model: 'plug', loadW: 2400 }],
    });
    const { owner, params } = system;
    await owner.call(setSupplyLimit, { params, body: { supplyLimitW: 6000 } });
    await system.saveLoad({ priority: 'high' });
    await system.saveLoad({ priority: 'low', requiredKwh: 1.6 }, 'Car');
    await system.advanceTo('2027-01-12 22:03');
    return system;
  }

  it('is avoided by staggering starts', async () => {
    const system = await startTwoLoads();

    const delayMs = system.listRelayRuns('Car')[0].startMs - system.listRelayRuns()[0].startMs;
    expect(delayMs).toBeGreaterThanOrEqual(30 * SECOND_MS);
  });

  it('sheds only the lowest priority, on the first sample', async () => {
    const system = await startTwoLoads();

    system.equipment.setAmbientPower({ baseLoadW: 3000 });
    await system.waitUntilIdle();

    expect(system.listSwitches('Car')).toEqual(['22:00 on', '22:03 off']);
    expect(system.listSwitches('Heater')).toEqual(['22:00 on']);
  });

  it.each([
    { link: 'cut', restoredAt: '22:20', finishedAt: '22:57' },
    // The server has moved the run, and moves it back once its mean of the meter has fallen.
    { link: 'up', restoredAt: '22:27', finishedAt: '23:04' },
  ])('restores the shed load and meets its need, with the link $link', async (expected) => {
    const system = await startTwoLoads();
    if (expected.link === 'cut') system.hub.cutLink();
    system.equipment.setAmbientPower({ baseLoadW: 3000 });
    await system.advanceTo('2027-01-12 22:20');

    system.equipment.setAmbientPower({ baseLoadW: 300 });
    await system.advanceTo('2027-01-12 23:25');

    expect(system.listSwitches('Car').slice(2)).toEqual([
      `${expected.restoredAt} on`,
      `${expected.finishedAt} off`,
    ]);
  });
});

describe('a restart in mid-run', () => {
  it('of the hub delivers only the rest', async () => {
    const system = await startMidRun();

    await system.hub.restart();
    await system.advanceTo('2027-01-12 23:30');

    expect(system.listSwitches()).toEqual(['22:00 on', '23:00 off']);
  });

  it('of the server delivers only the rest', async () => {
    const system = await startMidRun();

    await system.restartServer();
    await system.advanceTo('2027-01-12 23:30');

    expect(system.listSwitches()).toEqual(['22:00 on', '23:00 off']);
  });

  it('after a power cut resumes from the disk, without the server', async () => {
    const system = await startMidRun();
    system.hub.cutLink();
    await system.hub.stop();
    system.heater.setState({ on: false });
    await system.advanceTo('2027-01-12 22:22');

    await system.hub.start();
    await system.advanceTo('2027-01-12 23:30');

    expect(system.listSwitches()).toEqual(['22:00 on', '22:22 on', '23:02 off']);
  });
});

describe('a hub that is cut off', () => {
  it('heats overnight, and logs its switchings once it is back', async () => {
    const system = await startScheduledSystem('2027-01-12 21:00');
    await system.saveLoad();
    system.hub.cutLink();
    await system.advanceTo('2027-01-13 07:30');

    await system.hub.restoreLink();
    await system.waitUntilIdle();

    const cause = { type: 'planner', sourceName: 'Heater' };
    expect(system.listSwitches()).toEqual(['22:00 on', '00:00 off']);
    expect(await system.readCommandLog()).toMatchObject([
      { command: 'off', status: 'acked', cause, ts: '2027-01-12T23:00:00.000Z' },
      { command: 'on', status: 'acked', cause, ts: '2027-01-12T21:00:00.000Z' },
    ]);
  });

  it('puts the load in its resting state when the plan runs out', async () => {
    const system = await startScheduledSystem('2027-01-12 21:00');
    await system.saveLoad({ restingState: 'on' });
    system.hub.cutLink();

    await system.clock.jumpTo('2027-01-14T07:00:00+01:00');

    expect(system.listSwitches()).toEqual(['07:00 on']);
  });

  it('learns at reconnection that the load was removed', async () => {
    const system = await startMidRun();
    system.hub.cutLink();
    await system.owner.call(deleteFlexibleLoad, { params: system.getLoadParams() });

    await system.hub.restoreLink();
    await system.waitUntilIdle();

    expect(system.listSwitches()).toEqual(['22:00 on', '22:20 off']);
  });
});

it.each([
  { event: 'reset', endpoint: resetHome },
  { event: 'deletion', endpoint: deleteHome },
])("rests a running load at the home's $event, then leaves it alone", async ({ endpoint }) => {
  const system = await startMidRun();

  await system.owner.call(endpoint, { params: system.params, body: { homeName: 'Home' } });
  await expect.poll(() => system.heater.getState().on).toBe(false);
  await system.advanceTo('2027-01-12 22:21');
  system.heater.setState({ on: true });
  await system.clock.jumpTo('2027-01-13T12:00:00+01:00');

  expect(system.listSwitches()).toEqual(['22:00 on', '22:20 off']);
});

describe('a relay that refuses', () => {
  it('is tried until it follows, and its failure is logged once', async () => {
    const system = await startScheduledSystem('2027-01-12 22:00');
    system.heater.setRefusal('locked');
    await system.saveLoad();
    await system.advanceTo('2027-01-12 22:05');

    system.heater.setRefusal(null);
    await system.advanceTo('2027-01-12 22:06');

    expect(await system.readCommandLog()).toMatchObject([
      { command: 'on', status: 'acked' },
      { command: 'on', status: 'failed', reason: 'locked' },
    ]);
  });
});

it('gives a car that is plugged in late its whole need', async () => {
  const system = await startScheduledSystem('2027-01-12 22:00', {
    devices: [{ name: 'Car', model: 'plug', loadW: 0 }],
  });
  await system.saveLoad({ applianceType: 'car', requiredKwh: 0.8 }, 'Car');
  await system.advanceTo('2027-01-12 22:40');

  system.equipment.getDevice('Car').setLoad(2400);
  await system.advanceTo('2027-01-12 23:10');

  expect(system.listSwitches('Car')).toEqual(['22:00 on', '23:00 off']);
});

it('raises one notice for a missed deadline, however often the hub reports it', async () => {
  const system = await startScheduledSystem('2027-01-13 06:45');
  await system.saveLoad({ requiredKwh: 2.4 });
  await system.advanceTo('2027-01-13 07:01');

  await system.hub.restart();
  await system.advanceTo('2027-01-13 07:02');

  expect(await system.owner.call(listNotices, {})).toMatchObject([
    { content: { type: 'deadline-missed', deviceName: 'Heater', missingRunMs: 45 * MINUTE_MS } },
  ]);
});
