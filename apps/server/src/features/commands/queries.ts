import { hasPermission, type HomeAccess } from '@home-energy/core/rules/permissions';
import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';

/** False for an entry that only records a change made outside the product. */
export const isCommanded = sql<boolean>`commands.cause->>'type' <> 'external'`;
const isAutomatic = sql<boolean>`
  commands.cause->>'type' IN ('automation', 'routine', 'away', 'planner')`;
/** The planner follows the solar surplus. */
const revealsPower = sql<boolean>`
  (commands.cause->>'type' = 'planner' OR commands.cause @> '{"revealsPower": true}')`;

/** The part of a home's command log that a user may see, newest first. */
export function selectVisibleCommands(
  db: Database,
  home: HomeAccess & { id: string },
  userId: string,
) {
  const query = db
    .selectFrom('commands')
    .where('commands.homeId', '=', home.id)
    .$if(!hasPermission(home, 'energy.view'), (qb) => qb.where((eb) => eb.not(revealsPower)))
    .orderBy('commands.ts', 'desc')
    .orderBy('commands.sequence', 'desc');
  if (hasPermission(home, 'activity.view-all')) return query;
  if (hasPermission(home, 'activity.view-automatic')) {
    return query.where((eb) => eb('commands.userId', '=', userId).or(isAutomatic));
  }
  return query.where('commands.userId', '=', userId);
}
