import { MINUTE_MS, SECOND_MS } from '../durations.ts';

export const HUB_PROTOCOL_VERSION = 1;
/** The hub opens a websocket here, with HTTP Basic authentication: `serial:secret`. */
export const HUB_SOCKET_PATH = '/api/hub';

export const HEARTBEAT_INTERVAL_MS = 20 * SECOND_MS;
/** Either side closes a connection on which it has received nothing for this long. */
export const HEARTBEAT_TIMEOUT_MS = 60 * SECOND_MS;

/** The hub fails a job that is still running after this long. */
export const JOB_TIMEOUT_MS = 15 * MINUTE_MS;

export const MAX_HUB_MESSAGE_BYTES = 1024 * 1024;
export const MAX_MEASUREMENTS_PER_BATCH = 2000;

export const HUB_CLOSE_CODES = {
  invalidMessage: 4000,
  /** The hub was claimed, reset or released, and should reconnect without back-off. */
  epochChanged: 4001,
  /** Another connection presented the same serial. */
  replaced: 4002,
  unsupportedVersion: 4003,
  rateLimited: 4004,
} as const;
