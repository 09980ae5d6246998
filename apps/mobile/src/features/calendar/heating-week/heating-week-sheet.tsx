import { createRoutine, deleteRoutine } from '@home-energy/core/api/calendar';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useHomeMutation } from '../../../data/index.ts';
import {
  CheckboxField,
  FieldPair,
  FormSheet,
  MultiSelectField,
  showToast,
  SubmitButton,
  Text,
  TimeField,
  useFormat,
} from '../../../ui/index.ts';
import { useThermostatOptions } from '../use-thermostat-options.ts';
import { createHeatingDrafts, heatingWeekSchema, type HeatingWeek } from './heating-week.ts';

const DEFAULT_ANSWERS = {
  workdayWakeTime: '06:30',
  weekendWakeTime: '08:00',
  bedTime: '22:30',
  isEmptyOnWorkdays: false,
  leaveTime: '08:30',
  returnTime: '17:30',
};

export function HeatingWeekSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const thermostatOptions = useThermostatOptions();
  const createMutation = useHomeMutation(createRoutine);
  const deleteMutation = useHomeMutation(deleteRoutine);
  const createdIdsRef = useRef(new Set<string>());

  async function createRoutines(week: HeatingWeek) {
    const createdIds = createdIdsRef.current;
    // An attempt that failed partway has left routines, which this one would duplicate.
    for (const routineId of createdIds) {
      await deleteMutation.mutateAsync({ params: { routineId } });
      createdIds.delete(routineId);
    }
    const nextRunTimestamps: string[] = [];
    for (const body of createHeatingDrafts(week)) {
      const routine = await createMutation.mutateAsync({ body });
      createdIds.add(routine.id);
      if (routine.nextRun.at !== null) nextRunTimestamps.push(routine.nextRun.at);
    }
    // The calendar draws a mode for the present, but no setpoint is sent before the first run.
    const [firstRunAt] = nextRunTimestamps.sort();
    if (firstRunAt)
      showToast(t('calendar.heatingWeek.saved', { time: formatDateTime(firstRunAt) }));
  }

  return (
    <FormSheet
      title={t('calendar.heatingWeek.title')}
      schema={heatingWeekSchema}
      initialValues={{
        ...DEFAULT_ANSWERS,
        thermostatIds: thermostatOptions.map(({ value }) => value),
      }}
      onSubmit={createRoutines}
      onClose={onClose}
      footer={<SubmitButton />}
    >
      {({ values }) => (
        <>
          <Text color="secondary">{t('calendar.heatingWeek.hint')}</Text>
          <MultiSelectField
            name="thermostatIds"
            label={t('calendar.thermostats')}
            options={thermostatOptions}
          />
          <FieldPair>
            <TimeField name="workdayWakeTime" label={t('calendar.heatingWeek.workdayWakeTime')} />
            <TimeField name="weekendWakeTime" label={t('calendar.heatingWeek.weekendWakeTime')} />
          </FieldPair>
          <TimeField name="bedTime" label={t('calendar.heatingWeek.bedTime')} />
          <CheckboxField name="isEmptyOnWorkdays" label={t('calendar.heatingWeek.isEmpty')} />
          {values.isEmptyOnWorkdays && (
            <FieldPair>
              <TimeField name="leaveTime" label={t('calendar.heatingWeek.leaveTime')} />
              <TimeField name="returnTime" label={t('calendar.heatingWeek.returnTime')} />
            </FieldPair>
          )}
        </>
      )}
    </FormSheet>
  );
}
