import { MAX_CONDITIONS } from '@home-energy/core/api/automations';
import type { Condition } from '@home-energy/core/model/automation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AddRow, List, OptionSheet, Section, useFormField } from '../../../ui/index.ts';
import { RemovableCard } from '../../automate/parts/removable-card.tsx';
import { CONDITION_DEFINITIONS } from '../condition-definitions.tsx';

export function ConditionsSection() {
  const { t } = useTranslation();
  const { value: conditions, setValue } = useFormField<Condition[]>('conditions');
  const [isAdding, setIsAdding] = useState(false);
  const typeOptions = Object.values(CONDITION_DEFINITIONS).map(({ defaultValue: { type } }) => ({
    value: type,
    label: t(`automations.conditions.${type}`),
  }));

  function addCondition(type: Condition['type']) {
    setIsAdding(false);
    setValue([...conditions, CONDITION_DEFINITIONS[type].defaultValue]);
  }

  return (
    <Section title={t('automations.if')} footer={t('automations.conditionsHint')}>
      {conditions.map(({ type }, index) => {
        const { Fields } = CONDITION_DEFINITIONS[type];
        return (
          <RemovableCard
            key={index}
            title={t(`automations.conditions.${type}`)}
            onRemove={() => setValue(conditions.filter((_, otherIndex) => otherIndex !== index))}
          >
            <Fields name={`conditions.${index}`} />
          </RemovableCard>
        );
      })}
      {conditions.length < MAX_CONDITIONS && (
        <List>
          <AddRow title={t('automations.addCondition')} onPress={() => setIsAdding(true)} />
        </List>
      )}
      {isAdding && (
        <OptionSheet
          title={t('automations.addCondition')}
          options={typeOptions}
          selectedValues={[]}
          onPressOption={addCondition}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Section>
  );
}
