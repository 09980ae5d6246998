import type { Calendar } from '@home-energy/core/api/calendar';
import type { LocalDate } from '@home-energy/core/rules/time';
import { Fragment, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useHome, useToday } from '../../../data/index.ts';
import { ChipGroup, List, spacing } from '../../../ui/index.ts';
import { useDeviceOptions } from '../../devices/index.ts';
import { buildWeek, getWeekStart } from './build-week.ts';
import { DayAgenda } from './day-agenda.tsx';
import { DayRow } from './day-row.tsx';
import { HourAxis } from './day-track.tsx';
import { WeekLegend } from './week-legend.tsx';
import { WeekPicker } from './week-picker.tsx';

interface WeekCardProps {
  calendar: Calendar;
  expandedDate: LocalDate | undefined;
  onExpandDate(date: LocalDate | undefined): void;
}

/** A row for each day, which expands into its routines. */
export function WeekCard({ calendar, expandedDate, onExpandDate }: WeekCardProps) {
  const { t } = useTranslation();
  const { timezone } = useHome();
  const today = useToday();
  const [weekStart = getWeekStart(today), setWeekStart] = useState<LocalDate>();
  const [selectedId, setSelectedId] = useState<string>();
  const { routines, modeSetpoints } = calendar;
  const thermostatOptions = useDeviceOptions(({ id }) =>
    routines.some(({ thermostatIds }) => thermostatIds.includes(id)),
  );
  const thermostatId = (
    thermostatOptions.find(({ value }) => value === selectedId) ?? thermostatOptions[0]
  )?.value;
  const hasDifferentSchedules = routines.some(
    ({ mode, thermostatIds }) =>
      mode !== null && thermostatOptions.some(({ value }) => !thermostatIds.includes(value)),
  );
  const days = useMemo(
    () => buildWeek({ ...calendar, timezone }, weekStart, thermostatId),
    [calendar, timezone, weekStart, thermostatId],
  );

  function openWeek(nextWeekStart: LocalDate) {
    setWeekStart(nextWeekStart);
    onExpandDate(undefined);
  }

  return (
    <List>
      <WeekPicker weekStart={weekStart} onChange={openWeek} />
      {thermostatId !== undefined && hasDifferentSchedules && (
        <View style={{ paddingHorizontal: spacing.lg }}>
          <ChipGroup
            label={t('calendar.shownThermostat')}
            options={thermostatOptions}
            value={thermostatId}
            onChange={setSelectedId}
          />
        </View>
      )}
      <HourAxis />
      {days.map((day) => {
        const isExpanded = day.date === expandedDate;
        return (
          <Fragment key={day.date}>
            <DayRow
              day={day}
              isExpanded={isExpanded}
              onPress={() => onExpandDate(isExpanded ? undefined : day.date)}
            />
            {isExpanded && <DayAgenda day={day} modeSetpoints={modeSetpoints} />}
          </Fragment>
        );
      })}
      <WeekLegend days={days} modeSetpoints={modeSetpoints} />
    </List>
  );
}
