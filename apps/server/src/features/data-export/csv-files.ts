import type { Home } from '@home-energy/core/api/homes';
import { addDays } from '@home-energy/core/rules/time';
import { sql } from 'kysely';
import Papa from 'papaparse';
import type { Database } from '../../db/database.ts';
import { selectVisibleCommands } from '../commands/queries.ts';
import { findHistoryDates, readDeviceDays, sumDevices } from '../energy/reading-queries.ts';
import { exportReadings } from '../imports/export-readings.ts';
import { formatLocalTimestamp } from '../meter-files/export-csv.ts';

/** Keeps each step to a few milliseconds, between which other requests are served. */
export const COMMANDS_PER_PAGE = 2000;
/** Without it, Excel does not read a CSV file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';

export interface ExportRequest {
  home: Home;
  userId: string;
  separator: string;
}

function formatRows(rows: unknown[][], separator: string): string {
  if (rows.length === 0) return '';
  return `${Papa.unparse(rows, { delimiter: separator, escapeFormulae: true })}\r\n`;
}

async function* readCommandPages(db: Database, { home, userId }: ExportRequest) {
  const query = selectVisibleCommands(db, home, userId)
    .innerJoin('devices', 'devices.id', 'commands.deviceId')
    .leftJoin('users', 'users.id', 'commands.userId')
    .selectAll('commands')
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

/** By file name. A home without readings has no energy files. */
export async function buildEnergyFiles(
  db: Database,
  { home, separator }: ExportRequest,
): Promise<Record<string, string>> {
  const history = await findHistoryDates(db, home.id);
  if (!history) return {};

  const dates = { startDate: history.firstDate, endDate: addDays(history.lastDate, 1) };
  let deviceCsv = BYTE_ORDER_MARK + formatRows([['Device', 'Date', 'Consumed (Wh)']], separator);
  for (const { deviceId, name } of await sumDevices(db, home.id, dates)) {
    const days = await readDeviceDays(db, home.id, deviceId, dates);
    const rows = days.map(({ date, consumedWh }) => [name, date, Math.round(consumedWh)]);
    deviceCsv += formatRows(rows, separator);
  }
  const { csv } = await exportReadings(db, home, { ...history, separator });
  return { 'energy.csv': csv, 'energy-by-device.csv': deviceCsv };
}
