import type { DateRange } from '../energy/periods.ts';
import type { EnergyDay, EnergyReading } from '../energy/readings.ts';
import { addDays, type LocalDate } from '../time.ts';
import type { Pricing } from './pricing.ts';
import type { NettingMode } from './tariff.ts';

const WH_PER_KWH = 1000;

/** Unrounded amounts in the tariff's currency. */
export interface Bill {
  /** All consumption at the price of its hour, including what solar covered. */
  cost: number;
  /** The part of `cost` that was not bought from the grid. */
  solarSaving: number;
  exportIncome: number;
  standingCharge: number;
  /** `cost` − `solarSaving` − `exportIncome` + `standingCharge`. */
  total: number;
  /** The days that `standingCharge` covers. */
  dayCount: number;
  /** Energy consumed or exported at an unknown price, which no amount includes. */
  unpricedWh: number;
}

function createEmptyBill(): Bill {
  return {
    cost: 0,
    solarSaving: 0,
    exportIncome: 0,
    standingCharge: 0,
    total: 0,
    dayCount: 0,
    unpricedWh: 0,
  };
}

function addReading(bill: Bill, reading: EnergyReading, pricing: Pricing, netting: NettingMode) {
  const { importPrice, exportPrice } = pricing.getMeanPrices(reading);
  const isNetted = netting === 'hourly' && !reading.isSpan;
  const nettedWh = isNetted ? Math.min(reading.importedWh, reading.exportedWh) : 0;
  const boughtWh = reading.importedWh - nettedWh;
  const soldWh = reading.exportedWh - nettedWh;

  if (importPrice === null) {
    bill.unpricedWh += reading.consumedWh;
  } else {
    bill.cost += (reading.consumedWh * importPrice) / WH_PER_KWH;
    bill.solarSaving += ((reading.consumedWh - boughtWh) * importPrice) / WH_PER_KWH;
  }
  if (exportPrice === null) bill.unpricedWh += soldWh;
  else bill.exportIncome += (soldWh * exportPrice) / WH_PER_KWH;
}

/** A supplier bills every day, so the standing charge also runs through gaps in the readings. */
export function getBilledDates(
  firstReadingDate: LocalDate | undefined,
  today: LocalDate,
): DateRange {
  const tomorrow = addDays(today, 1);
  return { startDate: firstReadingDate ?? tomorrow, endDate: tomorrow };
}

/** Prices each reading, a span at its mean price. Each of `billedDates` has a standing charge. */
export function computeBill(
  days: readonly EnergyDay[],
  pricing: Pricing,
  billedDates: readonly LocalDate[] = days.map(({ date }) => date),
): Bill {
  const bill = createEmptyBill();
  for (const { date, readings } of days) {
    const { netting } = pricing.getTariff(date);
    for (const reading of readings) addReading(bill, reading, pricing, netting);
  }
  for (const date of billedDates) {
    bill.standingCharge += pricing.getTariff(date).standingChargePerDay;
  }
  bill.dayCount = billedDates.length;
  bill.total = bill.cost - bill.solarSaving - bill.exportIncome + bill.standingCharge;
  return bill;
}

export function sumBills(bills: readonly Bill[]): Bill {
  const sum = createEmptyBill();
  for (const field of Object.keys(sum) as (keyof Bill)[]) {
    for (const bill of bills) sum[field] += bill[field];
  }
  return sum;
}
