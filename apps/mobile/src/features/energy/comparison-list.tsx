import type { EnergyComparison, EnergyReport } from '@home-energy/core/api/energy';
import { computeChangePct, type ComparisonKind } from '@home-energy/core/rules/energy/comparison';
import Equal from 'lucide-react-native/icons/equal';
import EqualNot from 'lucide-react-native/icons/equal-not';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';
import { CheckboxRow, List, Section, useFormat } from '../../ui/index.ts';
import { usePeriodNames } from './use-period-names.ts';

const TREND_ICONS = { more: TrendingUp, less: TrendingDown, same: Equal, incomparable: EqualNot };

function getTrend(changePct: number | null): keyof typeof TREND_ICONS {
  if (changePct === null) return 'incomparable';
  if (Math.abs(changePct) < 0.5) return 'same';
  return changePct > 0 ? 'more' : 'less';
}

interface ComparisonListProps {
  report: EnergyReport;
  /** The comparison that the chart draws. */
  chartedKind: ComparisonKind | undefined;
  onChangeCharted(kind: ComparisonKind | undefined): void;
}

export function ComparisonList({ report, chartedKind, onChangeCharted }: ComparisonListProps) {
  const { t } = useTranslation();
  const { formatEnergy, formatMoney, formatPercent } = useFormat();
  const { formatPeriod } = usePeriodNames();

  function describeComparison({ startDate, totals, bill }: EnergyComparison): string {
    const name = formatPeriod({ ...report.period, startDate });
    if (totals.bases.length === 0) return name;

    const amount =
      report.currency && bill?.unpricedWh === 0 && formatMoney(bill.total, report.currency);
    return [name, formatEnergy(totals.consumedWh), amount].filter(Boolean).join(' · ');
  }

  return (
    <Section
      title={t('energy.comparison.title')}
      footer={t(report.isRunning ? 'energy.comparison.runningHint' : 'energy.comparison.hint')}
    >
      <List>
        {report.comparisons.map((comparison) => {
          const { kind } = comparison;
          const changePct = computeChangePct(report.totals, comparison.totals);
          const trend = getTrend(changePct);
          return (
            <CheckboxRow
              key={kind}
              icon={TREND_ICONS[trend]}
              label={t(`energy.comparison.${trend}`, {
                percent: formatPercent(Math.abs(changePct ?? 0)),
                period: t(
                  `energy.comparison.before.${kind === 'previous' ? report.period.unit : 'year'}`,
                ),
              })}
              subtitle={describeComparison(comparison)}
              value={kind === chartedKind}
              onChange={(isCharted) => onChangeCharted(isCharted ? kind : undefined)}
            />
          );
        })}
      </List>
    </Section>
  );
}
