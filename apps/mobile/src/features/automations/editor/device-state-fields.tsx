import type {
  DeviceCondition,
  StateField,
  StatePredicate,
} from '@home-energy/core/model/automation';
import { listStateFields } from '@home-energy/core/rules/automations/readings';
import { useTranslation } from 'react-i18next';
import { Field, NumberField, SegmentedField, Select, useFormField } from '../../../ui/index.ts';
import { useDeviceOptions } from '../../devices/index.ts';
import { isTemperatureField } from '../sentence/describe-reading.ts';
import { ComparisonField } from './comparison-field.tsx';

export const DEFAULT_PREDICATES: Record<StateField, StatePredicate> = {
  on: { field: 'on', equals: true },
  open: { field: 'open', equals: true },
  occupied: { field: 'occupied', equals: true },
  alarm: { field: 'alarm', equals: true },
  level: { field: 'level', comparison: 'above', threshold: 50 },
  position: { field: 'position', comparison: 'above', threshold: 50 },
  tempC: { field: 'tempC', comparison: 'above', threshold: 25 },
  setpoint: { field: 'setpoint', comparison: 'above', threshold: 21 },
  humidityPct: { field: 'humidityPct', comparison: 'above', threshold: 70 },
  batteryPct: { field: 'batteryPct', comparison: 'below', threshold: 15 },
};

export const DEFAULT_DEVICE_CONDITION: DeviceCondition = {
  type: 'device',
  deviceId: '',
  state: DEFAULT_PREDICATES.on,
};

function PredicateFields({ name }: { name: string }) {
  const { t } = useTranslation();
  const predicate = useFormField<StatePredicate>(name).value;
  if ('equals' in predicate) {
    const options = [true, false].map((value) => ({
      value,
      label: t(`automations.states.${predicate.field}.${value}`),
    }));
    return (
      <SegmentedField name={`${name}.equals`} label={t('automations.state')} options={options} />
    );
  }
  return (
    <>
      <ComparisonField name={`${name}.comparison`} />
      <NumberField
        name={`${name}.threshold`}
        label={t('automations.threshold')}
        unit={isTemperatureField(predicate.field) ? '°C' : '%'}
        signed={predicate.field === 'tempC'}
      />
    </>
  );
}

/** Edits the device trigger or condition at the path `name`. */
export function DeviceStateFields({ name }: { name: string }) {
  const { t } = useTranslation();
  const { value: condition, setValue } = useFormField<DeviceCondition>(name);
  const options = useDeviceOptions((device) => listStateFields(device).length > 0);
  const stateFields = listFieldsOfDevice(condition.deviceId);

  function listFieldsOfDevice(deviceId: string) {
    const option = options.find(({ value }) => value === deviceId);
    return option ? listStateFields(option.device) : [];
  }

  function selectDevice(deviceId: string) {
    const fields = listFieldsOfDevice(deviceId);
    const [firstField = 'on'] = fields;
    const state = fields.includes(condition.state.field)
      ? condition.state
      : DEFAULT_PREDICATES[firstField];
    setValue({ ...condition, deviceId, state });
  }

  return (
    <>
      <Field name={`${name}.deviceId`} label={t('automations.device')}>
        <Select
          label={t('automations.device')}
          options={options}
          value={condition.deviceId}
          onChange={selectDevice}
        />
      </Field>
      {stateFields.length > 1 && (
        <Field name={`${name}.state.field`} label={t('automations.reading')}>
          <Select
            label={t('automations.reading')}
            options={stateFields.map((value) => ({
              value,
              label: t(`automations.fields.${value}`),
            }))}
            value={condition.state.field}
            onChange={(field) => setValue({ ...condition, state: DEFAULT_PREDICATES[field] })}
          />
        </Field>
      )}
      {stateFields.length > 0 && <PredicateFields name={`${name}.state`} />}
    </>
  );
}
