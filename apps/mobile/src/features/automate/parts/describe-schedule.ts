import {
  ALL_WEEKDAYS,
  WEEKEND_DAYS,
  WORKDAYS,
  type NextRun,
} from '@home-energy/core/model/schedule';
import type { PhraseContext } from './phrase-context.ts';

/** "on weekdays", "on Monday and Friday". `days` is sorted. */
export function describeDays(days: readonly number[], { t, format }: PhraseContext): string {
  if (days.length === ALL_WEEKDAYS.length) return t('automate.days.all');
  if (days.join() === WORKDAYS.join()) return t('automate.days.weekdays');
  if (days.join() === WEEKEND_DAYS.join()) return t('automate.days.weekend');
  const names = days.map((day) => format.formatWeekday(day));
  return t('automate.days.some', { days: format.formatList(names) });
}

/** Leaves `clause` as it is if `days` is the whole week. */
export function appendDays(
  clause: string,
  days: readonly number[],
  context: PhraseContext,
): string {
  return days.length === ALL_WEEKDAYS.length ? clause : `${clause} ${describeDays(days, context)}`;
}

export function describeNextRun({ at, reason }: NextRun, { t, format }: PhraseContext): string {
  const sentences = [
    reason && t(`automate.noRunReasons.${reason}`),
    at && t('automate.nextRun', { time: format.formatDateTime(at) }),
  ];
  return sentences.filter(Boolean).join(' ');
}
