import { getRun } from '@home-energy/core/api/scenarios';
import type { Run } from '@home-energy/core/model/run';
import type { ScreenProps } from '../../app/navigation.ts';
import { useHomeQuery, useLiveRun } from '../../data/index.ts';
import { List, ListRow, QueryView, Screen } from '../../ui/index.ts';
import { usePhraseContext } from '../automate/parts/use-phrase-context.ts';
import { joinPhrases } from '../devices/index.ts';
import { describeRunCause, describeSkipReason } from './describe-run.ts';
import { RunPanel } from './run-panel.tsx';
import { RunStatusLine } from './run-status-line.tsx';
import { SourceLink } from './source-link.tsx';
import { getSourceName } from './source-name.ts';

function RunDetails(props: { run: Run }) {
  const context = usePhraseContext();
  const run = useLiveRun(props.run);
  const timeText = context.format.formatDateTime(run.startedAt);
  return (
    <List>
      <ListRow
        title={getSourceName(run.source, context)}
        subtitle={joinPhrases([timeText, describeRunCause(run.source, null, context)])}
      >
        <RunStatusLine status={run.status} detail={describeSkipReason(run, context)} />
      </ListRow>
      <RunPanel run={run} />
      <SourceLink source={run.source} />
    </List>
  );
}

export function RunScreen({ route }: ScreenProps<'Run'>) {
  const query = useHomeQuery(getRun, { params: { runId: route.params.runId } });
  return (
    <Screen refreshable>
      <QueryView query={query}>{(run) => <RunDetails run={run} />}</QueryView>
    </Screen>
  );
}
