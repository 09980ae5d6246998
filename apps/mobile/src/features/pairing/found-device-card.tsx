import type { Device } from '@home-energy/core/api/devices';
import { useTranslation } from 'react-i18next';
import { useConnection, useLiveDevice } from '../../data/index.ts';
import { Button, Card, Column, Row, Text } from '../../ui/index.ts';
import { DeviceIcon } from '../devices/index.ts';
import { getQuickCommand } from '../devices/parts/quick-command.ts';
import { useDisplayedDevice } from '../devices/parts/use-displayed-device.ts';
import { useSendCommand } from '../devices/parts/use-send-command.ts';

interface FoundDeviceCardProps {
  device: Device;
  index: number;
  deviceCount: number;
}

/** Its button operates the device, so that the user sees which one they are naming. */
export function FoundDeviceCard({ index, deviceCount, ...props }: FoundDeviceCardProps) {
  const { t } = useTranslation();
  const { canControl } = useConnection();
  const { device, disabled } = useDisplayedDevice(useLiveDevice(props.device), canControl);
  const sendCommand = useSendCommand(device);
  const command = deviceCount > 1 ? getQuickCommand(device) : undefined;

  return (
    <Card>
      <Row>
        <DeviceIcon device={device} size={44} />
        <Column flex gap="none">
          <Text variant="heading" role="heading" aria-level={2}>
            {deviceCount > 1
              ? t('pairing.deviceNumber', { number: index + 1, total: deviceCount })
              : t('pairing.paired')}
          </Text>
          <Text variant="caption" color="secondary">
            {device.traits.model ?? device.name}
          </Text>
        </Column>
      </Row>
      {command && (
        <Row justify="space-between">
          <Text variant="caption" color="secondary">
            {t('pairing.identifyHint')}
          </Text>
          <Button
            variant="secondary"
            label={t(`devices.commands.${command}`)}
            disabled={disabled}
            onPress={() => sendCommand({ command })}
          />
        </Row>
      )}
    </Card>
  );
}
