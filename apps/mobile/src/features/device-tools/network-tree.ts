import { appendToGroup } from '@home-energy/core/append-to-group';
import type { NetworkNode } from '@home-energy/core/model/gateway';
import { compareByName } from '@home-energy/core/model/names';

export interface TreeNode extends NetworkNode {
  /** Undefined for the coordinator, and for a node whose parent the scan did not find. */
  parent: TreeNode | undefined;
  depth: number;
  isLastChild: boolean;
  hasChildren: boolean;
  /** Leaves are numbered in order, and any other node lies midway among its leaves. */
  leafIndex: number;
}

/** End devices come before routers, so that they stay next to their parent. */
const ROLE_ORDER: NetworkNode['role'][] = ['coordinator', 'end-device', 'router'];

function compareNodes(first: NetworkNode, second: NetworkNode): number {
  const roleDifference = ROLE_ORDER.indexOf(first.role) - ROLE_ORDER.indexOf(second.role);
  return roleDifference || compareByName(first, second);
}

/** Every node once, in depth-first order from the coordinator. Stale tables can report a cycle. */
export function buildNetworkTree(nodes: readonly NetworkNode[]): TreeNode[] {
  const sortedNodes = [...nodes].sort(compareNodes);
  const addresses = new Set<string | null>(nodes.map((node) => node.unitAddress));
  const isRoot = (node: NetworkNode) =>
    node.role === 'coordinator' || !addresses.has(node.parentAddress);
  const childrenByAddress = new Map<string | null, NetworkNode[]>();
  for (const node of sortedNodes) {
    if (!isRoot(node)) appendToGroup(childrenByAddress, node.parentAddress, node);
  }

  const treeNodes = new Map<NetworkNode, TreeNode>();
  let leafCount = 0;

  function visitNode(node: NetworkNode, parent: TreeNode | undefined, isLastChild: boolean) {
    const depth = parent ? parent.depth + 1 : 0;
    const treeNode = { ...node, parent, depth, isLastChild, hasChildren: false, leafIndex: 0 };
    treeNodes.set(node, treeNode);

    const children = (childrenByAddress.get(node.unitAddress) ?? []).filter(
      (child) => !treeNodes.has(child),
    );
    const firstLeafIndex = leafCount;
    for (const child of children) visitNode(child, treeNode, child === children.at(-1));
    if (children.length === 0) leafCount++;
    treeNode.hasChildren = children.length > 0;
    treeNode.leafIndex = (firstLeafIndex + leafCount - 1) / 2;
  }

  for (const node of [...sortedNodes.filter(isRoot), ...sortedNodes]) {
    if (!treeNodes.has(node)) visitNode(node, undefined, true);
  }
  return [...treeNodes.values()];
}
