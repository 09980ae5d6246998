import type { Savings } from '@home-energy/core/api/savings';
import { useTranslation } from 'react-i18next';
import { Banner, Card, Row, Section, Text, useFormat } from '../../ui/index.ts';
import { LabelledFigure } from '../energy/labelled-figure.tsx';

interface FiguresProps extends NonNullable<Savings['alwaysOn']> {
  currency: string | null;
}

function AlwaysOnFigures({ powerW, risenFromW, costPerYear, currency }: FiguresProps) {
  const { t } = useTranslation();
  const { formatMoney, formatNumber, formatPower } = useFormat();
  return (
    <>
      <Row wrap align="flex-start">
        <LabelledFigure label={t('savings.alwaysOn.power')} value={formatNumber(powerW)} unit="W" />
        {costPerYear !== null && currency !== null && (
          <LabelledFigure
            label={t('savings.alwaysOn.cost')}
            value={formatMoney(costPerYear, currency, 0)}
          />
        )}
      </Row>
      {risenFromW !== null && (
        <Banner
          tone="warning"
          message={t('savings.alwaysOn.risen', { power: formatPower(risenFromW) })}
        />
      )}
      <Text variant="caption" color="secondary">
        {t('savings.alwaysOn.method')}
      </Text>
    </>
  );
}

export function AlwaysOnSection({ alwaysOn, currency }: Pick<Savings, 'alwaysOn' | 'currency'>) {
  const { t } = useTranslation();
  const title = t('savings.alwaysOn.title');
  return (
    <Section title={title}>
      <Card role="group" aria-label={title}>
        {alwaysOn ? (
          <AlwaysOnFigures {...alwaysOn} currency={currency} />
        ) : (
          <Text color="secondary">{t('savings.alwaysOn.pending')}</Text>
        )}
      </Card>
    </Section>
  );
}
