import type { DeviceAddress } from '@home-energy/core/model/device';
import pLimit from 'p-limit';
import type { DriverListener } from '../driver.ts';
import { toDeviceReport } from '../shared/device-report.ts';
import type { Connection } from './connection.ts';
import { mapNode, mapNodes } from './node-mapping.ts';
import { readNodes, readNodeStatus, type KlfNode, type NodeStatus } from './nodes.ts';
import { NOTIFICATIONS } from './protocol.ts';

export type NodeTable = ReturnType<typeof createNodeTable>;

/** A copy of the gateway's node table, which reports each change to the hub. */
export function createNodeTable(connection: Connection, listener: DriverListener) {
  const runExclusive = pLimit(1);
  let nodes: KlfNode[] = [];

  function updateStatus(nodeId: number, status: NodeStatus) {
    const node = nodes.find(({ id }) => id === nodeId);
    if (!node) return;
    node.status = status;
    const device = mapNode(node);
    if (device) listener.onDeviceReport(toDeviceReport(device));
  }

  async function reloadDevices() {
    nodes = await readNodes(connection);
    const devices = mapNodes(nodes);
    listener.onDeviceList(devices);
    return devices;
  }

  connection.frames.subscribe(({ command, data }) => {
    if (command === NOTIFICATIONS.nodeMoved)
      updateStatus(data.readUInt8(0), readNodeStatus(data, 1));
  });

  return {
    findNode: (device: DeviceAddress) => nodes.find(({ address }) => address === device.address),
    updateStatus,
    reloadDevices: () => runExclusive(reloadDevices),
  };
}
