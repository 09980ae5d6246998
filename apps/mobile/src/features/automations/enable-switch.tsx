import { enableAutomation, type Automation } from '@home-energy/core/api/automations';
import { useState } from 'react';
import { useAppNavigation } from '../../app/navigation.ts';
import { useHomeMutation, useIsOnline } from '../../data/index.ts';
import { Switch } from '../../ui/index.ts';

/** An automation that lost its device or scenario cannot run, so its switch opens the editor. */
export function EnableSwitch({ automation, label }: { automation: Automation; label: string }) {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const enableMutation = useHomeMutation(enableAutomation);
  const [requestedValue, setRequestedValue] = useState(automation.enabled);
  const { id: automationId, disabledReason } = automation;

  function handleChange(enabled: boolean) {
    if (disabledReason === 'device-deleted' || disabledReason === 'scenario-deleted') {
      navigation.navigate('AutomationEditor', { automationId });
      return;
    }
    setRequestedValue(enabled);
    enableMutation.mutate({ params: { automationId }, body: { enabled } });
  }

  return (
    <Switch
      label={label}
      value={enableMutation.isPending ? requestedValue : automation.enabled}
      disabled={!isOnline}
      onChange={handleChange}
    />
  );
}
