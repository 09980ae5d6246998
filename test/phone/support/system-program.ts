// Runs in a process of its own, because Jest gives its tests React Native's globals and modules.
import { SECOND_MS } from '@home-energy/core/durations';
import { findUserByEmail } from '@home-energy/server/features/accounts/users';
import { startDemoSystem } from '../../support/demo-system.ts';
import { seedScreenContent } from '../../support/screen-content.ts';
import { TEST_PASSWORD } from '../../support/test-user.ts';

const system = await startDemoSystem();
const { server, owner, equipment, clock, deviceIds } = system;
const { email } = owner;

const actions = {
  async startSession() {
    const { sessions } = server.getApp().features.accounts;
    return sessions.startSession(server.getDb(), await findUserByEmail(server.getDb(), email));
  },
  async readMailedLink() {
    await system.waitUntilIdle();
    return server.mailbox.mails.at(-1).text.match(/http\S+/)[0];
  },
  async setDeviceState(name, state) {
    equipment.getDevice(name).setState(state);
    await system.waitUntilIdle();
  },
  async setAmbientPower(power) {
    equipment.setAmbientPower(power);
    await clock.advanceBy(10 * SECOND_MS);
  },
};
export type SystemActions = typeof actions;

process.on('message', async ({ name, args }) => {
  process.send({ result: await actions[name](...args) });
});
process.on('disconnect', system.stop);
process.send({
  serverUrl: server.url,
  publicUrl: server.getApp().runtime.settings.publicUrl,
  homeId: system.homeId,
  owner: { email, password: TEST_PASSWORD },
  deviceIds,
  linkParams: await seedScreenContent(system),
});
