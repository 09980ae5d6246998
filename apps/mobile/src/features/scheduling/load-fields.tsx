import { MINUTE_MS } from '@home-energy/core/durations';
import {
  APPLIANCE_TYPES,
  getRequiredRunMs,
  getWindowLengthMs,
  LOAD_MODES,
  LOAD_PRIORITIES,
  loadFieldsSchema,
  type LoadDefinition,
  type UsageProfile,
} from '@home-energy/core/model/flexible-load';
import { buildPreset } from '@home-energy/core/rules/planner/presets';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import {
  CheckboxField,
  Field,
  FieldPair,
  List,
  NumberField,
  RadioRow,
  SectionHeader,
  SegmentedField,
  Select,
  SwitchField,
  SwitchRow,
  Text,
  TimeField,
  useFormat,
  WeekdaysField,
} from '../../ui/index.ts';
import { APPLIANCE_ICONS } from './appliance-icons.ts';

export interface LoadDraft extends Omit<LoadDefinition, 'ratingW'> {
  ratingW: number | null;
}

function useLoadDraft() {
  const { values, initialValues, setValues } = useFormikContext<LoadDraft>();
  const updateDraft = (changes: Partial<LoadDraft>) => void setValues({ ...values, ...changes });
  return { draft: values, initialDraft: initialValues, updateDraft };
}

export function ApplianceFields({ profile }: { profile: UsageProfile | null }) {
  const { t } = useTranslation();
  const { draft, initialDraft, updateDraft } = useLoadDraft();
  // A mode can hide these fields, which must not then hold an invalid entry.
  const { cycleMinutes, minOnMinutes, minOffMinutes } = initialDraft;
  return (
    <>
      <Field name="applianceType" label={t('loadEditor.applianceType')}>
        <Select
          label={t('loadEditor.applianceType')}
          options={APPLIANCE_TYPES.map((value) => ({
            value,
            label: t(`loadEditor.applianceTypes.${value}`),
            icon: APPLIANCE_ICONS[value],
          }))}
          value={draft.applianceType}
          onChange={(applianceType) => updateDraft(buildPreset(applianceType, profile))}
        />
      </Field>
      <Field name="mode" label={t('loadEditor.mode')}>
        <List>
          {LOAD_MODES.map((mode) => (
            <RadioRow
              key={mode}
              label={t(`loadEditor.modes.${mode}`)}
              subtitle={t(`loadEditor.modeHints.${mode}`)}
              selected={mode === draft.mode}
              onPress={() => updateDraft({ mode, cycleMinutes, minOnMinutes, minOffMinutes })}
            />
          ))}
        </List>
      </Field>
    </>
  );
}

const demandSchema = loadFieldsSchema.pick({
  mode: true,
  powerW: true,
  requiredKwh: true,
  cycleMinutes: true,
  window: true,
});

/** The run time that the demand requires, once its fields are valid. */
function RunTimeHint() {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const demand = demandSchema.safeParse(useLoadDraft().draft).data;
  if (!demand) return null;
  return (
    <Text variant="caption" color="secondary">
      {t('loadEditor.windowHint', {
        run: formatDuration(Math.ceil(getRequiredRunMs(demand) / MINUTE_MS) * MINUTE_MS),
        window: formatDuration(getWindowLengthMs(demand.window)),
      })}
    </Text>
  );
}

export function DemandFields({ hasBaseline }: { hasBaseline: boolean }) {
  const { t } = useTranslation();
  const { draft } = useLoadDraft();
  return (
    <>
      <SectionHeader title={t('loadEditor.need')} />
      <FieldPair>
        <NumberField name="powerW" label={t('loadEditor.power')} unit="W" />
        <NumberField name="requiredKwh" label={t('loadEditor.energy')} unit="kWh" />
      </FieldPair>
      {draft.mode !== 'interruptible' && (
        <NumberField
          name="cycleMinutes"
          label={t('loadEditor.cycleLength')}
          hint={t('loadEditor.cycleLengthHint')}
          unit="min"
        />
      )}
      <FieldPair>
        <TimeField name="window.start" label={t('loadEditor.earliestStart')} />
        <TimeField name="window.end" label={t('loadEditor.deadline')} />
      </FieldPair>
      <RunTimeHint />
      <WeekdaysField
        name="window.days"
        label={t('loadEditor.days')}
        hint={t('loadEditor.daysHint')}
      />
      {!hasBaseline && (
        <TimeField
          name="usualStart"
          label={t('loadEditor.usualStart')}
          hint={t('loadEditor.usualStartHint')}
        />
      )}
    </>
  );
}

export function WiringFields({ deviceRatingW }: { deviceRatingW: number | null }) {
  const { t } = useTranslation();
  const { draft, updateDraft } = useLoadDraft();

  function setHasContactor(hasContactor: boolean) {
    const ratingW = hasContactor ? null : deviceRatingW;
    updateDraft({ hasContactor, ratingW, isRatingConfirmed: false });
  }

  return (
    <>
      <SectionHeader title={t('loadEditor.safety')} />
      <List>
        <SwitchRow
          label={t('loadEditor.contactor')}
          subtitle={t('loadEditor.contactorHint')}
          value={draft.hasContactor}
          onChange={setHasContactor}
        />
      </List>
      <NumberField
        name="ratingW"
        label={t(draft.hasContactor ? 'loadEditor.contactorRating' : 'loadEditor.deviceRating')}
        hint={t('loadEditor.ratingHint')}
        unit="W"
      />
      <CheckboxField name="isRatingConfirmed" label={t('loadEditor.confirmRating')} />
    </>
  );
}

function SwitchingFields() {
  const { t } = useTranslation();
  return (
    <>
      <SegmentedField
        name="priority"
        label={t('loadEditor.priority')}
        hint={t('loadEditor.priorityHint')}
        options={LOAD_PRIORITIES.map((value) => ({
          value,
          label: t(`loadEditor.priorities.${value}`),
        }))}
      />
      <SegmentedField
        name="restingState"
        label={t('loadEditor.restingState')}
        hint={t('loadEditor.restingStateHint')}
        options={(['on', 'off'] as const).map((value) => ({
          value,
          label: t(`loadEditor.restingStates.${value}`),
        }))}
      />
      <FieldPair>
        <NumberField name="minOnMinutes" label={t('loadEditor.minOn')} unit="min" />
        <NumberField name="minOffMinutes" label={t('loadEditor.minOff')} unit="min" />
      </FieldPair>
    </>
  );
}

export function OptionFields() {
  const { t } = useTranslation();
  const { draft } = useLoadDraft();
  return (
    <>
      <SectionHeader title={t('loadEditor.options')} />
      {draft.mode !== 'suggestion' && <SwitchingFields />}
      <List>
        <SwitchField name="runsWhileAway" label={t('loadEditor.runsWhileAway')} />
      </List>
    </>
  );
}
