import { getHubStatus } from '@home-energy/core/api/homes';
import Router from 'lucide-react-native/icons/router';
import { useTranslation } from 'react-i18next';
import { useHomeQuery } from '../../data/index.ts';
import { ConnectionBanner, EmptyState, QueryView, Screen } from '../../ui/index.ts';
import { getGatewayName } from '../devices/jobs/use-gateway.ts';
import { GatewaySection } from './gateway-section.tsx';

export function DeviceToolsScreen() {
  const { t } = useTranslation();
  const query = useHomeQuery(getHubStatus);
  return (
    <Screen refreshable>
      <ConnectionBanner />
      <QueryView query={query}>
        {({ gateways }) =>
          gateways.length === 0 ? (
            <EmptyState
              icon={Router}
              title={t('deviceTools.emptyTitle')}
              message={t('deviceTools.emptyMessage')}
            />
          ) : (
            gateways.map((gateway) => (
              <GatewaySection
                key={gateway.id}
                gateway={gateway}
                name={getGatewayName(gateway, gateways)}
              />
            ))
          )
        }
      </QueryView>
    </Screen>
  );
}
