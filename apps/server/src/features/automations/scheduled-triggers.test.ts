import { listAutomations } from '@home-energy/core/api/automations';
import { updateHome } from '@home-energy/core/api/homes';
import { createTariffVersion } from '@home-energy/core/api/tariffs';
import { MINUTE_MS } from '@home-energy/core/durations';
import { createSunsetDraft } from '@home-energy/core/rules/automations/templates';
import { describe, expect, test } from 'vitest';
import {
  getRunOutcome,
  listStepOutcomes,
  startRuleSystem,
} from '../../../../../test/support/rule-system.ts';

const LYON = { latitude: 45.76, longitude: 4.84 };
const TROMSO = { latitude: 69.65, longitude: 18.96 };
const LAMP = { name: 'Lamp', model: 'switch' };

async function startLampSystem(options) {
  const system = await startRuleSystem({
    devices: [LAMP],
    home: { coordinates: LYON },
    ...options,
  });
  const actions = [system.buildAction('Lamp', 'on')];
  return { ...system, addLampAutomation: (draft) => system.addAutomation({ actions, ...draft }) };
}

describe('a time trigger', () => {
  const trigger = { type: 'time', time: '12:05' };

  test.each([
    [8, ['12:08 on'], 'ok'],
    [11, [], 'missed'],
  ])(
    'after an outage of %i minutes sends %j',
    async (outageMinutes, expectedCommands, expectedOutcome) => {
      const { addLampAutomation, clock, interruptHubLink, listReceived, listRuns } =
        await startLampSystem();
      await addLampAutomation({ trigger });

      await interruptHubLink(() => clock.advanceBy(outageMinutes * MINUTE_MS));
      await clock.advanceBy(MINUTE_MS);

      expect(listReceived('Lamp')).toEqual(expectedCommands);
      expect((await listRuns()).map(getRunOutcome)).toEqual([expectedOutcome]);
    },
  );

  test('is logged as missed if a change of time zone jumps over it', async () => {
    const { call, addLampAutomation, listRuns } = await startLampSystem();
    await addLampAutomation({ trigger });

    await call(updateHome, { body: { timezone: 'Europe/Athens' } });

    expect((await listRuns()).map(getRunOutcome)).toEqual(['missed']);
  });

  test('runs once on a day whose time a change of time zone repeats', async () => {
    const { call, addLampAutomation, clock, listRuns } = await startLampSystem();
    await addLampAutomation({ trigger });
    await clock.advanceBy(5 * MINUTE_MS);

    await call(updateHome, { body: { timezone: 'Europe/London' } });
    await clock.advanceBy(61 * MINUTE_MS);

    expect(await listRuns()).toHaveLength(1);
  });

  test("gives a thermostat the calendar's temperature if it follows the calendar", async () => {
    const system = await startRuleSystem({ devices: [{ name: 'Radiator', model: 'thermostat' }] });
    await system.addRoutine({
      time: '08:30',
      mode: 'eco',
      thermostatIds: [system.deviceIds.Radiator],
    });
    const actions = [system.buildAction('Radiator', 'set-setpoint', { value: 22 })];
    await system.addAutomation({ trigger, actions, followsCalendar: true });

    await system.clock.advanceBy(5 * MINUTE_MS);

    expect(system.listReceived('Radiator')).toEqual(['12:05 set-setpoint 17']);
  });

  test('checks a power condition in the server that has the hub', async () => {
    const { server, addLampAutomation, restartServer, clock, listRuns } = await startLampSystem({
      devices: [LAMP, { name: 'Grid', model: 'grid-meter' }],
    });
    await addLampAutomation({
      trigger,
      conditions: [{ type: 'power', comparison: 'below', thresholdW: 500 }],
    });
    await server.addInstance();
    // The other server now has the older timer, and looks first.
    await restartServer();

    await clock.advanceBy(6 * MINUTE_MS);

    expect((await listRuns()).map(getRunOutcome)).toEqual(['ok']);
  });

  test.each([
    ['off-peak', 'ok'],
    ['peak', 'condition-not-met'],
  ])('in off-peak hours, with a condition on the %s band, is %s', async (band, expected) => {
    const { call, addLampAutomation, clock, listRuns } = await startLampSystem();
    const tariff = {
      kind: 'simple',
      currency: 'EUR',
      pricePerKwh: 0.2,
      offPeakPrice: 0.15,
      offPeakStart: '12:00',
      offPeakEnd: '14:00',
    };
    await call(createTariffVersion, { body: { validFrom: '2027-01-01', tariff } });
    await addLampAutomation({ trigger, conditions: [{ type: 'tariff-band', band }] });

    await clock.advanceBy(5 * MINUTE_MS);

    expect((await listRuns()).map(getRunOutcome)).toEqual([expected]);
  });
});

describe('a sun trigger', () => {
  const trigger = { type: 'sun', event: 'sunrise', notBefore: '07:00' };

  test.each([
    ['2027-06-21T05:40+02:00', '07:00 on'],
    ['2027-12-21T06:50+01:00', '08:18 on'],
  ])('from %s runs as its preview says: %s', async (startAt, expected) => {
    const { addLampAutomation, clock, listReceived, listRuns } = await startLampSystem({ startAt });
    const { nextRun } = await addLampAutomation({ trigger });

    await clock.advanceBy(90 * MINUTE_MS);

    expect(listReceived('Lamp')).toEqual([expected]);
    expect(await listRuns()).toMatchObject([{ startedAt: nextRun.at }]);
  });

  test('says why it has no run in the polar day, while other rules go on', async () => {
    const { call, addLampAutomation, clock } = await startLampSystem({
      startAt: '2027-06-21T06:55+02:00',
    });
    await addLampAutomation({ name: 'Sun', trigger });
    await addLampAutomation({
      name: 'Time',
      trigger: { type: 'time', time: '07:00' },
      conditions: [{ type: 'sun', isUp: true }],
    });

    await call(updateHome, { body: { coordinates: TROMSO } });
    await clock.advanceBy(10 * MINUTE_MS);

    expect(await call(listAutomations)).toMatchObject([
      { name: 'Sun', lastResult: null, nextRun: { reason: 'polar-day' } },
      { name: 'Time', lastResult: 'ok' },
    ]);
  });
});

describe.each([
  ['open', 'door-open', ({ setDeviceState }) => setDeviceState('Door', { open: true })],
  ['unreachable', 'door-unknown', ({ setUnplugged }) => setUnplugged('Door', true)],
])('at sunset, with the terrace door %s', (_label, expectedReason, prepareDoor) => {
  async function closeAtSunset() {
    const shutters = Array.from({ length: 8 }, (_, index) => ({
      name: `Shutter ${index}`,
      model: 'io-shutter',
    }));
    const covers = [{ name: 'Terrace', model: 'io-shutter', doorContact: 'Door' }, ...shutters];
    const system = await startRuleSystem({
      startAt: '2027-07-10T21:25+02:00',
      home: { coordinates: LYON },
      devices: [{ name: 'Door', model: 'door-contact' }, ...covers],
    });
    await system.addAutomation(
      createSunsetDraft(
        'Sunset',
        covers.map(({ name }) => system.deviceIds[name]),
      ),
    );
    await prepareDoor(system);
    await system.clock.advanceBy(10 * MINUTE_MS);
    return system;
  }

  test('its shutter is held and the others close', async () => {
    const { listRuns, listReceived } = await closeAtSunset();

    const [run] = await listRuns();
    expect(run.status).toBe('partial');
    expect(listStepOutcomes(run)).toEqual([expectedReason, ...Array(8).fill('ok')]);
    expect(listReceived('Shutter 7')).toEqual(['21:31 close']);
  });

  test('a person can still close it', async () => {
    const { sendCommand, listReceived } = await closeAtSunset();

    await sendCommand('Terrace', { command: 'close' });

    expect(listReceived('Terrace')).toEqual(['21:35 close']);
  });
});
