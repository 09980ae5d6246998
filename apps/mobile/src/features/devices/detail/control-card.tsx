import type { Device } from '@home-energy/core/api/devices';
import type { DeviceKind } from '@home-energy/core/model/device';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection } from '../../../data/index.ts';
import { Banner, Card, ConnectionBanner, useFormat } from '../../../ui/index.ts';
import type { ControlProps } from '../controls/control-props.ts';
import { CoverControl } from '../controls/cover-control.tsx';
import { DimmerControl } from '../controls/dimmer-control.tsx';
import { MeterReading, SensorReadings } from '../controls/readings.tsx';
import { SwitchControl } from '../controls/switch-control.tsx';
import { ThermostatControl } from '../controls/thermostat-control.tsx';
import { useGateway } from '../jobs/use-gateway.ts';
import { useDisplayedDevice } from '../parts/use-displayed-device.ts';
import { useSendCommand } from '../parts/use-send-command.ts';

const CONTROLS: Record<DeviceKind, ComponentType<ControlProps>> = {
  switch: SwitchControl,
  dimmer: DimmerControl,
  cover: CoverControl,
  thermostat: ThermostatControl,
  meter: MeterReading,
  sensor: SensorReadings,
};

function UnreachableBanner({ device }: { device: Device }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const gateway = useGateway(device.gatewayId);
  const advice =
    gateway?.online === false
      ? t('jobs.gatewayOffline', { gateway: gateway.label })
      : t('devices.detail.unreachableAdvice');
  const lastSeen =
    device.lastSeen && t('devices.detail.lastSeen', { time: formatDateTime(device.lastSeen) });
  return (
    <Banner
      tone="warning"
      title={t('devices.detail.unreachableTitle')}
      message={lastSeen ? `${advice} ${lastSeen}` : advice}
    />
  );
}

/** The controls for the device's kind, under the reason why they are disabled, if they are. */
export function ControlCard({ device }: { device: Device }) {
  const { canControl } = useConnection();
  const controlProps = useDisplayedDevice(device, canControl);
  const sendCommand = useSendCommand(device);
  const Control = CONTROLS[device.kind];
  return (
    <>
      <ConnectionBanner />
      {canControl && !device.reachable && <UnreachableBanner device={device} />}
      <Card>
        <Control {...controlProps} sendCommand={sendCommand} />
      </Card>
    </>
  );
}
