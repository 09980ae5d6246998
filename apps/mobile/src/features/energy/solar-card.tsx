import type { EnergyBucket, EnergyReport } from '@home-energy/core/api/energy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Row, Section, Text, useFormat } from '../../ui/index.ts';
import { ChartLegend } from './chart/chart-legend.tsx';
import { PeriodChart } from './chart/period-chart.tsx';
import { LabelledFigure, NO_VALUE } from './labelled-figure.tsx';
import { PRODUCTION } from './series.ts';
import { useChartBars } from './use-chart-bars.ts';
import { usePeriodNames } from './use-period-names.ts';

const PLOT_HEIGHT = 120;
const MIN_STEP_WH = 10;

function getLinePoint({ totals }: EnergyBucket) {
  return { linePct: totals?.selfConsumptionPct ?? undefined };
}

/** Production as bars, and the share of it used at home as a line. */
export function SolarCard({ report }: { report: EnergyReport }) {
  const { t } = useTranslation();
  const { formatKwh, formatPercent } = useFormat();
  const { formatPeriod, formatBucket } = usePeriodNames();
  const [selectedIndex, setSelectedIndex] = useState<number>();
  const bars = useChartBars(report, PRODUCTION, getLinePoint);

  const bucket = selectedIndex === undefined ? undefined : report.buckets[selectedIndex];
  const { totals } = bucket ?? report;
  const title = bucket ? formatBucket(report.period.unit, bucket) : formatPeriod(report.period);
  const produced = totals ? formatKwh(totals.producedWh) : NO_VALUE;
  const sharePct = totals?.selfConsumptionPct ?? null;
  const share = sharePct === null ? NO_VALUE : formatPercent(sharePct, 1);

  return (
    <Section
      title={t('energy.solar')}
      action={<Text color="secondary">{title}</Text>}
      footer={report.totals.isExportEstimated ? t('energy.notes.exportEstimated') : undefined}
    >
      <Card role="group" aria-label={t('energy.solar')}>
        <Row wrap align="flex-start">
          <LabelledFigure label={t('energy.produced')} value={produced} unit="kWh" />
          <LabelledFigure label={t('energy.selfConsumption')} value={share} />
        </Row>
        <PeriodChart
          label={t('energy.productionChart')}
          description={t('energy.productionDescription', { title, produced, share })}
          bars={bars}
          plotHeight={PLOT_HEIGHT}
          minStepValue={MIN_STEP_WH}
          formatAxisValue={formatKwh}
          selectedIndex={selectedIndex}
          onSelect={setSelectedIndex}
        />
        <ChartLegend bars={bars} />
      </Card>
    </Section>
  );
}
