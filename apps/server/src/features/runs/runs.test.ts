import { cancelRun, deleteScenario, updateScenario } from '@home-energy/core/api/scenarios';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@home-energy/core/durations';
import { describe, expect, test } from 'vitest';
import { listStepOutcomes, startRuleSystem } from '../../../../../test/support/rule-system.ts';
import { runTransaction } from '../../db/transaction.ts';

const DEVICES = [
  { name: 'Heater', model: 'switch' },
  { name: 'Lamp', model: 'dimmer' },
  { name: 'Shutter', model: 'io-shutter' },
];

/** Launches a scenario at 12:00. Each action is `[deviceName, command, fields]`. */
async function launchActions(actions, prepareSystem = () => {}, devices = DEVICES) {
  const system = await startRuleSystem({ devices });
  const scenario = await system.addScenario(actions.map((action) => system.buildAction(...action)));
  await prepareSystem(system);
  const run = await system.launchScenario(scenario);
  return { ...system, scenario, run };
}

const dropAcks = ({ hub }) => hub.setDropsAcks(true);

const HEAT_FOR_TWO_MINUTES = [
  ['Heater', 'on'],
  ['Heater', 'off', { delaySec: 120 }],
];

describe('a run', () => {
  test('sends each action after its delay', async () => {
    const { clock, run, readRun, listReceived } = await launchActions([
      ['Heater', 'on'],
      ['Heater', 'off', { delaySec: 3600 }],
    ]);

    await clock.advanceBy(HOUR_MS);

    expect(listReceived('Heater')).toEqual(['12:00 on', '13:00 off']);
    expect(await readRun(run)).toMatchObject({ status: 'ok' });
  });

  test('is partial when one device is unreachable, and still changes the other', async () => {
    const { run, readRun, readDevice } = await launchActions(
      [
        ['Heater', 'on'],
        ['Lamp', 'set-level', { value: 40 }],
      ],
      ({ setUnplugged }) => setUnplugged('Heater', true),
    );

    const finishedRun = await readRun(run);
    expect(finishedRun.status).toBe('partial');
    expect(listStepOutcomes(finishedRun)).toEqual(['device-unreachable', 'ok']);
    expect(await readDevice('Lamp')).toMatchObject({ state: { level: 40 } });
  });

  test('fails when nothing confirms its only action', async () => {
    const { clock, run, readRun } = await launchActions([['Lamp', 'on']], dropAcks);

    await clock.advanceBy(10 * SECOND_MS);

    expect(await readRun(run)).toMatchObject({ status: 'failed', steps: [{ reason: 'timeout' }] });
  });

  test('fails when a device refuses an action after its ack', async () => {
    const { clock, run, readRun, listReceived } = await launchActions(
      [['Shutter', 'close']],
      ({ equipment }) => equipment.getDevice('Shutter').setRefusal('obstacle'),
    );

    await clock.advanceBy(5 * MINUTE_MS);

    expect(await readRun(run)).toMatchObject({ status: 'failed', steps: [{ reason: 'obstacle' }] });
    expect(listReceived('Shutter')).toHaveLength(1);
  });

  test('reports its progress on the live socket', async () => {
    const { clock, owner, homeId } = await launchActions(HEAT_FOR_TWO_MINUTES);
    await clock.advanceBy(2 * MINUTE_MS - SECOND_MS);
    const live = await owner.openLiveSocket(homeId);

    await clock.advanceBy(SECOND_MS);

    expect(listStepOutcomes((await live.receive('run')).run)).toEqual(['ok', 'sent']);
    expect(listStepOutcomes((await live.receive('run')).run)).toEqual(['ok', 'ok']);
  });

  test('never switches off a keep-on device', async () => {
    const freezer = { name: 'Freezer', model: 'freezer', settings: { keepOn: true } };

    const { run, readRun, listReceived } = await launchActions([['Freezer', 'off']], undefined, [
      freezer,
    ]);

    expect(await readRun(run)).toMatchObject({ status: 'failed', steps: [{ reason: 'keep-on' }] });
    expect(listReceived('Freezer')).toEqual([]);
  });

  test('sends an action again when the link broke before it arrived', async () => {
    const { hub, clock, run, readRun, interruptHubLink, listReceived } = await launchActions(
      [['Lamp', 'on']],
      dropAcks,
    );
    hub.setDropsAcks(false);

    await interruptHubLink(() => clock.advanceBy(2 * MINUTE_MS));

    expect(listReceived('Lamp')).toEqual(['12:02 on']);
    expect(await readRun(run)).toMatchObject({ status: 'ok' });
  });

  test('sends an action whose process died before logging it', async () => {
    const { server, hub, clock, listReceived } = await launchActions([['Lamp', 'on']], dropAcks);
    hub.setDropsAcks(false);

    await server.getDb().deleteFrom('commands').execute();
    await clock.advanceBy(MINUTE_MS);

    expect(listReceived('Lamp')).toEqual(['12:00 on']);
  });

  test('does not repeat a lost "on" after its "off" has arrived', async () => {
    const actions = [
      ['Heater', 'on'],
      ['Heater', 'off', { delaySec: 2 }],
    ];
    const { hub, clock, listReceived } = await launchActions(actions, dropAcks);
    hub.setDropsAcks(false);

    await clock.advanceBy(MINUTE_MS);

    expect(listReceived('Heater')).toEqual(['12:00 off']);
  });

  test('does not repeat a lost action after it was cancelled', async () => {
    const { call, hub, clock, run, interruptHubLink, listReceived } = await launchActions(
      [['Lamp', 'on']],
      dropAcks,
    );
    hub.setDropsAcks(false);

    await call(cancelRun, { params: { runId: run.id } });
    await interruptHubLink(() => clock.advanceBy(6 * SECOND_MS));
    await clock.advanceBy(MINUTE_MS);

    expect(listReceived('Lamp')).toEqual([]);
  });
});

describe('a run with RTS covers', () => {
  const shutters = ['A', 'B', 'C', 'D', 'E'].map((name) => ({ name, model: 'rts-shutter' }));
  const closeActions = shutters.map(({ name }) => [name, 'close']);

  test('on cancel withdraws the commands that wait for the radio', async () => {
    const { call, clock, run, readRun, listReceived } = await launchActions(
      closeActions.slice(0, 3),
      undefined,
      shutters,
    );
    await clock.advanceBy(2 * SECOND_MS);

    await call(cancelRun, { params: { runId: run.id } });
    await clock.advanceBy(MINUTE_MS);

    expect(listStepOutcomes(await readRun(run))).toEqual(['ok', 'ok', 'cancelled']);
    expect(listReceived('C')).toEqual([]);
  });

  test('counts a delay from when the previous command had the radio', async () => {
    const actions = [...closeActions, ['E', 'stop', { delaySec: 5 }]];
    const { clock, equipment } = await launchActions(actions, undefined, shutters);
    const startMs = clock.nowMs();

    await clock.advanceBy(MINUTE_MS);

    expect(equipment.getDevice('E').receivedCommands).toMatchObject([
      { command: 'close', receivedAtMs: startMs + 6 * SECOND_MS },
      { command: 'stop', receivedAtMs: startMs + 11 * SECOND_MS },
    ]);
  });

  test('holds a cover whose door opens while the others have the radio', async () => {
    const devices = [
      ...shutters,
      { name: 'Door', model: 'door-contact' },
      { name: 'Terrace', model: 'rts-shutter', doorContact: 'Door' },
    ];
    const actions = [...closeActions, ['Terrace', 'close']];
    const { clock, setDeviceState, listReceived } = await launchActions(
      actions,
      undefined,
      devices,
    );
    await clock.advanceBy(3 * SECOND_MS);

    await setDeviceState('Door', { open: true });
    await clock.advanceBy(MINUTE_MS);

    expect(listReceived('Terrace')).toEqual([]);
  });

  test('moves each cover once when the link breaks halfway', async () => {
    const { clock, interruptHubLink, listReceived } = await launchActions(
      closeActions,
      undefined,
      shutters,
    );
    await clock.advanceBy(2 * SECOND_MS);

    await interruptHubLink(() => clock.advanceBy(20 * SECOND_MS));
    await clock.advanceBy(20 * SECOND_MS);

    expect(shutters.map(({ name }) => listReceived(name))).toEqual(Array(5).fill(['12:00 close']));
  });
});

describe('an "off" whose "on" went out', () => {
  test.each([
    ['cancel', ({ call, run }) => call(cancelRun, { params: { runId: run.id } })],
    [
      'edit',
      ({ call, scenario }) =>
        call(updateScenario, { params: { scenarioId: scenario.id }, body: scenario }),
    ],
    [
      'deletion',
      ({ call, scenario }) => call(deleteScenario, { params: { scenarioId: scenario.id } }),
    ],
    [
      'reset',
      ({ server, homeId }) =>
        runTransaction(server.getDb(), (transaction) =>
          server.getApp().features.runs.deleteRunsOfHome(transaction, homeId),
        ),
    ],
  ])('is sent once, at once, on %s', async (_label, endRun) => {
    const system = await launchActions(HEAT_FOR_TWO_MINUTES);
    await system.clock.advanceBy(MINUTE_MS);

    await endRun(system);
    await system.clock.advanceBy(2 * MINUTE_MS);

    expect(system.listReceived('Heater')).toEqual(['12:00 on', '12:01 off']);
  });

  test('is sent after an outage during which its run was cancelled', async () => {
    const { call, clock, run, interruptHubLink, listReceived } =
      await launchActions(HEAT_FOR_TWO_MINUTES);

    await interruptHubLink(async () => {
      await call(cancelRun, { params: { runId: run.id } });
      await clock.jumpTo('2027-01-12T15:00+01:00');
    });

    expect(listReceived('Heater')).toEqual(['12:00 on', '15:00 off']);
  });

  test('is sent when its device comes back', async () => {
    const { clock, setUnplugged, listReceived } = await launchActions(HEAT_FOR_TWO_MINUTES);
    await setUnplugged('Heater', true);
    await clock.advanceBy(10 * MINUTE_MS);

    await setUnplugged('Heater', false);

    expect(listReceived('Heater')).toEqual(['12:00 on', '12:10 off']);
  });

  test('is repeated until it is acked', async () => {
    const { clock, hub, listReceived } = await launchActions(HEAT_FOR_TWO_MINUTES);
    hub.setDropsAcks(true);
    await clock.advanceBy(3 * MINUTE_MS);

    hub.setDropsAcks(false);
    await clock.advanceBy(5 * MINUTE_MS);

    expect(listReceived('Heater')).toEqual(['12:00 on', '12:03 off']);
  });

  test('is replaced by a later command', async () => {
    const { clock, hub, sendCommand, listReceived } = await launchActions(HEAT_FOR_TWO_MINUTES);
    hub.setDropsAcks(true);
    await clock.advanceBy(3 * MINUTE_MS);

    hub.setDropsAcks(false);
    await sendCommand('Heater', { command: 'on' });
    await clock.advanceBy(5 * MINUTE_MS);

    expect(listReceived('Heater')).toEqual(['12:00 on', '12:03 on']);
  });

  test('is replaced by a later step of its own run', async () => {
    const { clock, hub, listReceived } = await launchActions([
      ['Heater', 'on'],
      ['Heater', 'off', { delaySec: 60 }],
      ['Heater', 'on', { delaySec: 20 }],
    ]);
    hub.setDropsAcks(true);
    await clock.advanceBy(75 * SECOND_MS);

    hub.setDropsAcks(false);
    await clock.advanceBy(5 * MINUTE_MS);

    expect(listReceived('Heater')).toEqual(['12:00 on', '12:01 on']);
  });

  test('is sent once when its device and the hub come back together', async () => {
    const { clock, setUnplugged, interruptHubLink, listReceived } =
      await launchActions(HEAT_FOR_TWO_MINUTES);
    await setUnplugged('Heater', true);
    await clock.advanceBy(3 * MINUTE_MS);

    await interruptHubLink(() => setUnplugged('Heater', false));

    expect(listReceived('Heater')).toEqual(['12:00 on', '12:03 off']);
  });

  test('is not repeated after the device has refused it', async () => {
    const { call, clock, equipment, run, server } = await launchActions(HEAT_FOR_TWO_MINUTES);
    equipment.getDevice('Heater').setRefusal('locked');

    await call(cancelRun, { params: { runId: run.id } });
    await clock.advanceBy(5 * MINUTE_MS);

    const offCommands = server.getDb().selectFrom('commands').where('command', '=', 'off');
    expect(await offCommands.select('reason').execute()).toEqual([{ reason: 'locked' }]);
  });
});
