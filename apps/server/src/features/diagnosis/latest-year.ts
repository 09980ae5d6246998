import type { MeanPrice } from '@home-energy/core/api/diagnosis';
import type { Home } from '@home-energy/core/api/homes';
import {
  getYearEndingOn,
  measureYear,
  type MeasuredYear,
} from '@home-energy/core/rules/diagnosis/yearly-use';
import type { DateRange } from '@home-energy/core/rules/energy/periods';
import type { EnergyDay } from '@home-energy/core/rules/energy/readings';
import { computeBill } from '@home-energy/core/rules/tariff/bill';
import { findVersion } from '@home-energy/core/rules/tariff/pricing';
import type { LocalDate } from '@home-energy/core/rules/time';
import type { Database } from '../../db/database.ts';
import { findHistoryDates, readEnergyDays } from '../energy/reading-queries.ts';
import { loadTariffPricing } from '../tariffs/load-pricing.ts';
import { listVersions } from '../tariffs/versions.ts';

interface LatestYear {
  dates: DateRange;
  days: EnergyDay[];
  measured: MeasuredYear;
}

async function findReadingDateBefore(db: Database, homeId: string, date: LocalDate) {
  const day = await db
    .selectFrom('homeReadingDays')
    .select('date')
    .where('homeId', '=', homeId)
    .where('date', '<', date)
    .orderBy('date', 'desc')
    .limit(1)
    .executeTakeFirst();
  return day?.date;
}

/**
 * The twelve months that end with the home's latest consumption, since a utility's file can end
 * long before today. Null if no twelve months hold a day of readings.
 */
export async function loadLatestYear(db: Database, home: Home): Promise<LatestYear | null> {
  let lastDate = (await findHistoryDates(db, home.id))?.lastDate;
  while (lastDate) {
    const dates = getYearEndingOn(lastDate);
    const days = await readEnergyDays(db, home.id, dates);
    const measured = measureYear(days, dates, home.timezone);
    if (measured?.lastDate === lastDate) return { dates, days, measured };
    // The latest readings are of production alone, or too few.
    lastDate = measured?.lastDate ?? (await findReadingDateBefore(db, home.id, dates.startDate));
  }
  return null;
}

/** What a kWh costs at the tariff in force `today`, given when the home consumed over `year`. */
export async function loadMeanPrice(
  db: Database,
  home: Home,
  { dates, days, measured }: LatestYear,
  today: LocalDate,
): Promise<MeanPrice | null> {
  const tariff = findVersion(await listVersions(db, home.id), today)?.tariff;
  if (!tariff) return null;

  const pricing = await loadTariffPricing(db, home, tariff, dates);
  // Without export, `unpricedWh` counts only consumption.
  const consumptionDays = days.map(({ date, readings }) => ({
    date,
    readings: readings.map((reading) => ({ ...reading, exportedWh: 0 })),
  }));
  const bill = computeBill(consumptionDays, pricing);
  const pricedWh = measured.consumedWh - bill.unpricedWh;
  return pricedWh < 1
    ? null
    : { pricePerKwh: (1000 * bill.cost) / pricedWh, currency: tariff.currency };
}
