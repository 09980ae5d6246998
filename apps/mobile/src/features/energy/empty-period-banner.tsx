import type { EnergyReport } from '@home-energy/core/api/energy';
import { getPeriod, type Period } from '@home-energy/core/rules/energy/periods';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/index.ts';
import { useImportAction } from '../imports/use-import-action.ts';

/** Says why a period is empty: a new home, a period that has just begun, or a past one. */
export function getEmptyReason({ history, isRunning, period }: EnergyReport) {
  if (history === null) return 'energy.empty.waiting';
  if (!isRunning) return 'energy.empty.past';
  return period.unit === 'day' ? 'energy.empty.today' : 'energy.empty.running';
}

interface EmptyPeriodBannerProps {
  report: EnergyReport;
  onOpenPeriod(period: Period): void;
}

export function EmptyPeriodBanner({ report, onOpenPeriod }: EmptyPeriodBannerProps) {
  const { t } = useTranslation();
  const importAction = useImportAction();
  const { history, period } = report;
  const title = t(getEmptyReason(report));
  if (!history) {
    return <Banner title={title} message={t('energy.empty.waitingHint')} action={importAction} />;
  }

  const openLatest = () => onOpenPeriod(getPeriod(period.unit, history.lastDate));
  return (
    <Banner title={title} action={{ label: t('energy.empty.openLatest'), onPress: openLatest }} />
  );
}
