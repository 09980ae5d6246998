import type { ServerMessageOf } from '@home-energy/core/hub-protocol/to-hub';
import type { HubConnection, HubLink } from '../../ports/hub-link.ts';
import { createEvent } from '../../runtime/event.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import type { CommandRequest } from './log-statement.ts';
import type { Outcomes } from './outcomes.ts';
import { createRtsPacer, type RtsPacer } from './rts-pacer.ts';

interface Dispatch {
  request: CommandRequest;
  message: ServerMessageOf<'command'>;
}

/** Puts logged commands on the hub's socket, in the process that owns the home. */
export function createDispatcher(runtime: Runtime, hubLink: HubLink, outcomes: Outcomes) {
  const dispatched = createEvent<CommandRequest>(runtime, 'command dispatched');
  const pacers = new Map<HubConnection, RtsPacer>();

  function transmitCommand(connection: HubConnection, { request, message }: Dispatch) {
    connection.send(message);
    dispatched.emit(request);
  }

  async function transmitQueuedCommand(connection: HubConnection, { request, message }: Dispatch) {
    const [command] = await outcomes.startTimeouts(request.homeId, [request.requestId]);
    if (!command) return;
    const expiresAtMs = Date.parse(command.dueAt);
    transmitCommand(connection, { request, message: { ...message, expiresAtMs } });
  }

  async function queueRtsCommand(connection: HubConnection, dispatch: Dispatch) {
    const { homeId, requestId, deviceId, command, cause } = dispatch.request;
    const pacer = pacers.get(connection) ?? createRtsPacer(runtime);
    pacers.set(connection, pacer);

    // A person's Stop goes first, and no waiting move of that cover may follow it.
    const isUrgent = command === 'stop' && cause.type === 'user';
    const supersededIds = pacer.removeWaiting(
      (waiting) => isUrgent && waiting.deviceId === deviceId && waiting.requestId !== requestId,
    );
    const transmit = () => transmitQueuedCommand(connection, dispatch);
    pacer.enqueue({ requestId, deviceId, transmit }, { isUrgent });
    if (supersededIds.length > 0) await outcomes.failAsSuperseded(homeId, supersededIds);
  }

  // Nothing is kept for an offline hub: what was waiting times out unless it is sent again.
  hubLink.onDisconnected(async (connection) => {
    const pacer = pacers.get(connection);
    if (!pacer) return;
    pacers.delete(connection);
    pacer.stop();
    const waitingIds = pacer.removeWaiting(() => true);
    if (waitingIds.length > 0) await outcomes.startTimeouts(connection.homeId, waitingIds);
  });

  const dispatchCommand = hubLink.defineOwnerChannel<Dispatch>('command', (connection, dispatch) =>
    dispatch.message.protocol === 'rts'
      ? queueRtsCommand(connection, dispatch)
      : transmitCommand(connection, dispatch),
  );

  return { dispatchCommand, onDispatched: dispatched.subscribe };
}
