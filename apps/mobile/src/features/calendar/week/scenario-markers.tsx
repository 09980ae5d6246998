import { clampToRange } from '@home-energy/core/numbers';
import { toMinuteOfDay } from '@home-energy/core/rules/time';
import { View } from 'react-native';
import { createStyles, Icon, radius, Text } from '../../../ui/index.ts';
import type { Slot } from './build-week.ts';
import { GRID_HEIGHT, toGridOffset } from './grid-scale.ts';
import { useRoutineIcon } from './use-routine-icon.ts';

const MARKER_SIZE = 22;

interface Marker {
  top: number;
  slots: [Slot, ...Slot[]];
}

/** Slots that would overlap share one marker. */
function groupIntoMarkers(slots: Slot[]): Marker[] {
  const markers: Marker[] = [];
  for (const slot of slots) {
    const centredTop = toGridOffset(toMinuteOfDay(slot.routine.time)) - MARKER_SIZE / 2;
    const top = clampToRange(centredTop, 0, GRID_HEIGHT - MARKER_SIZE);
    const lastMarker = markers.at(-1);
    if (lastMarker && top < lastMarker.top + MARKER_SIZE) lastMarker.slots.push(slot);
    else markers.push({ top, slots: [slot] });
  }
  return markers;
}

function ScenarioMarker({ top, slots }: Marker) {
  const styles = useStyles();
  const icon = useRoutineIcon(slots[0].routine);
  const isSkipped = slots.every(({ noRunReason }) => noRunReason);
  const color = isSkipped ? 'secondary' : 'background';
  return (
    <View style={[styles.marker, isSkipped && styles.skipped, { top }]}>
      {slots.length === 1 ? (
        <Icon icon={icon} color={color} size={14} />
      ) : (
        <Text variant="label" color={color} allowFontScaling={false}>
          {slots.length}
        </Text>
      )}
    </View>
  );
}

export function ScenarioMarkers({ slots }: { slots: Slot[] }) {
  const markers = groupIntoMarkers(slots.filter(({ routine }) => !routine.mode));
  return markers.map((marker) => <ScenarioMarker key={marker.top} {...marker} />);
}

const useStyles = createStyles(({ colors }) => ({
  marker: {
    position: 'absolute',
    alignSelf: 'center',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.text,
  },
  skipped: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
}));
