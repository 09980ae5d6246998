import type { Device } from '@home-energy/core/api/devices';
import { useTranslation } from 'react-i18next';
import { useLivePower } from '../../../data/index.ts';
import { Text, useFormat, type ColorName } from '../../../ui/index.ts';
import { describeState, hasLowBattery, joinPhrases } from './describe-state.ts';

function getLineColor({ reachable, state, keepOn }: Device): ColorName {
  if (!reachable) return 'warning';
  if (state.alarm || (keepOn && state.on === false)) return 'danger';
  return hasLowBattery(state) ? 'warning' : 'secondary';
}

/** Subscribed to the device's watts, which it omits while `disabled` because they are stale. */
export function DeviceStateLine({ device, disabled }: { device: Device; disabled: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  const powerW = useLivePower((power) => power.powerWByDeviceId[device.id]);
  const showsPower = !disabled && powerW !== undefined && device.state.on !== false;
  return (
    <Text variant="caption" color={getLineColor(device)} tabular>
      {joinPhrases([describeState(device, t, format), showsPower && format.formatPower(powerW)])}
    </Text>
  );
}
