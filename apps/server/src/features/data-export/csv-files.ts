import type { Home } from '@home-energy/core/api/homes';
import { addDays, type LocalDate } from '@home-energy/core/rules/time';
import { sql } from 'kysely';
import Papa from 'papaparse';
import type { Database } from '../../db/database.ts';
import { selectVisibleCommands } from '../commands/queries.ts';
import { findHistoryDates } from '../energy/reading-queries.ts';
import { exportReadings } from '../imports/export-readings.ts';
import { formatLocalTimestamp } from '../meter-files/export-csv.ts';

/** These bound the rows in memory. */
export const COMMANDS_PER_PAGE = 5000;
const DEVICE_DAYS_PER_PAGE = 100;
/** Without it, Excel does not read a CSV file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';

export interface ExportRequest {
  home: Home;
  userId: string;
  separator: string;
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
  const { home, separator } = request;
  const header = ['Time', 'Device', 'Command', 'Value', 'Result', 'Person', 'Cause'];
  let csv = BYTE_ORDER_MARK + formatRows([header], separator);
  for await (const page of readCommandPages(db, request)) {
    const rows = page.map((entry) => [
      formatLocalTimestamp(Date.parse(entry.ts), home.timezone),
      entry.deviceName,
      entry.command,
      entry.value,
      entry.reason ?? entry.status,
      entry.displayName,
      entry.cause.sourceName ?? entry.cause.type,
    ]);
    csv += formatRows(rows, separator);
  }
  return csv;
}

async function buildDeviceCsv(
  db: Database,
  { home, separator }: ExportRequest,
  { firstDate, lastDate }: { firstDate: LocalDate; lastDate: LocalDate },
): Promise<string> {
  let csv = BYTE_ORDER_MARK + formatRows([['Date', 'Device', 'Consumed (Wh)']], separator);
  for (let start = firstDate; start <= lastDate; start = addDays(start, DEVICE_DAYS_PER_PAGE)) {
    const days = await db
      .selectFrom('deviceReadingDays as days')
      .innerJoin('devices', 'devices.id', 'days.deviceId')
      .select(['date', 'name', 'consumedWh'])
      .where('days.homeId', '=', home.id)
      .where('date', '>=', start)
      .where('date', '<', addDays(start, DEVICE_DAYS_PER_PAGE))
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
  const { home, separator } = request;
  const history = await findHistoryDates(db, home.id);
  if (!history) return {};

  const { csv } = await exportReadings(db, home, { ...history, separator });
  return { 'energy.csv': csv, 'energy-by-device.csv': await buildDeviceCsv(db, request, history) };
}
