import type { Device } from '@home-energy/core/api/devices';
import { COVER_TYPES, type CoverType } from '@home-energy/core/model/device';
import { useTranslation } from 'react-i18next';
import { List, SelectField, SwitchField, type Option } from '../../../ui/index.ts';
import { COVER_ICONS } from '../parts/device-icon.tsx';
import { useDeviceOptions } from '../parts/device-picker.tsx';

export function useCoverTypeOptions(): Option<CoverType>[] {
  const { t } = useTranslation();
  return COVER_TYPES.map((type) => ({
    value: type,
    label: t(`devices.coverTypes.${type}`),
    icon: COVER_ICONS[type],
  }));
}

export function CoverFields({ device: { doorContactId } }: { device: Device }) {
  const { t } = useTranslation();
  const coverTypeOptions = useCoverTypeOptions();
  const contactOptions: Option[] = [
    { value: null, label: t('deviceSettings.noContact') },
    ...useDeviceOptions(({ traits }) => traits.contact === true),
  ];
  const isContactListed = contactOptions.some(({ value }) => value === doorContactId);

  return (
    <>
      <SelectField
        name="coverType"
        label={t('deviceSettings.coverType')}
        options={coverTypeOptions}
      />
      <SelectField
        name="doorContactId"
        label={t('deviceSettings.doorContact')}
        hint={t('deviceSettings.doorContactHint')}
        placeholder={isContactListed ? undefined : t('deviceSettings.deletedContact')}
        options={contactOptions}
      />
      <List>
        <SwitchField
          name="reversed"
          label={t('deviceSettings.reversed')}
          hint={t('deviceSettings.reversedHint')}
        />
      </List>
    </>
  );
}
