import type { Home } from '@home-energy/core/api/homes';
import { computeSum } from '@home-energy/core/numbers';
import { addDays, type LocalDate } from '@home-energy/core/rules/time';
import type { Database } from '../../db/database.ts';
import { findHistoryDates, readEnergyDays } from '../energy/reading-queries.ts';
import { formatCsvHeader, formatCsvRows } from '../meter-files/export-csv.ts';

/** Keeps each step to a few milliseconds, between which other requests are served. */
const DAYS_PER_STEP = 14;

interface ExportRequest {
  firstDate: LocalDate;
  lastDate: LocalDate;
  separator: string;
}

export async function exportReadings(db: Database, home: Home, request: ExportRequest) {
  const { separator } = request;
  const chunks = [formatCsvHeader(separator)];
  let rowCount = 0;

  const history = await findHistoryDates(db, home.id);
  if (history) {
    const firstDate = request.firstDate > history.firstDate ? request.firstDate : history.firstDate;
    const lastDate = request.lastDate < history.lastDate ? request.lastDate : history.lastDate;
    for (let date = firstDate; date <= lastDate; date = addDays(date, DAYS_PER_STEP)) {
      const step = { startDate: date, endDate: addDays(date, DAYS_PER_STEP) };
      const days = (await readEnergyDays(db, home.id, step)).filter((day) => day.date <= lastDate);
      chunks.push(days.map((day) => formatCsvRows(day, home.timezone, separator)).join(''));
      rowCount += computeSum(days.map((day) => day.readings.length));
    }
  }
  return { rowCount, csv: chunks.join('') };
}
