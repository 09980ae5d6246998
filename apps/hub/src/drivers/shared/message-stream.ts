import type { ConnectionScope } from './connection-scope.ts';
import { GatewayError } from './gateway-error.ts';

export interface WaitOptions {
  timeoutMs: number;
  signal?: AbortSignal;
}

/** The messages that a gateway pushes on one connection. */
export interface MessageStream<Message> {
  emit(message: Message): void;
  /** Returns the function that unsubscribes. A listener that throws closes the connection. */
  subscribe(listener: (message: Message) => void): () => void;
  /** Rejects on timeout, when `signal` aborts and when the connection closes. */
  waitForMessage(isMatch: (message: Message) => boolean, options: WaitOptions): Promise<Message>;
}

export function createMessageStream<Message>(scope: ConnectionScope): MessageStream<Message> {
  const listeners = new Set<(message: Message) => void>();

  function subscribe(listener: (message: Message) => void) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }

  async function waitForMessage(isMatch: (message: Message) => boolean, options: WaitOptions) {
    const { timeoutMs } = options;
    const releaseCallbacks: (() => void)[] = [];
    try {
      return await new Promise<Message>((resolve, reject) => {
        for (const signal of [scope.signal, options.signal]) {
          if (!signal) continue;
          signal.throwIfAborted();
          const handleAbort = () => reject(signal.reason as Error);
          signal.addEventListener('abort', handleAbort);
          releaseCallbacks.push(() => signal.removeEventListener('abort', handleAbort));
        }
        releaseCallbacks.push(
          subscribe((message) => {
            if (isMatch(message)) resolve(message);
          }),
          scope.clock.setTimer(timeoutMs, () =>
            reject(new GatewayError('timeout', `The gateway sent no reply in ${timeoutMs} ms.`)),
          ),
        );
      });
    } finally {
      for (const release of releaseCallbacks) release();
    }
  }

  return {
    emit: scope.guardListener((message) => {
      if (scope.signal.aborted) return;
      for (const listener of listeners) listener(message);
    }),
    subscribe,
    waitForMessage,
  };
}
