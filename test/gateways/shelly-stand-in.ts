import { hash } from 'node:crypto';
import { createServer, type IncomingMessage } from 'node:http';
import { listenOnLoopback, LOOPBACK_HOST } from './loopback.ts';

export const SHELLY_MAC = 'A0B1C2D3E4F5';
const REALM = 'shellyproem50-a0b1c2d3e4f5';
const PASSWORD = 'meter-password';

export function createTwoClampStatus() {
  return {
    'em1:0': { id: 0, act_power: -812.4, voltage: 231.2 },
    'em1:1': { id: 1, act_power: 1490.1, voltage: 231.2 },
    'em1data:0': { id: 0, total_act_energy: 152_340.25, total_act_ret_energy: 48_200.5 },
    'em1data:1': { id: 1, total_act_energy: 98_765.75, total_act_ret_energy: 12 },
    'switch:0': { id: 0, output: false },
    sys: { uptime: 5120 },
  };
}

export function createThreePhaseStatus(powerW: number, inWh: number, outWh: number) {
  return {
    'em:0': { id: 0, total_act_power: powerW, n_current: null },
    'emdata:0': { id: 0, total_act: inWh, total_act_ret: outWh },
  };
}

function hashText(text: string) {
  return hash('sha256', text, 'hex');
}

/** A Shelly EM with digest authentication turned on. Tests edit the returned fields. */
export async function startShellyStandIn(status: object = createTwoClampStatus()) {
  const meter = {
    info: { mac: SHELLY_MAC, gen: 2, model: 'SPEM-002CEBEU50', name: null } as object,
    status,
    nonce: '60dc59c6',
  };

  function isAuthorized({ headers, url }: IncomingMessage) {
    const parameters = (headers.authorization ?? '').matchAll(/(\w+)="?([^",]*)/g);
    const { nc, cnonce, response } = Object.fromEntries(
      Array.from(parameters, ([, name, value]) => [name, value]),
    );
    const credentialsHash = hashText(`admin:${REALM}:${PASSWORD}`);
    const requestHash = hashText(`GET:${url}`);
    return (
      response === hashText(`${credentialsHash}:${meter.nonce}:${nc}:${cnonce}:auth:${requestHash}`)
    );
  }

  const server = createServer((request, response) => {
    if (request.url === '/shelly') return response.end(JSON.stringify(meter.info));
    if (request.url !== '/rpc/Shelly.GetStatus') return response.writeHead(404).end();
    if (isAuthorized(request)) return response.end(JSON.stringify(meter.status));
    const challenge = `Digest qop="auth", realm="${REALM}", nonce="${meter.nonce}", algorithm=SHA-256`;
    response.writeHead(401, { 'www-authenticate': challenge }).end();
  });

  const port = await listenOnLoopback(server);
  return Object.assign(meter, { settings: { host: LOOPBACK_HOST, port, password: PASSWORD } });
}
