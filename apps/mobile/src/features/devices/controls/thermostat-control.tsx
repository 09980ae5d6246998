import Hourglass from 'lucide-react-native/icons/hourglass';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Banner, Row } from '../../../ui/index.ts';
import { DEFAULT_SETPOINT_C, getSetpointRange, toValidSetpoint } from '../parts/setpoint-range.ts';
import { ControlButton } from './control-layout.tsx';
import type { ControlProps } from './control-props.ts';
import { SetpointDial } from './setpoint-dial.tsx';

export function ThermostatControl({ device, disabled, sendCommand }: ControlProps) {
  const { t } = useTranslation();
  const { state, traits } = device;
  const { minC, maxC, stepC } = getSetpointRange(traits);
  const knownSetpoint = state.pendingSetpoint ?? state.setpoint;
  const setpoint = knownSetpoint ?? DEFAULT_SETPOINT_C;

  function sendSetpoint(tempC: number) {
    sendCommand({ command: 'set-setpoint', value: toValidSetpoint(tempC, traits) });
  }

  return (
    <>
      <SetpointDial
        device={device}
        setpointC={knownSetpoint}
        disabled={disabled}
        onChange={sendSetpoint}
      />
      <Row justify="center" align="stretch" style={{ minHeight: 68 }}>
        <ControlButton
          label={t('devices.thermostat.cooler')}
          icon={Minus}
          disabled={disabled || setpoint <= minC}
          onPress={() => sendSetpoint(setpoint - stepC)}
        />
        <ControlButton
          label={t('devices.thermostat.warmer')}
          icon={Plus}
          disabled={disabled || setpoint >= maxC}
          onPress={() => sendSetpoint(setpoint + stepC)}
        />
      </Row>
      {state.pendingSetpoint !== undefined && (
        <Banner
          icon={Hourglass}
          title={t('devices.thermostat.waitingTitle')}
          message={t('devices.thermostat.waitingMessage')}
        />
      )}
    </>
  );
}
