import type { EnergyBucket, EnergyComparison, EnergyReport } from '@home-energy/core/api/energy';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreference } from '../../data/index.ts';
import { Card, Column, Figure, Row, SegmentedControl, Text, useFormat } from '../../ui/index.ts';
import type { BarSelection } from './chart/bar-selector.tsx';
import type { SeriesColor } from './chart/chart-bar.ts';
import { ChartLegend } from './chart/chart-legend.tsx';
import { LegendItem } from './chart/legend-item.tsx';
import { PeriodChart } from './chart/period-chart.tsx';
import { Swatch } from './chart/swatch.tsx';
import { CONSUMPTION, MONEY } from './series.ts';
import { useChartBars } from './use-chart-bars.ts';
import { usePeriodNames } from './use-period-names.ts';
import { useUsageFigures } from './use-usage-figures.ts';

const PLOT_SCALE = { height: 190, minStepWh: 10, minStepAmount: 0.01 };
/** An empty plot stays, because its hours can be selected and corrected. */
const EMPTY_PLOT_SCALE = { height: 72, minStepWh: 1000, minStepAmount: 1 };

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

/** Consumption or its cost. The figures above the chart follow the selected bar. */
export function UsageCard(props: UsageCardProps) {
  const { report, comparison, selectedIndex } = props;
  const { t } = useTranslation();
  const { formatCurrencySymbol, formatKwh, formatNumber } = useFormat();
  const { formatPeriod } = usePeriodNames();
  const [prefersMoney, setPrefersMoney] = usePreference('energy.showsMoney');
  const currency = prefersMoney ? report.currency : null;
  const bars = useUsageBars(props, currency !== null);
  const bucket = selectedIndex === undefined ? undefined : report.buckets[selectedIndex];
  const { title, headline, billText, seriesValues, description } = useUsageFigures(
    report,
    bucket,
    currency,
  );
  const scale = report.totals.bases.length > 0 ? PLOT_SCALE : EMPTY_PLOT_SCALE;
  const formatAmount = useCallback((amount: number) => formatNumber(amount, 2), [formatNumber]);
  const comparedPeriod = comparison && { ...report.period, startDate: comparison.startDate };

  return (
    <Card role="group" aria-label={t('energy.consumption')}>
      <Column accessible gap="none">
        <Text variant="caption" color="secondary">
          {title}
        </Text>
        <Row wrap align="baseline" justify="space-between" style={{ rowGap: 0 }}>
          <Figure variant="hero" value={headline} unit={currency ? undefined : 'kWh'} />
          {billText !== undefined && (
            <Text variant="heading" tabular>
              {billText}
            </Text>
          )}
        </Row>
      </Column>
      {seriesValues.length > 0 && (
        <Row wrap gap="sm">
          {seriesValues.map((value) => (
            <SeriesValue key={value.label} {...value} />
          ))}
        </Row>
      )}
      <PeriodChart
        label={t('energy.consumptionChart')}
        description={description}
        bars={bars}
        plotHeight={scale.height}
        minStepValue={currency ? scale.minStepAmount : scale.minStepWh}
        formatAxisValue={currency ? formatAmount : formatKwh}
        selectedIndex={selectedIndex}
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
