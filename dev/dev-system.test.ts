import { requestMagicLink, signIn } from '@home-energy/core/api/accounts';
import { listDevices } from '@home-energy/core/api/devices';
import { getEnergyReport } from '@home-energy/core/api/energy';
import { claimHome, getHubStatus, listHomes } from '@home-energy/core/api/homes';
import { listTariffVersions, updateTariffVersion } from '@home-energy/core/api/tariffs';
import { createLiveAlertSender } from '@home-energy/server/adapters/live-alert-sender';
import { pino } from 'pino';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { TEMPO_TARIFF } from '../test/support/energy-fixtures.ts';
import { createTestClock } from '../test/support/test-clock.ts';
import { createTestDatabase } from '../test/support/test-database.ts';
import { createApiClient } from './api-client.ts';
import { DEMO_HOME } from './demo/layout.ts';
import { startDevSystem } from './dev-system.ts';
import { DEMO_PASSWORD, DEMO_USERS } from './dev-users.ts';
import { parseHouseholdFile } from './household/household-file.ts';

const HOUSEHOLD_FILE = `ts,base_wh,washer_wh,produced_wh
2016-06-01T10:00:00Z,300,700,1250
2016-06-01T11:00:00Z,400,,900
2016-06-01T21:00:00Z,2000,0,0
`;

let database: Awaited<ReturnType<typeof createTestDatabase>>;
let system: Awaited<ReturnType<typeof startDevSystem>>;

async function startSystem(timestamp: string) {
  return startDevSystem({
    databaseUrl: database.url,
    appUrl: 'http://localhost:8081',
    serverAddress: { host: '127.0.0.1', port: 0 },
    controlPort: 0,
    household: { name: 'Measured', hours: await parseHouseholdFile(Buffer.from(HOUSEHOLD_FILE)) },
    clock: createTestClock(timestamp),
    log: pino({ level: 'error' }),
    createAlertSender: createLiveAlertSender,
  });
}

async function openHome(name: string, role = 'owner') {
  const body = { email: DEMO_USERS[role].email, password: DEMO_PASSWORD };
  const { accessToken } = await createApiClient(system.serverUrl)(signIn, { body });
  const call = createApiClient(system.serverUrl, () => accessToken);
  const home = (await call(listHomes)).find((candidate) => candidate.name === name)!;
  return { call, home, params: { homeId: home.id } };
}

async function callControlApi(method: string, path: string, body?: object) {
  const response = await fetch(`${system.controlUrl}/api/${path}`, {
    method,
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  return response.json();
}

beforeAll(async () => {
  database = await createTestDatabase();
  system = await startSystem('2027-01-12T11:20:00Z');
});

afterAll(async () => {
  await system.stop();
  await database.drop();
});

it.each(['owner', 'member', 'installer'])('lets the demo %s sign in', async (role) => {
  const { home } = await openHome(DEMO_HOME.name, role);

  expect(home.role).toBe(role);
});

it('gives the demo home every hour of the previous year', async () => {
  const { call, params } = await openHome(DEMO_HOME.name);

  const { totals } = await call(getEnergyReport, {
    params,
    query: { unit: 'year', date: '2026-01-01' },
  });

  expect(totals).toMatchObject({ hourCount: 8760, spanConsumedWh: 0, isExportEstimated: false });
});

it('loads a household file into a home of its own', async () => {
  const { call, params } = await openHome('Measured');

  const { totals, bill } = await call(getEnergyReport, {
    params,
    query: { unit: 'day', date: '2016-06-01' },
  });

  expect(totals).toMatchObject({ hourCount: 2, consumedWh: 3000, producedWh: 1250 });
  expect(bill.cost).toBeCloseTo(1 * 0.2 + 2 * 0.15);
});

describe('the price feeds', () => {
  const AGILE_TARIFF = { kind: 'dynamic', currency: 'EUR', agileRegion: 'C' };

  it.each([
    ['Tempo', { ...TEMPO_TARIFF, usesFeed: true }, 0.7],
    ['Agile', AGILE_TARIFF, 0.22],
  ])('give %s a current price', async (_name, tariff, expectedPrice) => {
    const { call, params } = await openHome('Measured');
    const [{ id: tariffId, validFrom }] = (await call(listTariffVersions, { params })).versions;

    await call(updateTariffVersion, {
      params: { ...params, tariffId },
      body: { validFrom, tariff },
    });

    await expect
      .poll(() => call(listTariffVersions, { params }))
      .toMatchObject({ currentRate: { importPrice: expectedPrice } });
  });
});

describe('the control page', () => {
  it('unplugs a device', async () => {
    const { call, home, params } = await openHome(DEMO_HOME.name);

    await callControlApi('PATCH', `hubs/${home.hubSerial}/devices/Dishwasher`, {
      isUnplugged: true,
    });

    await expect
      .poll(() => call(listDevices, { params }))
      .toContainEqual(expect.objectContaining({ name: 'Dishwasher', reachable: false }));
  });

  it('cuts the link of a hub', async () => {
    const { call, home, params } = await openHome('Measured');

    await callControlApi('PATCH', `hubs/${home.hubSerial}`, { isLinkCut: true });

    await expect
      .poll(() => call(getHubStatus, { params }))
      .toMatchObject({ offlineSince: expect.any(String) });
  });

  it('shows the mail that the server sends', async () => {
    const email = 'newcomer@example.com';

    await createApiClient(system.serverUrl)(requestMagicLink, { body: { email } });

    await expect
      .poll(async () => (await callControlApi('GET', 'state')).mails)
      .toContainEqual(expect.objectContaining({ to: email }));
  });
});

describe('a second start, two days later', () => {
  beforeAll(async () => {
    const { serial: hubSerial, claimCode, equipment } = system.spare;
    const { call } = await openHome(DEMO_HOME.name);
    await call(claimHome, { body: { hubSerial, claimCode, name: 'Cottage', timezone: 'UTC' } });
    equipment.getDevice('Plug').setPaired(true);
    equipment.getDevice('Plug').setState({ on: true });
    await system.stop();
    system = await startSystem('2027-01-14T09:00:00Z');
  });

  it('keeps what was paired', async () => {
    const { call, params } = await openHome('Cottage');

    await expect
      .poll(() => call(listDevices, { params }))
      .toMatchObject([{ name: 'Plug', reachable: true }]);
  });

  it('keeps the state of the equipment', () => {
    expect(system.spare.equipment.getDevice('Plug').getState()).toEqual({ on: true });
  });

  it('fills the gap in the history', async () => {
    const { call, params } = await openHome(DEMO_HOME.name);

    const { totals } = await call(getEnergyReport, {
      params,
      query: { unit: 'month', date: '2027-01-01' },
    });

    expect(totals.hourCount).toBe(13 * 24 + 10);
  });
});
