import { getPeriod } from '@home-energy/core/rules/energy/periods';
import { QueryView, Screen } from '../../ui/index.ts';
import { EnergyLinks, EnergyMenu } from './energy-links.tsx';
import { MeterRolePrompt } from './meter-role-prompt.tsx';
import { PeriodPicker } from './period-picker.tsx';
import { ReportView } from './report-view.tsx';
import { usePeriod } from './use-period.ts';
import { useReport } from './use-report.ts';

export function EnergyScreen() {
  const { period, setUnit, openPeriod } = usePeriod();
  const reportQuery = useReport(period);

  return (
    <Screen refreshable headerActions={<EnergyMenu />}>
      <MeterRolePrompt />
      <PeriodPicker
        period={period}
        onChangeUnit={setUnit}
        onChangeDate={(date) => openPeriod(getPeriod(period.unit, date))}
      />
      <QueryView key={`${period.unit} ${period.startDate}`} query={reportQuery}>
        {(report) => <ReportView report={report} onOpenPeriod={openPeriod} />}
      </QueryView>
      <EnergyLinks />
    </Screen>
  );
}
