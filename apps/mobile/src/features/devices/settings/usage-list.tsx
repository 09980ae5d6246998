import type { Usage } from '@home-energy/core/api/usage';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Play from 'lucide-react-native/icons/play';
import Workflow from 'lucide-react-native/icons/workflow';
import { useTranslation } from 'react-i18next';
import { List, ListRow, useFormat } from '../../../ui/index.ts';
import { joinPhrases } from '../parts/describe-state.ts';

export function isUsed({ scenarios, automations, routines, isScheduled = false }: Usage): boolean {
  return isScheduled || scenarios.length + automations.length + routines.length > 0;
}

/** The rules that use something about to be deleted, and what will become of each. */
export function UsageList({ usage }: { usage: Usage }) {
  const { t } = useTranslation();
  const { formatLocalTime, formatWeekday } = useFormat();
  const describeEffect = (type: 'scenario' | 'automation' | 'routine', willBeDisabled = false) =>
    joinPhrases([
      t(`deviceSettings.usage.${type}`),
      t(willBeDisabled ? 'deviceSettings.usage.disabled' : 'deviceSettings.usage.runsWithout'),
    ]);

  return (
    <List>
      {usage.isScheduled && (
        <ListRow
          icon={CalendarClock}
          title={t('scheduling.title')}
          subtitle={t('scheduling.endsWithDevice')}
        />
      )}
      {usage.scenarios.map(({ id, name }) => (
        <ListRow key={id} icon={Play} title={name} subtitle={describeEffect('scenario')} />
      ))}
      {usage.automations.map(({ id, name, willBeDisabled }) => (
        <ListRow
          key={id}
          icon={Workflow}
          title={name}
          subtitle={describeEffect('automation', willBeDisabled)}
        />
      ))}
      {usage.routines.map(({ id, time, days, willBeDisabled }) => (
        <ListRow
          key={id}
          icon={CalendarClock}
          title={joinPhrases([
            formatLocalTime(time),
            days.map((day) => formatWeekday(day, 'short')).join(' '),
          ])}
          subtitle={describeEffect('routine', willBeDisabled)}
        />
      ))}
    </List>
  );
}
