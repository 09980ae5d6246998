import type { EnergyBucket, EnergyReport } from '@home-energy/core/api/energy';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../ui/index.ts';
import { useTariffText } from '../tariffs/use-tariff-text.ts';
import { NO_VALUE } from './labelled-figure.tsx';
import { CONSUMPTION, MONEY, type Quantity } from './series.ts';
import { usePeriodNames } from './use-period-names.ts';

/** The formatted figures of `bucket`, or else of the whole report. A null `currency` means kWh. */
export function useUsageFigures(
  report: EnergyReport,
  bucket: EnergyBucket | undefined,
  currency: string | null,
) {
  const { t } = useTranslation();
  const { formatEnergy, formatKwh, formatMoney } = useFormat();
  const { formatPrice } = useTariffText();
  const { formatBucket } = usePeriodNames();
  const measure = currency ? MONEY : CONSUMPTION;
  const figures = bucket ?? report;

  function formatQuantity({ getValue }: Quantity, formatWh = formatEnergy): string {
    const value = getValue(figures);
    if (value === undefined) return NO_VALUE;
    return currency ? formatMoney(value, currency) : formatWh(value);
  }

  function formatTitle(): string {
    if (!bucket) return t(measure.labelKey);
    const name = formatBucket(report.period.unit, bucket);
    const price = bucket.prices?.importPrice ?? null;
    if (price === null || !report.currency) return name;
    return `${name} · ${formatPrice(price, report.currency)}/kWh`;
  }

  /** Accompanies a headline in kWh, if every price is known. */
  function formatBill(): string | undefined {
    const { bill, totals } = figures;
    if (currency || !report.currency || !totals?.bases.length) return undefined;
    return bill?.unpricedWh === 0 ? formatMoney(bill.total, report.currency) : undefined;
  }

  const title = formatTitle();
  const billText = formatBill();
  const usedSeries = measure.series.filter(
    ({ color, getValue }) => color === 'grid' || getValue(report),
  );
  // A single series would only repeat the headline.
  const seriesValues = (usedSeries.length > 1 ? usedSeries : []).map((series) => ({
    color: series.color,
    label: t(series.labelKey),
    text: formatQuantity(series),
  }));
  const spokenValues = figures.totals
    ? [
        formatQuantity(measure),
        billText,
        ...seriesValues.map(({ label, text }) => `${label} ${text}`),
      ]
    : [t('energy.noReading')];

  return {
    title,
    headline: formatQuantity(measure, formatKwh),
    billText,
    seriesValues,
    description: `${title}: ${spokenValues.filter(Boolean).join(', ')}`,
  };
}
