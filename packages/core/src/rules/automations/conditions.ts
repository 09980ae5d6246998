import type { Action } from '../../model/action.ts';
import type { Condition } from '../../model/automation.ts';
import { isAway, type CalendarContext } from '../schedules/away.ts';
import type { HomeLocation } from '../schedules/daily-times.ts';
import { isSunUp } from '../schedules/sun.ts';
import type { TariffBand } from '../tariff/tariff.ts';
import { isInTimeWindow, toLocalDateTime } from '../time.ts';
import type { HomeReadings } from './readings.ts';
import { observeReadings } from './trigger-types.ts';

interface ConditionContext extends HomeLocation, CalendarContext, HomeReadings {
  nowMs: number;
  /** Null if the home has no tariff, or the band is unknown. */
  tariffBand: TariffBand | null;
}

function isConditionMet(
  condition: Condition,
  actions: readonly Action[],
  context: ConditionContext,
): boolean {
  const { nowMs, timezone, coordinates } = context;
  switch (condition.type) {
    case 'time-window':
      return isInTimeWindow(condition, toLocalDateTime(nowMs, timezone));
    case 'weekday':
      return condition.days.includes(toLocalDateTime(nowMs, timezone).weekday);
    case 'sun':
      return coordinates !== null && isSunUp(nowMs, coordinates) === condition.isUp;
    case 'device':
    case 'power':
      return observeReadings(condition, actions, context) === 'match';
    case 'tariff-band':
      return context.tariffBand === condition.band;
    case 'away':
      return isAway(context, nowMs) === condition.isAway;
  }
}

/** Returns the first condition that is false or unknown, or null if all of them hold. */
export function findUnmetCondition(
  { conditions, actions }: { conditions: readonly Condition[]; actions: readonly Action[] },
  context: ConditionContext,
): Condition | null {
  return conditions.find((condition) => !isConditionMet(condition, actions, context)) ?? null;
}
