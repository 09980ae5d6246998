import type { Device } from '@home-energy/core/api/devices';
import type { CommandName, DeviceCommand } from '@home-energy/core/model/command';
import { listSupportedCommands } from '@home-energy/core/rules/devices';
import { useTranslation } from 'react-i18next';
import { ChipGroup, Column, Slider, useFormat } from '../../../ui/index.ts';
import { DEFAULT_SETPOINT_C, toValidSetpoint } from './setpoint-range.ts';
import { SetpointStepper } from './setpoint-stepper.tsx';

const DEFAULT_PERCENT = 50;

function createCommand({ state, traits }: Device, command: CommandName): DeviceCommand {
  if (command === 'set-setpoint') {
    return { command, value: toValidSetpoint(state.setpoint ?? DEFAULT_SETPOINT_C, traits) };
  }
  const takesPercent = command === 'set-level' || command === 'set-position';
  return takesPercent ? { command, value: DEFAULT_PERCENT } : { command, value: null };
}

export function isControllable(device: Device): boolean {
  return listSupportedCommands(device).length > 0;
}

/** The command that a new action starts with. `device` must be controllable. */
export function createDefaultCommand(device: Device): DeviceCommand {
  const [command] = listSupportedCommands(device);
  if (!command) throw new Error(`Device kind "${device.kind}" takes no command`);
  return createCommand(device, command);
}

interface CommandEditorProps {
  device: Device;
  value: DeviceCommand;
  /** `command` always has its `value` field, so it can be spread over an action. */
  onChange(command: DeviceCommand): void;
}

function ValueEditor({ device, value: { command, value }, onChange }: CommandEditorProps) {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const label = t(`devices.commands.${command}`);

  if (command === 'set-setpoint') {
    return (
      <SetpointStepper
        label={label}
        traits={device.traits}
        value={value}
        onChange={(setpointC) => onChange({ command, value: setpointC })}
      />
    );
  }
  if (command !== 'set-level' && command !== 'set-position') return null;
  return (
    <Slider
      label={label}
      value={value}
      min={0}
      max={100}
      accessibilityStep={5}
      tint={command === 'set-level' ? 'on' : 'cover'}
      formatValue={formatPercent}
      onChange={(percent) => onChange({ command, value: percent })}
    />
  );
}

/** Edits a command for `device` without sending it. */
export function CommandEditor(props: CommandEditorProps) {
  const { device, value, onChange } = props;
  const { t } = useTranslation();
  const commands = listSupportedCommands(device);
  return (
    <Column gap="sm">
      {commands.length > 1 && (
        <ChipGroup
          wrap
          label={t('devices.command')}
          options={commands.map((name) => ({ value: name, label: t(`devices.commands.${name}`) }))}
          value={value.command}
          onChange={(command) => onChange(createCommand(device, command))}
        />
      )}
      <ValueEditor {...props} />
    </Column>
  );
}
