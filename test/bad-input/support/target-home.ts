import { startJob } from '@home-energy/core/api/jobs';
import { HOUR_MS, QUARTER_HOUR_MS } from '@home-energy/core/durations';
import { jobTypeSchema } from '@home-energy/core/model/gateway';
import { sql } from 'kysely';
import { createPopulatedHome } from '../../support/populated-home.ts';
import { buildHubDevice, TEST_GATEWAY } from '../../support/scripted-hub.ts';
import type { TestServer } from '../../support/test-server.ts';
import { TEST_PASSWORD } from '../../support/test-user.ts';
import { listTables } from './tables.ts';

const DEVICE_LIST = {
  type: 'devices',
  gateways: [{ ...TEST_GATEWAY, jobTypes: jobTypeSchema.options }],
  devices: [
    { name: 'Heater', traits: { metering: true, maxPowerW: 3680 } },
    { name: 'Lamp', kind: 'dimmer' },
    { name: 'Shutter', kind: 'cover', protocol: 'rts' },
    { name: 'Valve', kind: 'thermostat' },
    { name: 'Door', kind: 'sensor', traits: { contact: true } },
    { name: 'Grid', kind: 'meter', traits: { metering: true, defaultMeterRole: 'grid' } },
  ].map(buildHubDevice),
};

/** Other id fields are named after their table: `roomId` and `roomIds` are `rooms.id`. */
const IRREGULAR_ID_COLUMNS = {
  doorContactId: 'devices.id',
  invitationId: 'memberships.id',
  loadId: 'flexible_loads.device_id',
  requestId: 'commands.request_id',
  sourceId: 'runs.source_id',
  tariffId: 'tariff_versions.id',
  thermostatIds: 'devices.id',
  userId: 'memberships.user_id',
};

export function toIdColumn(fieldName: string): string {
  const table = fieldName.replace(/Ids?$/, 's').replace(/[A-Z]/g, '_$&').toLowerCase();
  return IRREGULAR_ID_COLUMNS[fieldName] ?? `${table}.id`;
}

/** The home's ids, keyed by `table.column`. */
export async function readIdsByColumn(server: TestServer, homeId: string) {
  const db = server.getDb();
  const idsByColumn = { 'homes.id': [homeId] };
  for (const { name: table, columns } of await listTables(db)) {
    if (!columns.some(({ name }) => name === 'home_id')) continue;
    for (const { name } of columns) {
      const column = `${table}.${name}`;
      if (name !== 'id' && !Object.values(IRREGULAR_ID_COLUMNS).includes(column)) continue;
      const { rows } = await sql`
        SELECT ${sql.ref(name)} AS id FROM ${sql.table(table)} WHERE home_id = ${homeId}`.execute(
        db,
      );
      idsByColumn[column] = rows.flatMap(({ id }) => id ?? []);
    }
  }
  return idsByColumn;
}

/** Lists the devices, and starts a job for the job messages and endpoints to act on. */
export async function synchronizeHub(server: TestServer, { hub, owner, params, homeId }) {
  await hub.sendAndFlush(DEVICE_LIST);
  await server.getDb().deleteFrom('jobs').where('homeId', '=', homeId).execute();
  const body = { type: 'zigbee-pairing', gatewayId: TEST_GATEWAY.id };
  return owner.call(startJob, { params, body });
}

/** A deletion waits for them, on a clock that stands still. */
function ackSwitchOffs({ hub }) {
  hub.socket.on('message', (data) => {
    const { command, requestId } = JSON.parse(data);
    if (command === 'off') hub.send({ type: 'ack', requestId, status: 'acked' });
  });
}

/** A home with a row in every table and a device of every kind. */
export async function createTargetHome(server: TestServer) {
  const home = await createPopulatedHome(server);
  ackSwitchOffs(home);
  await synchronizeHub(server, home);
  const startMs = server.clock.nowMs() - (server.clock.nowMs() % HOUR_MS) - HOUR_MS;
  const usualValuesByField = {
    address: DEVICE_LIST.devices.map(({ address }) => address),
    currentPassword: [TEST_PASSWORD],
    displayName: ['Alex'],
    email: [home.member.email, home.buyer.email, `new-${home.owner.email}`],
    endMs: [startMs + QUARTER_HOUR_MS],
    epoch: [home.hub.welcome.epoch],
    gatewayId: [TEST_GATEWAY.id],
    homeName: [home.home.name],
    isRatingConfirmed: [true],
    name: Array.from({ length: 100 }, (_value, index) => `Name ${index}`),
    password: [TEST_PASSWORD],
    powerW: [2000],
    protocol: ['zigbee'],
    protocolVersion: [1],
    ratingW: [3680],
    requiredKwh: [1],
    startMs: [startMs, startMs - 48 * HOUR_MS],
    timezone: ['UTC', 'Asia/Kathmandu', 'Pacific/Apia', 'Australia/Lord_Howe'],
  };
  return { ...home, usualValuesByField, idsByColumn: await readIdsByColumn(server, home.homeId) };
}
