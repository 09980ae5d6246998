import type { EnergyReport } from '@home-energy/core/api/energy';
import type { ComparisonKind } from '@home-energy/core/rules/energy/comparison';
import { getPeriod, type Period } from '@home-energy/core/rules/energy/periods';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../app/navigation.ts';
import { usePermission } from '../../data/index.ts';
import { Banner } from '../../ui/index.ts';
import { BillCard } from './bill-card.tsx';
import { BreakdownCard } from './breakdown-card.tsx';
import { ComparisonList } from './comparison-list.tsx';
import { getEmptyReason, ReportNotes } from './report-notes.tsx';
import { SelectionActions } from './selection-actions.tsx';
import { SolarCard } from './solar-card.tsx';
import { TotalsCard } from './totals-card.tsx';
import { UsageCard } from './usage-card.tsx';

interface ReportViewProps {
  report: EnergyReport;
  onOpenPeriod(period: Period): void;
}

function EmptyPeriodBanner({ report, onOpenPeriod }: ReportViewProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canManage = usePermission('energy.manage');
  const { history, period } = report;
  const title = t(getEmptyReason(report));
  if (!history) {
    const action = { label: t('imports.title'), onPress: () => navigation.navigate('Imports') };
    return (
      <Banner
        title={title}
        message={t('energy.empty.waitingHint')}
        action={canManage ? action : undefined}
      />
    );
  }

  const openLatest = () => onOpenPeriod(getPeriod(period.unit, history.lastDate));
  return (
    <Banner title={title} action={{ label: t('energy.empty.openLatest'), onPress: openLatest }} />
  );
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
