import { DEFAULT_MARGIN_PCT, type Trigger } from '@home-energy/core/model/automation';
import Sun from 'lucide-react-native/icons/sun';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { NumberField } from '../../../ui/index.ts';
import { DurationField } from '../../automate/parts/duration-field.tsx';
import { DEFAULT_POWER_CONDITION, PowerFields } from '../editor/power-fields.tsx';
import { describeStateTrigger } from '../sentence/describe-reading.ts';
import type { TriggerDefinition, TriggerOfType } from './trigger-definition.ts';

function PowerTriggerFields() {
  const { t } = useTranslation();
  return (
    <>
      <PowerFields name="trigger" />
      <DurationField name="trigger.holdSec" label={t('automations.hold')} />
      <NumberField
        name="trigger.marginPct"
        label={t('automations.power.margin')}
        hint={t('automations.power.marginHint')}
        unit="%"
      />
    </>
  );
}

export const powerTrigger: TriggerDefinition<TriggerOfType<'power'>> = {
  labelKey: 'automations.triggers.power',
  icon: Zap,
  defaultValue: { ...DEFAULT_POWER_CONDITION, holdSec: 60, marginPct: DEFAULT_MARGIN_PCT },
  Fields: PowerTriggerFields,
  describeTrigger: describeStateTrigger,
};

/** A `power` trigger on a solar quantity, which the editor offers as a type of its own. */
export const solarTrigger: typeof powerTrigger = {
  ...powerTrigger,
  labelKey: 'automations.triggers.solar',
  icon: Sun,
  defaultValue: { ...powerTrigger.defaultValue, quantity: 'production' },
};

export function isSolarTrigger(trigger: Trigger): boolean {
  return trigger.type === 'power' && ['production', 'surplus'].includes(trigger.quantity);
}
