import { listDevices, type Device, type DeviceSettings } from '@home-energy/core/api/devices';
import { listRoomsAndZones } from '@home-energy/core/api/rooms';
import { createUniqueName, toNameKey } from '@home-energy/core/model/names';
import { useFormikContext } from 'formik';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';
import { useHomeQuery } from '../../data/index.ts';
import { Chip, Column, Row, TextField } from '../../ui/index.ts';

/** "Kitchen shutter", numbered if another device has that name. Undefined without a room. */
function useSuggestedName(device: Device, roomId: string | null): string | undefined {
  const { t } = useTranslation();
  const devices = useHomeQuery(listDevices, {}, { ignoresReports: true }).data ?? [];
  const room = useHomeQuery(listRoomsAndZones).data?.rooms.find(({ id }) => id === roomId);
  if (!room) return undefined;

  const type = device.kind === 'cover' ? (device.coverType ?? 'shutter') : device.kind;
  const otherDevices = devices.filter(({ id }) => id !== device.id);
  const takenNameKeys = new Set(otherDevices.map(({ name }) => toNameKey(name)));
  return createUniqueName(t(`pairing.suggestedNames.${type}`, { room: room.name }), takenNameKeys);
}

/** The form's `name`, with a suggestion from its `roomId` that saves typing. */
export function NameField({ device }: { device: Device }) {
  const { t } = useTranslation();
  const { values, setFieldValue } = useFormikContext<Pick<DeviceSettings, 'name' | 'roomId'>>();
  const suggestedName = useSuggestedName(device, values.roomId);
  return (
    <Column gap="xs">
      <TextField name="name" label={t('deviceSettings.name')} selectTextOnFocus />
      {suggestedName !== undefined && suggestedName !== values.name && (
        <Row>
          <Chip
            icon={ArrowUp}
            label={t('pairing.useName', { name: suggestedName })}
            onPress={() => void setFieldValue('name', suggestedName)}
          />
        </Row>
      )}
    </Column>
  );
}
