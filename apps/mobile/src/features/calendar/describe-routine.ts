import type { RoutineDraft } from '@home-energy/core/api/calendar';
import type { PhraseContext } from '../automate/parts/phrase-context.ts';

/** The name of its mode or its scenario. */
export function getRoutineTitle(
  { mode, scenarioId }: RoutineDraft,
  { t, getScenarioName }: PhraseContext,
): string {
  return mode ? t(`calendar.modes.${mode}`) : getScenarioName(scenarioId);
}

/** "Comfort at 06:30" */
export function describeRoutine(routine: RoutineDraft, context: PhraseContext): string {
  const time = context.format.formatLocalTime(routine.time);
  return context.t('calendar.routineName', { name: getRoutineTitle(routine, context), time });
}
