import type { CancelTimer } from '@home-energy/core/clock';
import {
  HEARTBEAT_TIMEOUT_MS,
  HUB_CLOSE_CODES,
  HUB_PROTOCOL_VERSION,
} from '@home-energy/core/hub-protocol/connection';
import {
  hubMessageSchema,
  type HubMessage,
  type HubMessageOf,
} from '@home-energy/core/hub-protocol/from-hub';
import type { ServerMessage } from '@home-energy/core/hub-protocol/to-hub';
import type { WebSocket } from 'ws';
import { CLOSE_INTERNAL_ERROR, receiveJson, sendJson } from '../../http/json-socket.ts';
import type { MessageOrdering } from '../../ports/hub-link.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import { Inbox } from './inbox.ts';

/** More than a full device list's worth of reports means that the hub is faulty. */
const MAX_UNHANDLED_MESSAGES = 5000;

export interface HubSocketListener {
  onHello(hello: HubMessageOf<'hello'>): Promise<void>;
  onMessage(message: HubMessage): void;
  /** Called once, after the handlers of all earlier messages have finished. */
  onClose(offlineSinceMs: number): Promise<void>;
}

/** The transport of one hub: parsing, the order of the handshake, and heartbeats. */
export class HubSocket {
  private readonly inbox = new Inbox();
  private hasReceivedHello = false;
  private isClosed = false;
  private lastMessageAtMs: number;
  private cancelSilenceCheck: CancelTimer;

  constructor(
    private readonly runtime: Runtime,
    private readonly socket: WebSocket,
    private readonly listener: HubSocketListener,
  ) {
    this.lastMessageAtMs = runtime.clock.nowMs();
    this.cancelSilenceCheck = this.scheduleSilenceCheck();
    socket.on('close', () => this.finish(runtime.clock.nowMs()));
    receiveJson(socket, hubMessageSchema, {
      onMessage: (message) => this.receiveMessage(message),
      onInvalidMessage: (error) => this.rejectMessage(error),
    });
  }

  send(message: ServerMessage): void {
    sendJson(this.socket, message);
  }

  close(code: number): void {
    this.socket.close(code);
    this.finish(this.runtime.clock.nowMs());
  }

  /** If `handler` fails the socket closes, and the hub resynchronises when it reconnects. */
  enqueueHandler(ordering: MessageOrdering, handler: () => unknown): void {
    const { supervisor, log } = this.runtime;
    void supervisor.runInBackground('hub message', () =>
      this.inbox.enqueue(ordering, async () => {
        try {
          await handler();
        } catch (err) {
          log.error({ err }, 'Hub message handler failed');
          this.close(CLOSE_INTERNAL_ERROR);
        }
      }),
    );
  }

  private receiveMessage(message: HubMessage) {
    this.lastMessageAtMs = this.runtime.clock.nowMs();
    if (message.type === 'hello') this.receiveHello(message);
    else if (!this.hasReceivedHello) this.rejectMessage(`"${message.type}" came before "hello"`);
    else if (message.type !== 'heartbeat') this.listener.onMessage(message);
    else this.send({ type: 'heartbeat', serverTimeMs: this.lastMessageAtMs });
  }

  private receiveHello(hello: HubMessageOf<'hello'>) {
    if (this.hasReceivedHello) return this.rejectMessage('"hello" came twice');
    if (hello.protocolVersion !== HUB_PROTOCOL_VERSION) {
      return this.close(HUB_CLOSE_CODES.unsupportedVersion);
    }
    this.hasReceivedHello = true;
    this.enqueueHandler('exclusive', () => this.listener.onHello(hello));
  }

  private rejectMessage(error: string) {
    this.runtime.log.warn({ error: error.slice(0, 500) }, 'Invalid hub message');
    this.close(HUB_CLOSE_CODES.invalidMessage);
  }

  // One timer a minute is cheaper than restarting a timer at each message.
  private scheduleSilenceCheck(): CancelTimer {
    const { clock } = this.runtime;
    const checkedMessageAtMs = this.lastMessageAtMs;
    return clock.setTimer(checkedMessageAtMs + HEARTBEAT_TIMEOUT_MS - clock.nowMs(), () => {
      if (this.lastMessageAtMs > checkedMessageAtMs) {
        this.cancelSilenceCheck = this.scheduleSilenceCheck();
      } else {
        this.finish(this.lastMessageAtMs);
        this.socket.terminate();
      }
    });
  }

  private finish(offlineSinceMs: number) {
    if (this.isClosed) return;
    this.isClosed = true;
    this.cancelSilenceCheck();
    this.enqueueHandler('exclusive', () => this.listener.onClose(offlineSinceMs));
  }
}
