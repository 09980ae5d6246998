import { SECOND_MS } from '@home-energy/core/durations';
import { useTranslation } from 'react-i18next';
import {
  ChipGroup,
  Column,
  NumberField,
  useFormat,
  useFormField,
  type FieldProps,
} from '../../../ui/index.ts';

const PRESETS_SEC = [0, 30, 60, 300, 900, 1800, 3600];

/** The form's value is a number of seconds. */
export function DurationField(props: FieldProps) {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const { value, setValue } = useFormField<number | null>(props.name);
  const options = PRESETS_SEC.map((durationSec) => ({
    value: durationSec,
    label: durationSec === 0 ? t('automate.atOnce') : formatDuration(durationSec * SECOND_MS),
  }));
  return (
    <Column gap="none">
      <NumberField {...props} unit={t('automate.seconds')} />
      <ChipGroup<number | null>
        label={props.label}
        options={options}
        value={value}
        onChange={setValue}
      />
    </Column>
  );
}
