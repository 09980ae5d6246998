import { getWeekday, toLocalDateTime } from '@home-energy/core/rules/time';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useHome, useNowMs } from '../../../data/index.ts';
import { createStyles, radius, spacing, Text, Touchable, useFormat } from '../../../ui/index.ts';
import { MODE_STYLES } from '../mode-styles.ts';
import type { CalendarDay } from './build-week.ts';
import { GRID_HEIGHT, toGridBounds, toGridOffset } from './grid-scale.ts';
import { ScenarioMarkers } from './scenario-markers.tsx';

const MAX_FONT_SCALE = 1.2;

function DayTrack({ day }: { day: CalendarDay }) {
  const styles = useStyles();
  const now = toLocalDateTime(useNowMs(), useHome().timezone);
  return (
    <View style={styles.track}>
      {day.modeSpans.map((span) => (
        <View
          key={span.startMinute}
          style={[
            styles.fullWidth,
            toGridBounds(span),
            { backgroundColor: MODE_STYLES[span.mode].fill },
          ]}
        />
      ))}
      {day.awaySpan && <View style={[styles.awayBar, toGridBounds(day.awaySpan)]} />}
      {day.date === now.date && (
        <View style={[styles.fullWidth, styles.nowLine, { top: toGridOffset(now.minuteOfDay) }]} />
      )}
      <ScenarioMarkers slots={day.slots} />
    </View>
  );
}

interface DayColumnProps {
  day: CalendarDay;
  isSelected: boolean;
  onPress(): void;
}

/** The whole column is one target, because a routine's own share of it is too small for a thumb. */
export function DayColumn({ day, isSelected, onPress }: DayColumnProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate, formatWeekday } = useFormat();
  const count = day.slots.filter(({ noRunReason }) => !noRunReason).length;
  return (
    <Touchable
      role="radio"
      aria-label={`${formatDate(day.date, 'full')}, ${t('calendar.routineCount', { count })}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.column}
    >
      <Text
        variant="caption"
        color="secondary"
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {formatWeekday(getWeekday(day.date), 'narrow')}
      </Text>
      <View style={[styles.disc, isSelected && styles.selectedDisc]}>
        <Text
          variant="label"
          color={isSelected ? 'background' : 'text'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {new Date(day.date).getUTCDate()}
        </Text>
      </View>
      <DayTrack day={day} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  column: { flex: 1, minWidth: 0, paddingHorizontal: 1.5 },
  disc: {
    alignSelf: 'center',
    width: 28,
    height: 28,
    marginBottom: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  selectedDisc: { backgroundColor: colors.text },
  track: {
    height: GRID_HEIGHT,
    overflow: 'hidden',
    borderRadius: 6,
    backgroundColor: colors.inset,
  },
  fullWidth: { position: 'absolute', left: 0, right: 0 },
  awayBar: { position: 'absolute', left: 0, width: 3, backgroundColor: colors.outline },
  nowLine: { height: 2, backgroundColor: colors.text },
}));
