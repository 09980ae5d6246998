import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../data/index.ts';
import { SelectField, TextField, useFormField } from '../../ui/index.ts';
import { listGridZoneOptions } from '../carbon/grid-zones.ts';
import { listTimezoneOptions } from './timezones.ts';

export function HomeFields() {
  const { t } = useTranslation();
  const { language } = useUser();
  const timezone = useFormField<string>('timezone').value;
  const timezoneOptions = useMemo(
    () => listTimezoneOptions(timezone, language),
    [timezone, language],
  );
  const gridZoneOptions = useMemo(() => listGridZoneOptions(language), [language]);

  return (
    <>
      <TextField name="name" label={t('homes.name')} />
      <SelectField
        name="timezone"
        label={t('homes.timezone')}
        hint={t('homes.timezoneHint')}
        options={timezoneOptions}
      />
      <SelectField
        name="gridZone"
        label={t('homes.gridZone')}
        hint={t('homes.gridZoneHint')}
        options={[{ value: null, label: t('homes.noGridZone') }, ...gridZoneOptions]}
      />
    </>
  );
}
