import type { ActivityEntry } from '@home-energy/core/api/activity';
import type { CommandLogEntry } from '@home-energy/core/api/commands';
import type { CommandStatus } from '@home-energy/core/model/command';
import type { RunStatus } from '@home-energy/core/model/run';
import { ListRow } from '../../ui/index.ts';
import { usePhraseContext } from '../automate/parts/use-phrase-context.ts';
import { describeCommand, describeCommandFailure, joinPhrases } from '../devices/index.ts';
import { CAUSE_ICONS } from './cause-icons.ts';
import { RunRow } from './run-row.tsx';
import { RunStatusLine } from './run-status-line.tsx';
import type { ActivityFilter } from './use-activity-pages.ts';

const RUN_STATUSES_BY_COMMAND_STATUS: Record<CommandStatus, RunStatus> = {
  sent: 'running',
  acked: 'ok',
  failed: 'failed',
  timeout: 'failed',
};

interface CommandRowProps {
  command: CommandLogEntry;
  userName: string | null;
  timeText: string;
  deviceId?: string;
}

function CommandRow({ command, userName, timeText, deviceId }: CommandRowProps) {
  const { t, format, getDeviceName } = usePhraseContext();
  const status = RUN_STATUSES_BY_COMMAND_STATUS[command.status];
  const cause = t(`activity.causes.${command.cause.type}`, {
    userName: userName ?? t('activity.formerUser'),
  });
  return (
    <ListRow
      icon={CAUSE_ICONS[command.cause.type]}
      title={joinPhrases([
        !deviceId && getDeviceName(command.deviceId),
        describeCommand(command, t, format),
      ])}
      subtitle={joinPhrases([timeText, cause, command.cause.sourceName])}
    >
      {/* An external change is an observation, so it has no outcome. */}
      {command.cause.type !== 'external' && (
        <RunStatusLine
          status={status}
          detail={status === 'failed' ? describeCommandFailure(command, t) : undefined}
        />
      )}
    </ListRow>
  );
}

interface ActivityRowProps extends ActivityFilter {
  entry: ActivityEntry;
  timeText: string;
}

export function ActivityRow({ entry, ...rowProps }: ActivityRowProps) {
  return entry.type === 'run' ? (
    <RunRow {...rowProps} run={entry.run} userName={entry.userName} />
  ) : (
    <CommandRow {...rowProps} command={entry.command} userName={entry.userName} />
  );
}
