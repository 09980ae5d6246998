import type { EnergyReport } from '@home-energy/core/api/energy';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { Icon, Row, Text, useFormat } from '../../ui/index.ts';

/** What the figures leave out or rest on. */
export function ReportNotes({ report }: { report: EnergyReport }) {
  const { t } = useTranslation();
  const { formatEnergy, formatNumber } = useFormat();
  const { bases, spanConsumedWh, hourCount } = report.totals;
  const count = report.elapsedHourCount - hourCount;

  const notes = [
    count > 0 && t('energy.notes.missingHours', { count, hours: formatNumber(count) }),
    spanConsumedWh > 0 && t('energy.notes.spans', { energy: formatEnergy(spanConsumedWh) }),
    Boolean(report.bill?.unpricedWh) && t('energy.notes.unpriced'),
    ...bases.map((basis) => basis !== 'meter' && t(`energy.notes.${basis}`)),
  ].filter((note) => note !== false);

  return notes.map((note) => (
    <Row key={note} gap="sm" align="flex-start">
      <Icon icon={Info} color="secondary" size={16} />
      <Text variant="caption" color="secondary">
        {note}
      </Text>
    </Row>
  ));
}
