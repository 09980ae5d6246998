import type { Tariff } from '@home-energy/core/rules/tariff/tariff';
import type { LocalTime } from '@home-energy/core/rules/time';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../ui/index.ts';
import { getPresetName } from './presets.ts';

const MIN_PRICE_DIGITS = 2;
const MAX_PRICE_DIGITS = 4;

export function useTariffText() {
  const { t } = useTranslation();
  const { formatDate, formatMoney, formatLocalTime } = useFormat();

  /** A price per kWh keeps its fractions of a cent. */
  function formatPrice(price: number, currency: string): string {
    const isWholeCents = Number(price.toFixed(MIN_PRICE_DIGITS)) === price;
    return formatMoney(price, currency, isWholeCents ? MIN_PRICE_DIGITS : MAX_PRICE_DIGITS);
  }

  /** Equal times span 24 hours. */
  function formatTimeRange(start: LocalTime, end: LocalTime): string {
    if (start === end) return t('tariffs.allDay');
    return `${formatLocalTime(start)} – ${formatLocalTime(end)}`;
  }

  /** `month` is from 1 to 12. */
  function formatMonth(month: number): string {
    return formatDate(`2000-${String(month).padStart(2, '0')}-01`, 'monthShort');
  }

  /** One line that tells a tariff from others. */
  function describeTariff(tariff: Tariff): string {
    if (tariff.kind !== 'simple') return t(`tariffs.presets.${getPresetName(tariff)}`);
    const { currency, offPeakPrice, offPeakStart, offPeakEnd } = tariff;
    const price = formatPrice(tariff.pricePerKwh, currency);
    if (offPeakPrice === null || !offPeakStart || !offPeakEnd)
      return t('tariffs.flatSummary', { price });
    return t('tariffs.offPeakSummary', {
      price,
      offPeakPrice: formatPrice(offPeakPrice, currency),
      start: formatLocalTime(offPeakStart),
      end: formatLocalTime(offPeakEnd),
    });
  }

  return { formatPrice, formatTimeRange, formatMonth, describeTariff };
}
