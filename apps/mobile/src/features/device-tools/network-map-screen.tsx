import { listDevices, type Device } from '@home-energy/core/api/devices';
import { listJobs } from '@home-energy/core/api/jobs';
import { appendToGroup } from '@home-energy/core/append-to-group';
import type { NetworkNode } from '@home-energy/core/model/gateway';
import { getUnitAddress } from '@home-energy/core/rules/gateways';
import Network from 'lucide-react-native/icons/network';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation, type ScreenProps } from '../../app/navigation.ts';
import { useHomeQuery } from '../../data/index.ts';
import {
  EmptyState,
  ListScreen,
  ListSegment,
  QueryView,
  SegmentedControl,
  Text,
  useFormat,
} from '../../ui/index.ts';
import { JobButton } from '../devices/jobs/job-button.tsx';
import { JobNotice } from '../devices/jobs/job-notice.tsx';
import { useJob } from '../devices/jobs/use-job.ts';
import { needsAttention } from './link-style.ts';
import { NetworkOverview } from './network-overview.tsx';
import { NetworkRow } from './network-row.tsx';
import { buildNetworkTree, type TreeNode } from './network-tree.ts';

/** The gateway's last successful scan, with the household's names in place of the gateway's. */
function useNetwork(gatewayId: string) {
  const { t } = useTranslation();
  const { formatList } = useFormat();
  const jobsQuery = useHomeQuery(listJobs);
  const scan = jobsQuery.data?.find(
    (job) =>
      job.gatewayId === gatewayId &&
      job.draft.type === 'network-map' &&
      job.result?.status === 'succeeded',
  );
  const scannedNodes = (scan?.result?.status === 'succeeded' && scan.result.network) || [];

  const channelsByAddress = new Map<string, Device[]>();
  for (const device of useHomeQuery(listDevices).data ?? []) {
    if (device.gatewayId === gatewayId)
      appendToGroup(channelsByAddress, getUnitAddress(device), device);
  }

  function getNodeName({ role, unitAddress, name }: NetworkNode) {
    if (role === 'coordinator') return t('deviceTools.map.roles.coordinator');
    return formatList(channelsByAddress.get(unitAddress)?.map((device) => device.name) ?? [name]);
  }

  return {
    jobsQuery,
    scannedAt: scan?.startedAt,
    nodes: buildNetworkTree(scannedNodes.map((node) => ({ ...node, name: getNodeName(node) }))),
    findDeviceId: (node: NetworkNode) => channelsByAddress.get(node.unitAddress)?.[0]?.id,
  };
}

interface ScanSummaryProps {
  nodes: TreeNode[];
  scannedAt: string;
  isFiltered: boolean;
  onFilterChange(isFiltered: boolean): void;
}

function ScanSummary({ nodes, scannedAt, isFiltered, onFilterChange }: ScanSummaryProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const deviceCount = nodes.filter(({ role }) => role !== 'coordinator').length;
  const problemCount = nodes.filter(needsAttention).length;
  return (
    <>
      <NetworkOverview nodes={nodes} />
      {problemCount > 0 && (
        <SegmentedControl
          label={t('deviceTools.map.filter')}
          options={[
            { value: false, label: t('deviceTools.map.all', { total: deviceCount }) },
            { value: true, label: t('deviceTools.map.problems', { total: problemCount }) },
          ]}
          value={isFiltered}
          onChange={onFilterChange}
        />
      )}
      <Text variant="caption" color="secondary">
        {isFiltered
          ? t('deviceTools.map.advice')
          : t('deviceTools.map.caption', { time: formatDateTime(scannedAt) })}
      </Text>
    </>
  );
}

export function NetworkMapScreen({ route }: ScreenProps<'NetworkMap'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const draft = { type: 'network-map', gatewayId: route.params.gatewayId } as const;
  const controller = useJob(draft);
  const { jobsQuery, scannedAt, nodes, findDeviceId } = useNetwork(draft.gatewayId);
  const [isFilterChosen, setIsFilterChosen] = useState(false);
  const isFiltered = isFilterChosen && nodes.some(needsAttention);
  const listedNodes = isFiltered ? nodes.filter(needsAttention) : nodes;

  function renderNode({ item: node, index }: { item: TreeNode; index: number }) {
    const deviceId = findDeviceId(node);
    const openDevice = deviceId
      ? () => navigation.navigate('DeviceDetail', { deviceId })
      : undefined;
    return (
      <ListSegment isFirst={index === 0} isLast={index === listedNodes.length - 1}>
        <NetworkRow node={node} showsBranches={!isFiltered} onPress={openDevice} />
      </ListSegment>
    );
  }

  return (
    <ListScreen
      header={
        <>
          <JobNotice controller={controller} />
          {scannedAt !== undefined && nodes.length > 0 && (
            <ScanSummary
              nodes={nodes}
              scannedAt={scannedAt}
              isFiltered={isFiltered}
              onFilterChange={setIsFilterChosen}
            />
          )}
        </>
      }
      empty={
        <QueryView query={jobsQuery}>
          {() => (
            <EmptyState
              icon={Network}
              title={t('deviceTools.map.emptyTitle')}
              message={t('deviceTools.map.emptyMessage')}
            />
          )}
        </QueryView>
      }
      footer={
        <JobButton
          controller={controller}
          variant={nodes.length > 0 ? 'secondary' : 'primary'}
          label={t(nodes.length > 0 ? 'deviceTools.map.scanAgain' : 'deviceTools.map.scan')}
          runningLabel={t('deviceTools.map.scanning')}
          onPress={() => controller.startJob(draft)}
        />
      }
      data={listedNodes}
      keyExtractor={(node) => node.unitAddress}
      renderItem={renderNode}
    />
  );
}
