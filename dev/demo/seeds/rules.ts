import { createAutomation } from '@home-energy/core/api/automations';
import { createRoutine } from '@home-energy/core/api/calendar';
import { createScenario, starScenario, type ScenarioDraft } from '@home-energy/core/api/scenarios';
import type { Action } from '@home-energy/core/model/action';
import type { DeviceCommand } from '@home-energy/core/model/command';
import { ALL_WEEKDAYS, DEFAULT_MODE_SETPOINTS } from '@home-energy/core/model/schedule';
import {
  createOpenWindowDrafts,
  createSunsetDraft,
} from '@home-energy/core/rules/automations/templates';
import type { DevHome } from '../../dev-home.ts';

const SHUTTERS = ['Terrace shutter', 'Kitchen shutter', 'Bedroom shutter', 'Office shutter'];
const LIGHTS = ['Living room light', 'Kitchen light'];
const WORKDAYS = [1, 2, 3, 4, 5];

const HEATING_SLOTS = [
  { days: WORKDAYS, time: '06:30', mode: 'comfort' },
  { days: WORKDAYS, time: '08:30', mode: 'eco' },
  { days: WORKDAYS, time: '17:30', mode: 'comfort' },
  { days: [6, 7], time: '08:00', mode: 'comfort' },
  { days: ALL_WEEKDAYS, time: '22:30', mode: 'eco' },
] as const;

async function seedScenarios({ call, params, getDeviceId }: DevHome) {
  function buildAction(name: string, command: DeviceCommand, delaySec = 0): Action {
    return { deviceId: getDeviceId(name), ...command, delaySec };
  }

  async function addScenario(body: ScenarioDraft, { favourite = false } = {}) {
    const { id: scenarioId } = await call(createScenario, { params, body });
    await call(starScenario, { params: { ...params, scenarioId }, body: { favourite } });
    return scenarioId;
  }

  const morningActions = SHUTTERS.map((name) => buildAction(name, { command: 'open' }));
  const scenarioId = await addScenario({
    name: 'Good morning',
    icon: 'sunrise',
    actions: morningActions,
  });
  await call(createRoutine, { params, body: { days: WORKDAYS, time: '07:15', scenarioId } });

  const filmActions = [
    buildAction('Terrace shutter', { command: 'close' }),
    buildAction('Kitchen light', { command: 'off' }),
    buildAction('Living room light', { command: 'set-level', value: 15 }, 5),
  ];
  await addScenario({ name: 'Film night', icon: 'tv', actions: filmActions }, { favourite: true });

  const nightActions = [
    buildAction('Bedside lamp', { command: 'set-level', value: 30 }),
    ...LIGHTS.map((name) => buildAction(name, { command: 'off' })),
    buildAction('Bedside lamp', { command: 'off' }, 900),
  ];
  await addScenario(
    { name: 'Good night', icon: 'moon', actions: nightActions },
    { favourite: true },
  );
}

async function seedAutomations({ call, params, getDeviceId }: DevHome) {
  const drafts = [
    createSunsetDraft('Shutters at sunset', SHUTTERS.map(getDeviceId)),
    ...createOpenWindowDrafts(
      { open: 'Bedroom window opened', closed: 'Bedroom window closed' },
      getDeviceId('Bedroom window'),
      [{ id: getDeviceId('Bedroom radiator'), traits: {} }],
      DEFAULT_MODE_SETPOINTS,
    ),
  ];
  for (const body of drafts) await call(createAutomation, { params, body });
}

async function seedHeatingWeek({ call, params, getDeviceId }: DevHome) {
  const thermostatIds = ['Living room heating', 'Bedroom radiator'].map(getDeviceId);
  for (const slot of HEATING_SLOTS) {
    await call(createRoutine, { params, body: { ...slot, days: [...slot.days], thermostatIds } });
  }
}

export async function seedRules(home: DevHome): Promise<void> {
  await seedScenarios(home);
  await seedAutomations(home);
  await seedHeatingWeek(home);
}
