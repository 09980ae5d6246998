import type { Trigger } from '@home-energy/core/model/automation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Chip,
  NumberField,
  Row,
  Section,
  TimeField,
  useFormField,
  WeekdaysField,
} from '../../../ui/index.ts';
import { DurationField } from '../../automate/parts/duration-field.tsx';
import { getTriggerKind, TRIGGER_ICONS, TRIGGER_KINDS } from '../trigger-kinds.ts';
import { DEFAULT_TRIGGERS } from './defaults.ts';
import { DeviceStateFields } from './device-state-fields.tsx';
import { PowerFields } from './power-fields.tsx';
import { SunFields } from './sun-fields.tsx';

function TriggerFields({ type }: Pick<Trigger, 'type'>): ReactElement {
  const { t } = useTranslation();
  const holdField = <DurationField name="trigger.holdSec" label={t('automations.hold')} />;
  switch (type) {
    case 'time':
      return (
        <>
          <TimeField name="trigger.time" label={t('automate.time')} />
          <WeekdaysField name="trigger.days" label={t('automate.weekdays')} />
        </>
      );
    case 'sun':
      return <SunFields />;
    case 'device':
      return (
        <>
          <DeviceStateFields name="trigger" />
          {holdField}
        </>
      );
    case 'power':
      return (
        <>
          <PowerFields name="trigger" />
          {holdField}
          <NumberField
            name="trigger.marginPct"
            label={t('automations.power.margin')}
            hint={t('automations.power.marginHint')}
            unit="%"
          />
        </>
      );
  }
}

export function TriggerSection() {
  const { t } = useTranslation();
  const { value: trigger, setValue } = useFormField<Trigger>('trigger');
  const selectedKind = getTriggerKind(trigger);
  return (
    <Section title={t('automations.when')}>
      <Row wrap role="radiogroup" aria-label={t('automations.when')} gap="sm" style={{ rowGap: 0 }}>
        {TRIGGER_KINDS.map((kind) => (
          <Chip
            key={kind}
            role="radio"
            icon={TRIGGER_ICONS[kind]}
            label={t(`automations.triggers.${kind}`)}
            selected={kind === selectedKind}
            onPress={() => kind !== selectedKind && setValue(DEFAULT_TRIGGERS[kind])}
          />
        ))}
      </Row>
      <Card>
        <TriggerFields type={trigger.type} />
      </Card>
    </Section>
  );
}
