import { updateModeSetpoints } from '@home-energy/core/api/calendar';
import {
  modeSetpointsSchema,
  THERMOSTAT_MODES,
  type ModeSetpoints,
  type ThermostatMode,
} from '@home-energy/core/model/schedule';
import Thermometer from 'lucide-react-native/icons/thermometer';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useHomeMutation } from '../../data/index.ts';
import {
  Field,
  FormSheet,
  ListRow,
  SubmitButton,
  Text,
  useFormat,
  useFormField,
} from '../../ui/index.ts';
import { joinPhrases, SetpointStepper } from '../devices/index.ts';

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

/** A row, to be placed in a `List`. */
export function ModeSetpointsRow({ modeSetpoints }: { modeSetpoints: ModeSetpoints }) {
  const { t } = useTranslation();
  const { formatTemperature } = useFormat();
  const updateMutation = useHomeMutation(updateModeSetpoints);
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ListRow
        icon={Thermometer}
        title={t('calendar.setpoints')}
        subtitle={joinPhrases(
          THERMOSTAT_MODES.map((mode) => formatTemperature(modeSetpoints[mode])),
        )}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <FormSheet
          title={t('calendar.setpoints')}
          schema={modeSetpointsSchema}
          initialValues={modeSetpoints}
          onSubmit={(body) => updateMutation.mutateAsync({ body })}
          onClose={() => setIsEditing(false)}
        >
          {THERMOSTAT_MODES.map((mode) => (
            <SetpointField key={mode} mode={mode} />
          ))}
          <Text variant="caption" color="secondary">
            {t('calendar.setpointsHint')}
          </Text>
          <SubmitButton />
        </FormSheet>
      )}
    </>
  );
}
