import { updateModeSetpoints } from '@home-energy/core/api/calendar';
import {
  modeSetpointsSchema,
  THERMOSTAT_MODES,
  type ModeSetpoints,
  type ThermostatMode,
} from '@home-energy/core/model/schedule';
import { useTranslation } from 'react-i18next';
import { useHomeMutation } from '../../data/index.ts';
import { Field, FormSheet, SubmitButton, Text, useFormField } from '../../ui/index.ts';
import { SetpointStepper } from '../devices/index.ts';

function SetpointField({ mode }: { mode: ThermostatMode }) {
  const { t } = useTranslation();
  const { value, setValue } = useFormField<number>(mode);
  const label = t(`calendar.modes.${mode}`);
  return (
    <Field name={mode} label={label}>
      <SetpointStepper label={label} value={value} onChange={setValue} />
    </Field>
  );
}

export function ModeSetpointsSheet({
  modeSetpoints,
  onClose,
}: {
  modeSetpoints: ModeSetpoints;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const updateMutation = useHomeMutation(updateModeSetpoints);
  return (
    <FormSheet
      title={t('calendar.setpoints')}
      schema={modeSetpointsSchema}
      initialValues={modeSetpoints}
      onSubmit={(body) => updateMutation.mutateAsync({ body })}
      onClose={onClose}
    >
      {THERMOSTAT_MODES.map((mode) => (
        <SetpointField key={mode} mode={mode} />
      ))}
      <Text variant="caption" color="secondary">
        {t('calendar.setpointsHint')}
      </Text>
      <SubmitButton />
    </FormSheet>
  );
}
