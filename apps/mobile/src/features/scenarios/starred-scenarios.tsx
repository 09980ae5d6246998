import { listScenarios } from '@home-energy/core/api/scenarios';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../app/navigation.ts';
import { useHomeQuery } from '../../data/index.ts';
import { List, ListRow, Section } from '../../ui/index.ts';
import { ScenarioRow } from './scenario-row.tsx';

/** A section of the Dashboard, shown once the home has a scenario. */
export function StarredScenarios() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const scenarios = useHomeQuery(listScenarios).data ?? [];
  if (scenarios.length === 0) return null;

  const starredScenarios = scenarios.filter((scenario) => scenario.favourite);
  return (
    <Section title={t('scenarios.starred.title')}>
      <List>
        {starredScenarios.map((scenario) => (
          <ScenarioRow key={scenario.id} scenario={scenario} />
        ))}
        {starredScenarios.length === 0 && (
          <ListRow
            icon={Star}
            title={t('scenarios.starred.emptyTitle')}
            subtitle={t('scenarios.starred.emptyMessage')}
            onPress={() =>
              navigation.navigate('Tabs', { screen: 'Automate', params: { section: 'scenarios' } })
            }
          />
        )}
      </List>
    </Section>
  );
}
