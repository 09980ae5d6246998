import {
  POWER_QUANTITIES,
  type PowerCondition,
  type PowerQuantity,
} from '@home-energy/core/model/automation';
import { isMetering } from '@home-energy/core/rules/devices';
import { useTranslation } from 'react-i18next';
import { NumberField, SelectField, useFormField } from '../../../ui/index.ts';
import { useDeviceOptions } from '../../devices/index.ts';
import { MeterWarning } from '../meter-warning.tsx';
import { ComparisonField } from './comparison-field.tsx';

export const DEFAULT_POWER_CONDITION: PowerCondition = {
  type: 'power',
  quantity: 'load',
  deviceId: null,
  comparison: 'above',
  thresholdW: 2000,
  unmeteredLoadW: 0,
};

/** Edits the power trigger or condition at the path `name`. */
export function PowerFields({ name }: { name: string }) {
  const { t } = useTranslation();
  const quantity = useFormField<PowerQuantity>(`${name}.quantity`).value;
  const meterOptions = useDeviceOptions(isMetering);
  return (
    <>
      <SelectField
        name={`${name}.quantity`}
        label={t('automations.power.quantity')}
        options={POWER_QUANTITIES.map((value) => ({
          value,
          label: t(`automations.quantities.${value}`),
        }))}
      />
      {quantity === 'device' ? (
        <SelectField
          name={`${name}.deviceId`}
          label={t('automations.device')}
          options={meterOptions}
        />
      ) : (
        <MeterWarning quantity={quantity} />
      )}
      <ComparisonField name={`${name}.comparison`} />
      <NumberField name={`${name}.thresholdW`} label={t('automations.threshold')} unit="W" />
      {quantity === 'surplus' && (
        <NumberField
          name={`${name}.unmeteredLoadW`}
          label={t('automations.power.unmeteredLoad')}
          hint={t('automations.power.unmeteredLoadHint')}
          unit="W"
        />
      )}
    </>
  );
}
