import { listAutomations } from '@home-energy/core/api/automations';
import Workflow from 'lucide-react-native/icons/workflow';
import { useAppNavigation } from '../../app/navigation.ts';
import { useHomeQuery } from '../../data/index.ts';
import { RuleList } from '../automate/parts/rule-list.tsx';
import { AutomationRow } from './automation-row.tsx';
import { TemplatesSection } from './templates/templates-section.tsx';

export function AutomationList() {
  const navigation = useAppNavigation();
  return (
    <RuleList
      section="automations"
      query={useHomeQuery(listAutomations)}
      emptyIcon={Workflow}
      renderRow={(automation) => <AutomationRow automation={automation} />}
      onAdd={() => navigation.navigate('AutomationEditor')}
      templates={<TemplatesSection />}
    />
  );
}
