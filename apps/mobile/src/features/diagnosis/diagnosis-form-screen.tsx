import { getDiagnoses, runDiagnosis } from '@home-energy/core/api/diagnosis';
import {
  createAnswersSchema,
  GLAZING_TYPES,
  HEATING_TYPES,
  HOT_WATER_TYPES,
  INSULATION_ITEMS,
  isHeatedByFuel,
  type Answers,
  type HeatingType,
  type InsulationItem,
} from '@home-energy/core/rules/diagnosis/answers';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../app/navigation.ts';
import { useHomeMutation, useHomeQuery, useToday } from '../../data/index.ts';
import {
  CheckboxField,
  CheckboxRow,
  Column,
  Field,
  Form,
  List,
  NumberField,
  Screen,
  SelectField,
  SubmitButton,
  toggleValue,
  UnsavedChangesGuard,
  useFormField,
} from '../../ui/index.ts';

const EMPTY_ANSWERS: Record<keyof Answers, unknown> = {
  areaM2: null,
  yearBuilt: null,
  heating: null,
  fuelKwhPerYear: null,
  hasProgrammableThermostat: false,
  hotWater: null,
  insulation: [],
  glazing: null,
};

function HeatingFields() {
  const { t } = useTranslation();
  const heating = useFormField<HeatingType | null>('heating').value;
  // An invalid figure must stay in view even after the heating has changed.
  const hasFuelError = useFormField('fuelKwhPerYear').error !== undefined;
  const showsFuel = hasFuelError || (heating !== null && isHeatedByFuel(heating));

  return (
    <Column gap="sm">
      <SelectField
        name="heating"
        label={t('diagnosis.form.heating')}
        options={HEATING_TYPES.map((value) => ({
          value,
          label: t(`diagnosis.form.heatingTypes.${value}`),
        }))}
      />
      <CheckboxField name="hasProgrammableThermostat" label={t('diagnosis.form.thermostat')} />
      {showsFuel && (
        <NumberField
          name="fuelKwhPerYear"
          label={t('diagnosis.form.fuel')}
          hint={t('diagnosis.form.fuelHint')}
          unit="kWh"
        />
      )}
    </Column>
  );
}

function InsulationField() {
  const { t } = useTranslation();
  const { value: items, setValue } = useFormField<InsulationItem[]>('insulation');
  return (
    <Field
      name="insulation"
      label={t('diagnosis.form.insulation')}
      hint={t('diagnosis.form.insulationHint')}
    >
      <List>
        {INSULATION_ITEMS.map((item) => (
          <CheckboxRow
            key={item}
            label={t(`diagnosis.form.insulationItems.${item}`)}
            value={items.includes(item)}
            onChange={() => setValue(toggleValue(items, item))}
          />
        ))}
      </List>
    </Field>
  );
}

export function DiagnosisFormScreen({ navigation }: ScreenProps<'DiagnosisForm'>) {
  const { t } = useTranslation();
  const latestAnswers = useHomeQuery(getDiagnoses).data?.diagnoses[0]?.answers;
  const runMutation = useHomeMutation(runDiagnosis);
  const currentYear = Number(useToday().slice(0, 4));

  async function submitAnswers(body: Answers) {
    await runMutation.mutateAsync({ body });
    navigation.popTo('Diagnosis');
  }

  return (
    <Form
      schema={createAnswersSchema(currentYear)}
      initialValues={latestAnswers ?? EMPTY_ANSWERS}
      onSubmit={submitAnswers}
    >
      <UnsavedChangesGuard />
      <Screen footer={<SubmitButton label={t('diagnosis.form.submit')} />}>
        <NumberField name="areaM2" label={t('diagnosis.form.area')} unit="m²" />
        <NumberField name="yearBuilt" label={t('diagnosis.form.yearBuilt')} />
        <HeatingFields />
        <SelectField
          name="hotWater"
          label={t('diagnosis.form.hotWater')}
          options={HOT_WATER_TYPES.map((value) => ({
            value,
            label: t(`diagnosis.form.hotWaterTypes.${value}`),
          }))}
        />
        <SelectField
          name="glazing"
          label={t('diagnosis.form.glazing')}
          options={GLAZING_TYPES.map((value) => ({
            value,
            label: t(`diagnosis.form.glazingTypes.${value}`),
          }))}
        />
        <InsulationField />
      </Screen>
    </Form>
  );
}
