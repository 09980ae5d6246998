import type { Action } from '@home-energy/core/model/action';
import type { Condition, DisabledReason, Trigger } from '@home-energy/core/model/automation';
import type { TriggerPhase } from '@home-energy/core/rules/automations/trigger-state';
import type { Generated, Selectable } from 'kysely';
import type { JsonColumn } from '../../db/columns.ts';

export interface AutomationTables {
  automations: {
    id: Generated<string>;
    homeId: string;
    name: string;
    nameKey: string;
    enabled: boolean;
    disabledReason: DisabledReason | null;
    trigger: JsonColumn<Trigger>;
    conditions: JsonColumn<Condition[]>;
    actions: JsonColumn<Action[]>;
    scenarioId: string | null;
    followsCalendar: boolean;
    /** Rises with each edit, so that the state of an earlier trigger is never applied to it. */
    revision: Generated<number>;
    triggerPhase: TriggerPhase;
    /** For the next firing. If that run exists, the trigger has fired since its phase was stored. */
    nextRunId: string;
    /** The household has been told of a loop that this automation is part of. */
    isLoopReported: boolean;
    /** The next run of an enabled time or sun trigger. */
    dueAt: string | null;
  };
}

export type AutomationRow = Selectable<AutomationTables['automations']>;
