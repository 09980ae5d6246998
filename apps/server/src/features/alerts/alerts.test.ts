import { updateDevice } from '@home-energy/core/api/devices';
import { listNotices, markNoticesRead } from '@home-energy/core/api/notices';
import { MINUTE_MS, SECOND_MS } from '@home-energy/core/durations';
import { describe, expect, onTestFinished, test } from 'vitest';
import { connectScriptedHub } from '../../../../../test/support/scripted-hub.ts';
import { createConnectedHome } from '../../../../../test/support/test-home.ts';
import { startTestServer } from '../../../../../test/support/test-server.ts';
import { addTestMember } from '../../../../../test/support/test-user.ts';
import { waitUntil } from '../../../../../test/support/wait-until.ts';

async function startHome() {
  const server = await startTestServer();
  onTestFinished(server.stop);
  const home = await createConnectedHome(server, [
    { name: 'Freezer', state: { on: true } },
    { name: 'Lamp', state: { on: true } },
    { name: 'Valve', kind: 'thermostat', state: { setpoint: 17 } },
  ]);
  const { hub, owner, homeId, deviceIds } = home;
  await owner.call(updateDevice, {
    params: { homeId, deviceId: deviceIds.Freezer },
    body: { keepOn: true },
  });

  return {
    ...home,
    server,
    clock: server.clock,
    reportState: (address: string, state) =>
      hub.sendAndFlush({ type: 'state', protocol: 'zigbee', address, reachable: true, state }),
    listNoticeTypes: async (user = owner) =>
      (await user.call(listNotices)).map(({ content }) => content.type).reverse(),
    async disconnectHub() {
      await hub.close();
      await waitUntil(() => !server.getApp().features.hubs.link.findConnection(homeId));
      await server.waitUntilIdle();
    },
  };
}

describe('a hub outage', () => {
  test('raises a notice only after more than 2 minutes', async () => {
    const { clock, disconnectHub, listNoticeTypes } = await startHome();
    await disconnectHub();

    await clock.advanceBy(2 * MINUTE_MS);
    expect(await listNoticeTypes()).toEqual([]);
    await clock.advanceBy(1);
    expect(await listNoticeTypes()).toEqual(['hub-offline']);
  });

  test('is mailed to the owner once, after 30 minutes', async () => {
    const { clock, disconnectHub, server, owner } = await startHome();
    await disconnectHub();

    await clock.advanceBy(29 * MINUTE_MS);
    expect(server.mailbox.mails).toEqual([]);
    await clock.advanceBy(120 * MINUTE_MS);
    expect(server.mailbox.mails).toMatchObject([
      { to: owner.email, subject: 'Home: your hub is offline' },
    ]);
  });

  test('ends with one recovery notice', async () => {
    const { clock, disconnectHub, server, hubLogin, listNoticeTypes } = await startHome();
    await disconnectHub();
    await clock.advanceBy(60 * MINUTE_MS);

    await connectScriptedHub(server, hubLogin);
    await clock.advanceBy(MINUTE_MS);

    expect(await listNoticeTypes()).toEqual(['hub-offline', 'hub-online']);
  });

  test("is not raised for the server's own downtime", async () => {
    const { clock, server, hubLogin, listNoticeTypes } = await startHome();
    await server.restart(() => clock.advanceBy(60 * MINUTE_MS));
    await clock.advanceBy(MINUTE_MS);

    await connectScriptedHub(server, hubLogin);
    await clock.advanceBy(5 * MINUTE_MS);

    expect(await listNoticeTypes()).toEqual([]);
  });
});

describe('a keep-on switch', () => {
  test('that returns off after a power cut raises a notice and a mail', async () => {
    const { clock, server, hubLogin, owner, listNoticeTypes } = await startHome();

    const restartedHub = await connectScriptedHub(server, hubLogin);
    await restartedHub.sendDevices([{ name: 'Freezer', state: { on: false } }]);
    await clock.advanceBy(MINUTE_MS);

    expect(await listNoticeTypes()).toEqual(['keep-on-off']);
    expect(server.mailbox.mails).toMatchObject([
      { to: owner.email, subject: 'Home: “Freezer” is off' },
    ]);
  });

  test('raises one alert and one recovery notice per incident', async () => {
    const { clock, reportState, listNoticeTypes } = await startHome();

    for (const [address, on] of [
      ['Freezer', false],
      ['Lamp', false],
      ['Freezer', true],
      ['Lamp', true],
    ]) {
      await reportState(address, { on });
      await clock.advanceBy(SECOND_MS);
    }

    expect(await listNoticeTypes()).toEqual(['keep-on-off', 'keep-on-restored']);
  });
});

describe('a sleeping valve', () => {
  test('raises a notice after 15 silent minutes', async () => {
    const { clock, reportState, listNoticeTypes } = await startHome();
    await reportState('Valve', { setpoint: 17, pendingSetpoint: 20.5 });

    await clock.advanceBy(15 * MINUTE_MS - 1);
    expect(await listNoticeTypes()).toEqual([]);
    await clock.advanceBy(1);
    expect(await listNoticeTypes()).toEqual(['device-silent']);
  });

  test('raises nothing when it wakes in time', async () => {
    const { clock, reportState, listNoticeTypes } = await startHome();
    await reportState('Valve', { setpoint: 17, pendingSetpoint: 20.5 });
    await clock.advanceBy(4 * MINUTE_MS);

    await reportState('Valve', { setpoint: 20.5 });
    await clock.advanceBy(15 * MINUTE_MS);

    expect(await listNoticeTypes()).toEqual([]);
  });
});

describe('an alert', () => {
  async function raiseAlert({ reportState, clock }) {
    await reportState('Freezer', { on: false });
    await clock.advanceBy(SECOND_MS);
  }

  test('reaches an open app over the websocket', async () => {
    const home = await startHome();
    const live = await home.owner.openLiveSocket(null);
    await raiseAlert(home);
    expect((await live.receive('alert')).notice).toMatchObject({
      homeName: 'Home',
      content: { deviceName: 'Freezer' },
    });
  });

  test('does not reach the installer', async () => {
    const home = await startHome();
    const installer = await addTestMember(home.server, home.homeId, 'installer');
    await raiseAlert(home);
    expect(await home.listNoticeTypes(installer)).toEqual([]);
  });

  test('can be marked as read by its recipient only', async () => {
    const home = await startHome();
    const member = await addTestMember(home.server, home.homeId, 'member');
    await raiseAlert(home);
    const body = { noticeIds: (await home.owner.call(listNotices)).map(({ id }) => id) };

    await member.call(markNoticesRead, { body });
    expect(await home.owner.call(listNotices)).toMatchObject([{ isRead: false }]);
    await home.owner.call(markNoticesRead, { body });
    expect(await home.owner.call(listNotices)).toMatchObject([{ isRead: true }]);
  });
});
