import {
  routineDraftSchema,
  type Routine,
  type RoutineDraft,
} from '@home-energy/core/api/calendar';
import { ALL_WEEKDAYS, type ThermostatMode } from '@home-energy/core/model/schedule';
import { getWeekday, type LocalDate } from '@home-energy/core/rules/time';
import * as z from 'zod';

export const EFFECTS = ['mode', 'scenario'] as const;

export interface ExceptionFormValues {
  from: LocalDate;
  /** Null for a single date. */
  to: LocalDate | null;
}

/** The form keeps both a scenario and a mode, so that switching `effect` loses neither. */
export interface RoutineFormValues extends Omit<RoutineDraft, 'exceptions'> {
  effect: (typeof EFFECTS)[number];
  /** Empty until one is chosen. */
  scenarioId: string;
  mode: ThermostatMode;
  exceptions: ExceptionFormValues[];
}

/** A new routine sets every thermostat, if there is one. Without `date`, it runs every day. */
export function createFormValues(
  date: LocalDate | undefined,
  thermostatIds: string[],
): RoutineFormValues {
  return {
    effect: thermostatIds.length > 0 ? 'mode' : 'scenario',
    scenarioId: '',
    mode: 'comfort',
    thermostatIds,
    time: '07:00',
    days: date ? [getWeekday(date)] : ALL_WEEKDAYS,
    exceptions: [],
    runsWhenAway: false,
    enabled: true,
  };
}

export function toFormValues({
  id,
  nextRun,
  disabledReason,
  ...draft
}: Routine): RoutineFormValues {
  return {
    ...draft,
    effect: draft.mode ? 'mode' : 'scenario',
    scenarioId: draft.scenarioId ?? '',
    mode: draft.mode ?? 'comfort',
    exceptions: draft.exceptions.map(({ from, to }) => ({ from, to: to === from ? null : to })),
    // Saving repairs a routine that the server disabled.
    enabled: draft.enabled || disabledReason !== null,
  };
}

function toDraft({ effect, ...values }: RoutineFormValues): RoutineDraft {
  const exceptions = values.exceptions.map(({ from, to }) => ({ from, to: to ?? from }));
  const draft = { ...values, exceptions };
  return effect === 'mode'
    ? { ...draft, scenarioId: null }
    : { ...draft, mode: null, thermostatIds: [] };
}

export const routineFormSchema = z.preprocess(toDraft, routineDraftSchema);
