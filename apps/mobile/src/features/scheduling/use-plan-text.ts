import type { LoadPeriod } from '@home-energy/core/rules/planner/timeline';
import { addDays, toLocalDateTime, type TimeRange } from '@home-energy/core/rules/time';
import { useTranslation } from 'react-i18next';
import { useHome, useToday } from '../../data/index.ts';
import { capitalize, useFormat } from '../../ui/index.ts';

export function usePlanText() {
  const { t } = useTranslation();
  const { formatTime, formatDate } = useFormat();
  const { timezone } = useHome();
  const today = useToday();

  /** "Today", "Tomorrow" or the date. */
  function formatDay(instantMs: number): string {
    const { date } = toLocalDateTime(instantMs, timezone);
    if (date === today) return t('scheduling.today');
    if (date === addDays(today, 1)) return t('scheduling.tomorrow');
    return capitalize(formatDate(date, 'weekdayDayMonth'));
  }

  function describePeriod(period: LoadPeriod, isSuggestion: boolean): string {
    const reason = t(`scheduling.reasons.${period.reason}`);
    if (isSuggestion)
      return period.isOn
        ? t('scheduling.suggestedBecause', { reason })
        : t('scheduling.notSuggested');
    return t(period.isOn ? 'scheduling.onBecause' : 'scheduling.offBecause', { reason });
  }

  return {
    describePeriod,
    formatDay,
    formatRange: ({ startMs, endMs }: TimeRange) => `${formatTime(startMs)}–${formatTime(endMs)}`,
  };
}
