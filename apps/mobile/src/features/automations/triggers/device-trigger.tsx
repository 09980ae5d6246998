import Radar from 'lucide-react-native/icons/radar';
import { useTranslation } from 'react-i18next';
import { DurationField } from '../../automate/parts/duration-field.tsx';
import { DEFAULT_DEVICE_CONDITION, DeviceStateFields } from '../editor/device-state-fields.tsx';
import { describeStateTrigger } from '../sentence/describe-reading.ts';
import type { TriggerDefinition, TriggerOfType } from './trigger-definition.ts';

function DeviceTriggerFields() {
  const { t } = useTranslation();
  return (
    <>
      <DeviceStateFields name="trigger" />
      <DurationField name="trigger.holdSec" label={t('automations.hold')} />
    </>
  );
}

export const deviceTrigger: TriggerDefinition<TriggerOfType<'device'>> = {
  labelKey: 'automations.triggers.device',
  icon: Radar,
  defaultValue: { ...DEFAULT_DEVICE_CONDITION, holdSec: 0 },
  Fields: DeviceTriggerFields,
  describeTrigger: describeStateTrigger,
};
