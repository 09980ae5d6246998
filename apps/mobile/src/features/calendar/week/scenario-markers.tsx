import { clampToRange } from '@home-energy/core/numbers';
import { toMinuteOfDay } from '@home-energy/core/rules/time';
import { View } from 'react-native';
import { createStyles, Icon, radius, Text } from '../../../ui/index.ts';
import { MINUTES_PER_DAY, type Slot } from './build-week.ts';
import { toTrackPercent, TRACK_HEIGHT } from './track-scale.ts';
import { useRoutineIcon } from './use-routine-icon.ts';

const MARKER_SIZE = TRACK_HEIGHT;
/** The time that a marker covers on the narrowest screen. */
const MARKER_MINUTES = 126;

interface Marker {
  centerMinute: number;
  slots: [Slot, ...Slot[]];
}

/** Slots that would overlap share one marker. */
function groupIntoMarkers(slots: Slot[]): Marker[] {
  const markers: Marker[] = [];
  for (const slot of slots) {
    const centerMinute = clampToRange(
      toMinuteOfDay(slot.routine.time),
      MARKER_MINUTES / 2,
      MINUTES_PER_DAY - MARKER_MINUTES / 2,
    );
    const lastMarker = markers.at(-1);
    const overlapsLast = lastMarker && centerMinute < lastMarker.centerMinute + MARKER_MINUTES;
    if (overlapsLast) lastMarker.slots.push(slot);
    else markers.push({ centerMinute, slots: [slot] });
  }
  return markers;
}

function ScenarioMarker({ centerMinute, slots }: Marker) {
  const styles = useStyles();
  const icon = useRoutineIcon(slots[0].routine);
  const isSkipped = slots.every(({ noRunReason }) => noRunReason);
  const color = isSkipped ? 'secondary' : 'background';
  return (
    <View
      style={[styles.marker, isSkipped && styles.skipped, { left: toTrackPercent(centerMinute) }]}
    >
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
  return markers.map((marker) => <ScenarioMarker key={marker.centerMinute} {...marker} />);
}

const useStyles = createStyles(({ colors }) => ({
  marker: {
    position: 'absolute',
    marginLeft: -MARKER_SIZE / 2,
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
