import type { EnergyBucket, EnergyComparison, EnergyReport } from '@home-energy/core/api/energy';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreference } from '../../data/index.ts';
import { Card, Column, Row, SegmentedControl, Text, useFormat } from '../../ui/index.ts';
import type { SeriesColor } from './chart/chart-bar.ts';
import { ChartKey } from './chart/chart-key.tsx';
import { PeriodChart, type BarSelection } from './chart/period-chart.tsx';
import { Swatch } from './chart/swatch.tsx';
import { LabelledFigure, NO_VALUE } from './labelled-figure.tsx';
import { CONSUMPTION, MONEY, type Quantity } from './series.ts';
import { useChartBars } from './use-chart-bars.ts';
import { usePeriodNames } from './use-period-names.ts';

const PLOT_HEIGHT = 190;
const MIN_STEP_WH = 100;
const MIN_STEP_AMOUNT = 0.1;

function SeriesValue({ color, label, text }: { color: SeriesColor; label: string; text: string }) {
  return (
    <Column accessible gap="none" flex>
      <Row gap="xs">
        <Swatch color={color} />
        <Text variant="caption" color="secondary">
          {label}
        </Text>
      </Row>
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

/** Consumption or its cost. The figures above the chart follow the selected bar. */
export function UsageCard(props: UsageCardProps) {
  const { report, comparison, selectedIndex, onSelect } = props;
  const { t } = useTranslation();
  const { formatEnergy, formatKwh, formatMoney, formatNumber } = useFormat();
  const { namePeriod, nameBucket } = usePeriodNames();
  const [prefersMoney, setPrefersMoney] = usePreference('energy.showsMoney');
  const currency = prefersMoney ? report.currency : null;
  const measure = currency ? MONEY : CONSUMPTION;
  const bars = useUsageBars(props, currency !== null);
  const formatAmount = useCallback((amount: number) => formatNumber(amount, 2), [formatNumber]);

  const bucket = selectedIndex === undefined ? undefined : report.buckets[selectedIndex];
  function formatQuantity({ getValue }: Quantity, formatWh = formatEnergy): string {
    const value = getValue(bucket ?? report);
    if (value === undefined) return NO_VALUE;
    return currency ? formatMoney(value, currency) : formatWh(value);
  }
  const title = bucket ? nameBucket(report.period.unit, bucket) : t(measure.labelKey);
  const values = measure.series
    .filter((series) => series.color === 'grid' || series.getValue(report))
    .map((series) => ({
      color: series.color,
      label: t(series.labelKey),
      text: formatQuantity(series),
    }));
  const spokenValues = [
    formatQuantity(measure),
    ...values.map(({ label, text }) => `${label} ${text}`),
  ];

  return (
    <Card role="group" aria-label={t('energy.consumption')}>
      <Row align="flex-start">
        <LabelledFigure
          variant="hero"
          label={title}
          value={formatQuantity(measure, formatKwh)}
          unit={currency ? undefined : 'kWh'}
        />
        {report.currency !== null && (
          <SegmentedControl
            label={t('energy.chartUnit')}
            options={[
              { value: false, label: 'kWh' },
              { value: true, label: report.currency },
            ]}
            value={prefersMoney}
            onChange={setPrefersMoney}
          />
        )}
      </Row>
      <Row gap="xs" align="flex-end">
        {values.map((value) => (
          <SeriesValue key={value.label} {...value} />
        ))}
      </Row>
      <PeriodChart
        label={t('energy.consumptionChart')}
        description={`${title}: ${bucket?.totals === null ? t('energy.noReading') : spokenValues.join(', ')}`}
        bars={bars}
        plotHeight={PLOT_HEIGHT}
        minStepValue={currency ? MIN_STEP_AMOUNT : MIN_STEP_WH}
        formatAxisValue={currency ? formatAmount : formatKwh}
        selectedIndex={selectedIndex}
        onSelect={onSelect}
      />
      <ChartKey
        bars={bars}
        comparedLabel={
          comparison && namePeriod({ ...report.period, startDate: comparison.startDate })
        }
      />
      {props.children}
    </Card>
  );
}
