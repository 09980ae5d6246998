import type { TariffVersion } from '@home-energy/core/api/tariffs';
import { ALL_WEEKDAYS } from '@home-energy/core/model/schedule';
import { findVersion } from '@home-energy/core/rules/tariff/pricing';
import {
  DAY_COLOURS,
  type ColoursTariff,
  type WindowsTariff,
} from '@home-energy/core/rules/tariff/tariff';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../data/index.ts';
import { Card, Column, Section, useFormat } from '../../ui/index.ts';
import { ReceiptLine } from '../energy/receipt-line.tsx';
import { ColourLabel } from './colour-label.tsx';
import { useTariffText } from './use-tariff-text.ts';

function ColourPrices({ tariff }: { tariff: ColoursTariff }) {
  const { t } = useTranslation();
  const { formatPrice, formatTimeRange } = useTariffText();
  const { prices, currency, offPeakStart, offPeakEnd } = tariff;
  return DAY_COLOURS.map((colour) => (
    <Column key={colour} gap="xs" role="group" aria-label={t(`tariffs.colours.${colour}`)}>
      <ColourLabel colour={colour} />
      <ReceiptLine
        label={formatTimeRange(offPeakEnd, offPeakStart)}
        value={formatPrice(prices[colour].pricePerKwh, currency)}
      />
      <ReceiptLine
        label={formatTimeRange(offPeakStart, offPeakEnd)}
        value={formatPrice(prices[colour].offPeakPrice, currency)}
      />
    </Column>
  ));
}

function WindowPrices({ tariff }: { tariff: WindowsTariff }) {
  const { t } = useTranslation();
  const { formatWeekday } = useFormat();
  const { formatMonth, formatPrice, formatTimeRange } = useTariffText();

  function describeDates({ days = ALL_WEEKDAYS, months }: WindowsTariff['windows'][number]) {
    const season = months?.map(formatMonth).join(', ') ?? t('tariffs.windows.allYear');
    if (days.length === ALL_WEEKDAYS.length) return season;
    return `${days.map((day) => formatWeekday(day, 'short')).join(', ')} · ${season}`;
  }

  return (
    <>
      {tariff.windows.map((priceWindow, index) => (
        <ReceiptLine
          key={index}
          label={formatTimeRange(priceWindow.start, priceWindow.end)}
          detail={describeDates(priceWindow)}
          value={formatPrice(priceWindow.pricePerKwh, tariff.currency)}
        />
      ))}
      <ReceiptLine
        label={t('tariffs.windows.basePrice')}
        value={formatPrice(tariff.pricePerKwh, tariff.currency)}
      />
    </>
  );
}

/** Lists the prices of today's tariff, if it has too many for its one-line summary. */
export function CurrentPricesSection({ versions }: { versions: TariffVersion[] }) {
  const { t } = useTranslation();
  const tariff = findVersion(versions, useToday())?.tariff;
  if (tariff?.kind !== 'colours' && tariff?.kind !== 'windows') return null;
  return (
    <Section title={t('tariffs.price')}>
      <Card role="group" aria-label={t('tariffs.price')}>
        {tariff.kind === 'colours' ? (
          <ColourPrices tariff={tariff} />
        ) : (
          <WindowPrices tariff={tariff} />
        )}
      </Card>
    </Section>
  );
}
