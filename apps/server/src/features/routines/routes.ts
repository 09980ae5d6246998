import * as api from '@home-energy/core/api/calendar';
import type { Router } from '../../http/router.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import type { Away } from './away.ts';
import { loadCalendar, toRoutine, updateCalendar } from './queries.ts';
import type { Routines } from './routines.ts';

export function registerCalendarRoutes(
  router: Router,
  { db, clock }: Runtime,
  { routines, away }: { routines: Routines; away: Away },
) {
  router.handle(api.getCalendar, async ({ home }) => {
    const calendar = await loadCalendar(db, home);
    return {
      ...calendar,
      routines: calendar.routines.map((row) => toRoutine(row, calendar, clock.nowMs())),
    };
  });

  router.handle(api.createRoutine, ({ home, body }) => routines.createRoutine(home.id, body));
  router.handle(api.updateRoutine, ({ home, params, body }) =>
    routines.updateRoutine(home.id, params.routineId, body),
  );
  router.handle(api.deleteRoutine, ({ home, params }) =>
    routines.deleteRoutine(db, home.id, params.routineId),
  );
  router.handle(api.copyCalendarDay, ({ home, body }) => routines.copyDay(home.id, body));
  router.handle(api.updateModeSetpoints, ({ home, body }) =>
    updateCalendar(db, home.id, { modeSetpoints: JSON.stringify(body) }),
  );

  router.handle(api.setAway, ({ home, body }) => away.setAway(home.id, body));
  router.handle(api.endAway, ({ home }) => away.setAway(home.id, null));
}
