import type { Device } from '@home-energy/core/api/devices';
import type { DeviceCommand } from '@home-energy/core/model/command';
import { useTranslation } from 'react-i18next';
import { useHome, useRuntime, type CommandResult } from '../../../data/index.ts';
import { showErrorToast, useConfirm } from '../../../ui/index.ts';
import { describeCommandFailure } from './describe-command.ts';

/** Returns a function that sends a command to `device`, and shows a toast if it fails. */
export function useSendCommand(device: Device): (command: DeviceCommand) => void {
  const { t } = useTranslation();
  const { commandSender, services } = useRuntime();
  const homeId = useHome().id;
  const confirm = useConfirm();
  const { id: deviceId, name } = device;

  function reportFailure(result: CommandResult) {
    services.playHaptic('error');
    const titleKey = result.status === 'timeout' ? 'devices.notConfirmed' : 'devices.commandFailed';
    showErrorToast(t(titleKey, { name }), describeCommandFailure(result, t));
  }

  function confirmSwitchOff() {
    return confirm({
      title: t('devices.keepOn.confirmTitle', { name }),
      message: t('devices.keepOn.confirmMessage'),
      confirmLabel: t('devices.commands.off'),
      destructive: true,
    });
  }

  async function sendCommand(command: DeviceCommand) {
    if (device.keepOn && command.command === 'off' && !(await confirmSwitchOff())) return;
    services.playHaptic('selection');
    commandSender.sendCommand({ homeId, deviceId, command, onFailure: reportFailure });
  }

  return (command) => void sendCommand(command);
}
