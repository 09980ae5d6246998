import { listDevices, type Device } from '@home-energy/core/api/devices';
import { listRoomsAndZones } from '@home-energy/core/api/rooms';
import { useTranslation } from 'react-i18next';
import { useConnection, useHomeQuery, useLivePower } from '../../../data/index.ts';
import { List, ListRow, Section, useFormat } from '../../../ui/index.ts';
import { describeState, joinPhrases } from '../parts/describe-state.ts';
import { rateLinkQuality } from '../parts/link-quality.ts';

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

/** What changes by itself, and is not already in the device's control. */
export function LiveFacts({ device }: { device: Device }) {
  const { t } = useTranslation();
  const { formatPercent, formatPower } = useFormat();
  const { kind, state, doorContactId } = device;
  const { canControl } = useConnection();
  const powerW = useLivePower((power) =>
    kind !== 'meter' && canControl ? power.powerWByDeviceId[device.id] : undefined,
  );
  const batteryPct = kind === 'sensor' ? undefined : state.batteryPct;
  if (powerW === undefined && batteryPct === undefined && doorContactId === null) return null;

  return (
    <List>
      <Fact
        title={t('devices.readings.power')}
        value={powerW !== undefined && formatPower(powerW)}
      />
      <Fact
        title={t('devices.readings.battery')}
        value={batteryPct !== undefined && formatPercent(batteryPct)}
      />
      {doorContactId !== null && <DoorContactFact contactId={doorContactId} />}
    </List>
  );
}

export function AboutSection({ device }: { device: Device }) {
  const { t } = useTranslation();
  const { roomId, protocol, linkQuality, traits } = device;
  const room = useHomeQuery(listRoomsAndZones).data?.rooms.find(({ id }) => id === roomId);
  return (
    <Section title={t('devices.detail.about')}>
      <List>
        <Fact title={t('rooms.room')} value={room?.name ?? t('devices.noRoom')} />
        <Fact title={t('devices.detail.protocol')} value={t(`devices.protocols.${protocol}`)} />
        <Fact
          title={t('devices.detail.signal')}
          value={linkQuality !== null && t(`devices.linkRatings.${rateLinkQuality(linkQuality)}`)}
        />
        <Fact title={t('devices.detail.model')} value={traits.model} />
      </List>
    </Section>
  );
}
