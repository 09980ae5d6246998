import type { Home } from '@home-energy/core/api/homes';
import type { DateSpan } from '@home-energy/core/model/fields';
import { splitDates } from '@home-energy/core/rules/energy/periods';
import { addDays } from '@home-energy/core/rules/time';
import { sql } from 'kysely';
import Papa from 'papaparse';
import type { Database } from '../../db/database.ts';
import { selectVisibleCommands } from '../commands/queries.ts';
import { findHistoryDates } from '../energy/reading-queries.ts';
import { exportReadings } from '../imports/export-readings.ts';
import { BYTE_ORDER_MARK, formatLocalTimestamp } from '../meter-files/export-csv.ts';
import { getEnergyColumnName } from '../meter-files/export-layouts.ts';
import type { ArchiveLocale } from './locales/archive-locale.ts';

/** These bound the rows in memory. */
export const COMMANDS_PER_PAGE = 5000;
const DEVICE_DAYS_PER_PAGE = 100;
const ACTIVITY_COLUMNS = ['time', 'device', 'command', 'value', 'result', 'person', 'cause'];

export interface ExportRequest {
  home: Home;
  userId: string;
  locale: ArchiveLocale;
  nowMs: number;
}

function formatRows(rows: unknown[][], separator: string): string {
  if (rows.length === 0) return '';
  return `${Papa.unparse(rows, { delimiter: separator, escapeFormulae: true })}\r\n`;
}

async function* readCommandPages(db: Database, { home, userId }: ExportRequest) {
  const query = selectVisibleCommands(db, home, userId)
    .innerJoin('devices', 'devices.id', 'commands.deviceId')
    .leftJoin('users', 'users.id', 'commands.userId')
    .select(['ts', 'sequence', 'command', 'value', 'status', 'reason', 'cause'])
    .select(['devices.name as deviceName', 'users.displayName'])
    .limit(COMMANDS_PER_PAGE);

  let page = await query.execute();
  for (let last = page.at(-1); last; last = page.at(-1)) {
    yield page;
    page = await query
      .where(sql<boolean>`(ts, sequence) < (${last.ts}, ${last.sequence})`)
      .execute();
  }
}

export async function buildActivityCsv(db: Database, request: ExportRequest): Promise<string> {
  const { language, separator, translateKey, translateValue } = request.locale;
  let csv = BYTE_ORDER_MARK + formatRows([ACTIVITY_COLUMNS.map(translateKey)], separator);
  for await (const page of readCommandPages(db, request)) {
    const rows = page.map((entry) => [
      formatLocalTimestamp(Date.parse(entry.ts), request.home.timezone),
      entry.deviceName,
      translateValue(entry.command),
      entry.value?.toLocaleString(language),
      translateValue(entry.reason ?? entry.status),
      entry.displayName,
      entry.cause.sourceName ?? translateValue(entry.cause.type),
    ]);
    csv += formatRows(rows, separator);
  }
  return csv;
}

async function buildDeviceCsv(
  db: Database,
  { home, locale }: ExportRequest,
  { firstDate, lastDate }: DateSpan,
): Promise<string> {
  const { language, separator, translateKey } = locale;
  const header = [
    translateKey('date'),
    translateKey('device'),
    getEnergyColumnName('consumed', language),
  ];
  const dates = { startDate: firstDate, endDate: addDays(lastDate, 1) };
  let csv = BYTE_ORDER_MARK + formatRows([header], separator);
  for (const { startDate, endDate } of splitDates(dates, DEVICE_DAYS_PER_PAGE)) {
    const days = await db
      .selectFrom('deviceReadingDays as days')
      .innerJoin('devices', 'devices.id', 'days.deviceId')
      .select(['date', 'name', 'consumedWh'])
      .where('days.homeId', '=', home.id)
      .where('date', '>=', startDate)
      .where('date', '<', endDate)
      .orderBy('date')
      .orderBy('name')
      .execute();
    const rows = days.map(({ date, name, consumedWh }) => [date, name, Math.round(consumedWh)]);
    csv += formatRows(rows, separator);
  }
  return csv;
}

/** By file name. A home without readings has no energy files. */
export async function buildEnergyFiles(
  db: Database,
  request: ExportRequest,
): Promise<Record<string, string>> {
  const { home } = request;
  const { language, separator, fileNames } = request.locale;
  const history = await findHistoryDates(db, home.id);
  if (!history) return {};

  const { csv } = await exportReadings(db, home, { ...history, language, separator });
  return {
    [fileNames.energy]: csv,
    [fileNames.deviceEnergy]: await buildDeviceCsv(db, request, history),
  };
}
