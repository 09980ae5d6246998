import type { Routine } from '@home-energy/core/api/calendar';
import { DEFAULT_MODE_SETPOINTS } from '@home-energy/core/model/schedule';
import type { CalendarContext } from '@home-energy/core/rules/schedules/away';
import { previewRoutine } from '@home-energy/core/rules/schedules/routines';
import { sql, type Updateable } from 'kysely';
import type { Database } from '../../db/database.ts';
import { selectDevices } from '../devices/queries.ts';
import type { HomeRow } from '../homes/tables.ts';
import { previewNextRun } from '../runs/due-times.ts';
import type { RoutineRow, RoutineTables } from './tables.ts';

export type CalendarHome = Pick<HomeRow, 'id' | 'timezone'>;

export function listRoutineRows(db: Database, homeId: string): Promise<RoutineRow[]> {
  const query = db.selectFrom('routines').selectAll().where('homeId', '=', homeId);
  return query.orderBy('time').orderBy('id').execute();
}

export async function updateRoutineDays(db: Database, routines: RoutineRow[]): Promise<void> {
  await sql`
    UPDATE routines SET days = changed.days
    FROM json_to_recordset(${JSON.stringify(routines)}) AS changed (id uuid, days integer[])
    WHERE routines.id = changed.id`.execute(db);
}

export async function loadCalendar(db: Database, { id, timezone }: CalendarHome) {
  const [routines, settings] = await Promise.all([
    listRoutineRows(db, id),
    db.selectFrom('calendars').selectAll().where('homeId', '=', id).executeTakeFirst(),
  ]);
  return {
    timezone,
    routines,
    modeSetpoints: settings?.modeSetpoints ?? DEFAULT_MODE_SETPOINTS,
    away: settings?.away ?? null,
    setpointsBeforeAway: settings?.setpointsBeforeAway ?? null,
  };
}

export type StoredCalendar = Awaited<ReturnType<typeof loadCalendar>>;

export async function updateCalendar(
  db: Database,
  homeId: string,
  changes: Updateable<RoutineTables['calendars']>,
): Promise<void> {
  await db
    .insertInto('calendars')
    .values({ ...changes, homeId })
    .onConflict((conflict) => conflict.column('homeId').doUpdateSet(changes))
    .execute();
}

export function toRoutine(row: RoutineRow, context: CalendarContext, nowMs: number): Routine {
  const nextRun = previewNextRun(row, nowMs, (afterMs) => previewRoutine(row, context, afterMs));
  return { ...row, nextRun };
}

/** The routines that set no thermostat besides this one, not counting deleted ones. */
export async function listRoutinesNeedingDevice(
  db: Database,
  homeId: string,
  deviceId: string,
): Promise<RoutineRow[]> {
  const otherDevices = await selectDevices(db, homeId)
    .select('id')
    .where('id', '<>', deviceId)
    .execute();
  const otherDeviceIds = new Set(otherDevices.map(({ id }) => id));
  return (await listRoutineRows(db, homeId)).filter(
    ({ thermostatIds }) =>
      thermostatIds.includes(deviceId) && !thermostatIds.some((id) => otherDeviceIds.has(id)),
  );
}
