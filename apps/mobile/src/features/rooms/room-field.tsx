import { createRoom, listRoomsAndZones, type Room } from '@home-energy/core/api/rooms';
import { toNameKey } from '@home-energy/core/model/names';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useHomeMutation, useHomeQuery, useIsOnline, usePermission } from '../../data/index.ts';
import { Chip, ChipGroup, Field, useFormField } from '../../ui/index.ts';
import { RoomSheet } from './room-sheet.tsx';

const SUGGESTED_ROOMS = ['livingRoom', 'kitchen', 'bedroom', 'bathroom', 'office'] as const;

interface SuggestedRoomsProps {
  rooms: Room[];
  onCreated(room: Room): void;
}

/** While the home has few rooms, each common one that it lacks is created with one tap. */
function SuggestedRooms({ rooms, onCreated }: SuggestedRoomsProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const createMutation = useHomeMutation(createRoom);
  if (rooms.length > SUGGESTED_ROOMS.length) return null;

  const takenNameKeys = new Set(rooms.map(({ name }) => toNameKey(name)));
  return SUGGESTED_ROOMS.map((room) => t(`rooms.suggestions.${room}`))
    .filter((name) => !takenNameKeys.has(toNameKey(name)))
    .map((name) => (
      <Chip
        key={name}
        icon={Plus}
        label={name}
        disabled={!isOnline || createMutation.isPending}
        onPress={() => createMutation.mutate({ body: { name } }, { onSuccess: onCreated })}
      />
    ));
}

/** The form's `roomId`. */
export function RoomField() {
  const { t } = useTranslation();
  const layout = useHomeQuery(listRoomsAndZones).data;
  const { rooms = [], zones = [] } = layout ?? {};
  const canAddRoom = usePermission('home.edit');
  const { value, setValue } = useFormField<string | null>('roomId');
  const [isAddingRoom, setIsAddingRoom] = useState(false);
  const roomOptions = rooms.map(({ id, name }) => ({ value: id, label: name }));
  const selectRoom = ({ id }: Room) => setValue(id);

  return (
    <Field
      name="roomId"
      label={t('rooms.room')}
      hint={layout?.rooms.length === 0 && !canAddRoom ? t('rooms.noRoomsHint') : undefined}
    >
      <ChipGroup
        wrap
        label={t('rooms.room')}
        options={[{ value: null, label: t('devices.noRoom') }, ...roomOptions]}
        value={value}
        onChange={setValue}
      >
        {layout && canAddRoom && (
          <>
            <SuggestedRooms rooms={rooms} onCreated={selectRoom} />
            <Chip icon={Plus} label={t('rooms.newRoom')} onPress={() => setIsAddingRoom(true)} />
          </>
        )}
      </ChipGroup>
      {isAddingRoom && (
        <RoomSheet zones={zones} onSaved={selectRoom} onClose={() => setIsAddingRoom(false)} />
      )}
    </Field>
  );
}
