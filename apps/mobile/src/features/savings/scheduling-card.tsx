import type { SchedulingSavings } from '@home-energy/core/api/savings';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../app/navigation.ts';
import { Card, Column, Divider, Figure, List, ListRow, Text, useFormat } from '../../ui/index.ts';
import { ReceiptLine } from '../energy/receipt-line.tsx';

/** A smaller loss is shown as zero, and so is not called one. */
const MIN_LOSS = 0.005;

type LoadSavings = SchedulingSavings['loads'][number];

function LoadLine({ load, currency }: { load: LoadSavings; currency: string }) {
  const { t } = useTranslation();
  const { formatDate, formatLocalTime, formatMoney } = useFormat();
  const time = formatLocalTime(load.usualStart);
  const baseline = load.baselineDates
    ? t('savings.scheduling.measuredBaseline', {
        time,
        firstDate: formatDate(load.baselineDates.firstDate, 'dayMonth'),
        lastDate: formatDate(load.baselineDates.lastDate),
      })
    : t('savings.scheduling.statedBaseline', { time });
  return (
    <ReceiptLine
      label={load.name}
      detail={load.isEstimated ? `${baseline} ${t('savings.scheduling.estimated')}` : baseline}
      value={formatMoney(load.amount, currency)}
    />
  );
}

function ResultCard({ savings, currency }: { savings: SchedulingSavings; currency: string }) {
  const { t } = useTranslation();
  const { formatDate, formatMoney, formatPercent } = useFormat();
  const { amount, sharePct, dayCount, firstDate, loads } = savings;
  const outcome = amount <= -MIN_LOSS ? 'loss' : 'gain';

  return (
    <Card role="group" aria-label={t('scheduling.title')}>
      <Column accessible gap="none">
        <Text variant="strong" color={outcome === 'loss' ? 'danger' : 'text'}>
          {t(`savings.scheduling.${outcome}`)}
        </Text>
        <Figure variant="hero" value={formatMoney(Math.abs(amount), currency)} />
        {sharePct !== null && (
          <Text>
            {t(`savings.scheduling.${outcome}Share`, {
              share: formatPercent(Math.abs(sharePct), 1),
            })}
          </Text>
        )}
        <Text variant="caption" color="secondary">
          {t('savings.scheduling.period', { count: dayCount, date: formatDate(firstDate) })}
        </Text>
      </Column>
      <Divider />
      {loads.map((load) => (
        <LoadLine key={load.deviceId} load={load} currency={currency} />
      ))}
    </Card>
  );
}

interface SchedulingCardProps {
  savings: SchedulingSavings | null;
  hasLoads: boolean;
  currency: string;
}

export function SchedulingCard({ savings, hasLoads, currency }: SchedulingCardProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (savings) return <ResultCard savings={savings} currency={currency} />;
  return (
    <List>
      <ListRow
        icon={CalendarClock}
        title={t('scheduling.title')}
        subtitle={t(hasLoads ? 'savings.scheduling.pending' : 'savings.scheduling.noLoads')}
        onPress={() => navigation.navigate('Scheduling')}
      />
    </List>
  );
}
