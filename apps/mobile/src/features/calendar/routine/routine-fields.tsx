import { getCalendar } from '@home-energy/core/api/calendar';
import { THERMOSTAT_MODES } from '@home-energy/core/model/schedule';
import { previewRoutine } from '@home-energy/core/rules/schedules/routines';
import type { LocalDate } from '@home-energy/core/rules/time';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { useHome, useHomeQuery, useNowMs } from '../../../data/index.ts';
import {
  List,
  MultiSelectField,
  SegmentedField,
  SwitchField,
  TimeField,
  WeekdaysField,
} from '../../../ui/index.ts';
import { NextRunLine } from '../../automate/parts/next-run-line.tsx';
import { ScenarioField } from '../../scenarios/scenario-field.tsx';
import { useThermostatOptions } from '../use-thermostat-options.ts';
import { ExceptionsSection } from './exceptions-section.tsx';
import { EFFECTS, routineFormSchema, type RoutineFormValues } from './form-values.ts';

function ModeFields() {
  const { t } = useTranslation();
  const thermostatOptions = useThermostatOptions();
  return (
    <>
      <SegmentedField
        name="mode"
        label={t('calendar.mode')}
        hint={t('calendar.modeHint')}
        options={THERMOSTAT_MODES.map((value) => ({ value, label: t(`calendar.modes.${value}`) }))}
      />
      <MultiSelectField
        name="thermostatIds"
        label={t('calendar.thermostats')}
        options={thermostatOptions}
      />
    </>
  );
}

function NextRunPreview({ values }: { values: RoutineFormValues }) {
  const { timezone } = useHome();
  const nowMs = useNowMs();
  const away = useHomeQuery(getCalendar).data?.away ?? null;
  const draft = routineFormSchema.safeParse(values).data;
  return draft && <NextRunLine nextRun={previewRoutine(draft, { timezone, away }, nowMs)} />;
}

/** A new exception starts on `date`. */
export function RoutineFields({ date }: { date: LocalDate }) {
  const { t } = useTranslation();
  const { values, initialValues } = useFormikContext<RoutineFormValues>();
  const canSetHeating = useThermostatOptions().length > 0 || initialValues.effect === 'mode';
  return (
    <>
      {canSetHeating && (
        <SegmentedField
          name="effect"
          label={t('calendar.effect')}
          options={EFFECTS.map((value) => ({ value, label: t(`calendar.effects.${value}`) }))}
        />
      )}
      {values.effect === 'mode' ? <ModeFields /> : <ScenarioField />}
      <TimeField name="time" label={t('automate.time')} />
      <WeekdaysField name="days" label={t('automate.weekdays')} />
      <NextRunPreview values={values} />
      <ExceptionsSection defaultDate={date} />
      <List>
        <SwitchField name="runsWhenAway" label={t('calendar.runsWhenAway')} />
        <SwitchField name="enabled" label={t('automate.enabled')} />
      </List>
    </>
  );
}
