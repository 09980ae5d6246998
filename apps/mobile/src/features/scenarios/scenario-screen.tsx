import { listScenarios, starScenario, type Scenario } from '@home-energy/core/api/scenarios';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation, useGoBack, type ScreenProps } from '../../app/navigation.ts';
import { useHomeMutation, useHomeQuery, useIsOnline, usePermission } from '../../data/index.ts';
import {
  Button,
  CacheNotice,
  ConnectionBanner,
  IconButton,
  Screen,
  StarButton,
} from '../../ui/index.ts';
import { RecentActivity } from '../activity/recent-activity.tsx';
import { LastRunLine } from '../activity/run-status-line.tsx';
import { MissingRuleScreen } from '../automate/parts/missing-rule-screen.tsx';
import { ActionsSection } from './actions/actions-section.tsx';
import { DeleteScenarioSheet } from './delete-scenario-sheet.tsx';
import { LaunchButton } from './launch-button.tsx';

function HeaderActions({ scenario }: { scenario: Scenario }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canEdit = usePermission('rules.edit');
  const starMutation = useHomeMutation(starScenario);
  const params = { scenarioId: scenario.id };
  return (
    <>
      <StarButton
        value={scenario.favourite}
        loading={starMutation.isPending}
        onChange={(favourite) => starMutation.mutate({ params, body: { favourite } })}
      />
      {canEdit && (
        <IconButton
          icon={Pencil}
          label={t('scenarios.edit')}
          onPress={() => navigation.navigate('ScenarioEditor', params)}
        />
      )}
    </>
  );
}

export function ScenarioScreen({ route }: ScreenProps<'Scenario'>) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const isOnline = useIsOnline();
  const canEdit = usePermission('rules.edit');
  const query = useHomeQuery(listScenarios);
  const [isDeleting, setIsDeleting] = useState(false);
  const scenario = query.data?.find(({ id }) => id === route.params.scenarioId);
  if (!scenario) return <MissingRuleScreen query={query} />;

  const { name, lastRun } = scenario;
  const footer = (
    <>
      {lastRun && <LastRunLine status={lastRun.status} startedAt={lastRun.startedAt} />}
      <LaunchButton scenario={scenario} />
    </>
  );

  return (
    <Screen
      refreshable
      title={name}
      footer={footer}
      headerActions={<HeaderActions scenario={scenario} />}
    >
      <ConnectionBanner />
      <CacheNotice query={query} />
      <ActionsSection actions={scenario.actions} />
      <RecentActivity sourceId={scenario.id} />
      {canEdit && (
        <Button
          variant="danger"
          label={t('scenarios.delete')}
          disabled={!isOnline}
          onPress={() => setIsDeleting(true)}
        />
      )}
      {isDeleting && (
        <DeleteScenarioSheet
          scenario={scenario}
          onClose={() => setIsDeleting(false)}
          onDeleted={goBack}
        />
      )}
    </Screen>
  );
}
