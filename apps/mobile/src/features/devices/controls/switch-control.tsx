import Power from 'lucide-react-native/icons/power';
import { useTranslation } from 'react-i18next';
import {
  addOpacity,
  createStyles,
  fills,
  Icon,
  radius,
  spacing,
  Touchable,
  useFormat,
} from '../../../ui/index.ts';
import { describeSwitch } from '../parts/describe-state.ts';
import { StateHeadline } from './control-layout.tsx';
import type { ControlProps } from './control-props.ts';

const BUTTON_SIZE = 176;

export function SwitchControl({ device, disabled, sendCommand }: ControlProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const isOn = device.state.on === true;
  return (
    <>
      <StateHeadline
        title={describeSwitch(device.state, t, format)}
        caption={device.keepOn ? t('devices.keepOn.caption') : undefined}
      />
      <Touchable
        role="switch"
        aria-label={device.name}
        aria-checked={isOn}
        disabled={disabled}
        onPress={() => sendCommand({ command: isOn ? 'off' : 'on' })}
        style={[styles.button, isOn && styles.onButton]}
      >
        <Icon icon={Power} color={isOn ? 'on' : 'secondary'} size={64} />
      </Touchable>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    alignSelf: 'center',
    alignItems: 'center',
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    marginBottom: spacing.lg,
    borderWidth: 8,
    borderColor: colors.hairline,
    borderRadius: radius.round,
    backgroundColor: colors.inset,
  },
  onButton: { borderColor: fills.on, backgroundColor: addOpacity(fills.on, 0.2) },
}));
