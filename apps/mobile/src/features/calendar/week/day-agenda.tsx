import type { ModeSetpoints } from '@home-energy/core/model/schedule';
import { getWeekday } from '@home-energy/core/rules/time';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../app/navigation.ts';
import { usePermission } from '../../../data/index.ts';
import {
  AddRow,
  Button,
  capitalize,
  List,
  ListRow,
  Section,
  useFormat,
} from '../../../ui/index.ts';
import { StatusLine } from '../../automate/parts/status-line.tsx';
import { usePhraseContext } from '../../automate/parts/use-phrase-context.ts';
import { joinPhrases } from '../../devices/index.ts';
import { CopyDaySheet } from '../copy-day-sheet.tsx';
import { getRoutineTitle } from '../describe-routine.ts';
import type { CalendarDay, Slot } from './build-week.ts';
import { useRoutineIcon } from './use-routine-icon.ts';

function SlotRow({ slot, modeSetpoints }: { slot: Slot; modeSetpoints: ModeSetpoints }) {
  const { routine, date, noRunReason } = slot;
  const { id: routineId, mode, thermostatIds, disabledReason } = routine;
  const context = usePhraseContext();
  const { t, format, getDeviceName } = context;
  const navigation = useAppNavigation();
  const canEdit = usePermission('rules.edit');
  const icon = useRoutineIcon(routine);

  return (
    <ListRow
      icon={icon}
      title={getRoutineTitle(routine, context)}
      subtitle={joinPhrases([
        mode !== null && format.formatTemperature(modeSetpoints[mode]),
        format.formatList(thermostatIds.map(getDeviceName)),
      ])}
      value={format.formatLocalTime(routine.time)}
      onPress={
        canEdit ? () => navigation.navigate('RoutineEditor', { routineId, date }) : undefined
      }
    >
      {noRunReason && (
        <StatusLine
          icon={CirclePause}
          tone="warning"
          text={t(
            disabledReason
              ? `automate.disabledReasons.${disabledReason}`
              : `calendar.skipped.${noRunReason}`,
          )}
        />
      )}
    </ListRow>
  );
}

export function DayAgenda({
  day: { date, slots },
  modeSetpoints,
}: {
  day: CalendarDay;
  modeSetpoints: ModeSetpoints;
}) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const navigation = useAppNavigation();
  const canEdit = usePermission('rules.edit');
  const [isCopying, setIsCopying] = useState(false);
  const hasSlots = slots.length > 0;

  const copyButton = (
    <Button
      variant="plain"
      icon={Copy}
      label={t('calendar.copy.button')}
      onPress={() => setIsCopying(true)}
    />
  );

  return (
    <Section
      title={capitalize(formatDate(date, 'weekdayDayMonth'))}
      action={canEdit && hasSlots && copyButton}
      footer={hasSlots ? undefined : t('calendar.emptyDay')}
    >
      {(hasSlots || canEdit) && (
        <List>
          {slots.map((slot) => (
            <SlotRow key={slot.routine.id} slot={slot} modeSetpoints={modeSetpoints} />
          ))}
          {canEdit && (
            <AddRow
              title={t('calendar.addOnDay')}
              onPress={() => navigation.navigate('RoutineEditor', { date })}
            />
          )}
        </List>
      )}
      {isCopying && <CopyDaySheet fromDay={getWeekday(date)} onClose={() => setIsCopying(false)} />}
    </Section>
  );
}
