import { THERMOSTAT_MODES, type ModeSetpoints } from '@home-energy/core/model/schedule';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles, Row, spacing, useFormat } from '../../../ui/index.ts';
import { LegendItem } from '../../energy/chart/legend-item.tsx';
import { MODE_STYLES } from '../mode-styles.ts';
import type { CalendarDay } from './build-week.ts';

interface WeekLegendProps {
  days: CalendarDay[];
  modeSetpoints: ModeSetpoints;
}

export function WeekLegend({ days, modeSetpoints }: WeekLegendProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatTemperature } = useFormat();
  const shownModes = new Set(days.flatMap(({ modeSpans }) => modeSpans.map(({ mode }) => mode)));
  return (
    <Row wrap style={styles.legend}>
      {THERMOSTAT_MODES.filter((mode) => shownModes.has(mode)).map((mode) => (
        <LegendItem
          key={mode}
          label={`${t(`calendar.modes.${mode}`)} ${formatTemperature(modeSetpoints[mode])}`}
        >
          <View style={styles.swatch}>
            <View style={{ flex: 1, backgroundColor: MODE_STYLES[mode].fill }} />
          </View>
        </LegendItem>
      ))}
      {days.some(({ awaySpan }) => awaySpan) && (
        <LegendItem label={t('calendar.away.title')}>
          <View style={styles.awaySwatch} />
        </LegendItem>
      )}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  legend: {
    rowGap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
    paddingTop: spacing.xs,
  },
  // The fills are translucent, so they need the track's background.
  swatch: {
    width: 12,
    height: 12,
    overflow: 'hidden',
    borderRadius: 3,
    backgroundColor: colors.inset,
  },
  awaySwatch: { width: 12, height: 3, backgroundColor: colors.outline },
}));
