import { listScenarios } from '@home-energy/core/api/scenarios';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../app/navigation.ts';
import { useHomeQuery } from '../../data/index.ts';
import { Button, SelectField } from '../../ui/index.ts';
import { SCENARIO_GLYPHS } from './scenario-glyphs.ts';

/** Picks the form's `scenarioId`. */
export function ScenarioField() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const scenarios = useHomeQuery(listScenarios).data;
  const options = (scenarios ?? []).map(({ id, name, icon }) => ({
    value: id,
    label: name,
    icon: SCENARIO_GLYPHS[icon],
  }));
  return (
    <>
      <SelectField name="scenarioId" label={t('scenarios.scenario')} options={options} />
      {scenarios?.length === 0 && (
        <Button
          variant="secondary"
          label={t('scenarios.addFirst')}
          onPress={() => navigation.navigate('ScenarioEditor')}
        />
      )}
    </>
  );
}
