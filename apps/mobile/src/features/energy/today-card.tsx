import type { EnergyReport } from '@home-energy/core/api/energy';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../app/navigation.ts';
import { Card, Icon, QueryView, Row, Text, Touchable, useFormat } from '../../ui/index.ts';
import { getEmptyReason } from './empty-period-banner.tsx';
import { LabelledFigure } from './labelled-figure.tsx';
import { useTodayReport } from './use-report.ts';

function TodayFigures({ report }: { report: EnergyReport }) {
  const { t } = useTranslation();
  const { formatKwh, formatMoney } = useFormat();
  const navigation = useAppNavigation();
  const { totals, bill, currency } = report;
  const isEmpty = totals.bases.length === 0;
  const hasFullBill = !isEmpty && currency !== null && bill?.unpricedWh === 0;

  return (
    <Touchable
      onPress={() => navigation.navigate('Tabs', { screen: 'Energy', params: { unit: 'day' } })}
    >
      <Card>
        <Row gap="xs">
          <Row flex wrap gap="xs" justify="space-between">
            <Text variant="strong">{t('energy.today')}</Text>
            {hasFullBill && (
              <Text color="secondary" tabular>
                {t('energy.soFar', { amount: formatMoney(bill.total, currency) })}
              </Text>
            )}
          </Row>
          <Icon icon={ChevronRight} color="outline" />
        </Row>
        <Row wrap align="flex-start">
          <LabelledFigure
            label={t('energy.consumed')}
            value={formatKwh(totals.consumedWh)}
            unit="kWh"
          />
          <LabelledFigure
            label={t('energy.produced')}
            value={formatKwh(totals.producedWh)}
            unit="kWh"
          />
        </Row>
        {(isEmpty || totals.bases.includes('devices')) && (
          <Text variant="caption" color="secondary">
            {t(isEmpty ? getEmptyReason(report) : 'energy.notes.devices')}
          </Text>
        )}
      </Card>
    </Touchable>
  );
}

/** The Dashboard's summary of today, which opens the Energy tab. */
export function TodayCard() {
  return (
    <QueryView compact query={useTodayReport()}>
      {(report) => <TodayFigures report={report} />}
    </QueryView>
  );
}
