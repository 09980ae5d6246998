import type { Condition } from '@home-energy/core/model/automation';
import { TARIFF_BANDS } from '@home-energy/core/rules/tariff/tariff';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldPair, SegmentedField, TimeField, WeekdaysField } from '../../../ui/index.ts';
import { LocationPrompt } from '../location-prompt.tsx';
import { DeviceStateFields } from './device-state-fields.tsx';
import { PowerFields } from './power-fields.tsx';

interface ConditionFieldsProps {
  /** The path of the condition in the form. */
  name: string;
}

function TimeWindowFields({ name }: ConditionFieldsProps) {
  const { t } = useTranslation();
  return (
    <>
      <FieldPair>
        <TimeField name={`${name}.start`} label={t('automations.window.start')} />
        <TimeField name={`${name}.end`} label={t('automations.window.end')} />
      </FieldPair>
      <WeekdaysField
        name={`${name}.days`}
        label={t('automate.weekdays')}
        hint={t('automations.window.hint')}
      />
    </>
  );
}

function WeekdayFields({ name }: ConditionFieldsProps) {
  const { t } = useTranslation();
  return <WeekdaysField name={`${name}.days`} label={t('automate.weekdays')} />;
}

function DaylightFields({ name }: ConditionFieldsProps) {
  const { t } = useTranslation();
  const options = [true, false].map((value) => ({
    value,
    label: t(`automations.daylight.${value}`),
  }));
  return (
    <>
      <LocationPrompt />
      <SegmentedField
        name={`${name}.isUp`}
        label={t('automations.daylight.label')}
        options={options}
      />
    </>
  );
}

function TariffBandFields({ name }: ConditionFieldsProps) {
  const { t } = useTranslation();
  const options = TARIFF_BANDS.map((value) => ({ value, label: t(`tariffs.bands.${value}`) }));
  return (
    <SegmentedField
      name={`${name}.band`}
      label={t('automations.band')}
      hint={t('automations.bandHint')}
      options={options}
    />
  );
}

function AwayFields({ name }: ConditionFieldsProps) {
  const { t } = useTranslation();
  const options = [false, true].map((value) => ({ value, label: t(`automations.away.${value}`) }));
  return (
    <SegmentedField name={`${name}.isAway`} label={t('automations.away.label')} options={options} />
  );
}

export const CONDITION_FIELDS: Record<Condition['type'], ComponentType<ConditionFieldsProps>> = {
  'time-window': TimeWindowFields,
  weekday: WeekdayFields,
  sun: DaylightFields,
  device: DeviceStateFields,
  power: PowerFields,
  'tariff-band': TariffBandFields,
  away: AwayFields,
};
