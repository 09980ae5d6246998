import { hasPermission, type Permission } from '@home-energy/core/rules/permissions';
import type { Database } from '../../db/database.ts';
import { listVisibleAutomations } from '../automations/queries.ts';
import { listVisibleDevices } from '../devices/queries.ts';
import { listInvitations, listMembers } from '../people/queries.ts';
import { findSupplyLimitW, listLoads } from '../planner/queries.ts';
import { listRooms } from '../rooms/rooms.ts';
import { listZones } from '../rooms/zones.ts';
import { loadCalendar, toRoutine } from '../routines/queries.ts';
import { listComparedTariffs } from '../savings/compared-tariffs.ts';
import { findAlertSettings } from '../savings/queries.ts';
import { listScenarios } from '../scenarios/queries.ts';
import { listVersions } from '../tariffs/versions.ts';
import { buildActivityCsv, buildEnergyFiles, type ExportRequest } from './csv-files.ts';
import { homeFileSchema } from './file-schemas.ts';
import { formatReadableText } from './readable-text.ts';

type ReadSection = (db: Database, request: ExportRequest) => Promise<object>;

const readEquipment: ReadSection = async (db, { home }) => ({
  home,
  rooms: await listRooms(db, home.id),
  zones: await listZones(db, home.id),
  devices: await listVisibleDevices(db, home),
});

const readPeople: ReadSection = async (db, { home, nowMs }) => ({
  people: await listMembers(db, home.id),
  invitations: await listInvitations(db, home.id, nowMs),
});

const readRules: ReadSection = async (db, { home, nowMs }) => {
  const calendar = await loadCalendar(db, home);
  const routines = calendar.routines.map((row) => toRoutine(row, calendar, nowMs));
  return {
    scenarios: await listScenarios(db, home),
    automations: await listVisibleAutomations(db, home, nowMs),
    calendar: { ...calendar, routines },
  };
};

const readTariffs: ReadSection = async (db, { home }) => ({
  tariffs: await listVersions(db, home.id),
});

const readScheduling: ReadSection = async (db, { home }) => ({
  flexibleLoads: await listLoads(db, home.id),
  supplyLimitW: await findSupplyLimitW(db, home.id),
  comparedTariffs: await listComparedTariffs(db, home.id),
  monthlyBudget: (await findAlertSettings(db, home.id))?.monthlyBudget ?? null,
});

const readDiagnoses: ReadSection = async (db, { home }) => ({
  diagnoses: await db
    .selectFrom('diagnoses')
    .select(['createdAt', 'answers', 'result'])
    .where('homeId', '=', home.id)
    .orderBy('sequence')
    .execute(),
});

const SECTIONS: [Permission, ReadSection][] = [
  ['home.view', readEquipment],
  ['home.administer', readPeople],
  ['scenarios.launch', readRules],
  ['energy.view', readTariffs],
  ['energy.view', readScheduling],
  ['energy.manage', readDiagnoses],
];

/** Includes deleted devices, which rules may still name. */
async function listNamedItems(db: Database, homeId: string) {
  const lists = await Promise.all(
    (['zones', 'rooms', 'devices', 'scenarios'] as const).map((table) =>
      db.selectFrom(table).select(['id', 'name']).where('homeId', '=', homeId).execute(),
    ),
  );
  return lists.flat();
}

/** The texts of one home's files by name, holding only what the user may see in the app. */
export async function buildHomeFiles(db: Database, request: ExportRequest) {
  const { home, locale } = request;
  const settings = {};
  for (const [permission, readSection] of SECTIONS) {
    if (hasPermission(home, permission)) Object.assign(settings, await readSection(db, request));
  }
  const namedItems = await listNamedItems(db, home.id);
  return {
    [locale.fileNames.home]: formatReadableText(homeFileSchema.parse(settings), locale, namedItems),
    [locale.fileNames.activity]: await buildActivityCsv(db, request),
    ...(hasPermission(home, 'energy.view') && (await buildEnergyFiles(db, request))),
  };
}
