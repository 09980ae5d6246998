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
import type { TokenBucket } from '../../runtime/token-bucket.ts';
import { Inbox } from './inbox.ts';

/** Reading pauses above this backlog, so that a hub cannot outrun the database and fill memory. */
const MAX_UNHANDLED_MESSAGES = 500;
/** An `acked`, and a `failed` if the device then refuses. */
const MAX_ACKS_PER_COMMAND = 2;

export interface HubSocketListener {
  readonly serial: string;
  onHello(hello: HubMessageOf<'hello'>): Promise<void>;
  /** Resolves once the message has been handled. */
  onMessage(message: HubMessage): Promise<void>;
  /** Called once, after the handlers of all earlier messages have finished. */
  onClose(offlineSinceMs: number): Promise<void>;
}

/** The transport of one hub: parsing, the order of the handshake, and heartbeats. */
export class HubSocket {
  private readonly inbox = new Inbox();
  private hasReceivedHello = false;
  private isClosed = false;
  private unhandledMessageCount = 0;
  private lastMessageAtMs: number;
  private cancelSilenceCheck: CancelTimer;

  constructor(
    private readonly runtime: Runtime,
    private readonly socket: WebSocket,
    private readonly rateLimit: TokenBucket,
    private readonly listener: HubSocketListener,
  ) {
    this.lastMessageAtMs = runtime.clock.nowMs();
    this.cancelSilenceCheck = this.scheduleSilenceCheck();
    socket.on('close', () => this.finish(runtime.clock.nowMs()));
    receiveJson(socket, {
      schema: hubMessageSchema,
      rateLimit,
      onMessage: (message, cost) => this.receiveMessage(message, cost),
      onInvalidMessage: (error) => this.rejectMessage(error),
      onRateLimited: () => this.closeAsFaulty(HUB_CLOSE_CODES.rateLimited, 'Too many messages'),
    });
  }

  send(message: ServerMessage): void {
    if (message.type === 'command') this.rateLimit.addTokens(MAX_ACKS_PER_COMMAND);
    sendJson(this.socket, message);
  }

  close(code: number): void {
    this.socket.close(code);
    this.finish(this.runtime.clock.nowMs());
  }

  /** If `handler` fails the socket closes, and the hub resynchronises when it reconnects. */
  enqueueHandler(ordering: MessageOrdering, handler: () => unknown): Promise<void> {
    const { supervisor, log } = this.runtime;
    return supervisor.runInBackground('hub message', () =>
      this.inbox.enqueue(ordering, async () => {
        try {
          await handler();
        } catch (err) {
          log.error({ err, serial: this.listener.serial }, 'Hub message handler failed');
          this.close(CLOSE_INTERNAL_ERROR);
        }
      }),
    );
  }

  private receiveMessage(message: HubMessage, cost: number) {
    this.lastMessageAtMs = this.runtime.clock.nowMs();
    if (message.type === 'hello') this.receiveHello(message);
    else if (!this.hasReceivedHello) this.rejectMessage(`"${message.type}" came before "hello"`);
    else if (message.type !== 'heartbeat') void this.dispatchMessage(message, cost);
    else this.send({ type: 'heartbeat', serverTimeMs: this.lastMessageAtMs });
  }

  private async dispatchMessage(message: HubMessage, cost: number) {
    this.unhandledMessageCount += cost;
    if (this.unhandledMessageCount > MAX_UNHANDLED_MESSAGES) this.socket.pause();
    await this.listener.onMessage(message);
    this.unhandledMessageCount -= cost;
    if (this.unhandledMessageCount === 0 && this.socket.isPaused) this.socket.resume();
  }

  private receiveHello(hello: HubMessageOf<'hello'>) {
    if (this.hasReceivedHello) return this.rejectMessage('"hello" came twice');
    if (hello.protocolVersion !== HUB_PROTOCOL_VERSION) {
      return this.close(HUB_CLOSE_CODES.unsupportedVersion);
    }
    this.hasReceivedHello = true;
    void this.enqueueHandler('exclusive', () => this.listener.onHello(hello));
  }

  private rejectMessage(error: string) {
    this.closeAsFaulty(HUB_CLOSE_CODES.invalidMessage, error.slice(0, 500));
  }

  private closeAsFaulty(code: number, reason: string) {
    if (this.isClosed) return;
    this.runtime.log.warn({ serial: this.listener.serial, reason }, 'Disconnected a faulty hub');
    this.close(code);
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
    void this.enqueueHandler('exclusive', () => this.listener.onClose(offlineSinceMs));
  }
}
