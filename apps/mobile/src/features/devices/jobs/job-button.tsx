import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import {
  Button,
  Column,
  Row,
  TARGET_SIZE,
  Text,
  useTheme,
  type ButtonProps,
} from '../../../ui/index.ts';
import type { JobController } from './use-job.ts';

interface JobButtonProps extends ButtonProps {
  controller: JobController;
  runningLabel: string;
}

/** Starts a job. While the job runs, it shows progress and offers Cancel. */
export function JobButton({ controller, runningLabel, ...buttonProps }: JobButtonProps) {
  const { t } = useTranslation();
  if (!controller.isRunning) return <Button {...buttonProps} disabled={!controller.canStart} />;
  return (
    <Column gap="sm">
      <JobActivity label={runningLabel} />
      <Button variant="secondary" label={t('common.cancel')} onPress={controller.cancelJob} />
    </Column>
  );
}

export function JobActivity({ label }: { label: string }) {
  const { colors } = useTheme();
  return (
    <Row role="status" aria-live="polite" justify="center" style={{ minHeight: TARGET_SIZE }}>
      <ActivityIndicator aria-hidden color={colors.text} />
      <Text>{label}</Text>
    </Row>
  );
}
