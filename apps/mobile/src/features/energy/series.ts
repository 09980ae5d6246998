import type { EnergyBucket } from '@home-energy/core/api/energy';
import type { ParseKeys } from 'i18next';
import type { SeriesColor } from './chart/chart-bar.ts';

/** A bucket, or a whole report. */
type Figures = Pick<EnergyBucket, 'totals' | 'bill'>;

export interface Quantity {
  labelKey: ParseKeys;
  /** Undefined in a gap. */
  getValue(figures: Figures): number | undefined;
}

interface Series extends Quantity {
  color: SeriesColor;
  isBelowZero?: boolean;
}

/** What a chart shows: a headline, and the series that it stacks. */
export interface Measure extends Quantity {
  series: Series[];
}

export const CONSUMPTION: Measure = {
  labelKey: 'energy.consumed',
  getValue: ({ totals }) => totals?.consumedWh,
  series: [
    { labelKey: 'energy.solarUsed', color: 'solar', getValue: ({ totals }) => totals?.solarUsedWh },
    { labelKey: 'energy.imported', color: 'grid', getValue: ({ totals }) => totals?.importedWh },
    {
      labelKey: 'energy.exported',
      color: 'export',
      isBelowZero: true,
      getValue: ({ totals }) => totals?.exportedWh,
    },
  ],
};

/** Undefined where no price is known, because an amount of zero would be a guess. */
function getPricedBill({ bill }: Figures) {
  return !bill || (bill.unpricedWh > 0 && bill.cost === 0) ? undefined : bill;
}

export const MONEY: Measure = {
  labelKey: 'energy.bill.title',
  getValue: (figures) => getPricedBill(figures)?.total,
  series: [
    {
      labelKey: 'energy.bill.fixed',
      color: 'outline',
      getValue: ({ bill }) => bill?.standingCharge,
    },
    {
      labelKey: 'energy.bill.bought',
      color: 'grid',
      getValue(figures) {
        const bill = getPricedBill(figures);
        return bill && bill.cost - bill.solarSaving;
      },
    },
    {
      labelKey: 'energy.bill.sold',
      color: 'export',
      isBelowZero: true,
      getValue: (figures) => getPricedBill(figures)?.exportIncome,
    },
  ],
};

const PRODUCED: Quantity = {
  labelKey: 'energy.produced',
  getValue: ({ totals }) => totals?.producedWh,
};

export const PRODUCTION: Measure = { ...PRODUCED, series: [{ ...PRODUCED, color: 'solar' }] };
