import type { Database } from '../db/database.ts';
import type { Runtime } from './runtime.ts';

export type Listener<Payload> = (payload: Payload) => unknown;

/** Tells the features above, in this process, what has been committed. Listeners cannot fail it. */
export function createEvent<Payload>({ supervisor }: Runtime, name: string) {
  const listeners: Listener<Payload>[] = [];
  return {
    subscribe: (listener: Listener<Payload>) => void listeners.push(listener),
    emit(payload: Payload): void {
      for (const listener of listeners) {
        void supervisor.runInBackground(name, () => listener(payload));
      }
    },
  };
}

type HookListener<Payload> = (transaction: Database, payload: Payload) => Promise<unknown>;

/** Lets the features above write in the same transaction. A listener that throws rolls it back. */
export function createTransactionHook<Payload>() {
  const listeners: HookListener<Payload>[] = [];
  return {
    subscribe: (listener: HookListener<Payload>) => void listeners.push(listener),
    async run(transaction: Database, payload: Payload): Promise<void> {
      for (const listener of listeners) await listener(transaction, payload);
    },
  };
}

/** Runs `work` whenever bus messages may have been lost. */
export function runOnMessageLoss({ bus, supervisor }: Runtime, name: string, work: () => unknown) {
  supervisor.onStop(bus.onMessageLoss(() => void supervisor.runInBackground(name, work)));
}
