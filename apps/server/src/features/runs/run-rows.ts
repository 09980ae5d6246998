import { randomUUID } from 'node:crypto';
import type { CommandCause } from '@home-energy/core/model/command';
import type { Run, RunSource } from '@home-energy/core/model/run';
import type { Step } from '@home-energy/core/rules/automations/steps';
import { revealsPower } from '@home-energy/core/rules/automations/visibility';
import { toTimestamp } from '@home-energy/core/rules/time';
import type { RunRow } from './tables.ts';

export interface RunRequest {
  /** Starting the same id again does nothing. Defaults to a random one. */
  id?: string;
  homeId: string;
  source: RunSource;
  scenarioId: string | null;
  steps: Step[];
  /** When the run was due, which its lateness is counted from. */
  startMs: number;
  userId?: string;
  /** The automations that led to this run, ending with its own. */
  automationChain?: string[];
}

function getExclusionKey({ source, scenarioId, steps }: RunRequest): string | null {
  if (source.type === 'scenario') return source.id;
  // A catch-up that left actions out must not keep the next real change from running them.
  if (steps.some(({ reason }) => reason === 'changed-while-offline')) return null;
  // A rule without delays has sent everything at once, so it need not wait for acks to run again.
  const hasDelay = steps.some(({ action }) => action.delaySec > 0);
  return hasDelay && source.type !== 'away' ? (scenarioId ?? source.id) : null;
}

export function buildRunRow(request: RunRequest): RunRow {
  const { homeId, source, scenarioId, steps } = request;
  return {
    id: request.id ?? randomUUID(),
    homeId,
    userId: request.userId ?? null,
    source,
    scenarioId,
    exclusionKey: getExclusionKey(request),
    automationChain: request.automationChain ?? [],
    status: 'running',
    skipReason: null,
    unmetCondition: null,
    steps,
    startedAt: toTimestamp(request.startMs),
    version: 0,
    dueAt: null,
  };
}

export function toRun(row: RunRow): Run {
  const { id, source, scenarioId, status, skipReason, unmetCondition, startedAt, version } = row;
  const steps = row.steps.map(({ slotEndMs, delivery, ...step }) => step);
  return { id, source, scenarioId, status, skipReason, unmetCondition, steps, startedAt, version };
}

/** A routine has no name, so its time stands in for one. */
export function toCommandCause({ source, automationChain }: RunRow): CommandCause {
  if (source.type === 'away') return { type: 'away' };
  const sourceName = source.type === 'routine' ? source.time : source.name;
  return {
    type: source.type,
    sourceId: source.id,
    sourceName,
    automationChain,
    revealsPower: revealsPower(source),
  };
}

export function listRequestIds(steps: Step[]): string[] {
  return steps.flatMap(({ delivery }) => delivery?.requestId ?? []);
}
