import type { ActivityEntry, ActivityPage, ActivityQuery } from '@home-energy/core/api/activity';
import type { CommandLogEntry } from '@home-energy/core/api/commands';
import type { Home } from '@home-energy/core/api/homes';
import { hasPermission } from '@home-energy/core/rules/permissions';
import { toTimestamp } from '@home-energy/core/rules/time';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Database } from '../../db/database.ts';
import { selectVisibleCommands } from '../commands/queries.ts';
import { selectVisibleRuns } from '../runs/queries.ts';
import { toRun } from '../runs/run-rows.ts';

interface Viewer {
  home: Home;
  userId: string;
}

type SequencedEntry = ActivityEntry & { sequence: number };

const userName = sql<string | null>`(SELECT display_name FROM users WHERE users.id = user_id)`;
/** An index has this exact expression. */
const stepDeviceIds = sql`jsonb_path_query_array(steps, '$[*].action.deviceId')`;

function compareNewestFirst(first: SequencedEntry, second: SequencedEntry): number {
  return Date.parse(second.ts) - Date.parse(first.ts) || second.sequence - first.sequence;
}

function isBeforeCursor(timestampColumn: string, cursor: string | undefined): Expression<SqlBool> {
  if (!cursor) return sql.lit(true);
  const [instantMs, sequence] = cursor.split('-');
  return sql`(${sql.ref(timestampColumn)}, sequence) < (${toTimestamp(Number(instantMs))}, ${sequence})`;
}

async function listCommandEntries(
  db: Database,
  { home, userId }: Viewer,
  { deviceId, sourceId, cursor, limit, earliestTs }: ActivityQuery & { earliestTs?: string },
): Promise<SequencedEntry[]> {
  if (sourceId) return [];
  let query = selectVisibleCommands(db, home, userId)
    .selectAll()
    .select(userName.as('userName'))
    .where(sql`cause->>'runId'`, 'is', null)
    .where(isBeforeCursor('ts', cursor))
    .limit(limit);
  if (deviceId) query = query.where('deviceId', '=', deviceId);
  if (earliestTs) query = query.where('ts', '>=', earliestTs);

  return (await query.execute()).map((row) => ({
    ...row,
    type: 'command',
    id: row.requestId,
    command: row as CommandLogEntry,
  }));
}

async function listRunEntries(
  db: Database,
  { home, userId }: Viewer,
  { deviceId, sourceId, cursor, limit }: ActivityQuery,
): Promise<SequencedEntry[]> {
  if (!hasPermission(home, 'activity.view-automatic')) return [];
  let query = selectVisibleRuns(db, home)
    .select(userName.as('userName'))
    .where(isBeforeCursor('startedAt', cursor))
    .orderBy('startedAt', 'desc')
    .orderBy('sequence', 'desc')
    .limit(limit);
  if (!hasPermission(home, 'activity.view-all')) {
    query = query.where((eb) =>
      eb('userId', '=', userId).or(sql`source->>'type'`, '<>', 'scenario'),
    );
  }
  if (sourceId) {
    query = query.where((eb) => eb('sourceId', '=', sourceId).or('scenarioId', '=', sourceId));
  }
  if (deviceId) query = query.where(stepDeviceIds, '@>', JSON.stringify([deviceId]));

  return (await query.execute()).map((row) => ({
    ...row,
    type: 'run',
    ts: row.startedAt,
    run: toRun(row),
  }));
}

export async function listActivity(
  db: Database,
  viewer: Viewer,
  query: ActivityQuery,
): Promise<ActivityPage> {
  // One more than a page shows whether another page follows.
  const widerQuery = { ...query, limit: query.limit + 1 };
  const runEntries = await listRunEntries(db, viewer, widerQuery);
  // A command that is older than a whole page of runs cannot be on this page.
  const earliestTs = runEntries[query.limit]?.ts;
  const commandEntries = await listCommandEntries(db, viewer, { ...widerQuery, earliestTs });
  const candidates = [...runEntries, ...commandEntries].sort(compareNewestFirst);

  const entries = candidates.slice(0, query.limit);
  const lastEntry = candidates.length > query.limit ? entries.at(-1) : undefined;
  return {
    entries,
    nextCursor: lastEntry ? `${Date.parse(lastEntry.ts)}-${lastEntry.sequence}` : null,
  };
}
