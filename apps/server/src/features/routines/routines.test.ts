import { randomUUID } from 'node:crypto';
import * as api from '@home-energy/core/api/calendar';
import { updateHome } from '@home-energy/core/api/homes';
import { describe, expect, test } from 'vitest';
import { getRunOutcome, startRuleSystem } from '../../../../../test/support/rule-system.ts';

/** A time at home on Tuesday 12 January. */
const toTuesdayAt = (time) => `2027-01-12T${time}+01:00`;

async function startCalendar(startAt = toTuesdayAt('05:00')) {
  const system = await startRuleSystem({
    startAt,
    devices: [
      { name: 'Radiator', model: 'thermostat' },
      { name: 'Heater', model: 'switch' },
      { name: 'Velux', model: 'io-window' },
    ],
  });
  const thermostatIds = [system.deviceIds.Radiator];
  return {
    ...system,
    addSlot: (time, mode, fields) => system.addRoutine({ time, mode, thermostatIds, ...fields }),
    listRoutines: async () => (await system.call(api.getCalendar)).routines,
    listRunOutcomes: async () => (await system.listRuns()).map(getRunOutcome),
  };
}

describe('a routine', () => {
  test("sets the home's temperature for its mode", async () => {
    const { call, addSlot, clock, listReceived } = await startCalendar();
    await call(api.updateModeSetpoints, { body: { comfort: 21.5, eco: 16, frost: 8 } });
    await addSlot('05:10', 'comfort');

    await clock.advanceTo(toTuesdayAt('05:20'));

    expect(listReceived('Radiator')).toEqual(['05:10 set-setpoint 21.5']);
  });

  test('is logged as skipped on an exception date', async () => {
    const { addSlot, clock, listReceived, listRunOutcomes } = await startCalendar();
    await addSlot('05:10', 'comfort', { exceptions: [{ from: '2027-01-12', to: '2027-01-12' }] });

    await clock.advanceTo(toTuesdayAt('05:20'));

    expect(await listRunOutcomes()).toEqual(['exception']);
    expect(listReceived('Radiator')).toEqual([]);
  });

  test('runs only at its new time after an edit', async () => {
    const { call, addSlot, clock, listReceived } = await startCalendar();
    const routine = await addSlot('05:10', 'eco');

    await call(api.updateRoutine, {
      params: { routineId: routine.id },
      body: { ...routine, time: '05:05' },
    });
    await clock.advanceTo(toTuesdayAt('05:20'));

    expect(listReceived('Radiator')).toEqual(['05:05 set-setpoint 17']);
  });

  test('runs once with two servers', async () => {
    const { server, addSlot, clock, listReceived, listRunOutcomes } = await startCalendar();
    await addSlot('05:10', 'eco');
    await server.addInstance();

    await clock.advanceTo(toTuesdayAt('05:20'));

    expect(await listRunOutcomes()).toEqual(['ok']);
    expect(listReceived('Radiator')).toHaveLength(1);
  });

  test('runs once if the server dies before it has scheduled the next day', async () => {
    const { server, addSlot, clock, restartServer, listReceived } = await startCalendar();
    const { nextRun } = await addSlot('05:10', 'eco');
    await clock.advanceTo(toTuesdayAt('05:11'));

    await server.getDb().updateTable('routines').set({ dueAt: nextRun.at }).execute();
    await restartServer();

    expect(listReceived('Radiator')).toHaveLength(1);
  });
});

describe("when the home's time zone changes", () => {
  test('a routine runs at its time in the new zone', async () => {
    const { call, addSlot, clock, listRuns } = await startCalendar();
    await addSlot('06:01', 'eco');

    await call(updateHome, { body: { timezone: 'Europe/Athens' } });
    await clock.advanceTo(toTuesdayAt('05:02'));

    expect(await listRuns()).toMatchObject([{ startedAt: '2027-01-12T04:01:00.000Z' }]);
  });

  test('a mode whose time was jumped over is set at once', async () => {
    const { call, addSlot, listReceived } = await startCalendar();
    await addSlot('05:30', 'comfort');

    await call(updateHome, { body: { timezone: 'Europe/Athens' } });

    expect(listReceived('Radiator')).toEqual(['05:00 set-setpoint 20']);
  });

  test('a routine that has run that day does not run again', async () => {
    const { call, addSlot, clock, listRoutines } = await startCalendar();
    await addSlot('05:01', 'eco');
    await clock.advanceTo(toTuesdayAt('05:02'));

    await call(updateHome, { body: { timezone: 'Europe/London' } });

    expect(await listRoutines()).toMatchObject([{ nextRun: { at: '2027-01-13T05:01:00.000Z' } }]);
  });

  test('a routine that has not run that day runs when its time comes', async () => {
    const { call, addSlot, listRoutines } = await startCalendar();
    await addSlot('04:30', 'eco');

    await call(updateHome, { body: { timezone: 'Europe/London' } });

    expect(await listRoutines()).toMatchObject([{ nextRun: { at: '2027-01-12T04:30:00.000Z' } }]);
  });
});

describe('when the clocks change', () => {
  test('a routine in the skipped hour runs right after the jump', async () => {
    const { addSlot, clock, listReceived } = await startCalendar('2027-03-28T00:50Z');
    await addSlot('02:30', 'eco');

    await clock.advanceTo('2027-03-28T02:00Z');

    expect(listReceived('Radiator')).toEqual(['03:00 set-setpoint 17']);
  });

  test('a routine in the repeated hour runs once, even across a restart', async () => {
    const { addSlot, clock, restartServer, listRuns, listRoutines } =
      await startCalendar('2027-10-31T00:20Z');
    await addSlot('02:30', 'eco');

    await clock.advanceTo('2027-10-31T01:10Z');
    await restartServer();
    await clock.advanceTo('2027-10-31T01:40Z');

    expect(await listRuns()).toMatchObject([{ startedAt: '2027-10-31T00:30:00.000Z' }]);
    expect(await listRoutines()).toMatchObject([{ nextRun: { at: '2027-11-01T01:30:00.000Z' } }]);
  });
});

describe.each([
  ['server', 'restartServer'],
  ['internet', 'interruptHubLink'],
])('after an outage of the %s', (_label, outageFunctionName) => {
  async function runAfternoon(outageStart, outageEnd) {
    const system = await startCalendar(toTuesdayAt('14:48'));
    const { addScenario, buildAction, clock } = system;
    const airing = await addScenario([buildAction('Velux', 'open')], 'Airing');
    await system.addRoutine({ time: '14:55', scenarioId: airing.id });
    const heating = [buildAction('Heater', 'on'), buildAction('Heater', 'off', { delaySec: 720 })];
    await system.launchScenario(await addScenario(heating));

    await clock.advanceTo(toTuesdayAt(outageStart));
    await system[outageFunctionName](() => clock.advanceTo(toTuesdayAt(outageEnd)));
    await clock.advanceTo(toTuesdayAt('15:10'));
    return system;
  }

  test.each([
    ['waiting steps run on time', '14:50', '14:53', '15:00 off', ['14:55 open']],
    ['a routine runs up to five minutes late', '14:50', '14:59', '15:00 off', ['14:59 open']],
    ['only an owed "off" runs later than that', '14:50', '15:07', '15:07 off', []],
  ])('%s', async (_title, outageStart, outageEnd, expectedOff, expectedVeluxCommands) => {
    const { listReceived } = await runAfternoon(outageStart, outageEnd);

    expect(listReceived('Heater')).toEqual(['14:48 on', expectedOff]);
    expect(listReceived('Velux')).toEqual(expectedVeluxCommands);
  });

  test('a routine that is too late is logged as missed', async () => {
    const { listRunOutcomes } = await runAfternoon('14:50', '15:07');

    expect(await listRunOutcomes()).toEqual(['ok', 'missed']);
  });

  test('only the mode that should now hold is set, however late', async () => {
    const system = await startCalendar();
    await system.addSlot('05:01', 'comfort');
    await system.addSlot('05:03', 'eco');

    await system[outageFunctionName](() => system.clock.advanceTo(toTuesdayAt('05:15')));

    expect(system.listReceived('Radiator')).toEqual(['05:15 set-setpoint 17']);
    expect(await system.listRunOutcomes()).toEqual(['missed', 'ok']);
  });
});

describe('editing the calendar', () => {
  test('keeps a mode that waits for an offline hub', async () => {
    const { addSlot, call, clock, interruptHubLink, listReceived } = await startCalendar();
    const routine = await addSlot('05:10', 'eco');

    await interruptHubLink(async () => {
      await clock.advanceTo(toTuesdayAt('05:30'));
      const body = { ...routine, exceptions: [{ from: '2027-02-01', to: '2027-02-07' }] };
      await call(api.updateRoutine, { params: { routineId: routine.id }, body });
    });

    expect(listReceived('Radiator')).toEqual(['05:30 set-setpoint 17']);
  });

  test('copying a day replaces what runs on the target day', async () => {
    const { call, addSlot, clock, listRoutines, listReceived } = await startCalendar();
    await addSlot('05:10', 'comfort', { days: [1] });
    await addSlot('05:15', 'eco', { days: [2] });

    await call(api.copyCalendarDay, { body: { fromDay: 1, toDays: [2, 3] } });
    await clock.advanceTo(toTuesdayAt('05:20'));

    expect(await listRoutines()).toMatchObject([{ time: '05:10', days: [1, 2, 3] }]);
    expect(listReceived('Radiator')).toEqual(['05:10 set-setpoint 20']);
  });

  test.each([
    ['thermostatIds', 'unknown-device', () => ({ thermostatIds: [randomUUID()] })],
    ['thermostatIds', 'unsuitable-device', ({ Heater }) => ({ thermostatIds: [Heater] })],
    [
      'scenarioId',
      'unknown-scenario',
      () => ({ mode: null, thermostatIds: [], scenarioId: randomUUID() }),
    ],
    [
      'exceptions.0.to',
      'end-before-start',
      () => ({ exceptions: [{ from: '2027-02-02', to: '2027-02-01' }] }),
    ],
  ])('reports at %s the error %s', async (path, code, buildFields) => {
    const { addSlot, deviceIds } = await startCalendar();

    await expect(addSlot('06:30', 'eco', buildFields(deviceIds))).rejects.toMatchObject({
      fields: [{ path, code }],
    });
  });
});
