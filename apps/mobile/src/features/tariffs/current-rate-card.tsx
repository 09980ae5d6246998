import type { CurrentRate } from '@home-energy/core/api/tariffs';
import { useTranslation } from 'react-i18next';
import { Badge, Card, Column, Divider, Figure, Row, Text } from '../../ui/index.ts';
import { ColourLabel } from './colour-label.tsx';
import { useTariffText } from './use-tariff-text.ts';

export function CurrentRateCard({ rate }: { rate: CurrentRate }) {
  const { t } = useTranslation();
  const { formatPrice } = useTariffText();
  const { importPrice, currency, colours } = rate;

  return (
    <Card role="group" aria-label={t('tariffs.currentPrice')}>
      <Column gap="none">
        <Row justify="space-between">
          <Text variant="caption" color="secondary">
            {t('tariffs.currentPrice')}
          </Text>
          {rate.band === 'off-peak' && <Badge tone="success" label={t('tariffs.bands.off-peak')} />}
        </Row>
        {importPrice === null ? (
          <Text variant="heading">{t('tariffs.unknownPrice')}</Text>
        ) : (
          <Figure variant="hero" value={formatPrice(importPrice, currency)} unit="/ kWh" />
        )}
      </Column>
      {colours && (
        <>
          <Divider />
          <Row align="flex-start">
            {(['today', 'tomorrow'] as const).map((day) => (
              <Column key={day} accessible gap="none" flex>
                <Text variant="caption" color="secondary">
                  {t(`tariffs.${day}`)}
                </Text>
                <ColourLabel colour={colours[day]} />
              </Column>
            ))}
          </Row>
        </>
      )}
    </Card>
  );
}
