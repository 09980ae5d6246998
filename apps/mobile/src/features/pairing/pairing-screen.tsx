import { listDevices, type Device } from '@home-energy/core/api/devices';
import { getHubStatus } from '@home-energy/core/api/homes';
import { listFoundAddresses } from '@home-energy/core/api/jobs';
import { toAddressKey } from '@home-energy/core/model/device';
import type { Gateway } from '@home-energy/core/model/gateway';
import { findPairingJob, isSearchJob, type PairingJobType } from '@home-energy/core/rules/gateways';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation, type ScreenProps } from '../../app/navigation.ts';
import { combineQueries, useHomeQuery } from '../../data/index.ts';
import { Banner, Checkbox, ConnectionBanner, QueryView, Screen } from '../../ui/index.ts';
import { JobActivity } from '../devices/jobs/job-button.tsx';
import { useJob } from '../devices/jobs/use-job.ts';
import { DiscoveryFlow } from './discovery-flow.tsx';
import { NamingStep } from './naming-step.tsx';
import { RtsFlow } from './rts-flow.tsx';
import { ZigbeeFlow } from './zigbee-flow.tsx';

interface PairingProps {
  gateway: Gateway;
  type: PairingJobType;
  devices: Device[];
  isListLoading: boolean;
}

function Pairing({ gateway, type, devices, isListLoading }: PairingProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const controller = useJob({ gatewayId: gateway.id, type });
  const { job, isRunning } = controller;
  const [initialIds] = useState(() => new Set(devices.map(({ id }) => id)));
  const [devicesToName, setDevicesToName] = useState<Device[]>();
  const [pairsAnother, setPairsAnother] = useState(false);

  // Leaving the screen must not leave the network open to any device nearby.
  const cancelOwnJob = useEffectEvent(() => isRunning && controller.cancelJob());
  useEffect(() => () => void cancelOwnJob(), []);

  const foundKeys = new Set(job && listFoundAddresses(job).map(toAddressKey));
  const reportedDevices = devices.filter((device) => foundKeys.has(toAddressKey(device)));
  const isSetUp = ({ id, roomId }: Device) =>
    isSearchJob(type) && initialIds.has(id) && roomId !== null;
  const foundDevices = reportedDevices.filter((device) => !isSetUp(device));
  const hasSucceeded = !isRunning && job?.result?.status === 'succeeded';
  // A job's result can arrive before the device list that holds what it found.
  const isListOutdated = reportedDevices.length < foundKeys.size;
  const isComplete = Boolean(job) && !isRunning && !isListLoading && !isListOutdated;

  function finishNaming() {
    if (!pairsAnother) return navigation.popTo('Tabs', { screen: 'Devices' });
    controller.clearJob();
    setDevicesToName(undefined);
  }

  if (devicesToName) {
    return (
      <NamingStep devices={devicesToName} controller={controller} onFinish={finishNaming}>
        {/* The other flows find any number of devices in one job. */}
        {type === 'rts-pairing' && (
          <Checkbox
            label={t('pairing.rts.pairAnother')}
            value={pairsAnother}
            onChange={setPairsAnother}
          />
        )}
      </NamingStep>
    );
  }
  if (isComplete && foundDevices.length > 0) setDevicesToName(foundDevices);

  if (hasSucceeded && isListOutdated) {
    return (
      <Screen>
        <ConnectionBanner />
        <JobActivity label={t('pairing.adding')} />
      </Screen>
    );
  }

  const hasFoundNothing = isComplete && hasSucceeded;
  const flowProps = { gateway, controller, foundDevices, hasFoundNothing };
  if (type === 'zigbee-pairing') return <ZigbeeFlow {...flowProps} />;
  if (type === 'rts-pairing') return <RtsFlow {...flowProps} />;
  return <DiscoveryFlow {...flowProps} type={type} />;
}

export function PairingScreen({ route: { params } }: ScreenProps<'Pairing'>) {
  const { t } = useTranslation();
  const devicesQuery = useHomeQuery(listDevices);
  const query = combineQueries({ devices: devicesQuery, hub: useHomeQuery(getHubStatus) });
  const gateway = query.data?.hub.gateways.find(({ id }) => id === params.gatewayId);
  const type = gateway && findPairingJob(gateway, params.protocol);

  if (!query.data || !gateway || !type) {
    return (
      <Screen>
        <QueryView query={query}>
          {() => <Banner tone="warning" message={t('errors.unsupported-job')} />}
        </QueryView>
      </Screen>
    );
  }
  return (
    <Pairing
      gateway={gateway}
      type={type}
      devices={query.data.devices}
      isListLoading={devicesQuery.isFetching}
    />
  );
}
