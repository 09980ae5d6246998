import type { EnergyComparison, EnergyReport } from '@home-energy/core/api/energy';
import { computeChangePct, type ComparisonKind } from '@home-energy/core/rules/energy/comparison';
import Equal from 'lucide-react-native/icons/equal';
import History from 'lucide-react-native/icons/history';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';
import { CheckboxRow, List, Section, useFormat } from '../../ui/index.ts';
import { joinPhrases } from '../devices/index.ts';
import { usePeriodNames } from './use-period-names.ts';

const TREND_ICONS = { more: TrendingUp, less: TrendingDown, same: Equal };

function getTrend(changePct: number): keyof typeof TREND_ICONS {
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

  function describeComparison({ kind, startDate, totals, bill }: EnergyComparison) {
    const name = formatPeriod({ ...report.period, startDate });
    const amount =
      report.currency !== null &&
      bill?.unpricedWh === 0 &&
      formatMoney(bill.total, report.currency);
    const figures = totals.bases.length > 0 ? [formatEnergy(totals.consumedWh), amount] : [];
    const changePct = computeChangePct(report.totals, totals);
    if (changePct === null) {
      const subtitle = joinPhrases([...figures, t('energy.comparison.incomparable')]);
      return { icon: History, label: name, subtitle };
    }

    const trend = getTrend(changePct);
    const label = t(`energy.comparison.${trend}`, {
      percent: formatPercent(Math.abs(changePct)),
      period: t(`energy.comparison.before.${kind === 'previous' ? report.period.unit : 'year'}`),
    });
    return { icon: TREND_ICONS[trend], label, subtitle: joinPhrases([name, ...figures]) };
  }

  return (
    <Section
      title={t('energy.comparison.title')}
      footer={t(report.isRunning ? 'energy.comparison.runningHint' : 'energy.comparison.hint')}
    >
      <List>
        {report.comparisons.map((comparison) => (
          <CheckboxRow
            key={comparison.kind}
            {...describeComparison(comparison)}
            value={comparison.kind === chartedKind}
            onChange={(isCharted) => onChangeCharted(isCharted ? comparison.kind : undefined)}
          />
        ))}
      </List>
    </Section>
  );
}
