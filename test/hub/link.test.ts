import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@home-energy/core/durations';
import { HEARTBEAT_TIMEOUT_MS, HUB_CLOSE_CODES } from '@home-energy/core/hub-protocol/connection';
import { toSocketUrl } from '@home-energy/hub/link/socket-url';
import { describe, expect, it } from 'vitest';
import { connectHub, createHubHarness, PLUG } from './hub-harness.ts';

describe('the handshake', () => {
  it('is followed by the gateways and their devices', async () => {
    const { server, startHub } = createHubHarness();

    await startHub();

    expect(server.messages).toMatchObject([
      { type: 'hello', protocolVersion: 1, uptimeMs: 0 },
      { type: 'devices', gateways: [{ id: 'test', online: true }], devices: [PLUG] },
    ]);
  });

  it('is followed only by heartbeats while the hub is unclaimed', async () => {
    const { clock, server, gateway, startHub } = createHubHarness();
    server.welcome.claimed = false;
    await startHub();

    gateway.reportDevice({ state: { on: true } });
    gateway.reportSample({ powerW: 1000 });
    await clock.advanceBy(HOUR_MS);

    expect([...new Set(server.messages.map(({ type }) => type))]).toEqual(['hello', 'heartbeat']);
  });

  it("gives drivers the server's time when the hub's own date is wrong", async () => {
    const { clock, gateway, startHub } = createHubHarness();

    await startHub({ clock: { ...clock, nowMs: () => 0 } });
    await clock.advanceBy(5 * SECOND_MS);

    expect(gateway.context.clock.nowMs()).toBe(clock.nowMs());
  });
});

describe('the link', () => {
  it('stays open while heartbeats are answered', async () => {
    const { clock, server } = await connectHub();

    await clock.advanceBy(10 * MINUTE_MS);

    expect(server.listMessages('heartbeat')).toHaveLength(30);
    expect(server.attemptTimesMs).toHaveLength(1);
  });

  it('reconnects when the server falls silent', async () => {
    const { clock, server } = await connectHub();
    server.ignoredTypes = ['heartbeat'];

    await clock.advanceBy(HEARTBEAT_TIMEOUT_MS + SECOND_MS);

    expect(server.attemptTimesMs).toHaveLength(2);
  });

  it('backs off to varying delays that allow two attempts a minute', async () => {
    const { clock, server } = await connectHub();
    server.isDown = true;
    server.closeConnection();

    await clock.advanceBy(HOUR_MS);

    const timesMs = server.attemptTimesMs.slice(10);
    const delaysMs = timesMs.slice(1).map((timeMs, index) => timeMs - timesMs[index]);
    expect(Math.min(...delaysMs)).toBeGreaterThan(10 * SECOND_MS);
    expect(Math.max(...delaysMs)).toBeLessThan(30 * SECOND_MS);
    expect(new Set(delaysMs).size).toBeGreaterThan(delaysMs.length / 2);
  });

  it('reconnects without delay when the epoch changes', async () => {
    const { clock, server } = await connectHub();

    server.closeConnection(HUB_CLOSE_CODES.epochChanged);
    await clock.advanceBy(0);

    expect(server.attemptTimesMs).toEqual([0, 0]);
  });

  it('ignores unknown message types and fields from a newer server', async () => {
    const { server, createCommand } = await connectHub();

    await server.send({ type: 'firmware-update' });
    await server.send(createCommand({ priority: 'high' }));

    expect(server.messages).toMatchObject([{ type: 'ack', status: 'acked' }]);
  });

  it('makes no attempt once the hub has stopped', async () => {
    const { clock, server, hub } = await connectHub();
    server.closeConnection();

    await hub.stop();
    await clock.advanceBy(HOUR_MS);

    expect(server.attemptTimesMs).toHaveLength(1);
  });
});

describe('toSocketUrl', () => {
  it.each([
    ['https://home.example.org', 'wss://home.example.org/api/hub'],
    ['https://example.org/home/', 'wss://example.org/home/api/hub'],
    ['http://localhost:3000', 'ws://localhost:3000/api/hub'],
  ])('turns %s into %s', (serverUrl, expectedUrl) => {
    expect(toSocketUrl(serverUrl)).toBe(expectedUrl);
  });

  it.each(['http://192.168.1.20', 'http://127.0.0.1.example.org'])('refuses %s', (serverUrl) => {
    expect(() => toSocketUrl(serverUrl)).toThrow('must use https');
  });
});
