import type { Scenario } from '@home-energy/core/api/scenarios';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../app/navigation.ts';
import { useLiveRun } from '../../data/index.ts';
import { IconButton, ListRow } from '../../ui/index.ts';
import { RunPanel } from '../activity/run-panel.tsx';
import { LastRunLine } from '../activity/run-status-line.tsx';
import { RuleIcon } from '../automate/parts/rule-icon.tsx';
import { LaunchButton } from './launch-button.tsx';
import { SCENARIO_GLYPHS } from './scenario-glyphs.ts';

/** Shows the steps of any run in progress, and keeps those of a run launched here until closed. */
export function ScenarioRow({ scenario }: { scenario: Scenario }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const run = useLiveRun(scenario.lastRun);
  const [launchedRunId, setLaunchedRunId] = useState<string>();
  const isRunning = run?.status === 'running';

  const closeButton = (
    <IconButton
      icon={X}
      color="secondary"
      label={t('scenarios.hideSteps')}
      onPress={() => setLaunchedRunId(undefined)}
    />
  );

  return (
    <>
      <ListRow
        leading={<RuleIcon icon={SCENARIO_GLYPHS[scenario.icon]} />}
        title={scenario.name}
        subtitle={run ? undefined : t('scenarios.actionCount', { count: scenario.actions.length })}
        trailing={
          <LaunchButton
            scenario={scenario}
            variant="secondary"
            onLaunched={({ id }) => setLaunchedRunId(id)}
          />
        }
        onPress={() => navigation.navigate('Scenario', { scenarioId: scenario.id })}
      >
        {run && <LastRunLine status={run.status} startedAt={run.startedAt} />}
      </ListRow>
      {run && (isRunning || run.id === launchedRunId) && (
        <RunPanel run={run} trailing={!isRunning && closeButton} />
      )}
    </>
  );
}
