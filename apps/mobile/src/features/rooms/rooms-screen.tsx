import { listDevices } from '@home-energy/core/api/devices';
import { listRoomsAndZones } from '@home-energy/core/api/rooms';
import { combineQueries, useHomeQuery } from '../../data/index.ts';
import { QueryView, Screen } from '../../ui/index.ts';
import { RoomsSection } from './rooms-section.tsx';
import { ZonesSection } from './zones-section.tsx';

export function RoomsScreen() {
  const query = combineQueries({
    layout: useHomeQuery(listRoomsAndZones),
    devices: useHomeQuery(listDevices, {}, { ignoresReports: true }),
  });
  return (
    <Screen refreshable>
      <QueryView query={query}>
        {({ layout: { rooms, zones }, devices }) => (
          <>
            <RoomsSection rooms={rooms} zones={zones} devices={devices} />
            <ZonesSection rooms={rooms} zones={zones} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
