import type { Run } from '@home-energy/core/model/run';
import { onTestFinished } from 'vitest';
import { addRuleShorthands } from './rule-shorthands.ts';
import { startTestSystem, type TestSystemOptions } from './test-system.ts';

/** A run in one word: why it was skipped, or else its status. */
export function getRunOutcome({ status, skipReason }: Run) {
  return skipReason ?? status;
}

export function listStepOutcomes({ steps }: Run) {
  return steps.map(({ status, reason }) => reason ?? status);
}

/** A test system with shorthands for scenarios, automations and routines. It ends with the test. */
export async function startRuleSystem(options: TestSystemOptions) {
  const system = await startTestSystem(options);
  onTestFinished(system.stop);
  return addRuleShorthands(system);
}
