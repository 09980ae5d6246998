import { listScenarios } from '@home-energy/core/api/scenarios';
import Play from 'lucide-react-native/icons/play';
import { useAppNavigation } from '../../app/navigation.ts';
import { useHomeQuery } from '../../data/index.ts';
import { RuleList } from '../automate/parts/rule-list.tsx';
import { ScenarioRow } from './scenario-row.tsx';

export function ScenarioList() {
  const navigation = useAppNavigation();
  return (
    <RuleList
      section="scenarios"
      query={useHomeQuery(listScenarios)}
      emptyIcon={Play}
      renderRow={(scenario) => <ScenarioRow scenario={scenario} />}
      onAdd={() => navigation.navigate('ScenarioEditor')}
    />
  );
}
