import { appendToGroup } from '@home-energy/core/append-to-group';
import { COMMAND_TIMEOUT_MS, type DeviceCommand } from '@home-energy/core/model/command';
import { MAX_VALVE_SLEEP_MS } from '@home-energy/core/rules/automations/causes';
import { canExplainChange, type SentCommand } from '@home-energy/core/rules/state-changes';
import { toTimestamp } from '@home-energy/core/rules/time';
import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import { isCommanded } from '../commands/queries.ts';
import type { StateChange } from './change-tracker.ts';

interface SearchScope {
  homeIds: string[];
  deviceIds: string[];
  since: string;
}

type AddressedCommand = SentCommand & { deviceId: string };

async function listLoggedCommands(db: Database, scope: SearchScope): Promise<AddressedCommand[]> {
  const rows = await db
    .selectFrom('commands')
    .select(['deviceId', 'command', 'value', 'ts', 'dueAt'])
    .where('homeId', '=', sql<string>`ANY (${scope.homeIds})`)
    .where('ts', '>=', scope.since)
    .where('deviceId', '=', sql<string>`ANY (${scope.deviceIds})`)
    .where(isCommanded)
    .execute();
  return rows.map(({ deviceId, ts, dueAt, ...command }) => ({
    deviceId,
    command: command as DeviceCommand,
    sentAtMs: Date.parse(ts),
    expiresAtMs: Date.parse(dueAt),
  }));
}

/** A `store-favourite` job drives the cover to its position, as a command would. */
async function listJobCommands(db: Database, scope: SearchScope): Promise<AddressedCommand[]> {
  const jobs = await db
    .selectFrom('jobs')
    .select(['draft', 'startedAt'])
    .where('homeId', '=', sql<string>`ANY (${scope.homeIds})`)
    .where('startedAt', '>=', scope.since)
    .execute();
  return jobs.flatMap(({ draft, startedAt }) => {
    if (draft.type !== 'store-favourite') return [];
    const sentAtMs = Date.parse(startedAt);
    return {
      deviceId: draft.deviceId,
      command: { command: 'set-position', value: draft.position },
      sentAtMs,
      expiresAtMs: sentAtMs + COMMAND_TIMEOUT_MS,
    };
  });
}

/** The `changes`, given oldest first, that the product cannot have caused. */
export async function listUnexplainedChanges(db: Database, changes: StateChange[]) {
  const [oldestChange] = changes;
  if (!oldestChange) return [];
  const scope = {
    homeIds: changes.map(({ connection }) => connection.homeId),
    deviceIds: changes.map(({ deviceId }) => deviceId),
    since: toTimestamp(oldestChange.startMs - MAX_VALVE_SLEEP_MS),
  };
  const loggedCommands = await listLoggedCommands(db, scope);
  const jobCommands = await listJobCommands(db, scope);

  const commandsByDeviceId = new Map<string, SentCommand[]>();
  for (const command of [...loggedCommands, ...jobCommands]) {
    appendToGroup(commandsByDeviceId, command.deviceId, command);
  }
  return changes.filter((change) => {
    const commands = commandsByDeviceId.get(change.deviceId) ?? [];
    return !commands.some((command) => canExplainChange(command, change));
  });
}
