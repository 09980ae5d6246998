import type { Device } from '@home-energy/core/api/devices';
import type { DeviceCommand } from '@home-energy/core/model/command';
import { useTranslation } from 'react-i18next';
import { useHome, useRuntime, type CommandResult } from '../../../data/index.ts';
import { showErrorToast, useConfirm, useFormat } from '../../../ui/index.ts';
import { describeCommandFailure } from './describe-command.ts';
import { describePosition } from './describe-state.ts';

/** Returns a function that sends a command to `device`, and shows a toast if it fails. */
export function useSendCommand(device: Device): (command: DeviceCommand) => void {
  const { t } = useTranslation();
  const format = useFormat();
  const { commandSender, services } = useRuntime();
  const homeId = useHome().id;
  const confirm = useConfirm();
  const { id: deviceId, name } = device;

  function reportFailure(result: CommandResult) {
    services.playHaptic('error');
    const titleKey = result.status === 'timeout' ? 'devices.notConfirmed' : 'devices.commandFailed';
    const sentences = [describeCommandFailure(result, t)];
    const position = result.deviceStatus?.state.position;
    if (typeof position === 'number') {
      sentences.push(
        t('devices.cover.actualPosition', { position: describePosition(position, t, format) }),
      );
    }
    showErrorToast(t(titleKey, { name }), sentences.join(' '));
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
