import type { Device } from '@home-energy/core/api/devices';
import { reorderRooms, type Room, type Zone } from '@home-energy/core/api/rooms';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useHomeMutation, useIsOnline } from '../../data/index.ts';
import { AddRow, Button, IconButton, List, ListRow, Section } from '../../ui/index.ts';
import { joinPhrases } from '../devices/index.ts';
import { toDeviceOptions } from '../devices/parts/device-picker.tsx';
import { RoomSheet } from './room-sheet.tsx';

function MoveButtons({ room, rooms }: { room: Room; rooms: Room[] }) {
  const { t } = useTranslation();
  const reorderMutation = useHomeMutation(reorderRooms);
  const isDisabled = !useIsOnline() || reorderMutation.isPending;
  const index = rooms.indexOf(room);

  function moveRoom(targetIndex: number) {
    const roomIds = rooms.map(({ id }) => id).filter((id) => id !== room.id);
    roomIds.splice(targetIndex, 0, room.id);
    reorderMutation.mutate({ body: { roomIds } });
  }

  return (
    <>
      <IconButton
        icon={ArrowUp}
        label={t('rooms.moveUp', { name: room.name })}
        disabled={isDisabled || index === 0}
        onPress={() => moveRoom(index - 1)}
      />
      <IconButton
        icon={ArrowDown}
        label={t('rooms.moveDown', { name: room.name })}
        disabled={isDisabled || index === rooms.length - 1}
        onPress={() => moveRoom(index + 1)}
      />
    </>
  );
}

interface RoomsSectionProps {
  rooms: Room[];
  zones: Zone[];
  devices: Device[];
}

export function RoomsSection({ rooms, zones, devices }: RoomsSectionProps) {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<{ room?: Room }>();
  const [isReordering, setIsReordering] = useState(false);

  function describeRoom({ id, zoneId }: Room) {
    const count = devices.filter(({ roomId }) => roomId === id).length;
    const zone = zones.find((candidate) => candidate.id === zoneId);
    return joinPhrases([zone?.name, t('rooms.deviceCount', { count })]);
  }

  const reorderButton = (
    <Button
      variant="plain"
      label={t(isReordering ? 'common.done' : 'rooms.reorder')}
      onPress={() => setIsReordering(!isReordering)}
    />
  );

  return (
    <Section
      title={t('rooms.rooms')}
      action={rooms.length > 1 && reorderButton}
      footer={t('rooms.roomsHint')}
    >
      <List>
        {rooms.map((room) => (
          <ListRow
            key={room.id}
            title={room.name}
            subtitle={describeRoom(room)}
            trailing={isReordering && <MoveButtons room={room} rooms={rooms} />}
            onPress={isReordering ? undefined : () => setSheet({ room })}
          />
        ))}
        <AddRow title={t('rooms.addRoom')} onPress={() => setSheet({})} />
      </List>
      {sheet && (
        <RoomSheet
          room={sheet.room}
          zones={zones}
          deviceOptions={toDeviceOptions(devices, rooms)}
          onClose={() => setSheet(undefined)}
        />
      )}
    </Section>
  );
}
