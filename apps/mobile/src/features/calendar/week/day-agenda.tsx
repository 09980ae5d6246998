import type { ModeSetpoints } from '@home-energy/core/model/schedule';
import { getWeekday } from '@home-energy/core/rules/time';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../../../app/navigation.ts';
import { usePermission } from '../../../data/index.ts';
import { AddRow, createStyles, ListRow, spacing } from '../../../ui/index.ts';
import { StatusLine } from '../../automate/parts/status-line.tsx';
import { usePhraseContext } from '../../automate/parts/use-phrase-context.ts';
import { joinPhrases } from '../../devices/index.ts';
import { CopyDaySheet } from '../copy-day-sheet.tsx';
import { getRoutineTitle } from '../describe-routine.ts';
import { useThermostatOptions } from '../use-thermostat-options.ts';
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
  const thermostatOptions = useThermostatOptions();
  const setsAllThermostats =
    thermostatOptions.length > 1 &&
    thermostatOptions.every(({ value }) => thermostatIds.includes(value));

  return (
    <ListRow
      icon={icon}
      title={getRoutineTitle(routine, context)}
      subtitle={joinPhrases([
        mode !== null && format.formatTemperature(modeSetpoints[mode]),
        setsAllThermostats
          ? t('calendar.allThermostats')
          : format.formatList(thermostatIds.map(getDeviceName)),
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

interface DayAgendaProps {
  day: CalendarDay;
  modeSetpoints: ModeSetpoints;
}

/** The routines of an expanded day. */
export function DayAgenda({ day: { date, slots }, modeSetpoints }: DayAgendaProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const canEdit = usePermission('rules.edit');
  const [isCopying, setIsCopying] = useState(false);
  const hasSlots = slots.length > 0;

  return (
    <View style={styles.agenda}>
      {slots.map((slot) => (
        <SlotRow key={slot.routine.id} slot={slot} modeSetpoints={modeSetpoints} />
      ))}
      {!hasSlots && <ListRow title={t('calendar.emptyDay')} subtitle={t('calendar.routineHint')} />}
      {canEdit && (
        <AddRow
          title={t('calendar.addOnDay')}
          onPress={() => navigation.navigate('RoutineEditor', { date })}
        />
      )}
      {canEdit && hasSlots && (
        <AddRow icon={Copy} title={t('calendar.copy.button')} onPress={() => setIsCopying(true)} />
      )}
      {isCopying && <CopyDaySheet fromDay={getWeekday(date)} onClose={() => setIsCopying(false)} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  agenda: {
    marginTop: spacing.xs,
    marginBottom: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.background,
  },
}));
