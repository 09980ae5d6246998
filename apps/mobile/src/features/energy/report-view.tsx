import type { EnergyReport } from '@home-energy/core/api/energy';
import type { ComparisonKind } from '@home-energy/core/rules/energy/comparison';
import type { Period } from '@home-energy/core/rules/energy/periods';
import { useState } from 'react';
import { BillCard } from './bill-card.tsx';
import { BreakdownCard } from './breakdown-card.tsx';
import { ComparisonList } from './comparison-list.tsx';
import { EmptyPeriodBanner } from './empty-period-banner.tsx';
import { ReportNotes } from './report-notes.tsx';
import { SelectionActions } from './selection-actions.tsx';
import { SolarCard } from './solar-card.tsx';
import { TotalsCard } from './totals-card.tsx';
import { UsageCard } from './usage-card.tsx';

interface ReportViewProps {
  report: EnergyReport;
  onOpenPeriod(period: Period): void;
}

export function ReportView({ report, onOpenPeriod }: ReportViewProps) {
  const [selectedIndex, setSelectedIndex] = useState<number>();
  const [chartedKind, setChartedKind] = useState<ComparisonKind>();
  const { totals, comparisons, breakdown } = report;
  const bucket = selectedIndex === undefined ? undefined : report.buckets[selectedIndex];
  const hasReadings = totals.bases.length > 0;

  return (
    <>
      {!hasReadings && <EmptyPeriodBanner report={report} onOpenPeriod={onOpenPeriod} />}
      <UsageCard
        report={report}
        comparison={comparisons.find(({ kind }) => kind === chartedKind)}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
      >
        {bucket && (
          <SelectionActions
            unit={report.period.unit}
            bucket={bucket}
            onOpenPeriod={onOpenPeriod}
            onClear={() => setSelectedIndex(undefined)}
          />
        )}
        {hasReadings && <ReportNotes report={report} />}
      </UsageCard>
      {hasReadings && comparisons.length > 0 && (
        <ComparisonList
          report={report}
          chartedKind={chartedKind}
          onChangeCharted={setChartedKind}
        />
      )}
      <BillCard report={report} />
      {totals.producedWh > 0 && <SolarCard report={report} />}
      {breakdown.devices.length > 0 && <BreakdownCard {...breakdown} />}
      {hasReadings && <TotalsCard totals={totals} />}
    </>
  );
}
