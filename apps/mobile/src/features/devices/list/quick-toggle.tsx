import type { Device } from '@home-energy/core/api/devices';
import { useTranslation } from 'react-i18next';
import type { ViewStyle } from 'react-native';
import { Touchable } from '../../../ui/index.ts';
import { DeviceIcon } from '../parts/device-icon.tsx';
import type { getQuickCommand } from '../parts/quick-command.ts';
import { useSendCommand } from '../parts/use-send-command.ts';

interface QuickToggleProps {
  device: Device;
  command: NonNullable<ReturnType<typeof getQuickCommand>>;
  disabled: boolean;
  style: ViewStyle;
}

/** The device's icon, as a control that sends `command`. */
export function QuickToggle({ device, command, ...touchableProps }: QuickToggleProps) {
  const { t } = useTranslation();
  const sendCommand = useSendCommand(device);
  const isCover = device.kind === 'cover';
  return (
    <Touchable
      {...touchableProps}
      role={isCover ? 'button' : 'switch'}
      aria-label={isCover ? `${t(`devices.commands.${command}`)} ${device.name}` : device.name}
      aria-checked={isCover ? undefined : command === 'off'}
      onPress={() => sendCommand({ command })}
    >
      <DeviceIcon device={device} />
    </Touchable>
  );
}
