import { MINUTE_MS } from '@home-energy/core/durations';
import {
  ALL_WEEKDAYS,
  MAX_SUN_OFFSET_MIN,
  SUN_EVENTS,
  type SunEvent,
  type SunSchedule,
} from '@home-energy/core/model/schedule';
import type { LocalTime } from '@home-energy/core/rules/time';
import Sunset from 'lucide-react-native/icons/sunset';
import { useTranslation } from 'react-i18next';
import {
  Checkbox,
  Column,
  SegmentedField,
  Slider,
  TimeField,
  useFormat,
  useFormField,
  WeekdaysField,
} from '../../../ui/index.ts';
import { appendDays } from '../../automate/parts/describe-schedule.ts';
import type { PhraseContext } from '../../automate/parts/phrase-context.ts';
import { LocationPrompt } from '../location-prompt.tsx';
import type { TriggerDefinition, TriggerOfType } from './trigger-definition.ts';

const OFFSET_STEP_MIN = 5;

const DEFAULT_LIMITS = {
  sunrise: { notBefore: '07:00', notAfter: '09:00' },
  sunset: { notBefore: '18:00', notAfter: '21:00' },
};

function OffsetField() {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const { value, setValue } = useFormField<number>('trigger.offsetMin');

  function formatOffset(offsetMin: number): string {
    if (offsetMin === 0) return t('automations.sun.noOffset');
    const duration = formatDuration(Math.abs(offsetMin) * MINUTE_MS);
    return t(offsetMin < 0 ? 'automations.sun.before' : 'automations.sun.after', { duration });
  }

  return (
    <Slider
      label={t('automations.sun.offset')}
      value={value}
      min={-MAX_SUN_OFFSET_MIN}
      max={MAX_SUN_OFFSET_MIN}
      step={OFFSET_STEP_MIN}
      formatValue={formatOffset}
      onChange={setValue}
    />
  );
}

function LimitField({ limit }: { limit: 'notBefore' | 'notAfter' }) {
  const { t } = useTranslation();
  const name = `trigger.${limit}`;
  const event = useFormField<SunEvent>('trigger.event').value;
  const { value, setValue } = useFormField<LocalTime | null>(name);
  return (
    <Column gap="none">
      <Checkbox
        label={t(`automations.sun.${limit}.toggle`)}
        value={value !== null}
        onChange={(isChecked) => setValue(isChecked ? DEFAULT_LIMITS[event][limit] : null)}
      />
      {value !== null && <TimeField name={name} label={t(`automations.sun.${limit}.label`)} />}
    </Column>
  );
}

function SunFields() {
  const { t } = useTranslation();
  return (
    <>
      <LocationPrompt autoOpen />
      <SegmentedField
        name="trigger.event"
        label={t('automations.sun.event')}
        options={SUN_EVENTS.map((value) => ({ value, label: t(`automations.sun.${value}`) }))}
      />
      <Column gap="none">
        <OffsetField />
        <LimitField limit="notBefore" />
        <LimitField limit="notAfter" />
      </Column>
      <WeekdaysField name="trigger.days" label={t('automate.weekdays')} />
    </>
  );
}

function describeSunEvent(
  { event, offsetMin, notBefore, notAfter }: SunSchedule,
  { t, format }: PhraseContext,
): string {
  const direction = offsetMin < 0 ? 'before' : 'after';
  const duration = format.formatDuration(Math.abs(offsetMin) * MINUTE_MS);
  const clause = t(`sentence.${event}.${offsetMin === 0 ? 'at' : direction}`, { duration });
  const limits = [
    notBefore && t('sentence.notBefore', { time: format.formatLocalTime(notBefore) }),
    notAfter && t('sentence.notAfter', { time: format.formatLocalTime(notAfter) }),
  ].filter(Boolean);
  return limits.length > 0 ? `${clause} (${limits.join(', ')})` : clause;
}

export const sunTrigger: TriggerDefinition<TriggerOfType<'sun'>> = {
  labelKey: 'automations.triggers.sun',
  icon: Sunset,
  defaultValue: {
    type: 'sun',
    event: 'sunset',
    offsetMin: 0,
    notBefore: null,
    notAfter: null,
    days: ALL_WEEKDAYS,
  },
  Fields: SunFields,
  describeTrigger: (trigger, context) =>
    appendDays(describeSunEvent(trigger, context), trigger.days, context),
};
