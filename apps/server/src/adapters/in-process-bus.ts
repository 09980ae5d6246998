import { EventEmitter } from 'node:events';
import type { Bus } from '../ports/bus.ts';

/** The bus of a single process. It never breaks, so it never reconnects. */
export function createInProcessBus(): Bus {
  const emitter = new EventEmitter().setMaxListeners(0);
  return {
    publish: (subject, message) => void emitter.emit(subject, message),
    subscribe(subject, handler) {
      emitter.on(subject, handler);
      return () => void emitter.off(subject, handler);
    },
    onReconnect: () => () => {},
  };
}
