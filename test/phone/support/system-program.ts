// Runs in a process of its own, because Jest gives its tests React Native's globals and modules.
import { listAutomations } from '@home-energy/core/api/automations';
import { runDiagnosis } from '@home-energy/core/api/diagnosis';
import { listNews } from '@home-energy/core/api/news';
import { createInvitation } from '@home-energy/core/api/people';
import { launchScenario, listScenarios } from '@home-energy/core/api/scenarios';
import { SECOND_MS } from '@home-energy/core/durations';
import { findUserByEmail } from '@home-energy/server/features/accounts/users';
import { startDemoSystem } from '../../support/demo-system.ts';
import { DIAGNOSIS_ANSWERS } from '../../support/populated-home.ts';
import { createTestHome } from '../../support/test-home.ts';
import { TEST_PASSWORD } from '../../support/test-user.ts';

const system = await startDemoSystem();
const { server, owner, params, equipment, clock, deviceIds } = system;
const { call, email } = owner;

/** Gives every screen something to show. Returns the ids that their links take. */
async function seedHome() {
  await call(runDiagnosis, { params, body: DIAGNOSIS_ANSWERS });

  const otherHome = await createTestHome(server, { name: 'Holiday cottage' });
  const invitation = { params: otherHome.params, body: { email, role: 'member' } };
  await otherHome.owner.call(createInvitation, invitation);

  const scenarios = await call(listScenarios, { params });
  const scenarioId = scenarios.find(({ name }) => name === 'Film night').id;
  const run = await call(launchScenario, { params: { ...params, scenarioId } });
  await clock.advanceBy(30 * SECOND_MS);

  const automations = await call(listAutomations, { params });
  const [article] = await call(listNews, { query: { language: 'en' } });
  return {
    automationId: automations.find(({ name }) => name === 'Shutters at sunset').id,
    itemId: article.id,
    runId: run.id,
    scenarioId,
  };
}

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
  linkParams: await seedHome(),
});
