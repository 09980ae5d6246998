import { getPeriod, type Period, type PeriodUnit } from '@home-energy/core/rules/energy/periods';
import type { LocalDate } from '@home-energy/core/rules/time';
import { useState } from 'react';
import { useToday } from '../../data/index.ts';
import { QueryView, Screen } from '../../ui/index.ts';
import { EnergyLinks } from './energy-links.tsx';
import { MeterRolePrompt } from './meter-role-prompt.tsx';
import { PeriodPicker } from './period-picker.tsx';
import { ReportView } from './report-view.tsx';
import { useReport } from './use-report.ts';

export function EnergyScreen() {
  const today = useToday();
  const [unit, setUnit] = useState<PeriodUnit>('day');
  // Undefined follows today, also past midnight.
  const [pastDate, setPastDate] = useState<LocalDate>();
  const period = getPeriod(unit, pastDate ?? today);
  const reportQuery = useReport(period);

  function openPeriod(next: Period) {
    const isCurrent = next.startDate === getPeriod(next.unit, today).startDate;
    setUnit(next.unit);
    setPastDate(isCurrent ? undefined : next.startDate);
  }

  return (
    <Screen refreshable>
      <MeterRolePrompt />
      <PeriodPicker
        period={period}
        onChangeUnit={setUnit}
        onChangeDate={(date) => openPeriod(getPeriod(unit, date))}
      />
      <QueryView query={reportQuery}>
        {(report) => (
          <ReportView
            key={`${unit} ${period.startDate}`}
            report={report}
            onOpenPeriod={openPeriod}
          />
        )}
      </QueryView>
      <EnergyLinks />
    </Screen>
  );
}
