import { MAX_CONDITIONS } from '@home-energy/core/api/automations';
import type { Condition } from '@home-energy/core/model/automation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AddRow, List, OptionSheet, Section, useFormField } from '../../../ui/index.ts';
import { RemovableCard } from '../../automate/parts/removable-card.tsx';
import { CONDITION_FIELDS } from './condition-fields.tsx';
import { DEFAULT_CONDITIONS } from './defaults.ts';

export function ConditionsSection() {
  const { t } = useTranslation();
  const { value: conditions, setValue } = useFormField<Condition[]>('conditions');
  const [isAdding, setIsAdding] = useState(false);
  const typeOptions = Object.values(DEFAULT_CONDITIONS).map(({ type }) => ({
    value: type,
    label: t(`automations.conditions.${type}`),
  }));

  function addCondition(type: Condition['type']) {
    setIsAdding(false);
    setValue([...conditions, DEFAULT_CONDITIONS[type]]);
  }

  return (
    <Section title={t('automations.if')} footer={t('automations.conditionsHint')}>
      {conditions.map(({ type }, index) => {
        const ConditionFields = CONDITION_FIELDS[type];
        return (
          <RemovableCard
            key={index}
            title={t(`automations.conditions.${type}`)}
            onRemove={() => setValue(conditions.filter((_, otherIndex) => otherIndex !== index))}
          >
            <ConditionFields name={`conditions.${index}`} />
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
