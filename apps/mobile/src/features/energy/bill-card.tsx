import type { EnergyReport } from '@home-energy/core/api/energy';
import type { Bill } from '@home-energy/core/rules/tariff/bill';
import { roundBill } from '@home-energy/core/rules/tariff/round-bill';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../app/navigation.ts';
import { usePermission } from '../../data/index.ts';
import {
  Banner,
  Card,
  Divider,
  Figure,
  List,
  ListRow,
  Row,
  Section,
  Text,
  useFormat,
} from '../../ui/index.ts';
import { ReceiptLine } from './receipt-line.tsx';

function MissingTariff() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canManage = usePermission('energy.manage');
  return (
    <List>
      <ListRow
        icon={ReceiptText}
        title={t(canManage ? 'tariffs.setTariff' : 'tariffs.noTariff')}
        subtitle={t(canManage ? 'tariffs.setTariffHint' : 'tariffs.askOwner')}
        onPress={canManage ? () => navigation.navigate('TariffEditor') : undefined}
      />
    </List>
  );
}

function getTotalLabelKey({ total, unpricedWh }: Bill) {
  if (unpricedWh > 0) return 'energy.bill.partialTotal';
  return total < 0 ? 'energy.bill.credit' : 'energy.bill.total';
}

function Receipt({
  report,
  bill,
  currency,
}: {
  report: EnergyReport;
  bill: Bill;
  currency: string;
}) {
  const { t } = useTranslation();
  const { formatEnergy, formatMoney } = useFormat();
  const { consumedWh, solarUsedWh, exportedWh } = report.totals;
  const adjustments = [
    { label: t('energy.solarUsed'), detail: formatEnergy(solarUsedWh), amount: -bill.solarSaving },
    {
      label: t('energy.bill.exportIncome'),
      detail: formatEnergy(exportedWh),
      amount: -bill.exportIncome,
    },
    {
      label: t('energy.bill.standingCharge'),
      detail: t('energy.bill.dayCount', { count: bill.dayCount }),
      amount: bill.standingCharge,
    },
  ].filter(({ amount }) => amount !== 0);
  const title = t(adjustments.length > 0 ? 'energy.bill.title' : 'energy.bill.cost');

  return (
    <Section title={title}>
      <Card role="group" aria-label={title}>
        <ReceiptLine
          label={t('energy.bill.consumptionCost')}
          detail={formatEnergy(consumedWh)}
          value={formatMoney(bill.cost, currency)}
        />
        {adjustments.map(({ amount, ...line }) => (
          <ReceiptLine key={line.label} {...line} value={formatMoney(amount, currency)} />
        ))}
        <Divider />
        <Row accessible justify="space-between">
          <Text variant="strong">{t(getTotalLabelKey(bill))}</Text>
          <Figure value={formatMoney(bill.total, currency)} />
        </Row>
        {bill.unpricedWh > 0 && (
          <Banner
            tone="warning"
            title={t('energy.bill.unpricedTitle')}
            message={t('energy.bill.unpriced', { energy: formatEnergy(bill.unpricedWh) })}
          />
        )}
      </Card>
    </Section>
  );
}

export function BillCard({ report }: { report: EnergyReport }) {
  const { bill, currency, totals } = report;
  if (bill === null || currency === null) return <MissingTariff />;
  return (
    totals.bases.length > 0 && (
      <Receipt report={report} bill={roundBill(bill, currency)} currency={currency} />
    )
  );
}
