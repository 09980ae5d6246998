import { listScenarios } from '@home-energy/core/api/scenarios';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../app/navigation.ts';
import { useHomeQuery, usePermission } from '../../data/index.ts';
import {
  CacheNotice,
  ConnectionBanner,
  EmptyState,
  ListScreen,
  ListSegment,
  QueryFallback,
} from '../../ui/index.ts';
import { TabActions } from '../automate/parts/tab-actions.tsx';
import { ScenarioRow } from './scenario-row.tsx';

/** A section of the Automate tab. */
export function ScenarioList() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canEdit = usePermission('rules.edit');
  const query = useHomeQuery(listScenarios);
  const scenarios = query.data ?? [];
  const openEditor = () => navigation.navigate('ScenarioEditor');

  const emptyState = (
    <EmptyState
      icon={Play}
      title={t('scenarios.emptyTitle')}
      message={t(canEdit ? 'scenarios.emptyMessage' : 'automate.ownerOnly')}
      action={canEdit ? { label: t('scenarios.addFirst'), onPress: openEditor } : undefined}
    />
  );

  return (
    <ListScreen
      headerActions={<TabActions addLabel={t('scenarios.add')} onAdd={openEditor} />}
      header={
        <>
          <ConnectionBanner />
          <CacheNotice query={query} />
        </>
      }
      empty={query.data ? emptyState : <QueryFallback query={query} />}
      data={scenarios}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <ListSegment isFirst={index === 0} isLast={index === scenarios.length - 1}>
          <ScenarioRow scenario={item} />
        </ListSegment>
      )}
    />
  );
}
