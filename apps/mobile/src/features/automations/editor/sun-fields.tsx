import { MINUTE_MS } from '@home-energy/core/durations';
import { MAX_SUN_OFFSET_MIN, SUN_EVENTS, type SunEvent } from '@home-energy/core/model/schedule';
import type { LocalTime } from '@home-energy/core/rules/time';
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
import { LocationPrompt } from '../location-prompt.tsx';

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

export function SunFields() {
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
