import { listDevices, type Device } from '@home-energy/core/api/devices';
import { listRoomsAndZones } from '@home-energy/core/api/rooms';
import { useTranslation } from 'react-i18next';
import { useConnection, useHomeQuery, useLivePower } from '../../../data/index.ts';
import { List, ListRow, useFormat } from '../../../ui/index.ts';
import { describeState, joinPhrases } from '../parts/describe-state.ts';
import { describeLinkQuality } from '../parts/link-quality.ts';

function Fact({ title, value }: { title: string; value: string | false | undefined }) {
  return value ? <ListRow title={title} value={value} /> : null;
}

function DoorContactFact({ contactId }: { contactId: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const contact = useHomeQuery(listDevices).data?.find(({ id }) => id === contactId);
  const value = contact && joinPhrases([contact.name, describeState(contact, t, format)]);
  return (
    <Fact
      title={t('deviceSettings.doorContact')}
      value={value ?? t('deviceSettings.deletedContact')}
    />
  );
}

export function DeviceFacts({ device }: { device: Device }) {
  const { t } = useTranslation();
  const { formatPercent, formatPower } = useFormat();
  const { kind, state, linkQuality } = device;
  const { canControl } = useConnection();
  const room = useHomeQuery(listRoomsAndZones).data?.rooms.find(({ id }) => id === device.roomId);
  const powerW = useLivePower((power) => power.powerWByDeviceId[device.id]);
  // A meter's power and a sensor's battery are already among its readings.
  const showsPower = kind !== 'meter' && canControl && powerW !== undefined;
  const batteryPct = kind === 'sensor' ? undefined : state.batteryPct;

  return (
    <List>
      <Fact title={t('devices.readings.power')} value={showsPower && formatPower(powerW)} />
      <Fact
        title={t('devices.readings.battery')}
        value={batteryPct !== undefined && formatPercent(batteryPct)}
      />
      <Fact title={t('deviceSettings.room')} value={room?.name ?? t('devices.noRoom')} />
      {device.doorContactId !== null && <DoorContactFact contactId={device.doorContactId} />}
      <Fact
        title={t('devices.detail.protocol')}
        value={t(`devices.protocols.${device.protocol}`)}
      />
      <Fact
        title={t('devices.detail.signal')}
        value={linkQuality !== null && describeLinkQuality(linkQuality, t)}
      />
      <Fact title={t('devices.detail.model')} value={device.traits.model} />
    </List>
  );
}
