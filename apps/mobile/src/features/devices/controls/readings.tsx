import { useTranslation } from 'react-i18next';
import { useLivePower, usePermission } from '../../../data/index.ts';
import { Column, Figure, Row, spacing, Text, useFormat } from '../../../ui/index.ts';
import { listSensorReadings } from '../parts/describe-state.ts';
import { DeviceIcon } from '../parts/device-icon.tsx';
import type { ControlProps } from './control-props.ts';

interface ReadingProps {
  label: string;
  value: string;
  unit?: string;
  variant?: 'hero' | 'figure';
}

function Reading({ label, ...figureProps }: ReadingProps) {
  return (
    <Column accessible gap="none" align="center">
      <Figure {...figureProps} />
      <Text variant="caption" color="secondary" align="center">
        {label}
      </Text>
    </Column>
  );
}

export function SensorReadings({ device }: ControlProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const noReading = { label: t('devices.state.unknown'), value: '–' };
  const [mainReading = noReading, ...otherReadings] = listSensorReadings(device.state, t, format);
  const { batteryPct } = device.state;
  return (
    <Column gap="lg" align="center" style={{ paddingVertical: spacing.sm }}>
      <DeviceIcon device={device} size={64} />
      <Reading {...mainReading} variant="hero" />
      <Row wrap gap="xxl" justify="center">
        {otherReadings.map((reading) => (
          <Reading key={reading.label} {...reading} />
        ))}
        {batteryPct !== undefined && (
          <Reading label={t('devices.readings.battery')} value={format.formatPercent(batteryPct)} />
        )}
      </Row>
    </Column>
  );
}

export function MeterReading({ device, disabled }: ControlProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const canViewEnergy = usePermission('energy.view');
  const powerW = useLivePower((power) =>
    disabled ? undefined : power.powerWByDeviceId[device.id],
  );
  const isExporting = device.meterRole === 'grid' && powerW !== undefined && powerW < 0;
  return (
    <Column gap="lg" align="center" style={{ paddingVertical: spacing.sm }}>
      <DeviceIcon device={device} size={64} />
      {canViewEnergy ? (
        <Reading
          variant="hero"
          label={t(isExporting ? 'devices.readings.exporting' : 'devices.readings.power')}
          value={powerW === undefined ? '–' : formatNumber(isExporting ? -powerW : powerW)}
          unit="W"
        />
      ) : (
        <Text color="secondary" align="center">
          {t('devices.readings.noEnergyAccess')}
        </Text>
      )}
    </Column>
  );
}
