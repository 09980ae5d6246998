import { listRoomsAndZones } from '@home-energy/core/api/rooms';
import { useHomeQuery } from '../../data/index.ts';
import { QueryView, Screen } from '../../ui/index.ts';
import { RoomsSection } from './rooms-section.tsx';
import { ZonesSection } from './zones-section.tsx';

export function RoomsScreen() {
  const layoutQuery = useHomeQuery(listRoomsAndZones);
  return (
    <Screen refreshable>
      <QueryView query={layoutQuery}>
        {({ rooms, zones }) => (
          <>
            <RoomsSection rooms={rooms} zones={zones} />
            <ZonesSection rooms={rooms} zones={zones} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
