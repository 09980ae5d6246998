import { getHubStatus } from '@home-energy/core/api/homes';
import { PROTOCOLS, type Protocol } from '@home-energy/core/model/device';
import type { Gateway } from '@home-energy/core/model/gateway';
import { findPairingJob } from '@home-energy/core/rules/gateways';
import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Gauge from 'lucide-react-native/icons/gauge';
import Network from 'lucide-react-native/icons/network';
import Radio from 'lucide-react-native/icons/radio';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../app/navigation.ts';
import { useHomeQuery } from '../../data/index.ts';
import {
  ConnectionBanner,
  IconDisc,
  List,
  ListRow,
  QueryView,
  Screen,
  Section,
} from '../../ui/index.ts';
import { joinPhrases } from '../devices/index.ts';
import { getGatewayName } from '../devices/jobs/use-gateway.ts';

const PROTOCOL_ICONS: Record<Protocol, LucideIcon> = {
  zigbee: Network,
  io: ArrowLeftRight,
  rts: Radio,
  lan: Gauge,
};

/** A row for each gateway that can add devices of `protocol`, or one that says what is missing. */
function ProtocolRows({ protocol, gateways }: { protocol: Protocol; gateways: Gateway[] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const title = t(`pairing.protocols.${protocol}.title`);
  const leading = <IconDisc icon={PROTOCOL_ICONS[protocol]} />;
  const pairingGateways = gateways.filter((gateway) => findPairingJob(gateway, protocol));

  if (pairingGateways.length === 0) {
    const gateway = gateways.find(({ protocols }) => protocols.includes(protocol));
    // A LAN meter is its own gateway, so there is nothing to pair with it.
    const advice =
      gateway && protocol !== 'lan'
        ? t('pairing.pairElsewhere', { gateway: gateway.label })
        : t(`pairing.protocols.${protocol}.noGateway`);
    return <ListRow leading={leading} title={title} subtitle={advice} />;
  }
  return pairingGateways.map((gateway) => (
    <ListRow
      key={gateway.id}
      leading={leading}
      title={joinPhrases([title, pairingGateways.length > 1 && getGatewayName(gateway, gateways)])}
      subtitle={t(`pairing.protocols.${protocol}.examples`)}
      onPress={() => navigation.navigate('Pairing', { protocol, gatewayId: gateway.id })}
    />
  ));
}

export function AddDeviceScreen() {
  const { t } = useTranslation();
  const query = useHomeQuery(getHubStatus);
  return (
    <Screen>
      <ConnectionBanner />
      <QueryView query={query}>
        {({ gateways }) => (
          <Section title={t('pairing.chooseProtocol')} footer={t('pairing.protocolHint')}>
            <List>
              {PROTOCOLS.map((protocol) => (
                <ProtocolRows key={protocol} protocol={protocol} gateways={gateways} />
              ))}
            </List>
          </Section>
        )}
      </QueryView>
    </Screen>
  );
}
