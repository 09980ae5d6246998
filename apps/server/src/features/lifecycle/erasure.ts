import type { Database } from '../../db/database.ts';
import type { HomeTableName } from '../homes/queries.ts';

/** Small tables whose rows can still cause something. A reset erases them as it begins. */
export const RULE_TABLES = [
  'routines',
  'scenarios',
  'flexibleLoads',
  'plans',
  'savingsAlerts',
  'comparedTariffs',
  'transfers',
  'tasks',
] as const satisfies HomeTableName[];

/** Tables that can hold years of rows. A reset erases them in the background. */
export const HISTORY_TABLES = [
  'measurementDays',
  'homeReadingDays',
  'deviceReadingDays',
  'imports',
  'diagnoses',
  'jobs',
  'notices',
  // Last, because acks of all homes share a statement, which waits for any row that we lock.
  'commands',
] as const satisfies HomeTableName[];

/** A reset keeps these, and moving out erases them. */
export const TARIFF_TABLES = [
  'tariffVersions',
  'dayColours',
  'priceDays',
  'supplyLimits',
] as const satisfies HomeTableName[];

export async function eraseTables(db: Database, homeId: string, tables: readonly HomeTableName[]) {
  for (const table of tables) await db.deleteFrom(table).where('homeId', '=', homeId).execute();
}
