import { act } from '@testing-library/react-native';
import { WebSocket } from 'ws';

const pendingReplies: Promise<unknown>[] = [];

/** Gives the app Node's real HTTP and websocket clients, and notes which replies it awaits. */
export function installNetwork(): void {
  const nodeFetch = globalThis.fetch;
  globalThis.fetch = jest.fn((request) => {
    const reply = nodeFetch(request);
    pendingReplies.push(
      reply.then(
        (response) => response.clone().text(),
        () => undefined,
      ),
    );
    return reply;
  });

  globalThis.WebSocket = class extends WebSocket {
    constructor(url: string) {
      super(url);
      pendingReplies.push(
        new Promise((resolve) =>
          this.on('message', resolve).on('error', resolve).on('close', resolve),
        ),
      );
    }
  };
}

/** A reply can cause a render, and that another request. The store renders once a frame. */
export async function waitForNetworkIdle(): Promise<void> {
  do {
    await act(async () => {
      await Promise.all(pendingReplies.splice(0));
      await new Promise(setImmediate);
      await new Promise(requestAnimationFrame);
    });
  } while (pendingReplies.length > 0);
}
