import { createAutomation } from '@home-energy/core/api/automations';
import { createRoutine, setAway } from '@home-energy/core/api/calendar';
import { runDiagnosis } from '@home-energy/core/api/diagnosis';
import { startMoveOut } from '@home-energy/core/api/ownership';
import { createInvitation } from '@home-energy/core/api/people';
import { saveFlexibleLoad, setSupplyLimit } from '@home-energy/core/api/planner';
import { createRoom, createZone } from '@home-energy/core/api/rooms';
import { createComparedTariff, setBudget } from '@home-energy/core/api/savings';
import { cancelRun, createScenario, launchScenario } from '@home-energy/core/api/scenarios';
import { createTariffVersion } from '@home-energy/core/api/tariffs';
import { createHour, OFF_PEAK_TARIFF } from './energy-fixtures.ts';
import { buildDefinition } from './load-fixtures.ts';
import { buildDailyFile, importFile, uploadFile } from './meter-files.ts';
import { createConnectedHome, type ConnectedHome } from './test-home.ts';
import type { TestServer } from './test-server.ts';
import { addTestMember, createTestUser, type TestUser } from './test-user.ts';

export const HEATER_WH = 1873;

export const DIAGNOSIS_ANSWERS = {
  areaM2: 100,
  yearBuilt: 1970,
  heating: 'electric-heaters',
  hasProgrammableThermostat: false,
  hotWater: 'electric-tank',
  insulation: [],
  glazing: 'double',
};

async function addEnergy(home: ConnectedHome) {
  const { owner, params, hub } = home;
  const measurement = createHour('2027-01-12 08:00', HEATER_WH);
  await hub.sendAndFlush({
    type: 'measurements',
    epoch: hub.welcome.epoch,
    batchId: 1,
    measurements: [{ ...measurement, protocol: 'zigbee', address: 'Heater' }],
  });
  await importFile(home, buildDailyFile('2026-12-01', 20, 40));
  await uploadFile(home, buildDailyFile('2026-11-01', 20, 30));
  const tariffVersion = { validFrom: '2027-01-01', tariff: OFF_PEAK_TARIFF };
  await owner.call(createTariffVersion, { params, body: tariffVersion });
  await owner.call(runDiagnosis, { params, body: DIAGNOSIS_ANSWERS });
}

async function addScheduling({ owner, params, deviceIds }: ConnectedHome) {
  const loadParams = { ...params, deviceId: deviceIds.Heater };
  await owner.call(saveFlexibleLoad, { params: loadParams, body: buildDefinition() });
  await owner.call(setSupplyLimit, { params, body: { supplyLimitW: 6000 } });
  await owner.call(setBudget, { params, body: { monthlyBudget: 100 } });
  const offer = { name: 'Offer', tariff: OFF_PEAK_TARIFF };
  await owner.call(createComparedTariff, { params, body: offer });
}

/** The scripted hub acks nothing, so the cancelled run leaves an owed "off". */
async function addRules({ owner, params, deviceIds, hub }: ConnectedHome, member: TestUser) {
  const actions = [
    { deviceId: deviceIds.Heater, command: 'on' },
    { deviceId: deviceIds.Heater, command: 'off', delaySec: 3600 },
  ];
  const scenario = await owner.call(createScenario, { params, body: { name: 'Boost', actions } });
  const scenarioId = scenario.id;
  const trigger = { type: 'power', comparison: 'below', thresholdW: 100 };
  await owner.call(createAutomation, { params, body: { name: 'Idle', trigger, scenarioId } });
  await owner.call(createRoutine, { params, body: { days: [1], time: '07:00', scenarioId } });
  await owner.call(setAway, {
    params,
    body: {
      startDate: '2027-08-01',
      startTime: '08:00',
      returnDate: '2027-08-15',
      returnTime: '18:00',
    },
  });

  const run = await member.call(launchScenario, { params: { ...params, scenarioId } });
  await hub.flush();
  await member.call(cancelRun, { params: { ...params, runId: run.id } });
}

/** Rows that would take a gateway, a price file or a wait to make through the API. */
async function insertRemainingRows(server: TestServer, homeId: string) {
  const rowsByTable = {
    dayColours: { date: '2027-01-01', colour: 'blue' },
    priceDays: { direction: 'import', utcDay: 0, slots: '[]' },
    tasks: { kind: 'test', key: homeId, payload: '{}', dueAt: '2030-01-01T00:00:00Z' },
    jobs: {
      gatewayId: 'gateway',
      type: 'zigbee-pairing',
      connectionNumber: 1,
      draft: JSON.stringify({ type: 'zigbee-pairing', gatewayId: 'gateway' }),
      startedAt: '2027-01-12T11:00:00Z',
    },
  };
  for (const [table, row] of Object.entries(rowsByTable)) {
    await server
      .getDb()
      .insertInto(table)
      .values({ ...row, homeId })
      .execute();
  }
}

/** A home with at least one row in every table that holds a home's data. */
export async function createPopulatedHome(server: TestServer) {
  const traits = { metering: true, defaultMeterRole: 'appliance', maxPowerW: 3680 } as const;
  const home = await createConnectedHome(server, [{ name: 'Heater', traits }]);
  const { owner, params, homeId } = home;
  const member = await addTestMember(server, homeId, 'member', { displayName: 'Sam' });
  const installer = await addTestMember(server, homeId, 'installer', { displayName: 'Nadia' });
  const buyer = await createTestUser(server, { displayName: 'Robin' });
  const confirmation = { homeName: home.home.name };

  const zone = await owner.call(createZone, { params, body: { name: 'Upstairs' } });
  await owner.call(createRoom, { params, body: { name: 'Bathroom', zoneId: zone.id } });
  await addEnergy(home);
  await addScheduling(home);
  await addRules(home, member);
  await insertRemainingRows(server, homeId);
  await owner.call(createInvitation, {
    params,
    body: { email: 'guest@example.com', role: 'member' },
  });
  const moveOut = await owner.call(startMoveOut, {
    params,
    body: { ...confirmation, email: buyer.email },
  });
  await server.waitUntilIdle();
  return { ...home, member, installer, buyer, moveOut, confirmation };
}
