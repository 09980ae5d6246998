import type { Run, RunStep } from '@home-energy/core/model/run';
import { useTranslation } from 'react-i18next';
import { useClock } from '../../data/index.ts';
import { Column, Icon, Row, Text, useFormat, useToneColors } from '../../ui/index.ts';
import { usePhraseContext } from '../automate/parts/use-phrase-context.ts';
import { describeCommand, joinPhrases } from '../devices/index.ts';
import { describeStepReason } from './describe-run.ts';
import { RUN_STATUS_STYLES } from './run-status-line.tsx';

const STEP_STYLES = {
  ...RUN_STATUS_STYLES,
  waiting: RUN_STATUS_STYLES.running,
  sent: RUN_STATUS_STYLES.running,
};

/** The status, or a countdown while the step's delay runs. */
function useStatusText({ status, dueAt }: RunStep): string {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  return useClock((nowMs) => {
    const remainingMs = status === 'waiting' && dueAt ? Date.parse(dueAt) - nowMs : 0;
    return remainingMs > 0
      ? t('activity.dueIn', { duration: formatDuration(remainingMs) })
      : t(`activity.stepStatuses.${status}`);
  });
}

/** A cancelled run skips the delay of an owed "off", but the command itself goes out. */
function toDisplayedStep(step: RunStep): RunStep {
  return step.reason === 'sent-early' ? { ...step, status: 'sent' } : step;
}

interface StepLineProps {
  step: RunStep;
  title: string;
  startedAt: string;
}

function StepLine({ step, title, startedAt }: StepLineProps) {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const { icon, tone } = STEP_STYLES[step.status];
  const { color } = useToneColors(tone);
  const statusText = useStatusText(step);
  const sentTime = formatTime(step.sentAt ?? startedAt);
  return (
    <Row accessible role="listitem" align="flex-start" gap="sm">
      <Icon icon={icon} color={color} size={17} />
      <Column flex gap="none">
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="secondary" tabular>
          {joinPhrases([
            statusText,
            sentTime !== formatTime(startedAt) && sentTime,
            step.reason !== null && describeStepReason(step.reason, t),
          ])}
        </Text>
      </Column>
    </Row>
  );
}

export function RunSteps({ steps, startedAt }: Pick<Run, 'steps' | 'startedAt'>) {
  const { t, format, getDeviceName } = usePhraseContext();
  return (
    <Column role="list" gap="sm">
      {steps.map((step, index) => (
        <StepLine
          key={index}
          step={toDisplayedStep(step)}
          startedAt={startedAt}
          title={joinPhrases([
            getDeviceName(step.action.deviceId),
            describeCommand(step.action, t, format),
          ])}
        />
      ))}
    </Column>
  );
}
