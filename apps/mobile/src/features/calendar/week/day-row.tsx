import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useToday } from '../../../data/index.ts';
import { capitalize, Icon, Row, spacing, Text, Touchable, useFormat } from '../../../ui/index.ts';
import { joinPhrases } from '../../devices/index.ts';
import type { CalendarDay } from './build-week.ts';
import { DayTrack } from './day-track.tsx';

interface DayRowProps {
  day: CalendarDay;
  isExpanded: boolean;
  onPress(): void;
}

/** The whole row is one target, because a routine's own share of it is too small for a thumb. */
export function DayRow({ day, isExpanded, onPress }: DayRowProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const todayLabel = day.date === useToday() && t('calendar.today');
  const count = day.slots.filter(({ noRunReason }) => !noRunReason).length;
  const countLabel = t('calendar.routineCount', { count });
  return (
    <Touchable
      aria-label={[formatDate(day.date, 'full'), todayLabel, countLabel].filter(Boolean).join(', ')}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={styles.row}
    >
      <Row gap="xs">
        <Text variant="label" style={styles.date}>
          {joinPhrases([capitalize(formatDate(day.date, 'weekdayDayMonth')), todayLabel])}
        </Text>
        {count > 0 && (
          <Text variant="caption" color="secondary">
            {countLabel}
          </Text>
        )}
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="outline" size={16} />
      </Row>
      <DayTrack day={day} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  date: { flex: 1 },
});
