import type { Action } from '@home-energy/core/model/action';
import type { Condition } from '@home-energy/core/model/automation';
import type { CommandCause } from '@home-energy/core/model/command';
import type { RunSource, RunStatus, SkipReason } from '@home-energy/core/model/run';
import type { Step } from '@home-energy/core/rules/automations/steps';
import type { Generated, GeneratedAlways, Selectable } from 'kysely';
import type { JsonColumn, OptionalJsonColumn } from '../../db/columns.ts';

export interface RunTables {
  runs: {
    id: string;
    homeId: string;
    /** Who launched it. */
    userId: string | null;
    source: JsonColumn<RunSource>;
    /** The scenario, automation or routine in `source`. For Away, the home. */
    sourceId: GeneratedAlways<string>;
    scenarioId: string | null;
    /** No two runs with the same key can be in progress. */
    exclusionKey: string | null;
    automationChain: string[];
    status: RunStatus;
    skipReason: SkipReason | null;
    unmetCondition: OptionalJsonColumn<Condition | null>;
    steps: JsonColumn<Step[]>;
    startedAt: string;
    sequence: GeneratedAlways<number>;
    /** An update names the version that it read, so that concurrent ones cannot both apply. */
    version: Generated<number>;
    /** When the run must be looked at again. Null once every step is settled. */
    dueAt: string | null;
  };
  /** Commands that are repeated until they arrive. They outlive their runs, also in a reset. */
  owedCommands: {
    deviceId: string;
    homeId: string;
    userId: string | null;
    /** Of the latest attempt, which may not have been made yet. */
    requestId: string;
    /** Of the run's steps up to the owed one. Only a command after these replaces it. */
    precedingRequestIds: string[];
    action: JsonColumn<Action>;
    cause: JsonColumn<CommandCause>;
    owedSince: string;
    expiresAt: string | null;
    attemptCount: number;
    dueAt: string;
  };
}

export type RunRow = Omit<Selectable<RunTables['runs']>, 'sourceId' | 'sequence'>;
export type OwedCommandRow = Selectable<RunTables['owedCommands']>;
