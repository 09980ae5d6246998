import { toLocalDateTime, toLocalTime } from '@home-energy/core/rules/time';
import { View } from 'react-native';
import { useHome, useNowMs } from '../../../data/index.ts';
import { createStyles, spacing, useFormat } from '../../../ui/index.ts';
import { AxisLabel, LABEL_HEIGHT } from '../../energy/chart/axis-labels.tsx';
import { MODE_STYLES } from '../mode-styles.ts';
import type { CalendarDay } from './build-week.ts';
import { ScenarioMarkers } from './scenario-markers.tsx';
import { toTrackBounds, toTrackPercent, TRACK_HEIGHT } from './track-scale.ts';

const TICK_MINUTES = [6, 12, 18].map((hours) => hours * 60);

export function HourAxis() {
  const styles = useStyles();
  const { formatLocalTime } = useFormat();
  return (
    <View aria-hidden style={styles.axis}>
      {TICK_MINUTES.map((minute) => (
        <AxisLabel
          key={minute}
          text={formatLocalTime(toLocalTime(minute))}
          centerX={toTrackPercent(minute)}
        />
      ))}
    </View>
  );
}

/** One day from left to right: its heating modes, its time away and its scenarios. */
export function DayTrack({ day }: { day: CalendarDay }) {
  const styles = useStyles();
  const now = toLocalDateTime(useNowMs(), useHome().timezone);
  return (
    <View>
      <View style={styles.track}>
        {day.modeSpans.map((span) => (
          <View
            key={span.startMinute}
            style={[
              styles.span,
              toTrackBounds(span),
              { backgroundColor: MODE_STYLES[span.mode].fill },
            ]}
          />
        ))}
        {TICK_MINUTES.map((minute) => (
          <View key={minute} style={[styles.span, styles.tick, { left: toTrackPercent(minute) }]} />
        ))}
        {day.awaySpan && <View style={[styles.awayBar, toTrackBounds(day.awaySpan)]} />}
      </View>
      {day.date === now.date && (
        <View style={[styles.nowLine, { left: toTrackPercent(now.minuteOfDay) }]} />
      )}
      <ScenarioMarkers slots={day.slots} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  axis: { height: LABEL_HEIGHT, marginHorizontal: spacing.lg },
  track: {
    height: TRACK_HEIGHT,
    overflow: 'hidden',
    borderRadius: 6,
    backgroundColor: colors.inset,
  },
  span: { position: 'absolute', top: 0, bottom: 0 },
  tick: { width: 1, opacity: 0.5, backgroundColor: colors.card },
  awayBar: { position: 'absolute', bottom: 0, height: 3, backgroundColor: colors.outline },
  nowLine: { position: 'absolute', top: -3, bottom: -3, width: 2, backgroundColor: colors.text },
}));
