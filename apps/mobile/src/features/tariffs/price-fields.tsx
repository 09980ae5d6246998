import { CURRENCIES } from '@home-energy/core/rules/tariff/plausibility';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FieldPair,
  NumberField,
  SelectField,
  TimeField,
  useFormat,
  useFormField,
} from '../../ui/index.ts';

const MEAN_DAYS_PER_MONTH = 365 / 12;

export function CurrencyField() {
  const { t } = useTranslation();
  const { formatCurrencySymbol } = useFormat();
  const { value: currency } = useFormField<string>('tariff.currency');
  const options = [...new Set([...CURRENCIES, currency])].map((code) => {
    const symbol = formatCurrencySymbol(code);
    return { value: code, label: symbol === code ? code : `${code} (${symbol})` };
  });
  return <SelectField name="tariff.currency" label={t('tariffs.currency')} options={options} />;
}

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
