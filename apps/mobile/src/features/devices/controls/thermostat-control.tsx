import Hourglass from 'lucide-react-native/icons/hourglass';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Banner, Column, Figure, Row, Text, useFormat } from '../../../ui/index.ts';
import { Dial } from '../parts/dial.tsx';
import { DEFAULT_SETPOINT_C, getSetpointRange, toValidSetpoint } from '../parts/setpoint-range.ts';
import { ControlButton } from './control-layout.tsx';
import type { ControlProps } from './control-props.ts';

export function ThermostatControl({
  device: { state, traits },
  disabled,
  sendCommand,
}: ControlProps) {
  const { t } = useTranslation();
  const { formatNumber, formatTemperature } = useFormat();
  const { minC, maxC, stepC } = getSetpointRange(traits);
  const knownSetpoint = state.pendingSetpoint ?? state.setpoint;
  const setpoint = knownSetpoint ?? DEFAULT_SETPOINT_C;

  function changeSetpoint(changeC: number) {
    sendCommand({ command: 'set-setpoint', value: toValidSetpoint(setpoint + changeC, traits) });
  }

  return (
    <>
      <Dial
        fraction={(setpoint - minC) / (maxC - minC)}
        color={disabled || knownSetpoint === undefined ? 'outline' : 'heating'}
      >
        <Column accessible role="status" aria-live="polite" gap="none" align="center">
          <Text variant="caption" color="secondary" maxFontSizeMultiplier={1.3}>
            {t('devices.thermostat.target')}
          </Text>
          <Figure
            variant="hero"
            value={knownSetpoint === undefined ? '–' : formatNumber(setpoint, 1)}
            unit="°C"
          />
          {state.tempC !== undefined && (
            <Text variant="caption" color="secondary" maxFontSizeMultiplier={1.1}>
              {t('devices.state.inRoom', { value: formatTemperature(state.tempC) })}
            </Text>
          )}
        </Column>
      </Dial>
      <Row justify="center" align="stretch" style={{ minHeight: 68 }}>
        <ControlButton
          label={t('devices.thermostat.cooler')}
          icon={Minus}
          disabled={disabled || setpoint <= minC}
          onPress={() => changeSetpoint(-stepC)}
        />
        <ControlButton
          label={t('devices.thermostat.warmer')}
          icon={Plus}
          disabled={disabled || setpoint >= maxC}
          onPress={() => changeSetpoint(stepC)}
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
