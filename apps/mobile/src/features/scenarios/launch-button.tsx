import { launchScenario, type Scenario } from '@home-energy/core/api/scenarios';
import type { Run } from '@home-energy/core/model/run';
import { useTranslation } from 'react-i18next';
import { useConnection, useHomeMutation, useLiveRun, useServices } from '../../data/index.ts';
import { Button, type ButtonProps } from '../../ui/index.ts';

interface LaunchButtonProps extends Pick<ButtonProps, 'variant'> {
  scenario: Scenario;
  onLaunched?(run: Run): void;
}

export function LaunchButton({ scenario, variant, onLaunched }: LaunchButtonProps) {
  const { t } = useTranslation();
  const { playHaptic } = useServices();
  const { canControl } = useConnection();
  const isRunning = useLiveRun(scenario.lastRun)?.status === 'running';
  const launchMutation = useHomeMutation(launchScenario);

  function handlePress() {
    playHaptic('selection');
    launchMutation.mutate({ params: { scenarioId: scenario.id } }, { onSuccess: onLaunched });
  }

  return (
    <Button
      variant={variant}
      label={t('scenarios.launch')}
      accessibilityLabel={t('scenarios.launchNamed', { name: scenario.name })}
      disabled={!canControl || isRunning || launchMutation.isPending}
      onPress={handlePress}
    />
  );
}
