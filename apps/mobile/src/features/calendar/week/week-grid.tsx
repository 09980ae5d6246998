import { THERMOSTAT_MODES, type ModeSetpoints } from '@home-energy/core/model/schedule';
import type { LocalDate } from '@home-energy/core/rules/time';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Column, Row, spacing, Text, useFormat, useTheme } from '../../../ui/index.ts';
import { MODE_STYLES } from '../mode-styles.ts';
import type { CalendarDay } from './build-week.ts';
import { DayColumn } from './day-column.tsx';
import { GRID_HEIGHT, toGridOffset } from './grid-scale.ts';

const LABEL_STEP_HOURS = 3;
const LABELLED_HOURS = [1, 2, 3, 4, 5, 6, 7].map((step) => step * LABEL_STEP_HOURS);

function HourAxis() {
  const { formatHour } = useFormat();
  return (
    <View aria-hidden style={styles.axis}>
      {LABELLED_HOURS.map((hour) => (
        <View key={hour} style={styles.axisCell}>
          <Text
            variant="caption"
            color="secondary"
            align="right"
            tabular
            allowFontScaling={false}
            style={styles.axisLabel}
          >
            {formatHour(hour)}
          </Text>
        </View>
      ))}
    </View>
  );
}

function LegendItem({ label, swatchStyle }: { label: string; swatchStyle: ViewStyle }) {
  return (
    <Row gap="xs">
      <View style={[styles.swatch, swatchStyle]} />
      <Text variant="caption" color="secondary">
        {label}
      </Text>
    </Row>
  );
}

function Legend({ days, modeSetpoints }: Pick<WeekGridProps, 'days' | 'modeSetpoints'>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatTemperature } = useFormat();
  const shownModes = new Set(days.flatMap(({ modeSpans }) => modeSpans.map(({ mode }) => mode)));
  return (
    <Row wrap justify="center" style={{ rowGap: spacing.xs }}>
      {THERMOSTAT_MODES.filter((mode) => shownModes.has(mode)).map((mode) => (
        <LegendItem
          key={mode}
          label={`${t(`calendar.modes.${mode}`)} ${formatTemperature(modeSetpoints[mode])}`}
          swatchStyle={{ backgroundColor: MODE_STYLES[mode].fill }}
        />
      ))}
      {days.some(({ awaySpan }) => awaySpan) && (
        <LegendItem
          label={t('calendar.away.title')}
          swatchStyle={{ width: 3, backgroundColor: colors.outline }}
        />
      )}
    </Row>
  );
}

interface WeekGridProps {
  days: CalendarDay[];
  modeSetpoints: ModeSetpoints;
  selectedDate: LocalDate;
  onSelectDate(date: LocalDate): void;
}

export function WeekGrid({ days, modeSetpoints, selectedDate, onSelectDate }: WeekGridProps) {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <Row role="radiogroup" aria-label={t('calendar.day')} align="flex-end" gap="none">
        <HourAxis />
        {days.map((day) => (
          <DayColumn
            key={day.date}
            day={day}
            isSelected={day.date === selectedDate}
            onPress={() => onSelectDate(day.date)}
          />
        ))}
      </Row>
      <Legend days={days} modeSetpoints={modeSetpoints} />
    </Column>
  );
}

const styles = StyleSheet.create({
  axis: { height: GRID_HEIGHT, justifyContent: 'center', paddingRight: spacing.xs },
  axisCell: { height: toGridOffset(LABEL_STEP_HOURS * 60), justifyContent: 'center' },
  axisLabel: { fontSize: 11 },
  swatch: { width: 12, height: 12, borderRadius: 3 },
});
