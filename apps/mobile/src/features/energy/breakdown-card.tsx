import type { EnergyBreakdown } from '@home-energy/core/api/energy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Banner,
  Button,
  Card,
  Column,
  radius,
  Row,
  Section,
  Text,
  useFormat,
  useTheme,
} from '../../ui/index.ts';

const COLLAPSED_DEVICE_COUNT = 6;
/** None is a colour of the energy flows, and each stands out on both themes. */
const DEVICE_COLORS = [
  '#1f9e89',
  '#d6577c',
  '#7f9a2b',
  '#b5733c',
  '#5f76d9',
  '#c456b8',
  '#2c9fb8',
  '#d9604c',
];

/** Depends on the id alone, so a device keeps its colour whatever its rank. */
function getDeviceColor(deviceId: string): string | undefined {
  return DEVICE_COLORS[Number.parseInt(deviceId.slice(0, 8), 16) % DEVICE_COLORS.length];
}

interface BreakdownRowProps {
  name: string;
  consumedWh: number;
  totalWh: number;
  color: string | undefined;
}

function BreakdownRow({ name, consumedWh, totalWh, color }: BreakdownRowProps) {
  const { colors } = useTheme();
  const { formatEnergy, formatPercent } = useFormat();
  const sharePct = totalWh > 0 ? (100 * consumedWh) / totalWh : 0;
  const track = { height: 6, borderRadius: radius.round };
  return (
    <Column accessible gap="xs">
      <Row gap="sm" align="baseline">
        <Text style={{ flex: 1 }}>{name}</Text>
        <Text tabular>{formatEnergy(consumedWh)}</Text>
        <Text variant="caption" color="secondary" align="right" tabular style={{ minWidth: 36 }}>
          {formatPercent(sharePct)}
        </Text>
      </Row>
      <View style={[track, { backgroundColor: colors.inset }]}>
        <View style={[track, { width: `${sharePct}%`, backgroundColor: color }]} />
      </View>
    </Column>
  );
}

export function BreakdownCard({ devices, otherWh, excessWh }: EnergyBreakdown) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatEnergy } = useFormat();
  const [isExpanded, setIsExpanded] = useState(false);
  const totalWh = devices.reduce((sum, device) => sum + device.consumedWh, otherWh);
  const shownDevices = isExpanded ? devices : devices.slice(0, COLLAPSED_DEVICE_COUNT);

  return (
    <Section title={t('energy.breakdown.title')} footer={t('energy.breakdown.otherHint')}>
      <Card role="group" aria-label={t('energy.breakdown.title')}>
        {shownDevices.map(({ deviceId, name, isDeleted, consumedWh }) => (
          <BreakdownRow
            key={deviceId}
            name={isDeleted ? t('energy.breakdown.deleted', { name }) : name}
            consumedWh={consumedWh}
            totalWh={totalWh}
            color={getDeviceColor(deviceId)}
          />
        ))}
        <BreakdownRow
          name={t('energy.breakdown.other')}
          consumedWh={otherWh}
          totalWh={totalWh}
          color={colors.outline}
        />
        {shownDevices.length < devices.length && (
          <Button
            variant="plain"
            label={t('energy.breakdown.showAll', { deviceCount: devices.length })}
            onPress={() => setIsExpanded(true)}
          />
        )}
        {excessWh > 0 && (
          <Banner
            tone="warning"
            message={t('energy.breakdown.excess', { energy: formatEnergy(excessWh) })}
          />
        )}
      </Card>
    </Section>
  );
}
