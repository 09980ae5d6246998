import type { ErrorCode } from '@home-energy/core/api/errors';
import {
  COMMAND_TIMEOUT_MS,
  type CommandCause,
  type CommandStatus,
  type DeviceCommand,
  type FailureReason,
} from '@home-energy/core/model/command';
import type { DeviceAddress } from '@home-energy/core/model/device';
import { PERMISSIONS, ROLES } from '@home-energy/core/rules/permissions';
import type { BatchedStatements } from '../../db/batched-statements.ts';
import { MAX_RTS_QUEUE_MS } from './rts-pacer.ts';

export type CommandRequest = DeviceCommand & {
  homeId: string;
  deviceId: string;
  requestId: string;
  cause: CommandCause;
  /** The person behind the command, for the log. */
  userId: string | null;
  /** When given, the session and the user's permission in the home are checked. */
  sessionId?: string;
};

export interface LoggedCommand extends DeviceAddress {
  /** When set, nothing was logged and the other fields are meaningless. */
  refusal: ErrorCode | 'home-not-found' | null;
  reversed: boolean;
  favouritePosition: number | null;
  status: CommandStatus;
  reason: FailureReason | null;
  dueAtMs: number;
}

const controllingRoles = ROLES.filter((role) => PERMISSIONS['devices.control'][role]);

/**
 * SQL that finds the command of an input's `requestId` and `homeId`. `= ANY` and `IS NOT DISTINCT
 * FROM` leave only the look-up by id, also to a plan that is made while the table is empty.
 */
export function buildCommandMatch(alias: string): string {
  return `${alias}.request_id = ANY (ARRAY["requestId"]) AND ${alias}.home_id IS NOT DISTINCT FROM "homeId"`;
}

// One round trip checks access, recognises a repeated request and writes the log.
const text = /* sql */ `
WITH checked AS MATERIALIZED (
  SELECT request.*, device.protocol, device.address, device.reversed, device.favourite_position,
    earlier.status IS NULL AS is_new,
    coalesce(earlier.status, 'sent') AS status,
    earlier.reason,
    coalesce(earlier.due_at, request.ts + interval '1 ms' * (
      ${COMMAND_TIMEOUT_MS} + CASE device.protocol WHEN 'rts' THEN ${MAX_RTS_QUEUE_MS} ELSE 0 END
    )) AS due_at,
    CASE
      WHEN "sessionId" IS NOT NULL AND session.id IS NULL THEN 'unauthenticated'
      WHEN "sessionId" IS NOT NULL AND membership.role IS NULL THEN 'home-not-found'
      WHEN "sessionId" IS NOT NULL AND membership.role <> ALL ('{${controllingRoles.join()}}') THEN 'forbidden'
      WHEN "sessionId" IS NOT NULL AND home.status = 'resetting' THEN 'home-resetting'
      WHEN earlier.status IS NOT NULL AND (earlier.device_id, earlier.command, earlier.value)
        IS DISTINCT FROM ("deviceId", request.command, request.value) THEN 'request-id-reused'
      WHEN earlier.status <> 'sent' THEN NULL
      WHEN device.id IS NULL OR device.deleted_at IS NOT NULL THEN 'not-found'
      WHEN request.command <> ALL (device.supported_commands) THEN 'unsupported-command'
      WHEN earlier.status IS NULL
        AND (SELECT offline_since FROM hubs WHERE serial = home.hub_serial) IS NOT NULL THEN 'hub-unreachable'
    END AS refusal
  FROM json_to_recordset($1) AS request (
    index integer, "homeId" uuid, "deviceId" uuid, "requestId" uuid, "userId" uuid,
    "sessionId" uuid, command text, value double precision, cause jsonb, ts timestamptz
  )
  LEFT JOIN sessions session ON session.id = "sessionId"
  LEFT JOIN memberships membership
    ON membership.home_id = "homeId" AND membership.user_id = "userId" AND membership.state = 'active'
  LEFT JOIN homes home ON home.id = "homeId"
  LEFT JOIN devices device ON device.id = "deviceId" AND device.home_id IS NOT DISTINCT FROM "homeId"
  LEFT JOIN commands earlier ON ${buildCommandMatch('earlier')}
), inserted AS (
  INSERT INTO commands (request_id, home_id, device_id, command, value, user_id, cause, status, ts, due_at)
  SELECT "requestId", "homeId", "deviceId", command, value, "userId", cause, status, ts, due_at
  FROM checked WHERE refusal IS NULL AND is_new
  ON CONFLICT DO NOTHING
)
SELECT index, refusal, protocol, address, reversed, favourite_position AS "favouritePosition",
  status, reason, (extract(epoch FROM due_at) * 1000)::bigint AS "dueAtMs"
FROM checked`;

export function defineLogStatement(statements: BatchedStatements) {
  return statements.define<CommandRequest & { ts: string }, LoggedCommand>({
    name: 'log-commands',
    text,
  });
}
