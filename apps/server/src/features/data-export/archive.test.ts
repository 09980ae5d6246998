import { updateProfile } from '@home-energy/core/api/accounts';
import { exportAccountData } from '@home-energy/core/api/data-export';
import { updateDevice } from '@home-energy/core/api/devices';
import { claimHome } from '@home-energy/core/api/homes';
import { updateMember } from '@home-energy/core/api/people';
import { strFromU8, unzipSync } from 'fflate';
import { sql } from 'kysely';
import Papa from 'papaparse';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { parse as parseYaml } from 'yaml';
import { createPopulatedHome, HEATER_WH } from '../../../../../test/support/populated-home.ts';
import { createConnectedHome, registerTestHub } from '../../../../../test/support/test-home.ts';
import { startTestServer } from '../../../../../test/support/test-server.ts';
import { createTestUser } from '../../../../../test/support/test-user.ts';
import { buildAccountArchive } from './archive.ts';
import { COMMANDS_PER_PAGE } from './csv-files.ts';

const server = await startTestServer();
afterAll(server.stop);

function unzipTexts(archive: Buffer): Record<string, string> {
  const entries = Object.entries(unzipSync(archive));
  return Object.fromEntries(entries.map(([name, bytes]) => [name, strFromU8(bytes)]));
}

async function buildFiles(user) {
  return unzipTexts(await buildAccountArchive(server.getDb(), user.id, server.clock.nowMs()));
}

function parseCsv(csv: string) {
  return Papa.parse(csv, { header: true, skipEmptyLines: true }).data;
}

test("the route returns the caller's archive from a worker", async () => {
  const { owner } = await createPopulatedHome(server);

  const { zipBase64 } = await owner.call(exportAccountData);

  expect(unzipTexts(Buffer.from(zipBase64, 'base64'))).toEqual(await buildFiles(owner));
});

test("the owner's download describes the home in labels and names", async () => {
  const { owner } = await createPopulatedHome(server);

  expect(parseYaml((await buildFiles(owner))['Home/home.txt'])).toMatchObject({
    Rooms: [{ Name: 'Bathroom', Zone: 'Upstairs' }],
    People: [{ Role: 'owner' }, { 'Display name': 'Nadia' }, { 'Display name': 'Sam' }],
    Scenarios: [{ Name: 'Boost', Actions: [{ Device: 'Heater' }, { 'Delay sec': 3600 }] }],
    Automations: [{ Name: 'Idle', Scenario: 'Boost' }],
    Calendar: { Routines: [{ Time: '07:00', Scenario: 'Boost' }] },
    Tariffs: [{ 'Valid from': '2027-01-01' }],
    Diagnoses: [{ Answers: { 'Year built': 1970 } }],
  });
});

test('it holds the energy of the home and of each device', async () => {
  const files = await buildFiles((await createPopulatedHome(server)).owner);

  const consumption = { 'Consumed (Wh)': String(HEATER_WH) };
  expect(parseCsv(files['Home/energy.csv']).at(-1)).toMatchObject(consumption);
  expect(parseCsv(files['Home/energy-by-device.csv'])).toEqual([
    { Device: 'Heater', Date: '2027-01-12', ...consumption },
  ]);
});

test('it holds the profile without the password hash', async () => {
  const user = await createTestUser(server);
  const accountText = (await buildFiles(user))['account.txt'];

  expect(accountText).toContain(`Email: ${user.email}`);
  expect(accountText).not.toContain('argon2');
});

test("a member without energy access gets no energy, tariff or other person's address", async () => {
  const { homeId, owner, member } = await createPopulatedHome(server);
  await owner.call(updateMember, {
    params: { homeId, userId: member.id },
    body: { energyAccess: false },
  });
  const files = await buildFiles(member);

  expect(Object.keys(files)).toEqual([
    'README.txt',
    'account.txt',
    'Home/home.txt',
    'Home/activity.csv',
  ]);
  expect(files['Home/home.txt']).not.toMatch(/Tariffs|Diagnoses|@example\.com/);
});

test("an installer's activity leaves out other people's commands", async () => {
  const { installer } = await createPopulatedHome(server);

  expect(parseCsv((await buildFiles(installer))['Home/activity.csv'])).toEqual([]);
});

test('a name that looks like a formula stays text in a spreadsheet', async () => {
  const { homeId, owner, deviceIds } = await createPopulatedHome(server);
  await owner.call(updateDevice, {
    params: { homeId, deviceId: deviceIds.Heater },
    body: { name: '=1+1' },
  });

  const [entry] = parseCsv((await buildFiles(owner))['Home/activity.csv']);
  expect(entry.Device).toBe("'=1+1");
});

test('a long log is exported whole', async () => {
  const { homeId, owner, deviceIds } = await createConnectedHome(server, [{ name: 'Lamp' }]);
  const commandCount = COMMANDS_PER_PAGE + 1;
  await sql`
    INSERT INTO commands (request_id, home_id, device_id, command, cause, status, ts, due_at)
    SELECT gen_random_uuid(), ${homeId}, ${deviceIds.Lamp}, 'on', '{"type":"user"}', 'acked',
      '2027-01-12', '2027-01-12'
    FROM generate_series(1, ${commandCount})`.execute(server.getDb());

  expect(parseCsv((await buildFiles(owner))['Home/activity.csv'])).toHaveLength(commandCount);
});

test('each home gets a directory of its own, whatever its name', async () => {
  const user = await createTestUser(server);
  for (const name of ['../Flat', 'Flat?', '🏠']) {
    const { serial: hubSerial, claimCode } = await registerTestHub(server);
    await user.call(claimHome, { body: { name, hubSerial, claimCode, timezone: 'UTC' } });
  }

  const paths = Object.keys(await buildFiles(user)).filter((path) => path.endsWith('home.txt'));
  expect(paths.sort()).toEqual(['Flat 2/home.txt', 'Flat/home.txt', 'Home/home.txt']);
});

describe("a French user's download, with a device that is named like an icon", () => {
  let files;
  beforeAll(async () => {
    const { homeId, owner, deviceIds } = await createPopulatedHome(server);
    const params = { homeId, deviceId: deviceIds.Heater };
    await owner.call(updateDevice, { params, body: { name: 'sun' } });
    await owner.call(updateProfile, { body: { language: 'fr' } });
    files = await buildFiles(owner);
  });

  test('translates the labels and values of the settings, but no name', () => {
    expect(parseYaml(files['Home/logement.txt'])).toMatchObject({
      Appareils: [{ Nom: 'sun', Type: 'interrupteur', Joignable: 'oui' }],
      Scénarios: [{ Actions: [{ Appareil: 'sun', Ordre: 'marche' }, { 'Délai (s)': 3600 }] }],
    });
  });

  test('has the activity in French', () => {
    const entry = parseCsv(files['Home/activite.csv']).at(-1);

    expect(entry).toMatchObject({ Appareil: 'sun', Ordre: 'marche', Résultat: 'envoyé' });
  });

  test.each(['energie.csv', 'energie-par-appareil.csv'])('has %s in French', (fileName) => {
    const row = parseCsv(files[`Home/${fileName}`]).at(-1);

    expect(row).toMatchObject({ 'Consommation (Wh)': String(HEATER_WH) });
  });
});
