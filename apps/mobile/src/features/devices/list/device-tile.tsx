import type { Device } from '@home-energy/core/api/devices';
import { memo } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '../../../app/navigation.ts';
import { useLiveDevice } from '../../../data/index.ts';
import {
  addOpacity,
  createStyles,
  fills,
  radius,
  spacing,
  Text,
  Touchable,
} from '../../../ui/index.ts';
import { BareDeviceIcon, getActiveTint } from '../parts/device-icon.tsx';
import { DeviceStateLine } from '../parts/device-state-line.tsx';
import { getQuickCommand } from '../parts/quick-command.ts';
import { useDisplayedDevice } from '../parts/use-displayed-device.ts';
import { QuickToggle } from './quick-toggle.tsx';

const ICON_AREA_SIZE = 60;

interface DeviceTileProps {
  device: Device;
  canControl: boolean;
}

/** Like a `DeviceRow`, its icon toggles the device and the rest opens its details. */
export const DeviceTile = memo(function DeviceTile(props: DeviceTileProps) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { device, disabled } = useDisplayedDevice(useLiveDevice(props.device), props.canControl);
  const quickCommand = getQuickCommand(device);
  const tint = disabled ? undefined : getActiveTint(device);
  const tintStyle = tint && {
    backgroundColor: addOpacity(fills[tint], 0.1),
    borderColor: addOpacity(fills[tint], 0.5),
  };

  return (
    <View style={[styles.tile, tintStyle]}>
      <Touchable
        onPress={() => navigation.navigate('DeviceDetail', { deviceId: device.id })}
        style={styles.content}
      >
        {!quickCommand && (
          <View style={styles.iconArea}>
            <BareDeviceIcon device={device} />
          </View>
        )}
        <Text variant="strong">{device.name}</Text>
        <DeviceStateLine device={device} disabled={disabled} />
      </Touchable>
      {quickCommand && (
        <QuickToggle
          device={device}
          command={quickCommand}
          disabled={disabled}
          style={styles.iconArea}
        />
      )}
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  content: {
    flexGrow: 1,
    justifyContent: 'flex-start',
    padding: spacing.md,
    paddingTop: ICON_AREA_SIZE,
  },
  iconArea: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: ICON_AREA_SIZE,
    height: ICON_AREA_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
