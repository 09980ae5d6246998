import type { Device } from '@home-energy/core/api/devices';
import { supportsCommand } from '@home-energy/core/rules/devices';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getExpectedMotion, getExpectedPosition, useLatestCommand } from '../../../data/index.ts';
import { useFormat, useTheme } from '../../../ui/index.ts';
import { describePosition } from '../parts/describe-state.ts';
import type { ControlProps } from './control-props.ts';
import { ShutterDrawing } from './shutter-drawing.tsx';
import { SliderLabel, toOffsetY } from './slider-scale.tsx';
import { VerticalSlider } from './vertical-slider.tsx';

/** An awning opens by rolling out, so its fabric comes down as it opens. */
export function opensDownward(cover: Device): boolean {
  return cover.coverType === 'awning';
}

/** Where this phone has sent the cover, for as long as it is on its way there. */
function useTargetPosition(cover: Device): number | undefined {
  const latest = useLatestCommand(cover.id);
  const [finishedRequestId, setFinishedRequestId] = useState<string>();
  if (!latest || latest.requestId === finishedRequestId) return undefined;

  const { motion } = cover.state;
  const isMovingToTarget =
    motion !== undefined && motion === getExpectedMotion(cover, latest.command);
  if (latest.status === 'sent' || (latest.status === 'acked' && isMovingToTarget)) {
    return getExpectedPosition(cover, latest.command);
  }
  // A later move that someone else starts must not bring this target back.
  setFinishedRequestId(latest.requestId);
  return undefined;
}

export function CoverSlider({ device, disabled, sendCommand }: ControlProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { colors } = useTheme();
  const targetPosition = useTargetPosition(device);
  const { favouritePosition, state } = device;
  const position = state.position ?? undefined;
  const isInverted = opensDownward(device);
  const findOffsetY = (percent?: number) =>
    percent === undefined ? undefined : toOffsetY(percent, isInverted);

  return (
    <VerticalSlider
      label={t('devices.commands.set-position')}
      value={targetPosition ?? position ?? 50}
      valueText={describePosition(targetPosition ?? position, t, format)}
      isInverted={isInverted}
      disabled={disabled}
      onChange={(value) => sendCommand({ command: 'set-position', value })}
    >
      {(draggedPosition) => (
        <>
          <ShutterDrawing
            positionY={findOffsetY(position)}
            targetY={findOffsetY(draggedPosition ?? targetPosition)}
            isDragging={draggedPosition !== undefined}
            isEstimated={state.estimated === true}
            hasGrip={!disabled}
          />
          {favouritePosition !== null && supportsCommand(device, 'favourite') && (
            <SliderLabel offsetY={toOffsetY(favouritePosition, isInverted)}>
              <Bookmark size={18} color={colors.cover} fill={colors.cover} />
            </SliderLabel>
          )}
        </>
      )}
    </VerticalSlider>
  );
}
