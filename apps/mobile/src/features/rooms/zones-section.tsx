import type { Room, Zone } from '@home-energy/core/api/rooms';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AddRow, List, ListRow, Section } from '../../ui/index.ts';
import { ZoneSheet } from './zone-sheet.tsx';

export function ZonesSection({ rooms, zones }: { rooms: Room[]; zones: Zone[] }) {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<{ zone?: Zone }>();
  const countRooms = (zone: Zone) => rooms.filter((room) => room.zoneId === zone.id).length;

  return (
    <Section title={t('rooms.zones')} footer={t('rooms.zonesHint')}>
      <List>
        {zones.map((zone) => (
          <ListRow
            key={zone.id}
            title={zone.name}
            subtitle={t('rooms.roomCount', { count: countRooms(zone) })}
            onPress={() => setSheet({ zone })}
          />
        ))}
        <AddRow title={t('rooms.addZone')} onPress={() => setSheet({})} />
      </List>
      {sheet && <ZoneSheet zone={sheet.zone} onClose={() => setSheet(undefined)} />}
    </Section>
  );
}
