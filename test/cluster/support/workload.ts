import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import { requestMagicLink } from '@home-energy/core/api/accounts';
import { sendCommand } from '@home-energy/core/api/commands';
import { launchScenario } from '@home-energy/core/api/scenarios';
import type { FaultSystem } from './fault-system.ts';
import type { Random } from '../../support/random.ts';

const MAX_ATTEMPTS = 3;

/** Sends commands, launches scenarios and asks for mails until stopped, and records what was accepted. */
export function startWorkload({ db, homes, servers }: FaultSystem, random: Random) {
  const record = {
    attemptedRequestIds: new Set<string>(),
    acceptedRequestIds: new Set<string>(),
    acceptedRunIds: new Set<string>(),
    acceptedRecipients: new Set<string>(),
    refusalCodes: new Set<string>(),
  };
  let isRunning = true;

  /** Repeats a failed request on any server, as the app does. Resolves to null if all attempts fail. */
  async function callWithRetries(home, endpoint, input) {
    for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt++) {
      try {
        return { response: await home.call(random.pickItem(servers), endpoint, input) };
      } catch (error) {
        if (error.status) record.refusalCodes.add(error.code);
      }
    }
    return null;
  }

  async function sendRandomCommand(home) {
    const requestId = randomUUID();
    const deviceId = random.pickItem(home.dimmerIds);
    const body = { requestId, deviceId, command: 'set-level', value: random.drawInteger(1, 100) };
    record.attemptedRequestIds.add(requestId);
    const result = await callWithRetries(home, sendCommand, { body });
    if (result) record.acceptedRequestIds.add(requestId);
    // As if the reply had been lost on its way to the phone.
    if (random.drawChance(25)) await callWithRetries(home, sendCommand, { body });
  }

  async function launchHomeScenario(home) {
    const params = { scenarioId: home.scenarioId };
    const result = await callWithRetries(home, launchScenario, { params });
    if (result) record.acceptedRunIds.add(result.response.id);
  }

  async function requestMail(home) {
    // Every request comes from loopback, which would soon reach the limit of one address.
    await db.deleteFrom('rateLimits').where('attemptCount', '>', 100).execute();
    const email = `${randomUUID()}@example.com`;
    const result = await callWithRetries(home, requestMagicLink, { body: { email } });
    if (result) record.acceptedRecipients.add(email);
  }

  async function repeatAction(runAction, home, maxIntervalMs: number) {
    while (isRunning) {
      await runAction(home);
      await delay(random.drawInteger(0, maxIntervalMs));
    }
  }

  const loops = homes.flatMap((home) => [
    repeatAction(sendRandomCommand, home, 200),
    repeatAction(launchHomeScenario, home, 1500),
    repeatAction(requestMail, home, 1500),
  ]);

  return {
    record,
    async stop() {
      isRunning = false;
      await Promise.all(loops);
    },
  };
}

export type WorkloadRecord = ReturnType<typeof startWorkload>['record'];
