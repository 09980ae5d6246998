import { pino, type DestinationStream, type Level, type Logger } from 'pino';

/** Errors of pg and nodemailer hold row values and mail addresses in their other properties. */
const LOGGED_ERROR_PROPERTIES = new Set([
  'code',
  'table',
  'column',
  'constraint',
  'routine',
  'command',
  'responseCode',
]);

/** From the first quotation mark to the last, since a quoted value can contain more of them. */
const QUOTED_TEXT = /["'«»].*["'«»]/s;
const REDACTED = '[redacted]';

/** Libraries quote the input that they refuse, and an SMTP `response` can name the recipient. */
function redactMessage({ message, response }: Error & { response?: unknown }): string {
  const ownText = typeof response === 'string' ? message.replaceAll(response, REDACTED) : message;
  return ownText
    .replace(QUOTED_TEXT, REDACTED)
    .replace(/\S+/g, (word) => (word.includes('@') ? REDACTED : word));
}

function listStackFrames({ stack = '', message }: Error): string[] {
  return stack.replace(message, '').match(/(?<=^ {4}at ).+/gm) ?? [];
}

function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const properties = Object.entries(error).filter(([key]) => LOGGED_ERROR_PROPERTIES.has(key));
  return {
    type: error.name,
    message: redactMessage(error),
    ...Object.fromEntries(properties),
    stack: listStackFrames(error),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Writes JSON lines that hold no secret and no personal data, by default to standard output. */
export function createLogger(level: Level, destination?: DestinationStream): Logger {
  // Fastify and its plugins log URLs and IP addresses under these keys.
  const redact = { paths: ['req', 'res', 'path'], remove: true };
  return pino({ level, redact, serializers: { err: serializeError } }, destination);
}
