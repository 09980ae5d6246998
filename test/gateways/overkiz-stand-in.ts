import { randomUUID } from 'node:crypto';
import { createServer } from 'node:https';
import { text } from 'node:stream/consumers';
import { listenOnLoopback, LOOPBACK_HOST } from './loopback.ts';
import { createCertificates } from './overkiz-certificates.ts';
import {
  OVERKIZ_DEVICES,
  OVERKIZ_PIN,
  toStateList,
  type OverkizFixture,
} from './overkiz-devices.ts';

const TOKEN = 'local-api-token';
const BASE_PATH = '/enduser-mobile-web/1/enduserAPI';
const MAX_EXECUTIONS = 10;

interface Action {
  deviceURL: string;
  commands: { name: string; parameters: unknown[] }[];
}

interface Execution {
  id: string;
  actions: Action[];
}

type Reply = [status: number, body: unknown];

const createError = (errorCode: string, error: string | null, status = 400): Reply => [
  status,
  { errorCode, error },
];

/** The box's state and rules, without its transport. Tests edit its fields. */
function createBox(devices: OverkizFixture[]) {
  let events: object[] = [];

  const box = {
    devices: structuredClone(devices),
    listenerId: undefined as string | undefined,
    sendsExecutionEvents: true,
    /** They hold their slot until a test ends them. */
    runningExecutions: [] as Execution[],
    acceptedActions: [] as Action[],
    listCommands: () => box.acceptedActions.flatMap(({ commands }) => commands),
    emitEvent: (event: object) => void events.push(event),

    changeStates({ deviceURL }: OverkizFixture, states: Record<string, unknown>) {
      const deviceStates = toStateList(states);
      const device = findDevice(deviceURL)!;
      const unchanged = device.states.filter(
        ({ name }) => !deviceStates.some((state) => state.name === name),
      );
      device.states = [...unchanged, ...deviceStates];
      box.emitEvent({ name: 'DeviceStateChangedEvent', deviceURL, deviceStates });
    },

    endExecutions(newState: 'COMPLETED' | 'FAILED', details: object = {}) {
      for (const { id } of box.runningExecutions.splice(0))
        emitExecutionEvent(id, newState, details);
    },
  };

  function findDevice(deviceURL: string) {
    return box.devices.find((device) => device.deviceURL === deviceURL);
  }

  function emitExecutionEvent(execId: string, newState: string, details: object = {}) {
    if (!box.sendsExecutionEvents) return;
    box.emitEvent({ name: 'ExecutionStateChangedEvent', execId, newState, ...details });
  }

  function applyActions(actions: Action[]): Reply {
    const urls = actions.map(({ deviceURL }) => deviceURL);
    const unknownUrl = urls.find((url) => !findDevice(url));
    if (unknownUrl) return createError('NO_SUCH_DEVICE', `No such device : "${unknownUrl}"`);
    if (new Set(urls).size < urls.length) return createError('DUPLICATE_FIELD_OR_VALUE', null);
    if (box.runningExecutions.length >= MAX_EXECUTIONS) return createError('EXEC_QUEUE_FULL', null);

    const execId = randomUUID();
    box.acceptedActions.push(...actions);
    emitExecutionEvent(execId, 'IN_PROGRESS');
    // An RTS execution lasts 30 s unless it is given a duration of 0.
    const endsAtOnce = actions.every(
      ({ deviceURL, commands }) => deviceURL.startsWith('rts:') && commands[0]!.parameters[0] === 0,
    );
    if (endsAtOnce) emitExecutionEvent(execId, 'COMPLETED');
    else box.runningExecutions.push({ id: execId, actions });
    return [200, { execId }];
  }

  function handleRequest(route: string, body: string): Reply {
    if (route === 'GET /setup') return [200, { gateways: [], devices: box.devices }];
    if (route === 'GET /exec/current') return [200, box.runningExecutions];
    if (route === 'POST /exec/apply') return applyActions(JSON.parse(body).actions);
    if (route === 'POST /events/register') {
      events = [];
      box.listenerId = randomUUID();
      return [200, { id: box.listenerId }];
    }
    if (route === `POST /events/${box.listenerId}/fetch`) return [200, events.splice(0)];
    return createError('UNSPECIFIED_ERROR', null);
  }

  return { box, handleRequest };
}

export async function startOverkizStandIn({
  devices = OVERKIZ_DEVICES,
  certificateName = `${OVERKIZ_PIN}.local`,
} = {}) {
  const { box, handleRequest } = createBox(devices);
  const { authorityFile, key, cert } = await createCertificates(certificateName);

  const server = createServer({ key, cert }, async (request, response) => {
    const route = `${request.method} ${request.url!.replace(BASE_PATH, '')}`;
    const requestBody = await text(request).catch(() => undefined);
    if (requestBody === undefined) return;
    const [status, body] =
      request.headers.authorization === `Bearer ${TOKEN}`
        ? handleRequest(route, requestBody)
        : createError('RESOURCE_ACCESS_DENIED', null, 401);
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
  });

  const port = await listenOnLoopback(server);
  return Object.assign(box, {
    settings: { pin: OVERKIZ_PIN, host: LOOPBACK_HOST, port, token: TOKEN, authorityFile },
  });
}
