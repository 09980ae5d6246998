import { launchScenario, type Scenario } from '@home-energy/core/api/scenarios';
import type { Run } from '@home-energy/core/model/run';
import { useTranslation } from 'react-i18next';
import { useConnection, useHomeMutation, useServices } from '../../data/index.ts';
import { Button } from '../../ui/index.ts';

interface LaunchButtonProps {
  scenario: Scenario;
  disabled: boolean;
  onLaunched(run: Run): void;
}

export function LaunchButton({ scenario, disabled, onLaunched }: LaunchButtonProps) {
  const { t } = useTranslation();
  const { playHaptic } = useServices();
  const { canControl } = useConnection();
  const launchMutation = useHomeMutation(launchScenario);

  function handlePress() {
    playHaptic('selection');
    launchMutation.mutate({ params: { scenarioId: scenario.id } }, { onSuccess: onLaunched });
  }

  return (
    <Button
      variant="secondary"
      label={t('scenarios.launch')}
      accessibilityLabel={t('scenarios.launchNamed', { name: scenario.name })}
      disabled={disabled || !canControl || launchMutation.isPending}
      onPress={handlePress}
    />
  );
}
