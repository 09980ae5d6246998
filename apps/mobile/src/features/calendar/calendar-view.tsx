import { getCalendar } from '@home-energy/core/api/calendar';
import type { LocalDate } from '@home-energy/core/rules/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../app/navigation.ts';
import { useHomeQuery, usePermission } from '../../data/index.ts';
import { List, QueryView, Screen } from '../../ui/index.ts';
import { TabActions } from '../automate/parts/tab-actions.tsx';
import { AwayBanner } from './away/away-banner.tsx';
import { AwayRow } from './away/away-row.tsx';
import { HeatingWeekPrompt } from './heating-week/heating-week-prompt.tsx';
import { ModeSetpointsRow } from './mode-setpoints-row.tsx';
import { useThermostatOptions } from './use-thermostat-options.ts';
import { WeekCard } from './week/week-card.tsx';

/** A section of the Automate tab. */
export function CalendarView() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canEdit = usePermission('rules.edit');
  const query = useHomeQuery(getCalendar);
  const hasThermostat = useThermostatOptions().length > 0;
  const [expandedDate, setExpandedDate] = useState<LocalDate>();
  const openEditor = () => navigation.navigate('RoutineEditor', { date: expandedDate });

  return (
    <Screen
      refreshable
      headerActions={<TabActions addLabel={t('calendar.addRoutine')} onAdd={openEditor} />}
    >
      <AwayBanner showsUpcoming />
      <QueryView query={query}>
        {(calendar) => (
          <>
            {canEdit && hasThermostat && <HeatingWeekPrompt routines={calendar.routines} />}
            <WeekCard
              calendar={calendar}
              expandedDate={expandedDate}
              onExpandDate={setExpandedDate}
            />
            {canEdit && (
              <List>
                <AwayRow />
                {hasThermostat && <ModeSetpointsRow modeSetpoints={calendar.modeSetpoints} />}
              </List>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
