import type { Bucket, Period, PeriodUnit } from '@home-energy/core/rules/energy/periods';
import { addDays, toLocalDateTime } from '@home-energy/core/rules/time';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useHome, useToday } from '../../data/index.ts';
import { capitalize, useFormat } from '../../ui/index.ts';

const MINUTES_PER_HOUR_LABEL = 6 * 60;
const DAYS_PER_LABEL = 7;

export function usePeriodNames() {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormat();
  const { timezone } = useHome();
  const today = useToday();

  return useMemo(() => {
    function formatPeriod({ unit, startDate }: Period): string {
      if (unit === 'year') return startDate.slice(0, 4);
      if (unit === 'month') return capitalize(formatDate(startDate, 'monthYear'));
      if (startDate === today) return t('energy.today');
      if (startDate === addDays(today, -1)) return t('energy.yesterday');
      const isThisYear = startDate.slice(0, 4) === today.slice(0, 4);
      return capitalize(formatDate(startDate, isThisYear ? 'weekdayDayMonth' : 'medium'));
    }

    function formatBucket(unit: PeriodUnit, { date, startMs, endMs }: Bucket): string {
      if (unit === 'day') return `${formatTime(startMs)} – ${formatTime(endMs)}`;
      return formatPeriod({ unit: unit === 'month' ? 'day' : 'month', startDate: date });
    }

    /** Undefined for the bars between two labels. */
    function getAxisLabel(unit: PeriodUnit, { date, startMs }: Bucket): string | undefined {
      if (unit === 'year') return formatDate(date, 'monthNarrow');
      const day = Number(date.slice(8));
      if (unit === 'month') return day % DAYS_PER_LABEL === 1 ? String(day) : undefined;
      const { minuteOfDay } = toLocalDateTime(startMs, timezone);
      return minuteOfDay % MINUTES_PER_HOUR_LABEL === 0 ? formatTime(startMs) : undefined;
    }

    return { formatPeriod, formatBucket, getAxisLabel };
  }, [t, formatDate, formatTime, timezone, today]);
}
