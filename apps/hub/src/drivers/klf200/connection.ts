import { SECOND_MS } from '@home-energy/core/durations';
import pLimit from 'p-limit';
import type { ConnectionScope } from '../shared/connection-scope.ts';
import { GatewayError } from '../shared/gateway-error.ts';
import { createMessageStream, type MessageStream } from '../shared/message-stream.ts';
import { createFrameDecoder, encodeFrame, type Frame } from './frames.ts';
import { NOTIFICATIONS, REQUESTS } from './protocol.ts';
import { PASSWORD_FIELD_BYTES, type Klf200Settings } from './settings.ts';
import { openSocket } from './socket.ts';

const CONFIRMATION_TIMEOUT_MS = 10 * SECOND_MS;
const BUSY_ERROR_NUMBER = 7;
const NO_DATA = Buffer.alloc(0);

export interface Request {
  command: number;
  data?: Buffer;
  /** The request is not sent once this has aborted. */
  signal?: AbortSignal;
}

export interface Connection {
  frames: MessageStream<Frame>;
  /** Resolves with the data of the confirmation. */
  sendRequest(request: Request): Promise<Buffer>;
  sendNotification(command: number): void;
}

export function isBusyError(error: unknown): boolean {
  return error instanceof GatewayError && error.reason === 'gateway-busy';
}

/** Connects and logs in. */
export async function openConnection(
  settings: Klf200Settings,
  scope: ConnectionScope,
): Promise<Connection> {
  const socket = await openSocket(settings, scope);
  const frames = createMessageStream<Frame>(scope);
  const decodeFrames = createFrameDecoder();
  // An error does not name its request, so only one may be unconfirmed.
  const runExclusive = pLimit(1);
  socket.on(
    'data',
    scope.guardListener((chunk: Buffer) => decodeFrames(chunk).forEach(frames.emit)),
  );

  function writeFrame(command: number, data: Buffer = NO_DATA) {
    if (!scope.signal.aborted) socket.write(encodeFrame({ command, data }));
  }

  async function exchangeFrames({ command, data, signal }: Request) {
    signal?.throwIfAborted();
    writeFrame(command, data);
    const isReply = (frame: Frame) => [command + 1, NOTIFICATIONS.error].includes(frame.command);
    const reply = await frames
      .waitForMessage(isReply, { timeoutMs: CONFIRMATION_TIMEOUT_MS })
      .catch((error: unknown) => {
        // A late confirmation would be taken for that of the next request.
        void scope.close(error);
        throw error;
      });
    if (reply.command !== NOTIFICATIONS.error) return reply.data;
    const [errorNumber] = reply.data;
    throw new GatewayError(
      errorNumber === BUSY_ERROR_NUMBER ? 'gateway-busy' : 'gateway-error',
      `The KLF 200 answered request 0x${command.toString(16)} with error ${errorNumber}.`,
    );
  }

  const passwordField = Buffer.alloc(PASSWORD_FIELD_BYTES);
  passwordField.write(settings.password);
  const [loginStatus] = await exchangeFrames({
    command: REQUESTS.enterPassword,
    data: passwordField,
  });
  if (loginStatus !== 0) {
    throw new GatewayError(
      'gateway-error',
      `${settings.host} refused "password". Use the Wi-Fi password printed on the KLF 200, ` +
        'not that of its web page.',
    );
  }

  return {
    frames,
    sendRequest: (request) => runExclusive(() => exchangeFrames(request)),
    sendNotification: writeFrame,
  };
}
