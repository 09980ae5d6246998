import type { Run, RunStep } from '@home-energy/core/model/run';
import { useState } from 'react';
import { useLiveRun, usePermission } from '../../data/index.ts';
import { ListRow } from '../../ui/index.ts';
import { usePhraseContext } from '../automate/parts/use-phrase-context.ts';
import { joinPhrases } from '../devices/index.ts';
import { CAUSE_ICONS } from './cause-icons.ts';
import { describeRunCause, describeSkipReason } from './describe-run.ts';
import { RunPanel } from './run-panel.tsx';
import { RunStatusLine } from './run-status-line.tsx';
import { SourceLink } from './source-link.tsx';
import { getSourceName } from './source-name.ts';
import type { ActivityFilter } from './use-activity-pages.ts';

/** What a collapsed row shows: the steps of one device, or else those that did not succeed. */
function listNotableSteps({ status, steps }: Run, deviceId?: string): RunStep[] {
  if (deviceId) return steps.filter(({ action }) => action.deviceId === deviceId);
  return status === 'skipped' ? [] : steps.filter((step) => step.status !== 'ok');
}

interface RunRowProps extends ActivityFilter {
  run: Run;
  userName: string | null;
  timeText: string;
}

export function RunRow({ userName, timeText, deviceId, sourceId, ...props }: RunRowProps) {
  const context = usePhraseContext();
  const run = useLiveRun(props.run);
  const canOpenSource = usePermission('scenarios.launch') && !sourceId;
  // An id rather than a boolean, because a virtualized list reuses this row for other runs.
  const [expandedRunId, setExpandedRunId] = useState<string>();
  const isExpanded = expandedRunId === run.id;
  const steps = isExpanded ? run.steps : listNotableSteps(run, deviceId);

  return (
    <>
      <ListRow
        icon={CAUSE_ICONS[run.source.type]}
        title={getSourceName(run.source, context)}
        subtitle={joinPhrases([timeText, describeRunCause(run.source, userName, context)])}
        aria-expanded={isExpanded}
        onPress={() => setExpandedRunId(isExpanded ? undefined : run.id)}
      >
        <RunStatusLine status={run.status} detail={describeSkipReason(run, context)} />
      </ListRow>
      {steps.length > 0 && <RunPanel run={run} steps={steps} />}
      {isExpanded && canOpenSource && <SourceLink source={run.source} />}
    </>
  );
}
