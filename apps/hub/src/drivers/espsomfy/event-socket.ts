import { SECOND_MS } from '@home-energy/core/durations';
import { WebSocket } from 'ws';
import type { ConnectionScope } from '../shared/connection-scope.ts';
import { createNetworkError } from '../shared/gateway-error.ts';
import { createMessageStream } from '../shared/message-stream.ts';
import { parseSocketMessage, type SocketEvent } from './messages.ts';
import type { EspsomfySettings } from './settings.ts';

const MAX_MESSAGE_BYTES = 64 * 1024;
const PING_INTERVAL_MS = 20 * SECOND_MS;
/** The firmware answers nothing while it transmits, and a long press takes several seconds. */
const REPLY_TIMEOUT_MS = 10 * SECOND_MS;

/** Opens the websocket, whose loss closes `scope`. */
export async function openEventSocket(
  { host, socketPort: port }: EspsomfySettings,
  scope: ConnectionScope,
) {
  const events = createMessageStream<SocketEvent | { name: 'open' | 'pong' }>(scope);
  const urlHost = host.includes(':') ? `[${host}]` : host;
  const socket = new WebSocket(`ws://${urlHost}:${port}`, {
    maxPayload: MAX_MESSAGE_BYTES,
    perMessageDeflate: false,
    // The firmware cuts names at 20 bytes, even inside a character.
    skipUTF8Validation: true,
  });

  const handleError = (error: Error) => void scope.close(createNetworkError({ host, port }, error));
  const waitForEvent = (name: 'open' | 'pong') =>
    events.waitForMessage((event) => event.name === name, { timeoutMs: REPLY_TIMEOUT_MS });

  function handleMessage(data: Buffer) {
    const event = parseSocketMessage(data.toString());
    if (event) events.emit(event);
  }

  socket.on('error', handleError);
  socket.on('close', () => handleError(new Error('closed by the gateway')));
  socket.on('open', () => events.emit({ name: 'open' }));
  socket.on('pong', () => events.emit({ name: 'pong' }));
  socket.on('message', scope.guardListener(handleMessage));
  scope.onClose(() => socket.terminate());

  await waitForEvent('open');
  scope.startPolling(PING_INTERVAL_MS, () => {
    socket.ping();
    return waitForEvent('pong');
  });

  return {
    events,
    /** Reports each remote whose PROG button the radio hears, until the result is called. */
    watchProgPresses(onPress: (remoteAddress: number) => void) {
      socket.send('join:0');
      const unsubscribe = events.subscribe((event) => {
        if (event.name !== 'remoteFrame') return;
        if (event.payload.command.toLowerCase() === 'prog') onPress(event.payload.address);
      });
      return () => {
        unsubscribe();
        socket.send('leave:0');
      };
    },
  };
}
