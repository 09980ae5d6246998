import { useTranslation } from 'react-i18next';
import {
  FieldPair,
  NumberField,
  TimeField,
  useFormField,
  type FieldProps,
} from '../../ui/index.ts';

/** An amount in the currency that the form's tariff has. */
export function PriceField(props: FieldProps) {
  const { value: currency } = useFormField<string>('tariff.currency');
  return <NumberField {...props} unit={currency} signed />;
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
