import type { Condition } from '@home-energy/core/model/automation';
import { ALL_WEEKDAYS, WORKDAYS } from '@home-energy/core/model/schedule';
import { TARIFF_BANDS } from '@home-energy/core/rules/tariff/tariff';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldPair, SegmentedField, TimeField, WeekdaysField } from '../../ui/index.ts';
import { appendDays, describeDays } from '../automate/parts/describe-schedule.ts';
import type { PhraseContext } from '../automate/parts/phrase-context.ts';
import { DEFAULT_DEVICE_CONDITION, DeviceStateFields } from './editor/device-state-fields.tsx';
import { DEFAULT_POWER_CONDITION, PowerFields } from './editor/power-fields.tsx';
import { LocationPrompt } from './location-prompt.tsx';
import { describeReading } from './sentence/describe-reading.ts';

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

interface ConditionDefinition<Value extends Condition = Condition> {
  defaultValue: Value;
  Fields: ComponentType<ConditionFieldsProps>;
  /** The words that follow "if". */
  describeCondition(condition: Value, context: PhraseContext): string;
}

type ConditionDefinitions = { [Value in Condition as Value['type']]: ConditionDefinition<Value> };

export const CONDITION_DEFINITIONS: ConditionDefinitions = {
  'time-window': {
    defaultValue: { type: 'time-window', start: '08:00', end: '22:00', days: ALL_WEEKDAYS },
    Fields: TimeWindowFields,
    describeCondition(condition, context) {
      const [start, end] = [condition.start, condition.end].map(context.format.formatLocalTime);
      return appendDays(context.t('sentence.timeWindow', { start, end }), condition.days, context);
    },
  },
  weekday: {
    defaultValue: { type: 'weekday', days: WORKDAYS },
    Fields: WeekdayFields,
    describeCondition: ({ days }, context) =>
      context.t('sentence.weekday', { days: describeDays(days, context) }),
  },
  sun: {
    defaultValue: { type: 'sun', isUp: false },
    Fields: DaylightFields,
    describeCondition: ({ isUp }, { t }) => t(isUp ? 'sentence.sunUp' : 'sentence.sunDown'),
  },
  device: {
    defaultValue: DEFAULT_DEVICE_CONDITION,
    Fields: DeviceStateFields,
    describeCondition: (condition, context) => describeReading(condition, 'state', context),
  },
  power: {
    defaultValue: DEFAULT_POWER_CONDITION,
    Fields: PowerFields,
    describeCondition: (condition, context) => describeReading(condition, 'state', context),
  },
  'tariff-band': {
    defaultValue: { type: 'tariff-band', band: 'off-peak' },
    Fields: TariffBandFields,
    describeCondition: ({ band }, { t }) => t(`sentence.bands.${band}`),
  },
  away: {
    defaultValue: { type: 'away', isAway: false },
    Fields: AwayFields,
    describeCondition: ({ isAway }, { t }) => t(isAway ? 'sentence.away' : 'sentence.notAway'),
  },
};

export function describeCondition(condition: Condition, context: PhraseContext): string {
  const definition: ConditionDefinition = CONDITION_DEFINITIONS[condition.type];
  return definition.describeCondition(condition, context);
}
