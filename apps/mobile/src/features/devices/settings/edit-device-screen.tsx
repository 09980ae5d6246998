import { deviceSettingsSchema } from '@home-energy/core/api/devices';
import { isMetering } from '@home-energy/core/rules/devices';
import { useTranslation } from 'react-i18next';
import { useGoBack, type ScreenProps } from '../../../app/navigation.ts';
import {
  Form,
  List,
  Screen,
  SubmitButton,
  SwitchField,
  TextField,
  UnsavedChangesGuard,
} from '../../../ui/index.ts';
import { RoomField } from '../../rooms/room-field.tsx';
import { MissingDevice } from '../detail/missing-device.tsx';
import { useDeviceQuery } from '../detail/use-device.ts';
import { CoverFields } from './cover-fields.tsx';
import { MeterRoleField } from './meter-role.tsx';
import { useUpdateDevice } from './use-update-device.ts';

const formSchema = deviceSettingsSchema.omit({ favouritePosition: true });

export function EditDeviceScreen({ route: { params } }: ScreenProps<'EditDevice'>) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const updateDevice = useUpdateDevice();
  const query = useDeviceQuery(params.deviceId);
  const device = query.data;

  if (!device) {
    return (
      <Screen>
        <MissingDevice query={query} />
      </Screen>
    );
  }
  return (
    <Form
      schema={formSchema}
      initialValues={formSchema.parse(device)}
      onSubmit={(settings) => updateDevice(device.id, settings).then(goBack)}
    >
      <UnsavedChangesGuard />
      <Screen footer={<SubmitButton />}>
        <TextField name="name" label={t('deviceSettings.name')} />
        <RoomField />
        {isMetering(device) && <MeterRoleField />}
        {device.kind === 'cover' && <CoverFields device={device} />}
        {device.kind === 'switch' && (
          <List>
            <SwitchField
              name="keepOn"
              label={t('deviceSettings.keepOn')}
              hint={t('deviceSettings.keepOnHint')}
            />
          </List>
        )}
      </Screen>
    </Form>
  );
}
