import {
  createRoom,
  deleteRoom,
  roomDraftSchema,
  updateRoom,
  type Room,
  type Zone,
} from '@home-energy/core/api/rooms';
import { useTranslation } from 'react-i18next';
import { useHomeMutation } from '../../data/index.ts';
import {
  DeleteButton,
  FormSheet,
  MultiSelectField,
  SelectField,
  SubmitButton,
  TextField,
} from '../../ui/index.ts';
import type { DeviceOption } from '../devices/parts/device-picker.tsx';

interface RoomSheetProps {
  /** Absent for a new room. */
  room?: Room;
  zones: Zone[];
  /** The devices to choose from. Without any, the room's devices stay as they are. */
  deviceOptions?: DeviceOption[];
  onSaved?(room: Room): void;
  onClose(): void;
}

export function RoomSheet({ room, zones, deviceOptions = [], onSaved, onClose }: RoomSheetProps) {
  const { t } = useTranslation();
  const createMutation = useHomeMutation(createRoom);
  const updateMutation = useHomeMutation(updateRoom);
  const deleteMutation = useHomeMutation(deleteRoom);
  const zoneOptions = zones.map(({ id, name }) => ({ value: id, label: name }));
  const canChooseDevices = deviceOptions.length > 0;
  const deviceIds = deviceOptions
    .filter(({ device }) => device.roomId === room?.id)
    .map(({ value }) => value);

  return (
    <FormSheet
      title={t(room ? 'rooms.editRoom' : 'rooms.addRoom')}
      schema={roomDraftSchema}
      initialValues={{
        name: room?.name ?? '',
        zoneId: room?.zoneId ?? null,
        deviceIds: canChooseDevices ? deviceIds : undefined,
      }}
      onSubmit={async (body) => {
        const savedRoom = room
          ? await updateMutation.mutateAsync({ params: { roomId: room.id }, body })
          : await createMutation.mutateAsync({ body });
        onSaved?.(savedRoom);
      }}
      onClose={onClose}
    >
      <TextField name="name" label={t('rooms.name')} autoFocus={!room} submitsForm />
      {canChooseDevices && (
        <MultiSelectField name="deviceIds" label={t('rooms.devices')} options={deviceOptions} />
      )}
      {zones.length > 0 && (
        <SelectField
          name="zoneId"
          label={t('rooms.zone')}
          options={[{ value: null, label: t('rooms.noZone') }, ...zoneOptions]}
        />
      )}
      <SubmitButton />
      {room && (
        <DeleteButton
          label={t('rooms.deleteRoom')}
          name={room.name}
          message={t('rooms.deleteRoomMessage')}
          loading={deleteMutation.isPending}
          onConfirm={() =>
            deleteMutation.mutate({ params: { roomId: room.id } }, { onSuccess: onClose })
          }
        />
      )}
    </FormSheet>
  );
}
