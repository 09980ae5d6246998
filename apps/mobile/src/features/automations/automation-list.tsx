import { listAutomations } from '@home-energy/core/api/automations';
import Workflow from 'lucide-react-native/icons/workflow';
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
  spacing,
} from '../../ui/index.ts';
import { TabActions } from '../automate/parts/tab-actions.tsx';
import { AutomationRow } from './automation-row.tsx';
import { TemplatesSection } from './templates/templates-section.tsx';

/** A section of the Automate tab. */
export function AutomationList() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canEdit = usePermission('rules.edit');
  const query = useHomeQuery(listAutomations);
  const automations = query.data ?? [];
  const openEditor = () => navigation.navigate('AutomationEditor');

  const emptyState = (
    <EmptyState
      icon={Workflow}
      title={t('automations.emptyTitle')}
      message={t(canEdit ? 'automations.emptyMessage' : 'automate.ownerOnly')}
      action={canEdit ? { label: t('automations.addFirst'), onPress: openEditor } : undefined}
    />
  );

  return (
    <ListScreen
      headerActions={<TabActions addLabel={t('automations.add')} onAdd={openEditor} />}
      header={
        <>
          <ConnectionBanner />
          <CacheNotice query={query} />
        </>
      }
      empty={query.data ? emptyState : <QueryFallback query={query} />}
      ListFooterComponent={canEdit && query.data ? TemplatesSection : null}
      ListFooterComponentStyle={{ paddingTop: spacing.lg }}
      data={automations}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <ListSegment isFirst={index === 0} isLast={index === automations.length - 1}>
          <AutomationRow automation={item} />
        </ListSegment>
      )}
    />
  );
}
