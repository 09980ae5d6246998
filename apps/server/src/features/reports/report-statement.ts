import type { DeviceStatus } from '@home-energy/core/api/devices';
import type { HubMessageOf } from '@home-energy/core/hub-protocol/from-hub';
import type { CommandCause, CommandStatus } from '@home-energy/core/model/command';
import type { BatchedStatements } from '../../db/batched-statements.ts';
import { buildCommandMatch } from '../commands/log-statement.ts';

export type Report = (HubMessageOf<'ack'> | HubMessageOf<'state'>) & {
  homeId: string;
  serial: string;
  connectionNumber: number;
  ts: string;
};

export interface StoredReport extends DeviceStatus {
  reversed: boolean;
  isDeleted: boolean;
  previousState: DeviceStatus['state'];
  wasReachable: boolean;
  /** Set when an ack changed its command's status. */
  commandStatus: CommandStatus | null;
  cause: CommandCause;
}

// Acks and state reports share a statement, so that they apply in the order in which the hub sent
// them. Each report gets its own before and after, and only a device's last one is written.
const text = /* sql */ `
WITH resolved AS MATERIALIZED (
  SELECT report.index, "homeId", "requestId", report.reason, report.state, command.cause,
    device.id, device.reversed, device.deleted_at, device.status_version,
    device.state AS stored_state, device.reachable AS stored_reachable,
    coalesce(report.reachable, device.reachable OR report.status = 'acked') AS reachable,
    CASE WHEN report.reachable OR report.status = 'acked' THEN report.ts ELSE device.last_seen END AS last_seen,
    coalesce("linkQuality", device.link_quality) AS link_quality,
    CASE WHEN command.status = 'sent' OR (command.status = 'acked' AND report.status = 'failed')
      THEN report.status END AS command_status
  FROM json_to_recordset($1) AS report (
    index integer, "homeId" uuid, serial text, "connectionNumber" integer, ts timestamptz,
    "requestId" uuid, status text, reason text,
    protocol text, address text, state jsonb, reachable boolean, "linkQuality" integer
  )
  LEFT JOIN commands command ON ${buildCommandMatch('command')}
  JOIN devices device ON device.id = ANY (ARRAY[coalesce(command.device_id, (
    SELECT id FROM devices
    WHERE home_id = "homeId" AND protocol = report.protocol AND address = report.address
  ))])
  WHERE "connectionNumber" = (SELECT connection_number FROM hubs WHERE serial = report.serial)
), sequenced AS MATERIALIZED (
  SELECT *,
    status_version + row_number() OVER of_device AS new_version,
    lag(state, 1, stored_state) OVER of_device AS previous_state,
    lag(reachable, 1, stored_reachable) OVER of_device AS was_reachable,
    lead(index) OVER of_device IS NULL AS is_last
  FROM resolved WINDOW of_device AS (PARTITION BY id, state IS NULL ORDER BY index)
), updated_devices AS (
  UPDATE devices SET state = last.state, reachable = last.reachable, last_seen = last.last_seen,
    link_quality = last.link_quality, status_version = last.new_version
  FROM sequenced last
  WHERE devices.id = ANY (ARRAY[last.id]) AND last.is_last AND last.state IS NOT NULL
), updated_commands AS (
  UPDATE commands SET status = ack.command_status, reason = ack.reason
  FROM (
    SELECT DISTINCT ON ("requestId", "homeId") "requestId", "homeId", command_status, reason
    FROM resolved WHERE command_status IS NOT NULL
    ORDER BY "requestId", "homeId", command_status = 'failed' DESC
  ) ack
  WHERE ${buildCommandMatch('commands')}
)
SELECT index, id, state, reachable, last_seen AS "lastSeen", link_quality AS "linkQuality",
  new_version AS "statusVersion", reversed, deleted_at IS NOT NULL AS "isDeleted",
  previous_state AS "previousState", was_reachable AS "wasReachable",
  command_status AS "commandStatus", cause
FROM sequenced`;

/** Yields no row for an unknown device or request, or for a socket that has been replaced. */
export function defineReportStatement(statements: BatchedStatements) {
  return statements.define<Report, StoredReport>({ name: 'store-reports', text });
}
