import type { DateOrder } from '@home-energy/core/model/meter-file';
import { addDays, type LocalDate } from '@home-energy/core/rules/time';
import { parseDate } from './parse-time.ts';

export type DateFormat = 'dd/mm/yyyy' | 'dd-mm-yyyy' | 'mm/dd/yyyy';

function listDates(dateTexts: string[], order: DateOrder): LocalDate[] {
  return dateTexts.flatMap((text) => parseDate(text, order) ?? []);
}

function countConsecutiveDays(dates: LocalDate[]): number {
  const dateSet = new Set(dates);
  return dates.filter((date) => dateSet.has(addDays(date, 1))).length;
}

function chooseHigherScore(getScore: (order: DateOrder) => number): DateOrder | undefined {
  const difference = getScore('day-first') - getScore('month-first');
  if (difference === 0) return undefined;
  return difference > 0 ? 'day-first' : 'month-first';
}

/** The order that the dates leave no doubt about: a day above 12, or the same dates either way. */
export function findCertainDateOrder(dateTexts: string[]): DateOrder | undefined {
  const isOrderIrrelevant = dateTexts.every(
    (text) => parseDate(text, 'day-first') === parseDate(text, 'month-first'),
  );
  if (isOrderIrrelevant) return 'day-first';
  return chooseHigherScore((order) => listDates(dateTexts, order).length);
}

/** The provider's own order, if the dates are still spelled as it spells them. */
function findLayoutOrder(dateTexts: string[], format?: DateFormat): DateOrder | undefined {
  const layoutShape = format?.replace(/[dmy]/g, '0');
  if (dateTexts.some((text) => text.replace(/\d/g, '0') !== layoutShape)) return undefined;
  return format === 'mm/dd/yyyy' ? 'month-first' : 'day-first';
}

/**
 * The order of a utility's file whose days are all 12 or less. A spreadsheet may have swapped
 * it, so a run of consecutive days counts for more than the layout's own format.
 */
export function findLikelyDateOrder(
  dateTexts: string[],
  layoutFormat: DateFormat | undefined,
): DateOrder | undefined {
  const layoutOrder = findLayoutOrder(dateTexts, layoutFormat);
  const consecutiveOrder = chooseHigherScore((order) =>
    countConsecutiveDays(listDates(dateTexts, order)),
  );
  if (layoutOrder && consecutiveOrder && layoutOrder !== consecutiveOrder) {
    // Swapped, the first days of several months look like consecutive days of January.
    const couldBeMonthly = listDates(dateTexts, layoutOrder).every((date) => date.endsWith('-01'));
    if (couldBeMonthly) return undefined;
  }
  // No locale that writes dates with points puts the month first.
  const hasPoints = dateTexts.every((text) => text.includes('.'));
  return hasPoints ? 'day-first' : (consecutiveOrder ?? layoutOrder);
}
