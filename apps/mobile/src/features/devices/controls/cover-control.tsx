import type { Device } from '@home-energy/core/api/devices';
import { supportsCommand } from '@home-energy/core/rules/devices';
import type { LucideIcon } from 'lucide-react-native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Square from 'lucide-react-native/icons/square';
import { useTranslation } from 'react-i18next';
import { Text, useFormat } from '../../../ui/index.ts';
import { describePosition, joinPhrases } from '../parts/describe-state.ts';
import { ControlButton, SliderWithButtons, StateHeadline } from './control-layout.tsx';
import type { ControlProps } from './control-props.ts';
import { CoverSlider, opensDownward } from './cover-slider.tsx';

type CoverCommand = 'open' | 'stop' | 'close' | 'favourite';

/** Why the slider cannot be used, if it cannot. */
function getSliderHintKey(cover: Device) {
  if (!supportsCommand(cover, 'set-position')) {
    return cover.protocol === 'rts'
      ? 'devices.cover.needsTravelTimes'
      : 'devices.cover.notPositionable';
  }
  return cover.state.estimated && cover.state.position === null
    ? 'devices.cover.needsFullTravel'
    : undefined;
}

export function CoverControl(props: ControlProps) {
  const { device, disabled, sendCommand } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const { motion, position, estimated } = device.state;
  const isPositionKnown = typeof position === 'number';
  const hintKey = getSliderHintKey(device);

  // The position disables no button: it can be an estimate, or stale after a move by hand.
  const renderButton = (command: CoverCommand, icon: LucideIcon) => (
    <ControlButton
      label={t(`devices.commands.${command}`)}
      icon={icon}
      disabled={disabled}
      onPress={() => sendCommand({ command })}
    />
  );

  return (
    <>
      <StateHeadline
        title={motion ? t(`devices.state.${motion}`) : describePosition(position, t, format)}
        caption={joinPhrases([
          motion &&
            isPositionKnown &&
            t('devices.state.partlyOpen', { percent: format.formatPercent(position) }),
          estimated && isPositionKnown && t('devices.state.estimated'),
        ])}
      />
      <SliderWithButtons
        slider={<CoverSlider {...props} disabled={disabled || hintKey !== undefined} />}
      >
        {renderButton(opensDownward(device) ? 'close' : 'open', ChevronUp)}
        {renderButton('stop', Square)}
        {renderButton(opensDownward(device) ? 'open' : 'close', ChevronDown)}
        {supportsCommand(device, 'favourite') && renderButton('favourite', Bookmark)}
      </SliderWithButtons>
      {hintKey && (
        <Text variant="caption" color="secondary" align="center">
          {t(hintKey)}
        </Text>
      )}
    </>
  );
}
