import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import type { Bus } from '../ports/bus.ts';

export const MESSAGE_LOSS_SUBJECT = 'message-loss';

/** The bus of a single process. */
export function createInProcessBus(): Bus {
  const emitter = new EventEmitter().setMaxListeners(0);
  const bus: Bus = {
    namespace: randomUUID(),
    isConnected: () => true,
    publish: (subject, message) => void emitter.emit(subject, message),
    subscribe(subject, handler) {
      emitter.on(subject, handler);
      return () => void emitter.off(subject, handler);
    },
    reportMessageLoss: () => bus.publish(MESSAGE_LOSS_SUBJECT, null),
    onMessageLoss: (listener) => bus.subscribe(MESSAGE_LOSS_SUBJECT, listener),
  };
  return bus;
}
