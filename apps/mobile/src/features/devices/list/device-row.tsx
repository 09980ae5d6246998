import type { Device } from '@home-energy/core/api/devices';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '../../../app/navigation.ts';
import { useLiveDevice } from '../../../data/index.ts';
import { createStyles, Icon, ListSegment, spacing, Text, Touchable } from '../../../ui/index.ts';
import { BareDeviceIcon } from '../parts/device-icon.tsx';
import { DeviceStateLine } from '../parts/device-state-line.tsx';
import { getQuickCommand } from '../parts/quick-command.ts';
import { useDisplayedDevice } from '../parts/use-displayed-device.ts';
import { QuickToggle } from './quick-toggle.tsx';

const ICON_COLUMN_WIDTH = 64;

interface DeviceRowProps {
  device: Device;
  canControl: boolean;
  isFirst: boolean;
  isLast: boolean;
}

/** Memoized, and subscribed to its own state, command and watts, so a report redraws one row. */
export const DeviceRow = memo(function DeviceRow(props: DeviceRowProps) {
  const { canControl, isFirst, isLast } = props;
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { device, disabled } = useDisplayedDevice(useLiveDevice(props.device), canControl);
  const quickCommand = getQuickCommand(device);

  return (
    <ListSegment isFirst={isFirst} isLast={isLast}>
      <View style={styles.row}>
        {quickCommand && (
          <QuickToggle
            device={device}
            command={quickCommand}
            disabled={disabled}
            style={styles.iconColumn}
          />
        )}
        <Touchable
          onPress={() => navigation.navigate('DeviceDetail', { deviceId: device.id })}
          style={styles.content}
        >
          {!quickCommand && (
            <View style={styles.iconColumn}>
              <BareDeviceIcon device={device} />
            </View>
          )}
          <View style={styles.text}>
            <Text variant="strong">{device.name}</Text>
            <DeviceStateLine device={device} disabled={disabled} />
          </View>
          <Icon icon={ChevronRight} color="outline" />
        </Touchable>
      </View>
    </ListSegment>
  );
});

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.hairline },
  iconColumn: { width: ICON_COLUMN_WIDTH, alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
    paddingRight: spacing.lg,
  },
  text: { flex: 1, paddingRight: spacing.sm },
}));
