import { deleteAutomation, listAutomations } from '@home-energy/core/api/automations';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { useGoBack, type ScreenProps } from '../../app/navigation.ts';
import { useHomeMutation, useHomeQuery, usePermission } from '../../data/index.ts';
import {
  Banner,
  CacheNotice,
  DeleteButton,
  IconButton,
  List,
  ListRow,
  Screen,
} from '../../ui/index.ts';
import { RecentActivity } from '../activity/recent-activity.tsx';
import { MissingRuleScreen } from '../automate/parts/missing-rule-screen.tsx';
import { ActionsSection } from '../scenarios/actions/actions-section.tsx';
import { EnableSwitch } from './enable-switch.tsx';
import { SentenceCard } from './sentence/sentence-card.tsx';

export function AutomationScreen({ route, navigation }: ScreenProps<'Automation'>) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const canEdit = usePermission('rules.edit');
  const query = useHomeQuery(listAutomations);
  const deleteMutation = useHomeMutation(deleteAutomation);
  const { automationId } = route.params;
  const automation = query.data?.find(({ id }) => id === automationId);
  if (!automation) return <MissingRuleScreen query={query} />;

  const { name, enabled, disabledReason, actions } = automation;
  const editButton = (
    <IconButton
      icon={Pencil}
      label={t('automations.edit')}
      onPress={() => navigation.navigate('AutomationEditor', { automationId })}
    />
  );

  return (
    <Screen refreshable title={name} headerActions={canEdit && editButton}>
      <CacheNotice query={query} />
      {disabledReason && (
        <Banner tone="warning" title={t(`automate.disabledReasons.${disabledReason}`)} />
      )}
      <SentenceCard rule={automation} />
      <List>
        <ListRow
          title={t(enabled ? 'automate.enabled' : 'automations.turnedOff')}
          trailing={
            canEdit && <EnableSwitch automation={automation} label={t('automate.enabled')} />
          }
        />
      </List>
      {actions.length > 0 && <ActionsSection actions={actions} />}
      <RecentActivity sourceId={automationId} />
      {canEdit && (
        <DeleteButton
          label={t('automations.delete')}
          name={name}
          loading={deleteMutation.isPending}
          onConfirm={() =>
            deleteMutation.mutate({ params: { automationId } }, { onSuccess: goBack })
          }
        />
      )}
    </Screen>
  );
}
