import { getCalendar, type Calendar } from '@home-energy/core/api/calendar';
import { THERMOSTAT_MODES } from '@home-energy/core/model/schedule';
import type { LocalDate } from '@home-energy/core/rules/time';
import Thermometer from 'lucide-react-native/icons/thermometer';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../app/navigation.ts';
import { useHome, useHomeQuery, usePermission, useToday } from '../../data/index.ts';
import {
  Card,
  ChipGroup,
  List,
  ListRow,
  QueryView,
  Screen,
  spacing,
  useFormat,
} from '../../ui/index.ts';
import { TabActions } from '../automate/parts/tab-actions.tsx';
import { joinPhrases, useDeviceOptions } from '../devices/index.ts';
import { AwayBanner } from './away/away-banner.tsx';
import { AwayRow } from './away/away-row.tsx';
import { ModeSetpointsSheet } from './mode-setpoints-sheet.tsx';
import { buildWeek } from './week/build-week.ts';
import { DayAgenda } from './week/day-agenda.tsx';
import { WeekGrid } from './week/week-grid.tsx';
import { WeekPicker } from './week/week-picker.tsx';

interface WeekProps {
  calendar: Calendar;
  date: LocalDate;
  onChangeDate(date: LocalDate): void;
}

function Week({ calendar, date, onChangeDate }: WeekProps) {
  const { t } = useTranslation();
  const { timezone } = useHome();
  const { routines, modeSetpoints } = calendar;
  const thermostatOptions = useDeviceOptions(({ id }) =>
    routines.some(({ thermostatIds }) => thermostatIds.includes(id)),
  );
  const [chosenId, setChosenId] = useState<string>();
  const thermostatId = (
    thermostatOptions.find(({ value }) => value === chosenId) ?? thermostatOptions[0]
  )?.value;
  const days = useMemo(
    () => buildWeek({ ...calendar, timezone }, date, thermostatId),
    [calendar, timezone, date, thermostatId],
  );
  const selectedDay = days.find((day) => day.date === date);

  return (
    <>
      <Card style={{ gap: 0, padding: spacing.sm, paddingTop: 0 }}>
        <WeekPicker date={date} onChange={onChangeDate} />
        <WeekGrid
          days={days}
          modeSetpoints={modeSetpoints}
          selectedDate={date}
          onSelectDate={onChangeDate}
        />
        {thermostatId !== undefined && thermostatOptions.length > 1 && (
          <ChipGroup
            label={t('calendar.shownThermostat')}
            options={thermostatOptions}
            value={thermostatId}
            onChange={setChosenId}
          />
        )}
      </Card>
      {selectedDay && <DayAgenda day={selectedDay} modeSetpoints={modeSetpoints} />}
    </>
  );
}

function CalendarSettings({ calendar: { modeSetpoints } }: { calendar: Calendar }) {
  const { t } = useTranslation();
  const { formatTemperature } = useFormat();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <List>
        <AwayRow />
        <ListRow
          icon={Thermometer}
          title={t('calendar.setpoints')}
          subtitle={joinPhrases(
            THERMOSTAT_MODES.map((mode) => formatTemperature(modeSetpoints[mode])),
          )}
          onPress={() => setIsEditing(true)}
        />
      </List>
      {isEditing && (
        <ModeSetpointsSheet modeSetpoints={modeSetpoints} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}

/** A section of the Automate tab. */
export function CalendarView() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canEdit = usePermission('rules.edit');
  const query = useHomeQuery(getCalendar);
  const today = useToday();
  const [date = today, setDate] = useState<LocalDate>();
  const openEditor = () => navigation.navigate('RoutineEditor', { date });

  return (
    <Screen
      refreshable
      headerActions={<TabActions addLabel={t('calendar.addRoutine')} onAdd={openEditor} />}
    >
      <AwayBanner showsUpcoming />
      <QueryView query={query}>
        {(calendar) => (
          <>
            <Week calendar={calendar} date={date} onChangeDate={setDate} />
            {canEdit && <CalendarSettings calendar={calendar} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
