import type { Device } from '@home-energy/core/api/devices';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../../../app/navigation.ts';
import { useLiveDevice, useLivePower } from '../../../data/index.ts';
import { createStyles, Icon, ListSegment, spacing, Text, Touchable } from '../../../ui/index.ts';
import { DeviceIcon, getActiveTint, getDeviceIcon } from '../parts/device-icon.tsx';
import { DeviceStateLine } from '../parts/device-state-line.tsx';
import { getQuickCommand } from '../parts/quick-command.ts';
import { useDisplayedDevice } from '../parts/use-displayed-device.ts';
import { useSendCommand } from '../parts/use-send-command.ts';

const ICON_COLUMN_WIDTH = 64;

interface QuickToggleProps {
  device: Device;
  command: NonNullable<ReturnType<typeof getQuickCommand>>;
  disabled: boolean;
}

function QuickToggle({ device, command, disabled }: QuickToggleProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const sendCommand = useSendCommand(device);
  const isCover = device.kind === 'cover';
  return (
    <Touchable
      role={isCover ? 'button' : 'switch'}
      aria-label={isCover ? `${t(`devices.commands.${command}`)} ${device.name}` : device.name}
      aria-checked={isCover ? undefined : command === 'off'}
      disabled={disabled}
      onPress={() => sendCommand({ command })}
      style={styles.iconColumn}
    >
      <DeviceIcon device={device} />
    </Touchable>
  );
}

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
  const powerW = useLivePower((power) => power.powerWByDeviceId[device.id]);
  const quickCommand = getQuickCommand(device);

  return (
    <ListSegment isFirst={isFirst} isLast={isLast}>
      <View style={styles.row}>
        {quickCommand && <QuickToggle device={device} command={quickCommand} disabled={disabled} />}
        <Touchable
          onPress={() => navigation.navigate('DeviceDetail', { deviceId: device.id })}
          style={styles.content}
        >
          {/* Only an icon that can be tapped sits in a disc. */}
          {!quickCommand && (
            <View style={styles.iconColumn}>
              <Icon
                icon={getDeviceIcon(device)}
                color={getActiveTint(device) ?? 'secondary'}
                size={22}
              />
            </View>
          )}
          <View style={styles.text}>
            <Text variant="strong">{device.name}</Text>
            <DeviceStateLine device={device} powerW={disabled ? undefined : powerW} />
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
