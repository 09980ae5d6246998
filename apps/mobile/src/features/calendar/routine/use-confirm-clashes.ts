import { getCalendar, type RoutineDraft } from '@home-energy/core/api/calendar';
import { listScenarios } from '@home-energy/core/api/scenarios';
import { findRoutineClashes } from '@home-energy/core/rules/schedules/clashes';
import { useHomeQuery } from '../../../data/index.ts';
import { useConfirm } from '../../../ui/index.ts';
import { usePhraseContext } from '../../automate/parts/use-phrase-context.ts';
import { describeRoutine } from '../describe-routine.ts';

/** Returns a function that resolves to whether to save a draft. It asks only if the draft clashes. */
export function useConfirmClashes(routineId: string | undefined) {
  const context = usePhraseContext();
  const { t, format, getDeviceName } = context;
  const confirm = useConfirm();
  const calendar = useHomeQuery(getCalendar).data;
  const scenarios = useHomeQuery(listScenarios).data ?? [];

  function describeClashes(draft: RoutineDraft): string[] {
    if (!calendar) return [];
    const otherRoutines = calendar.routines.filter(({ id }) => id !== routineId);
    const clashes = findRoutineClashes(draft, { ...calendar, otherRoutines, scenarios });
    return otherRoutines.flatMap((routine) => {
      const clash = clashes.find((candidate) => candidate.routineId === routine.id);
      if (!clash) return [];
      const devices = format.formatList(clash.deviceIds.map(getDeviceName));
      return t('calendar.clash.message', { routine: describeRoutine(routine, context), devices });
    });
  }

  return async function confirmClashes(draft: RoutineDraft): Promise<boolean> {
    const messages = describeClashes(draft);
    if (messages.length === 0) return true;
    return confirm({
      title: t('calendar.clash.title'),
      message: messages.join('\n'),
      confirmLabel: t('calendar.clash.confirm'),
      cancelLabel: t('common.keepEditing'),
    });
  };
}
