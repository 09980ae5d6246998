import type { RunSource } from '@home-energy/core/model/run';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../app/navigation.ts';
import { ListRow } from '../../ui/index.ts';

/** A row that opens the rule that started a run. */
export function SourceLink({ source }: { source: RunSource }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  function openSource() {
    if (source.type === 'scenario') navigation.navigate('Scenario', { scenarioId: source.id });
    else if (source.type === 'automation')
      navigation.navigate('Automation', { automationId: source.id });
    else navigation.popTo('Tabs', { screen: 'Automate', params: { section: 'calendar' } });
  }

  return <ListRow title={t(`activity.openSource.${source.type}`)} onPress={openSource} />;
}
