import { execFile } from 'node:child_process';
import { createServer } from 'node:https';
import { listDevices } from '@home-energy/core/api/devices';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { WebSocketServer } from 'ws';
import { bundleHub } from '../../scripts/bundle.ts';
import { listenOnLoopback } from '../gateways/loopback.ts';
import { createCertificates } from '../gateways/overkiz-certificates.ts';
import { startBridge } from '../gateways/zigbee2mqtt-harness.ts';
import { createUnit, toListEntry } from '../gateways/zigbee2mqtt-units.ts';
import { writeTemporaryFile } from '../support/temporary-files.ts';
import { createTestHome } from '../support/test-home.ts';
import { startTestServer, type TestServer } from '../support/test-server.ts';

let bundlePath: string;
let server: TestServer;

beforeAll(async () => {
  [bundlePath, server] = await Promise.all([bundleHub(), startTestServer()]);
});
afterAll(() => server.stop());

function writeJsonFile(value: unknown): string {
  return writeTemporaryFile(JSON.stringify(value), 'input.json');
}

function startCli(...args: string[]) {
  let child;
  const result = new Promise((resolve) => {
    child = execFile(process.execPath, [bundlePath, ...args], (_error, stdout, stderr) =>
      resolve({ exitCode: child.exitCode, stdout, stderr }),
    );
  });
  onTestFinished(() => void child.kill());
  return { child, result };
}

const runCheck = (settings: object) => startCli('check', '-s', writeJsonFile(settings)).result;

async function createInstallation() {
  const home = await createTestHome(server);
  const bridge = await startBridge(createUnit('bulb', { name: 'Lamp' }));
  const { serial, secret } = home.hubLogin;
  const gateways = [{ type: 'zigbee2mqtt', ...bridge.settings }];
  return { ...home, settings: { serverUrl: server.url, serial, secret, gateways } };
}

describe('run', () => {
  async function runUntilListed() {
    const { owner, params, settings } = await createInstallation();
    const cli = startCli('run', '--settings', writeJsonFile(settings));
    const readDevices = () => owner.call(listDevices, { params });
    await expect.poll(readDevices).toHaveLength(1);
    return { ...cli, readDevices };
  }

  it("brings a gateway's devices and their state to the server", async () => {
    const { readDevices } = await runUntilListed();

    await expect.poll(readDevices).toMatchObject([{ name: 'Lamp', state: { level: 100 } }]);
  });

  // Windows has no signal that a process can handle.
  it.skipIf(process.platform === 'win32')('exits cleanly on SIGTERM', async () => {
    const { child, result } = await runUntilListed();

    child.kill('SIGTERM');

    expect(await result).toMatchObject({ exitCode: 0, stderr: '' });
  });
});

describe('check', () => {
  it('lists what each gateway has', async () => {
    const { settings } = await createInstallation();

    const { exitCode, stdout } = await runCheck(settings);

    expect(stdout).toContain('✔ zigbee2mqtt: 1 device\n    Lamp (dimmer)');
    expect(exitCode).toBe(0);
  });

  it('says what to fix for each part that fails', async () => {
    const { settings } = await createInstallation();
    settings.secret = 'wrong';
    settings.gateways[0].password = 'wrong';

    const { exitCode, stdout } = await runCheck(settings);

    expect(stdout).toMatch(/✖ server: .*Check "serial" and "secret"/);
    expect(stdout).toMatch(/✖ zigbee2mqtt: .*Check "username" and "password"/);
    expect(exitCode).toBe(1);
  });

  it("trusts a private authority's server only with its authority file", async () => {
    const { authorityFile, ...certificate } = await createCertificates('localhost');
    const httpsServer = createServer(certificate);
    new WebSocketServer({ server: httpsServer });
    const serverUrl = `https://localhost:${await listenOnLoopback(httpsServer)}`;
    const settings = { serverUrl, serial: 'serial', secret: 'secret' };

    expect((await runCheck(settings)).stdout).toMatch(/✖ server: .*Check "authorityFile"/);
    expect((await runCheck({ ...settings, authorityFile })).stdout).toContain('✔ server');
  });
});

describe('inspect', () => {
  it('prints the devices of a saved list as JSON', async () => {
    const path = writeJsonFile([
      toListEntry(createUnit('bulb', { ieeeAddress: '0x1', name: 'Lamp' })),
    ]);

    const { stdout } = await startCli('inspect', 'zigbee2mqtt', path).result;

    expect(JSON.parse(stdout)).toEqual([
      { protocol: 'zigbee', kind: 'dimmer', name: 'Lamp', address: '0x1', state: {} },
    ]);
  });

  it.each([[{ state: 'online' }], [[{ model: 'EX-1' }]]])('refuses %j', async (json) => {
    const { exitCode, stderr } = await startCli('inspect', 'zigbee2mqtt', writeJsonFile(json))
      .result;

    expect(stderr).toContain('is not a device list from zigbee2mqtt');
    expect(exitCode).toBe(1);
  });
});
