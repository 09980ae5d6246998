import { ALL_WEEKDAYS } from '@home-energy/core/model/schedule';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { TimeField, WeekdaysField } from '../../../ui/index.ts';
import { appendDays } from '../../automate/parts/describe-schedule.ts';
import type { TriggerDefinition, TriggerOfType } from './trigger-definition.ts';

function TimeFields() {
  const { t } = useTranslation();
  return (
    <>
      <TimeField name="trigger.time" label={t('automate.time')} />
      <WeekdaysField name="trigger.days" label={t('automate.weekdays')} />
    </>
  );
}

export const timeTrigger: TriggerDefinition<TriggerOfType<'time'>> = {
  labelKey: 'automations.triggers.time',
  icon: Clock,
  defaultValue: { type: 'time', time: '07:00', days: ALL_WEEKDAYS },
  Fields: TimeFields,
  describeTrigger({ time, days }, context) {
    const clause = context.t('sentence.time', { time: context.format.formatLocalTime(time) });
    return appendDays(clause, days, context);
  },
};
