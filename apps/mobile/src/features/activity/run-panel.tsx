import { cancelRun } from '@home-energy/core/api/scenarios';
import type { Run, RunStep } from '@home-energy/core/model/run';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useHomeMutation, useIsOnline } from '../../data/index.ts';
import { Button, Column, createStyles, radius, Row, spacing, useFormat } from '../../ui/index.ts';
import { RunSteps } from './run-steps.tsx';
import { getSourceName } from './source-name.ts';

function CancelButton({ run }: { run: Run }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isOnline = useIsOnline();
  const cancelMutation = useHomeMutation(cancelRun);
  return (
    <Button
      variant="secondary"
      label={t('common.cancel')}
      accessibilityLabel={t('activity.cancelRun', {
        name: getSourceName(run.source, { t, format }),
      })}
      disabled={!isOnline}
      loading={cancelMutation.isPending}
      onPress={() => cancelMutation.mutate({ params: { runId: run.id } })}
    />
  );
}

interface RunPanelProps {
  run: Run;
  /** All of the run's by default. */
  steps?: RunStep[];
  /** An icon button in the top corner. */
  trailing?: ReactNode;
}

/** Goes under a `ListRow`: the steps of a run, and Cancel while it lasts. */
export function RunPanel({ run, steps = run.steps, trailing }: RunPanelProps) {
  const styles = useStyles();
  return (
    <Row align="flex-start" gap="none" style={styles.panel}>
      <Column flex style={styles.content}>
        <RunSteps steps={steps} startedAt={run.startedAt} />
        {run.status === 'running' && <CancelButton run={run} />}
      </Column>
      {trailing}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: {
    marginHorizontal: spacing.sm,
    marginBottom: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.inset,
  },
  content: { padding: spacing.md },
}));
