import type { Device } from '@home-energy/core/api/devices';
import { clampToRange } from '@home-energy/core/numbers';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Gesture,
  GestureDetector,
  type PanGestureHandlerEventPayload,
} from 'react-native-gesture-handler';
import { useServices } from '../../../data/index.ts';
import {
  Column,
  createStyles,
  Figure,
  getAdjustableViewProps,
  radius,
  TARGET_SIZE,
  Text,
  useFormat,
} from '../../../ui/index.ts';
import { DIAL_RADIUS, toDialFraction, toDialPoint } from '../parts/dial-geometry.ts';
import { Dial, TICK_LENGTH } from '../parts/dial.tsx';
import { DEFAULT_SETPOINT_C, getSetpointRange, toValidSetpoint } from '../parts/setpoint-range.ts';

const KNOB_PATH_RADIUS = DIAL_RADIUS - TICK_LENGTH / 2;

interface SetpointDialProps {
  device: Device;
  /** Undefined until the device reports one. */
  setpointC: number | undefined;
  disabled: boolean;
  onChange(setpointC: number): void;
}

/** Calls `onChange` on release. Only the knob drags, so that scrolling never sets the heating. */
export function SetpointDial({ device, setpointC, disabled, onChange }: SetpointDialProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatNumber, formatTemperature } = useFormat();
  const { playHaptic } = useServices();
  const [drag, setDrag] = useState<{ startC: number; currentC: number }>();
  const { minC, maxC, stepC } = getSetpointRange(device.traits);
  const shownC = drag?.currentC ?? setpointC;
  const knobC = shownC ?? DEFAULT_SETPOINT_C;
  const toFraction = (tempC: number) => clampToRange((tempC - minC) / (maxC - minC), 0, 1);
  const knob = toDialPoint(toFraction(knobC), KNOB_PATH_RADIUS);

  function updateDrag({ translationX, translationY }: PanGestureHandlerEventPayload) {
    const startC = drag?.startC ?? knobC;
    const start = toDialPoint(toFraction(startC), KNOB_PATH_RADIUS);
    const pointer = { x: start.x + translationX, y: start.y + translationY };
    const fraction = toDialFraction(pointer, toFraction(knobC));
    const currentC = toValidSetpoint(minC + fraction * (maxC - minC), device.traits);
    if (currentC === knobC) return;
    playHaptic('selection');
    setDrag({ startC, currentC });
  }

  function finishDrag(_event: unknown, isReleased: boolean) {
    setDrag(undefined);
    if (isReleased && drag) onChange(drag.currentC);
  }

  // The short distance lets the drag start before the screen's scroll view claims the touch.
  const pan = Gesture.Pan()
    .minDistance(2)
    .runOnJS(true)
    .enabled(!disabled)
    .onUpdate(updateDrag)
    .onEnd(finishDrag);
  const sliderProps = getAdjustableViewProps({
    label: t('devices.thermostat.target'),
    value: knobC,
    min: minC,
    max: maxC,
    step: stepC,
    formatValue: formatTemperature,
    disabled,
    onChange,
  });

  return (
    <Dial
      fraction={toFraction(knobC)}
      color={disabled || shownC === undefined ? 'outline' : 'heating'}
    >
      <Column accessible role="status" aria-live="polite" gap="none" align="center">
        <Text variant="caption" color="secondary" maxFontSizeMultiplier={1.3}>
          {t('devices.thermostat.target')}
        </Text>
        <Figure
          variant="hero"
          value={shownC === undefined ? '–' : formatNumber(shownC, 1)}
          unit="°C"
        />
        {device.state.tempC !== undefined && (
          <Text variant="caption" color="secondary" maxFontSizeMultiplier={1.1}>
            {t('devices.state.inRoom', { value: formatTemperature(device.state.tempC) })}
          </Text>
        )}
      </Column>
      <GestureDetector gesture={pan}>
        <View {...sliderProps} style={[styles.target, { left: knob.x, top: knob.y }]}>
          <View style={[styles.knob, disabled && styles.disabledKnob]} />
        </View>
      </GestureDetector>
    </Dial>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: {
    position: 'absolute',
    width: TARGET_SIZE,
    height: TARGET_SIZE,
    margin: -TARGET_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  knob: {
    width: 32,
    height: 32,
    borderWidth: 4,
    borderColor: colors.heating,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
  disabledKnob: { borderColor: colors.outline },
}));
