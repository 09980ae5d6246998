import { DAY_MS, HOUR_MS } from '@home-energy/core/durations';
import { DateTime } from 'luxon';
import { MeterFileError } from './meter-file-error.ts';

/** Days of 23 and 25 hours are one step, as are months of 28 and 31 days. */
const SAME_STEP_RATIO = 1.2;
const MONTH_MS = 30 * DAY_MS;

function isSameStep(leftMs: number, rightMs: number): boolean {
  return Math.max(leftMs, rightMs) <= Math.min(leftMs, rightMs) * SAME_STEP_RATIO;
}

/**
 * The step between each instant and the next. The step can change inside a file, so a longer
 * spacing is a new step if it repeats, and otherwise means that rows are missing.
 */
export function inferStepsMs(instantsMs: number[]): number[] {
  const spacingsMs = instantsMs.slice(1).map((ms, index) => ms - (instantsMs[index] ?? ms));
  const medianMs = Float64Array.from(spacingsMs).sort()[Math.floor((spacingsMs.length - 1) / 2)];
  if (medianMs === undefined) throw new MeterFileError('file-unknown-step');

  const maxStepMs = Math.max(HOUR_MS, medianMs * SAME_STEP_RATIO);
  let stepMs = medianMs;
  return spacingsMs.map((spacingMs, index) => {
    const canStartStep = index === 0 || isSameStep(spacingMs, spacingsMs[index + 1] ?? 0);
    const isStep =
      spacingMs <= stepMs * SAME_STEP_RATIO || (canStartStep && spacingMs <= maxStepMs);
    if (isStep) stepMs = spacingMs;
    return stepMs;
  });
}

/** Moves by one step, backwards if it is negative. Days and months follow the calendar. */
export function addStep(instantMs: number, stepMs: number, timezone: string): number {
  const isDay = isSameStep(Math.abs(stepMs), DAY_MS);
  if (!isDay && !isSameStep(Math.abs(stepMs), MONTH_MS)) return instantMs + stepMs;
  return DateTime.fromMillis(instantMs, { zone: timezone })
    .plus({ [isDay ? 'days' : 'months']: Math.sign(stepMs) })
    .toMillis();
}
