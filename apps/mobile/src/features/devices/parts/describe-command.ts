import type { DeviceCommand } from '@home-energy/core/model/command';
import type { TFunction } from 'i18next';
import type { CommandResult } from '../../../data/index.ts';
import { describeFailure } from '../../../locales/describe-failure.ts';
import type { Formatters } from '../../../ui/index.ts';

/** "Turn on", "Brightness 40%", "Set to 19 °C". */
export function describeCommand(command: DeviceCommand, t: TFunction, format: Formatters): string {
  if (typeof command.value !== 'number') return t(`devices.commands.${command.command}`);
  const formatValue =
    command.command === 'set-setpoint' ? format.formatTemperature : format.formatPercent;
  return t(`devices.commandsWithValue.${command.command}`, { value: formatValue(command.value) });
}

/** Why a command failed or timed out, as a sentence. */
export function describeCommandFailure(
  { reason, requestFailure }: Pick<CommandResult, 'reason' | 'requestFailure'>,
  t: TFunction,
): string {
  if (requestFailure) return describeFailure(requestFailure);
  return t(`devices.failures.${reason ?? 'timeout'}`);
}
