import type { Device } from '@home-energy/core/api/devices';
import { useTranslation } from 'react-i18next';
import { useConnection, useLiveDevice } from '../../data/index.ts';
import { Button, Column, Text } from '../../ui/index.ts';
import { getQuickCommand } from '../devices/parts/quick-command.ts';
import { useDisplayedDevice } from '../devices/parts/use-displayed-device.ts';
import { useSendCommand } from '../devices/parts/use-send-command.ts';

/** Works the device, so that the user sees which of several new ones they are naming. */
export function IdentifyButton(props: { device: Device }) {
  const { t } = useTranslation();
  const { canControl } = useConnection();
  const { device, disabled } = useDisplayedDevice(useLiveDevice(props.device), canControl);
  const sendCommand = useSendCommand(device);
  const command = getQuickCommand(device);
  if (!command) return null;

  return (
    <Column gap="sm">
      <Text color="secondary" align="center">
        {t('pairing.identifyHint')}
      </Text>
      <Button
        variant="secondary"
        label={t(`devices.commands.${command}`)}
        disabled={disabled}
        onPress={() => sendCommand({ command })}
      />
    </Column>
  );
}
