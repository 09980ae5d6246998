import type { Trigger } from '@home-energy/core/model/automation';
import { useTranslation } from 'react-i18next';
import { Card, ChipGroup, Section, useFormField } from '../../../ui/index.ts';
import {
  getTriggerKind,
  TRIGGER_DEFINITIONS,
  TRIGGER_KINDS,
} from '../triggers/trigger-definitions.ts';

export function TriggerSection() {
  const { t } = useTranslation();
  const { value: trigger, setValue } = useFormField<Trigger>('trigger');
  const selectedKind = getTriggerKind(trigger);
  const { Fields } = TRIGGER_DEFINITIONS[selectedKind];
  const options = TRIGGER_KINDS.map((kind) => {
    const { labelKey, icon } = TRIGGER_DEFINITIONS[kind];
    return { value: kind, label: t(labelKey), icon };
  });
  return (
    <Section title={t('automations.when')}>
      <ChipGroup
        wrap
        label={t('automations.when')}
        options={options}
        value={selectedKind}
        onChange={(kind) => setValue(TRIGGER_DEFINITIONS[kind].defaultValue)}
      />
      <Card>
        <Fields />
      </Card>
    </Section>
  );
}
