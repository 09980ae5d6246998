import type { Device } from '@home-energy/core/api/devices';
import { listRoomsAndZones } from '@home-energy/core/api/rooms';
import { COVER_TYPES, type CoverType } from '@home-energy/core/model/device';
import { isMetering } from '@home-energy/core/rules/devices';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useHomeQuery, usePermission } from '../../../data/index.ts';
import {
  Chip,
  Column,
  List,
  Row,
  SelectField,
  SwitchField,
  TextField,
  useFormField,
  type Option,
} from '../../../ui/index.ts';
import { RoomSheet } from '../../rooms/room-sheet.tsx';
import { COVER_ICONS } from '../parts/device-icon.tsx';
import { useDeviceOptions } from '../parts/device-picker.tsx';
import { useMeterRoleOptions } from './meter-role.tsx';

export function useCoverTypeOptions(): Option<CoverType>[] {
  const { t } = useTranslation();
  return COVER_TYPES.map((type) => ({
    value: type,
    label: t(`devices.coverTypes.${type}`),
    icon: COVER_ICONS[type],
  }));
}

function RoomField() {
  const { t } = useTranslation();
  const { rooms = [], zones = [] } = useHomeQuery(listRoomsAndZones).data ?? {};
  const canAddRoom = usePermission('home.edit');
  const { setValue } = useFormField<string | null>('roomId');
  const [isAddingRoom, setIsAddingRoom] = useState(false);
  const roomOptions = rooms.map(({ id, name }) => ({ value: id, label: name }));

  return (
    <Column gap="xs">
      <SelectField
        name="roomId"
        label={t('deviceSettings.room')}
        hint={rooms.length === 0 && !canAddRoom ? t('deviceSettings.noRoomsHint') : undefined}
        options={[{ value: null, label: t('devices.noRoom') }, ...roomOptions]}
      />
      {canAddRoom && (
        <Row>
          <Chip
            icon={Plus}
            label={t('deviceSettings.newRoom')}
            onPress={() => setIsAddingRoom(true)}
          />
        </Row>
      )}
      {isAddingRoom && (
        <RoomSheet
          zones={zones}
          onSaved={({ id }) => setValue(id)}
          onClose={() => setIsAddingRoom(false)}
        />
      )}
    </Column>
  );
}

/** What pairing ends with: a name, a room and, for a meter, its role. */
export function IdentityFields({ device }: { device: Device }) {
  const { t } = useTranslation();
  const meterRoleOptions = useMeterRoleOptions();
  return (
    <>
      <TextField name="name" label={t('deviceSettings.name')} />
      <RoomField />
      {isMetering(device) && (
        <SelectField
          name="meterRole"
          label={t('deviceSettings.meterRole.title')}
          options={meterRoleOptions}
        />
      )}
    </>
  );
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
