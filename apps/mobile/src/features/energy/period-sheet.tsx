import {
  countDays,
  getPeriod,
  getPeriodDates,
  addMonths,
  type Period,
} from '@home-energy/core/rules/energy/periods';
import { addDays, getWeekday, type LocalDate } from '@home-energy/core/rules/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useToday } from '../../data/index.ts';
import {
  Button,
  Column,
  Divider,
  Row,
  Sheet,
  spacing,
  TARGET_SIZE,
  Text,
  useFormat,
} from '../../ui/index.ts';
import { DateGrid } from './date-grid.tsx';

const COLUMN_COUNT = 4;
const DENSE_COLUMN_COUNT = 6;
const DAYS_PER_WEEK = 7;
const MONTHS_PER_YEAR = 12;

function WeekdayHeader() {
  const { formatWeekday } = useFormat();
  return (
    <Row aria-hidden gap="none">
      {Array.from({ length: DAYS_PER_WEEK }, (_, index) => (
        <Text key={index} variant="label" color="secondary" align="center" style={{ flex: 1 }}>
          {formatWeekday(index + 1, 'narrow')}
        </Text>
      ))}
    </Row>
  );
}

function listDates(count: number, getDate: (index: number) => LocalDate): LocalDate[] {
  return Array.from({ length: count }, (_, index) => getDate(index));
}

interface DayGridProps {
  month: LocalDate;
  selectedDate: LocalDate;
  onSelect(date: LocalDate): void;
}

/** Laid out by week, except on a screen too narrow for seven targets. */
function DayGrid({ month, ...gridProps }: DayGridProps) {
  const { t } = useTranslation();
  const showsWeeks = useWindowDimensions().width - 2 * spacing.sm >= DAYS_PER_WEEK * TARGET_SIZE;
  const dayCount = countDays(getPeriodDates({ unit: 'month', startDate: month }));
  return (
    <>
      {showsWeeks && <WeekdayHeader />}
      <DateGrid
        {...gridProps}
        label={t('energy.units.day')}
        dates={listDates(dayCount, (index) => addDays(month, index))}
        columnCount={showsWeeks ? DAYS_PER_WEEK : DENSE_COLUMN_COUNT}
        skippedCount={showsWeeks ? getWeekday(month) - 1 : 0}
        formatCell={(date) => String(Number(date.slice(8)))}
      />
    </>
  );
}

const getYear = (date: LocalDate) => Number(date.slice(0, 4));

interface PeriodSheetProps {
  period: Period;
  /** The years from this date until today are offered. */
  firstDate: LocalDate;
  onSelect(date: LocalDate): void;
  onClose(): void;
}

/** Reaches any year in one tap, any month in two and any day in three. */
export function PeriodSheet({ period, firstDate, onSelect, onClose }: PeriodSheetProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const today = useToday();
  const [month, setMonth] = useState(getPeriod('month', period.startDate).startDate);
  // The day sheet needs its height for the days.
  const columnCount = period.unit === 'day' ? DENSE_COLUMN_COUNT : COLUMN_COUNT;
  const year = getPeriod('year', month).startDate;

  return (
    <Sheet title={t(`energy.choose.${period.unit}`)} onClose={onClose}>
      <Column gap="sm" style={{ marginHorizontal: -spacing.sm }}>
        <DateGrid
          label={t('energy.units.year')}
          dates={listDates(
            getYear(today) - getYear(firstDate) + 1,
            (index) => `${getYear(firstDate) + index}-01-01`,
          )}
          selectedDate={year}
          columnCount={columnCount}
          formatCell={(date) => date.slice(0, 4)}
          onSelect={
            period.unit === 'year'
              ? onSelect
              : (date) => setMonth(date.slice(0, 4) + month.slice(4))
          }
        />
        {period.unit !== 'year' && (
          <>
            <Divider />
            <DateGrid
              label={t('energy.units.month')}
              dates={listDates(MONTHS_PER_YEAR, (index) => addMonths(year, index))}
              selectedDate={month}
              columnCount={columnCount}
              formatCell={(date) => formatDate(date, 'monthShort')}
              onSelect={period.unit === 'month' ? onSelect : setMonth}
            />
          </>
        )}
        {period.unit === 'day' && (
          <>
            <Divider />
            <DayGrid month={month} selectedDate={period.startDate} onSelect={onSelect} />
          </>
        )}
      </Column>
      <Button
        variant="secondary"
        label={t(`energy.current.${period.unit}`)}
        onPress={() => onSelect(today)}
      />
    </Sheet>
  );
}
