import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldPair, NumberField, TimeField, useFormat, useFormField } from '../../ui/index.ts';

const MEAN_DAYS_PER_MONTH = 365 / 12;

/** An amount in the currency that the form's tariff has. */
export function PriceField(props: Omit<ComponentProps<typeof NumberField>, 'unit'>) {
  const { value: currency } = useFormField<string>('tariff.currency');
  const { formatCurrencySymbol } = useFormat();
  return <NumberField {...props} unit={formatCurrencySymbol(currency)} />;
}

/** Bills state the charge per day or per month, so two fields edit the one value. */
export function StandingChargeFields() {
  const { t } = useTranslation();
  const name = 'tariff.standingChargePerDay';
  return (
    <FieldPair>
      <PriceField name={name} label={t('tariffs.standingCharge')} maximumFractionDigits={4} />
      <PriceField
        name={name}
        label={t('tariffs.monthlyStandingCharge')}
        scale={MEAN_DAYS_PER_MONTH}
        maximumFractionDigits={2}
      />
    </FieldPair>
  );
}

export function OffPeakHoursFields() {
  const { t } = useTranslation();
  return (
    <FieldPair>
      <TimeField name="tariff.offPeakStart" label={t('tariffs.offPeakStart')} />
      <TimeField name="tariff.offPeakEnd" label={t('tariffs.offPeakEnd')} />
    </FieldPair>
  );
}
