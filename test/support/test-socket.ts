import { once } from 'node:events';
import { WebSocket } from 'ws';
import { waitUntil } from './wait-until.ts';

/** A websocket client that records the JSON messages it receives. */
export async function openTestSocket<Received extends { type: string }, Sent>(
  url: string,
  headers: Record<string, string> = {},
) {
  const socket = new WebSocket(url, { headers });
  const messages: Received[] = [];
  const unreadMessages = new Set<Received>();
  socket.on('message', (data) => {
    const message = JSON.parse(data.toString());
    messages.push(message);
    unreadMessages.add(message);
  });
  const closeCode = new Promise<number>((resolve) => socket.on('close', resolve));
  await once(socket, 'open');

  return {
    socket,
    /** Everything received so far. */
    messages,
    closeCode,
    send: (message: Sent) => socket.send(JSON.stringify(message)),

    /** The earliest matching message that no earlier call has returned. */
    async receive<Type extends Received['type']>(
      type: Type,
      isMatch: (message: Extract<Received, { type: Type }>) => unknown = () => true,
    ) {
      const message = await waitUntil(() =>
        [...unreadMessages].find((unread) => unread.type === type && isMatch(unread as never)),
      ).catch(() => {
        throw new Error(`No matching "${type}" among ${JSON.stringify([...unreadMessages])}`);
      });
      unreadMessages.delete(message);
      return message as Extract<Received, { type: Type }>;
    },

    async close() {
      socket.close();
      await closeCode;
    },
  };
}
