import {
  automationDraftSchema,
  type Automation,
  type AutomationDraft,
} from '@home-energy/core/api/automations';
import * as z from 'zod';
import { timeTrigger } from '../triggers/time-trigger.tsx';

export const EFFECTS = ['actions', 'scenario'] as const;

/** The form keeps both `actions` and `scenarioId`, so that switching `effect` loses neither. */
export interface AutomationFormValues extends AutomationDraft {
  effect: (typeof EFFECTS)[number];
  /** Empty until one is chosen. */
  scenarioId: string;
}

export const EMPTY_FORM_VALUES: AutomationFormValues = {
  name: '',
  enabled: true,
  trigger: timeTrigger.defaultValue,
  conditions: [],
  effect: 'actions',
  actions: [],
  scenarioId: '',
  followsCalendar: false,
};

export function toFormValues(automation: Automation): AutomationFormValues {
  const { id, disabledReason, lastRunAt, lastResult, nextRun, ...draft } = automation;
  return {
    ...draft,
    effect: draft.actions.length > 0 ? 'actions' : 'scenario',
    scenarioId: draft.scenarioId ?? '',
    // Saving repairs an automation that the server disabled.
    enabled: draft.enabled || disabledReason !== null,
  };
}

export function toDraft({ effect, ...draft }: AutomationFormValues): AutomationDraft {
  return effect === 'actions'
    ? { ...draft, scenarioId: null }
    : { ...draft, actions: [], followsCalendar: false };
}

export const automationFormSchema = z.preprocess(toDraft, automationDraftSchema);
