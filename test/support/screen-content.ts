import { listAutomations } from '@home-energy/core/api/automations';
import { runDiagnosis } from '@home-energy/core/api/diagnosis';
import { listNews } from '@home-energy/core/api/news';
import { createInvitation } from '@home-energy/core/api/people';
import { launchScenario, listScenarios } from '@home-energy/core/api/scenarios';
import { SECOND_MS } from '@home-energy/core/durations';
import { DIAGNOSIS_ANSWERS } from './populated-home.ts';
import { createTestHome } from './test-home.ts';
import type { TestSystem } from './test-system.ts';

/** Gives every screen of the demo home something to show. Returns the ids that their links take. */
export async function seedScreenContent(
  { server, owner, params, clock }: TestSystem,
  language = 'en',
) {
  const { call, email } = owner;
  await call(runDiagnosis, { params, body: DIAGNOSIS_ANSWERS });

  const otherHome = await createTestHome(server, { name: 'Holiday cottage' });
  const invitation = { params: otherHome.params, body: { email, role: 'member' } };
  await otherHome.owner.call(createInvitation, invitation);

  const scenarios = await call(listScenarios, { params });
  const scenarioId = scenarios.find(({ name }) => name === 'Film night').id;
  const run = await call(launchScenario, { params: { ...params, scenarioId } });
  await clock.advanceBy(30 * SECOND_MS);

  const automations = await call(listAutomations, { params });
  const [article] = await call(listNews, { query: { language } });
  return {
    automationId: automations.find(({ name }) => name === 'Shutters at sunset').id,
    itemId: article.id,
    runId: run.id,
    scenarioId,
  };
}
