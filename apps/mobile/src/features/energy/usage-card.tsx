import type { EnergyBucket, EnergyComparison, EnergyReport } from '@home-energy/core/api/energy';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreference } from '../../data/index.ts';
import { Card, Column, Row, SegmentedControl, Text, useFormat } from '../../ui/index.ts';
import { useTariffText } from '../tariffs/use-tariff-text.ts';
import type { BarSelection } from './chart/bar-selector.tsx';
import type { SeriesColor } from './chart/chart-bar.ts';
import { ChartLegend } from './chart/chart-legend.tsx';
import { LegendItem } from './chart/legend-item.tsx';
import { PeriodChart } from './chart/period-chart.tsx';
import { Swatch } from './chart/swatch.tsx';
import { LabelledFigure, NO_VALUE } from './labelled-figure.tsx';
import { CONSUMPTION, MONEY, type Quantity } from './series.ts';
import { useChartBars } from './use-chart-bars.ts';
import { usePeriodNames } from './use-period-names.ts';

const PLOT_HEIGHT = 190;
const MIN_STEP_WH = 10;
const MIN_STEP_AMOUNT = 0.01;

function SeriesValue({ color, label, text }: { color: SeriesColor; label: string; text: string }) {
  return (
    <Column accessible gap="none" style={{ flexGrow: 1 }}>
      <LegendItem label={label}>
        <Swatch color={color} />
      </LegendItem>
      <Text variant="strong" tabular>
        {text}
      </Text>
    </Column>
  );
}

function useUsageBars({ report, comparison }: UsageCardProps, showsMoney: boolean) {
  const getExtras = useCallback(
    ({ prices }: EnergyBucket, index: number) => {
      const compared = comparison?.buckets[index];
      return {
        offPeakShare: prices?.offPeakShare,
        comparedValue: (showsMoney ? compared?.charges : compared?.consumedWh) ?? undefined,
      };
    },
    [comparison, showsMoney],
  );
  return useChartBars(report, showsMoney ? MONEY : CONSUMPTION, getExtras);
}

interface UsageCardProps extends BarSelection {
  report: EnergyReport;
  /** Drawn behind the bars. */
  comparison: EnergyComparison | undefined;
  children: ReactNode;
}

/** The title and figures of the selected bar, or of the period. A null `currency` means kWh. */
function useReadout({ report, selectedIndex }: UsageCardProps, currency: string | null) {
  const { t } = useTranslation();
  const { formatEnergy, formatKwh, formatMoney } = useFormat();
  const { formatPrice } = useTariffText();
  const { formatBucket } = usePeriodNames();
  const measure = currency ? MONEY : CONSUMPTION;
  const bucket = selectedIndex === undefined ? undefined : report.buckets[selectedIndex];

  function formatQuantity({ getValue }: Quantity, formatWh = formatEnergy): string {
    const value = getValue(bucket ?? report);
    if (value === undefined) return NO_VALUE;
    return currency ? formatMoney(value, currency) : formatWh(value);
  }

  const price = bucket?.prices?.importPrice ?? null;
  const priceText =
    price !== null && report.currency ? ` · ${formatPrice(price, report.currency)}/kWh` : '';
  const title = bucket ? formatBucket(report.period.unit, bucket) + priceText : t(measure.labelKey);
  const values = measure.series
    .filter((series) => series.color === 'grid' || series.getValue(report))
    .map((series) => ({
      color: series.color,
      label: t(series.labelKey),
      text: formatQuantity(series),
    }));
  const spokenValues =
    bucket?.totals === null
      ? [t('energy.noReading')]
      : [formatQuantity(measure), ...values.map(({ label, text }) => `${label} ${text}`)];

  return {
    title,
    headline: formatQuantity(measure, formatKwh),
    values,
    description: `${title}: ${spokenValues.join(', ')}`,
  };
}

/** Consumption or its cost. The figures above the chart follow the selected bar. */
export function UsageCard(props: UsageCardProps) {
  const { report, comparison } = props;
  const { t } = useTranslation();
  const { formatCurrencySymbol, formatKwh, formatNumber } = useFormat();
  const { formatPeriod } = usePeriodNames();
  const [prefersMoney, setPrefersMoney] = usePreference('energy.showsMoney');
  const currency = prefersMoney ? report.currency : null;
  const bars = useUsageBars(props, currency !== null);
  const { title, headline, values, description } = useReadout(props, currency);
  const formatAmount = useCallback((amount: number) => formatNumber(amount, 2), [formatNumber]);
  const comparedPeriod = comparison && { ...report.period, startDate: comparison.startDate };

  return (
    <Card role="group" aria-label={t('energy.consumption')}>
      <Row>
        <LabelledFigure
          variant="hero"
          label={title}
          value={headline}
          unit={currency ? undefined : 'kWh'}
        />
      </Row>
      <Row wrap gap="sm">
        {values.map((value) => (
          <SeriesValue key={value.label} {...value} />
        ))}
      </Row>
      <PeriodChart
        label={t('energy.consumptionChart')}
        description={description}
        bars={bars}
        plotHeight={PLOT_HEIGHT}
        minStepValue={currency ? MIN_STEP_AMOUNT : MIN_STEP_WH}
        formatAxisValue={currency ? formatAmount : formatKwh}
        selectedIndex={props.selectedIndex}
        onSelect={props.onSelect}
      />
      <Row>
        <Column flex>
          <ChartLegend bars={bars} comparedLabel={comparedPeriod && formatPeriod(comparedPeriod)} />
        </Column>
        {report.currency !== null && (
          <SegmentedControl
            label={t('energy.chartUnit')}
            options={[
              { value: false, label: 'kWh' },
              { value: true, label: formatCurrencySymbol(report.currency) },
            ]}
            value={prefersMoney}
            onChange={setPrefersMoney}
          />
        )}
      </Row>
      {props.children}
    </Card>
  );
}
