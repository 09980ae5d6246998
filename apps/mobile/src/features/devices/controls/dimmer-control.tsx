import Lightbulb from 'lucide-react-native/icons/lightbulb';
import LightbulbOff from 'lucide-react-native/icons/lightbulb-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { createStyles, fills, radius, useFormat, useTransitionStyle } from '../../../ui/index.ts';
import { describeSwitch } from '../parts/describe-state.ts';
import { ControlButton, SliderWithButtons, StateHeadline } from './control-layout.tsx';
import type { ControlProps } from './control-props.ts';
import { END_MARGIN, SLIDER_HEIGHT, toOffsetY } from './slider-scale.tsx';
import { VerticalSlider } from './vertical-slider.tsx';

const GRIP_HEIGHT = 4;

function LevelDrawing({
  level,
  isDragging,
  disabled,
}: {
  level: number;
  isDragging: boolean;
  disabled: boolean;
}) {
  const styles = useStyles();
  const transition = useTransitionStyle('transform');
  return (
    <View style={styles.track}>
      <Animated.View
        style={[
          styles.fill,
          (level === 0 || disabled) && styles.idleFill,
          { transform: [{ translateY: toOffsetY(level) - END_MARGIN }] },
          isDragging ? { ...transition, transitionDuration: 0 } : transition,
        ]}
      >
        {!disabled && <View style={styles.grip} />}
      </Animated.View>
    </View>
  );
}

export function DimmerControl({ device: { state }, disabled, sendCommand }: ControlProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const level = state.on ? (state.level ?? 100) : 0;

  const slider = (
    <VerticalSlider
      label={t('devices.commands.set-level')}
      value={level}
      valueText={format.formatPercent(level)}
      disabled={disabled}
      onChange={(value) => sendCommand({ command: 'set-level', value })}
    >
      {(draggedLevel) => (
        <LevelDrawing
          level={draggedLevel ?? level}
          isDragging={draggedLevel !== undefined}
          disabled={disabled}
        />
      )}
    </VerticalSlider>
  );

  return (
    <>
      <StateHeadline title={describeSwitch(state, t, format)} />
      <SliderWithButtons slider={slider}>
        <ControlButton
          label={t('devices.commands.on')}
          icon={Lightbulb}
          disabled={disabled}
          onPress={() => sendCommand({ command: 'on' })}
        />
        <ControlButton
          label={t('devices.commands.off')}
          icon={LightbulbOff}
          disabled={disabled}
          onPress={() => sendCommand({ command: 'off' })}
        />
      </SliderWithButtons>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { flex: 1, overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.inset },
  fill: { height: SLIDER_HEIGHT, alignItems: 'center', backgroundColor: fills.on },
  idleFill: { backgroundColor: colors.outline },
  grip: {
    width: 40,
    height: GRIP_HEIGHT,
    marginTop: END_MARGIN - GRIP_HEIGHT / 2,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
}));
