import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { WebSocketServer, type WebSocket } from 'ws';
import { listenOnLoopback, LOOPBACK_HOST } from './loopback.ts';

export type ShadeFixture = ReturnType<typeof createShade>;
type Body = Partial<ShadeFixture> & {
  command?: string;
  target?: number;
  repeat?: number;
  pos?: number;
};

/** `protocol` and `address` let tests pass a shade as a device address. */
export function createShade(shadeId: number, fields: object = {}) {
  const remoteAddress = 734_000 + shadeId;
  return {
    protocol: 'rts' as const,
    address: String(remoteAddress),
    shadeId,
    remoteAddress,
    name: `Shade ${shadeId}`,
    shadeType: 4,
    upTime: 25_000,
    downTime: 20_000,
    position: 0,
    direction: 0,
    myPos: -1,
    flipPosition: false,
    paired: true,
    inGroup: false,
    linkedRemotes: [] as object[],
    ...fields,
  };
}

/** The firmware's state and rules, without its transport. Covers move only when a test says so. */
function createFirmware(shades: ShadeFixture[], broadcastText: (text: string) => void) {
  const firmware = {
    shades: structuredClone(shades),
    /** The frames that went on the air. */
    transmissions: [] as { shadeId: number; button: string; target?: number; repeat?: number }[],
    listButtons: () => firmware.transmissions.map(({ button }) => button),
    updateShade(shadeId: number, fields: Partial<ShadeFixture>) {
      const shade = Object.assign(findShade(shadeId)!, fields);
      broadcastText(`42[shadeState,${JSON.stringify(shade)}]`);
    },
  };

  function findShade(shadeId: number | undefined) {
    return firmware.shades.find((shade) => shade.shadeId === shadeId);
  }

  function runCommand(shade: ShadeFixture, { command, target, repeat }: Body) {
    const { shadeId, position, myPos } = shade;
    const getDirection = (destination: number) =>
      Math.sign(destination - position) * (shade.flipPosition ? -1 : 1);
    const transmitButton = (button: string, direction: number) => {
      firmware.transmissions.push({ shadeId, button, target, repeat });
      firmware.updateShade(shadeId, { direction });
    };

    if (target === position) return;
    if (target !== undefined && target <= 100) {
      return transmitButton(getDirection(target) < 0 ? 'up' : 'down', getDirection(target));
    }
    if (command === 'up') return transmitButton('up', -1);
    if (command === 'down') return transmitButton('down', 1);
    if (command === 'favorite') return transmitButton('my', 0);
    // Other words are guessed from their first letter, and default to My.
    if (command?.startsWith('p')) return transmitButton('prog', 0);
    if (shade.direction !== 0) return transmitButton('my', 0);
    if (myPos !== -1 && myPos !== position) transmitButton('my', getDirection(myPos));
  }

  function addShade(body: Body) {
    const shade = createShade(firmware.shades.length + 1, {
      paired: false,
      upTime: 10_000,
      downTime: 10_000,
      ...body,
      name: body.name!.slice(0, 20),
    });
    firmware.shades.push(shade);
    return shade;
  }

  const shadeHandlers: Record<string, (shade: ShadeFixture, body: Body) => unknown> = {
    '/shadeCommand': runCommand,
    '/saveShade': Object.assign,
    '/setPaired': Object.assign,
    '/linkRemote': (shade, { remoteAddress }) => shade.linkedRemotes.push({ remoteAddress }),
    '/setMyPosition': ({ shadeId, myPos }, { pos }) =>
      firmware.updateShade(shadeId, { position: pos, myPos: pos === myPos ? -1 : pos }),
    '/deleteShade': (shade) => {
      if (shade.inGroup) throw new Error('The shade belongs to a group');
      firmware.shades = firmware.shades.filter((other) => other !== shade);
    },
  };

  function handleRequest(path: string, body: Body): unknown {
    if (path === '/shades') return firmware.shades;
    if (path === '/addShade') return addShade(body);
    if (path === '/getNextShade') {
      const { remoteAddress } = createShade(firmware.shades.length + 1);
      return { remoteAddress, bitLength: 56, proto: 0 };
    }
    const shade = findShade(body.shadeId);
    if (!shade) throw new Error(`Unknown shadeId ${body.shadeId}`);
    shadeHandlers[path]!(shade, body);
    // The real reply has no position, and a `flipPosition` that cannot be trusted.
    return { shadeId: shade.shadeId, flipPosition: !shade.flipPosition };
  }

  return { firmware, handleRequest };
}

export async function startEspsomfyStandIn(shades: ShadeFixture[]) {
  const socketServer = createServer();
  const { clients } = new WebSocketServer({ server: socketServer }).on(
    'connection',
    handleConnection,
  );
  const frameSubscribers = new Set<WebSocket>();
  const { firmware, handleRequest } = createFirmware(shades, (message) =>
    clients.forEach((client) => client.send(message)),
  );

  function handleConnection(client: WebSocket) {
    client.send('Connected');
    client.on('error', () => client.terminate());
    client.on('message', (message) => {
      if (String(message) === 'join:0') frameSubscribers.add(client);
      if (String(message) === 'leave:0') frameSubscribers.delete(client);
    });
  }

  const httpServer = createServer(async (request, response) => {
    try {
      const body = JSON.parse((await text(request)) || '{}');
      response.end(JSON.stringify(handleRequest(request.url!, body)));
    } catch (error) {
      response.writeHead(500).end(JSON.stringify({ status: 'ERROR', desc: String(error) }));
    }
  });

  return Object.assign(firmware, {
    settings: {
      host: LOOPBACK_HOST,
      port: await listenOnLoopback(httpServer),
      socketPort: await listenOnLoopback(socketServer),
    },
    clients,
    frameSubscribers,
    pressRemote(address: number, command: string) {
      for (const client of frameSubscribers)
        client.send(`42[remoteFrame,${JSON.stringify({ address, command })}]`);
    },
  });
}
