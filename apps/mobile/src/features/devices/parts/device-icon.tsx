import type { Device } from '@home-energy/core/api/devices';
import type { CoverType, MeterRole } from '@home-energy/core/model/device';
import type { LucideIcon } from 'lucide-react-native';
import Blinds from 'lucide-react-native/icons/blinds';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Gauge from 'lucide-react-native/icons/gauge';
import Grid2x2 from 'lucide-react-native/icons/grid-2x2';
import Heater from 'lucide-react-native/icons/heater';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Plug from 'lucide-react-native/icons/plug';
import Power from 'lucide-react-native/icons/power';
import Radar from 'lucide-react-native/icons/radar';
import Rows4 from 'lucide-react-native/icons/rows-4';
import Siren from 'lucide-react-native/icons/siren';
import Store from 'lucide-react-native/icons/store';
import Sun from 'lucide-react-native/icons/sun';
import Thermometer from 'lucide-react-native/icons/thermometer';
import UtilityPole from 'lucide-react-native/icons/utility-pole';
import { Icon, IconDisc, type FillName } from '../../../ui/index.ts';

export const COVER_ICONS: Record<CoverType, LucideIcon> = {
  shutter: Rows4,
  blind: Blinds,
  awning: Store,
  window: Grid2x2,
};

const METER_ICONS: Record<MeterRole | 'none', LucideIcon> = {
  grid: UtilityPole,
  solar: Sun,
  load: Gauge,
  appliance: Gauge,
  none: Gauge,
};

function getSensorIcon({ state, traits }: Device): LucideIcon {
  if (traits.contact) return state.open ? DoorOpen : DoorClosed;
  if (state.alarm !== undefined) return Siren;
  return state.tempC !== undefined && state.occupied === undefined ? Thermometer : Radar;
}

export function getDeviceIcon(device: Device): LucideIcon {
  switch (device.kind) {
    case 'switch':
      return device.traits.metering ? Plug : Power;
    case 'dimmer':
      return Lightbulb;
    case 'cover':
      return COVER_ICONS[device.coverType ?? 'shutter'];
    case 'thermostat':
      return Heater;
    case 'meter':
      return METER_ICONS[device.meterRole ?? 'none'];
    case 'sensor':
      return getSensorIcon(device);
  }
}

/** Undefined while the device is idle or unreachable. */
export function getActiveTint({ kind, state, reachable }: Device): FillName | undefined {
  if (!reachable) return undefined;
  if (kind === 'cover') return state.motion || state.position ? 'cover' : undefined;
  if (kind === 'thermostat') {
    const { setpoint, tempC } = state;
    return setpoint !== undefined && tempC !== undefined && tempC < setpoint
      ? 'heating'
      : undefined;
  }
  return state.on ? 'on' : undefined;
}

export function DeviceIcon({ device, size }: { device: Device; size?: number }) {
  return <IconDisc icon={getDeviceIcon(device)} tint={getActiveTint(device)} size={size} />;
}

/** For a row or a tile without a toggle: there, only an icon that can be tapped sits in a disc. */
export function BareDeviceIcon({ device }: { device: Device }) {
  return (
    <Icon icon={getDeviceIcon(device)} color={getActiveTint(device) ?? 'secondary'} size={22} />
  );
}
