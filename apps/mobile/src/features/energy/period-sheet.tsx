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
import { View } from 'react-native';
import { useToday } from '../../data/index.ts';
import {
  Button,
  Column,
  Divider,
  radius,
  Row,
  Sheet,
  Text,
  Touchable,
  useFormat,
  useTheme,
} from '../../ui/index.ts';

const DAYS_PER_WEEK = 7;
const MONTHS_PER_YEAR = 12;

interface DateGridProps {
  label: string;
  dates: LocalDate[];
  selectedDate: LocalDate;
  columnCount: number;
  /** Empty cells before the first date. */
  skippedCount?: number;
  formatCell(date: LocalDate): string;
  onSelect(date: LocalDate): void;
}

function DateGrid({ dates, columnCount, skippedCount = 0, ...props }: DateGridProps) {
  const { colors } = useTheme();
  const today = useToday();
  // Rounded down, so that a full row never wraps.
  const cellPct = Math.floor(10_000 / columnCount) / 100;
  return (
    <Row role="radiogroup" aria-label={props.label} wrap gap="none">
      <View style={{ width: `${cellPct * skippedCount}%` }} />
      {dates.map((date) => {
        const isSelected = date === props.selectedDate;
        return (
          <Touchable
            key={date}
            role="radio"
            aria-checked={isSelected}
            disabled={date > today}
            onPress={() => props.onSelect(date)}
            style={[
              { width: `${cellPct}%`, minWidth: 0, borderRadius: radius.control },
              isSelected && { backgroundColor: colors.text },
            ]}
          >
            <Text
              align="center"
              color={isSelected ? 'background' : 'text'}
              maxFontSizeMultiplier={1.3}
            >
              {props.formatCell(date)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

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
  const year = getPeriod('year', month).startDate;
  const dayCount = countDays(getPeriodDates({ unit: 'month', startDate: month }));

  return (
    <Sheet title={t(`energy.choose.${period.unit}`)} onClose={onClose}>
      <Column gap="sm">
        <DateGrid
          label={t('energy.units.year')}
          dates={listDates(
            getYear(today) - getYear(firstDate) + 1,
            (index) => `${getYear(firstDate) + index}-01-01`,
          )}
          selectedDate={year}
          columnCount={6}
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
              columnCount={6}
              formatCell={(date) => formatDate(date, 'monthShort')}
              onSelect={period.unit === 'month' ? onSelect : setMonth}
            />
          </>
        )}
        {period.unit === 'day' && (
          <>
            <Divider />
            <WeekdayHeader />
            <DateGrid
              label={t('energy.units.day')}
              dates={listDates(dayCount, (index) => addDays(month, index))}
              selectedDate={period.startDate}
              columnCount={DAYS_PER_WEEK}
              skippedCount={getWeekday(month) - 1}
              formatCell={(date) => String(Number(date.slice(8)))}
              onSelect={onSelect}
            />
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
