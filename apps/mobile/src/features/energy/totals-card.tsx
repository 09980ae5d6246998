import type { EnergyTotals } from '@home-energy/core/rules/energy/totals';
import { useTranslation } from 'react-i18next';
import { Card, Section, useFormat } from '../../ui/index.ts';
import { NO_VALUE } from './labelled-figure.tsx';
import { ReceiptLine } from './receipt-line.tsx';

/** To the watt-hour, for checking against a meter or a supplier's bill. */
export function TotalsCard({ totals }: { totals: EnergyTotals }) {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormat();
  const formatExactEnergy = (energyWh: number) => `${formatNumber(energyWh / 1000, 3)} kWh`;
  const { selfConsumptionPct } = totals;
  const hasSolar = totals.producedWh > 0 || totals.exportedWh > 0;

  return (
    <Section title={t('energy.exactFigures')}>
      <Card role="group" aria-label={t('energy.exactFigures')}>
        <ReceiptLine label={t('energy.hourCount')} value={formatNumber(totals.hourCount)} />
        <ReceiptLine label={t('energy.consumed')} value={formatExactEnergy(totals.consumedWh)} />
        {hasSolar && (
          <>
            <ReceiptLine
              label={t('energy.produced')}
              value={formatExactEnergy(totals.producedWh)}
            />
            <ReceiptLine
              label={t('energy.imported')}
              value={formatExactEnergy(totals.importedWh)}
            />
            <ReceiptLine
              label={t(totals.isExportEstimated ? 'energy.exportedEstimate' : 'energy.exported')}
              value={formatExactEnergy(totals.exportedWh)}
            />
            <ReceiptLine
              label={t('energy.selfConsumption')}
              value={selfConsumptionPct === null ? NO_VALUE : formatPercent(selfConsumptionPct, 1)}
            />
          </>
        )}
      </Card>
    </Section>
  );
}
