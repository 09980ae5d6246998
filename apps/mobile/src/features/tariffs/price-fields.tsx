import { useTranslation } from 'react-i18next';
import {
  FieldPair,
  NumberField,
  TimeField,
  useFormat,
  useFormField,
  type FieldProps,
} from '../../ui/index.ts';

/** An amount in the currency that the form's tariff has. */
export function PriceField(props: FieldProps) {
  const { value: currency } = useFormField<string>('tariff.currency');
  const { formatCurrencySymbol } = useFormat();
  return <NumberField {...props} unit={formatCurrencySymbol(currency)} signed />;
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
