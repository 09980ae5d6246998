import type { Home } from '@home-energy/core/api/homes';
import type { DateSpan } from '@home-energy/core/model/fields';
import { splitDates } from '@home-energy/core/rules/energy/periods';
import { addDays } from '@home-energy/core/rules/time';
import type { Database } from '../../db/database.ts';
import { findHistoryDates, readEnergyDays } from '../energy/reading-queries.ts';
import { formatCsvHeader, formatCsvRows, type CsvFormat } from '../meter-files/export-csv.ts';

/** Keeps each step to a few milliseconds, between which other requests are served. */
const DAYS_PER_STEP = 14;

export async function exportReadings(db: Database, home: Home, request: DateSpan & CsvFormat) {
  const file = { rowCount: 0, csv: formatCsvHeader(request) };
  const history = await findHistoryDates(db, home.id);
  if (!history) return file;

  const startDate = request.firstDate > history.firstDate ? request.firstDate : history.firstDate;
  const lastDate = request.lastDate < history.lastDate ? request.lastDate : history.lastDate;
  for (const dates of splitDates({ startDate, endDate: addDays(lastDate, 1) }, DAYS_PER_STEP)) {
    for (const day of await readEnergyDays(db, home.id, dates)) {
      file.csv += formatCsvRows(day, home.timezone, request);
      file.rowCount += day.readings.length;
    }
  }
  return file;
}
