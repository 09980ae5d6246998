import { deleteDevice } from '@home-energy/core/api/devices';
import { deleteAccount, deleteHome, resetHome } from '@home-energy/core/api/lifecycle';
import { acceptTransfer } from '@home-energy/core/api/ownership';
import { acceptInvitation, createInvitation, leaveHome } from '@home-energy/core/api/people';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { createPopulatedHome } from '../../../../../test/support/populated-home.ts';
import { createTestHome } from '../../../../../test/support/test-home.ts';
import { startTestServer } from '../../../../../test/support/test-server.ts';
import { TEST_PASSWORD } from '../../../../../test/support/test-user.ts';

/** What happens to a home's rows in each table. Each event also erases what those above it do. */
const TABLE_RULES = {
  erasedByReset: [
    'automations',
    'calendars',
    'commands',
    'compared_tariffs',
    'device_reading_days',
    'diagnoses',
    'flexible_loads',
    'home_reading_days',
    'import_parts',
    'imports',
    'jobs',
    'measurement_days',
    'memberships',
    'notices',
    'plans',
    'routines',
    'runs',
    'savings_alerts',
    'scenarios',
    'tasks',
    'transfers',
  ],
  erasedByMoveOut: ['day_colours', 'price_days', 'supply_limits', 'tariff_versions'],
  erasedByDeletion: ['devices', 'homes', 'owed_commands', 'rooms', 'zones'],
  withoutHomeData: [
    'feed_polls',
    'hubs',
    'kysely_migration',
    'kysely_migration_lock',
    'mail_challenges',
    'news_images',
    'news_items',
    'rate_limits',
    'sessions',
    'users',
  ],
};
const { erasedByReset, erasedByMoveOut, erasedByDeletion } = TABLE_RULES;
const HOME_TABLES = [...erasedByReset, ...erasedByMoveOut, ...erasedByDeletion];

const NEW_TABLE_INSTRUCTION =
  'A new table needs: (1) a rule in TABLE_RULES, in this file; (2) if it holds data of a home, a ' +
  'row in test/support/populated-home.ts; (3) if a reset erases it, a line in lifecycle/erasure.ts';

const server = await startTestServer();
afterAll(server.stop);
const db = server.getDb();
await createPopulatedHome(server);

async function listTables(): Promise<string[]> {
  const { rows } = await sql`SELECT tablename FROM pg_tables WHERE schemaname = 'public'`.execute(
    db,
  );
  return rows.map(({ tablename }) => tablename).sort();
}

async function countRows(table: string, containedText = ''): Promise<number> {
  const { rows } = await sql`
    SELECT count(*) FROM ${sql.table(table)} entry
    WHERE strpos(entry::text, ${containedText}) > 0`.execute(db);
  return rows[0].count;
}

async function countRowsByHomeTable(): Promise<Record<string, number>> {
  const entries = HOME_TABLES.map(async (table) => [table, await countRows(table)]);
  return Object.fromEntries(await Promise.all(entries));
}

async function listTablesContaining(text: string): Promise<string[]> {
  const tables = await listTables();
  const rowCounts = await Promise.all(tables.map((table) => countRows(table, text)));
  return tables.filter((_table, index) => rowCounts[index] > 0);
}

/** `countHomeRows` subtracts the rows of the earlier homes, so any damage to them shows too. */
async function addFullHome() {
  const otherHomeCounts = await countRowsByHomeTable();
  const home = await createPopulatedHome(server);
  // Otherwise the owed "off" goes out again, and adds to the command log.
  await home.hub.close();

  async function countHomeRows() {
    await server.waitUntilIdle();
    const counts = await countRowsByHomeTable();
    return Object.fromEntries(
      HOME_TABLES.map((table) => [table, counts[table] - otherHomeCounts[table]]),
    );
  }
  /** Its owed "off" would block a deletion. The rows of both stay. */
  function deleteHeater() {
    const params = { ...home.params, deviceId: home.deviceIds.Heater };
    return home.owner.call(deleteDevice, { params });
  }
  return { ...home, deleteHeater, countHomeRows, initialCounts: await countHomeRows() };
}

function buildZeroCounts(tables: string[]) {
  return Object.fromEntries(tables.map((table) => [table, 0]));
}

test('every table has a rule, and a row on which to test it', async () => {
  const { initialCounts, homeId } = await addFullHome();

  expect(await listTables(), NEW_TABLE_INSTRUCTION).toEqual(
    Object.values(TABLE_RULES).flat().sort(),
  );
  const emptyTables = HOME_TABLES.filter((table) => initialCounts[table] === 0);
  expect(emptyTables, NEW_TABLE_INSTRUCTION).toEqual([]);
  expect(HOME_TABLES).toEqual(expect.arrayContaining(await listTablesContaining(homeId)));
});

test('a reset leaves the equipment, the tariff and the owner', async () => {
  const { owner, params, confirmation, initialCounts, countHomeRows } = await addFullHome();

  await owner.call(resetHome, { params, body: confirmation });

  const erasedCounts = buildZeroCounts(erasedByReset);
  expect(await countHomeRows()).toEqual({ ...initialCounts, ...erasedCounts, memberships: 1 });
});

test('moving out leaves the equipment and the buyer', async () => {
  const { buyer, moveOut, initialCounts, countHomeRows } = await addFullHome();

  await buyer.call(acceptTransfer, { params: { transferId: moveOut.id } });

  const erasedCounts = buildZeroCounts([...erasedByReset, ...erasedByMoveOut]);
  expect(await countHomeRows()).toEqual({ ...initialCounts, ...erasedCounts, memberships: 1 });
});

test('deleting a home leaves nothing of it', async () => {
  const { owner, homeId, params, confirmation, deleteHeater, countHomeRows } = await addFullHome();
  await deleteHeater();

  await owner.call(deleteHome, { params, body: confirmation });

  expect(await countHomeRows()).toEqual(buildZeroCounts(HOME_TABLES));
  expect(await listTablesContaining(homeId)).toEqual([]);
});

test("deleting a sole owner's account leaves nothing of the user or the home", async () => {
  const { owner, member, params, deleteHeater, countHomeRows } = await addFullHome();
  await deleteHeater();
  await member.call(leaveHome, { params });

  await owner.call(deleteAccount, { body: { currentPassword: TEST_PASSWORD } });

  expect(await countHomeRows()).toEqual(buildZeroCounts(HOME_TABLES));
  expect(await listTablesContaining(owner.id)).toEqual([]);
  expect(await listTablesContaining(owner.email)).toEqual([]);
});

test("deleting a member's account takes only their membership from the home", async () => {
  const { member, initialCounts, countHomeRows } = await addFullHome();

  await member.call(deleteAccount, { body: { currentPassword: TEST_PASSWORD } });

  const memberships = initialCounts.memberships - 1;
  expect(await countHomeRows()).toEqual({ ...initialCounts, memberships });
});

test("no row holds a deleted member's id, address or name", async () => {
  const { member } = await addFullHome();
  async function inviteToNewHome() {
    const { owner, params } = await createTestHome(server);
    return owner.call(createInvitation, { params, body: { email: member.email, role: 'member' } });
  }
  await inviteToNewHome();
  await member.call(acceptInvitation, { params: { invitationId: (await inviteToNewHome()).id } });

  await member.call(deleteAccount, { body: { currentPassword: TEST_PASSWORD } });

  await server.waitUntilIdle();
  for (const text of [member.id, member.email, `"${member.displayName}"`]) {
    expect(await listTablesContaining(text), text).toEqual([]);
  }
});
