import { KINDS_BY_COMMAND, type DeviceCommand } from '@home-energy/core/model/command';
import type { CoverType, DeviceKind, DeviceState } from '@home-energy/core/model/device';
import type { DriverDevice } from '../driver.ts';
import type { KlfNode } from './nodes.ts';

const VALUES_PER_PERCENT = 512;
/** Higher values are codes, such as "unknown". */
const MAX_PERCENT_VALUE = 100 * VALUES_PER_PERCENT;
const STOP_VALUE = 0xd200;

const LIGHT_TYPE = 6;
const ON_OFF_LIGHT_SUBTYPE = 58;
const SWITCH_TYPE = 15;

/** Gates and garage doors are left out, so that "open all covers" cannot open the house. */
const COVER_TYPES_BY_NODE_TYPE = new Map<number, CoverType>([
  [1, 'blind'], // Interior venetian blind
  [2, 'shutter'],
  [3, 'blind'], // Vertical awning
  [4, 'window'],
  [10, 'blind'],
  [13, 'shutter'], // Dual shutter
  [16, 'awning'],
  [17, 'blind'], // Exterior venetian blind
  [18, 'blind'], // Louvre blind
  [19, 'blind'], // Curtain track
  [24, 'shutter'], // Swinging shutter
]);

function getKind({ type, subtype }: KlfNode): DeviceKind | undefined {
  if (type === LIGHT_TYPE) return subtype === ON_OFF_LIGHT_SUBTYPE ? 'switch' : 'dimmer';
  if (type === SWITCH_TYPE) return 'switch';
  return COVER_TYPES_BY_NODE_TYPE.has(type) ? 'cover' : undefined;
}

/** The gateway counts from open or fully lit, except for an awning, which is rolled in at 0. */
function convertPercent(node: KlfNode, percent: number): number {
  return COVER_TYPES_BY_NODE_TYPE.get(node.type) === 'awning' ? percent : 100 - percent;
}

function decodePercent(node: KlfNode, value: number): number | null {
  if (value > MAX_PERCENT_VALUE) return null;
  return convertPercent(node, Math.round(value / VALUES_PER_PERCENT));
}

function encodePercent(node: KlfNode, percent: number): number {
  return convertPercent(node, percent) * VALUES_PER_PERCENT;
}

function getState(node: KlfNode, kind: DeviceKind): DeviceState {
  const { isExecuting, currentValue, targetValue } = node.status;
  const current = decodePercent(node, currentValue);
  const target = isExecuting ? decodePercent(node, targetValue) : null;
  if (kind === 'cover') {
    if (current === null || target === null || target === current) return { position: current };
    return { position: current, motion: target > current ? 'opening' : 'closing' };
  }
  // A light that is still fading is shown at its target, so that its control does not jump back.
  const level = target ?? current;
  if (level === null) return {};
  return kind === 'dimmer' ? { on: level > 0, level } : { on: level > 0 };
}

/** Returns nothing for a node that the product has no kind for. */
export function mapNode(node: KlfNode): DriverDevice | undefined {
  const kind = getKind(node);
  if (!kind) return undefined;
  const defaultCoverType = COVER_TYPES_BY_NODE_TYPE.get(node.type);
  return {
    protocol: 'io',
    address: node.address,
    name: node.name || `Velux ${node.id + 1}`,
    kind,
    state: getState(node, kind),
    reachable: true,
    traits: defaultCoverType ? { defaultCoverType, positionable: true } : {},
  };
}

export function mapNodes(nodes: KlfNode[]): DriverDevice[] {
  return nodes.flatMap((node) => mapNode(node) ?? []);
}

/** The main parameter's value for a command, or nothing if the node cannot carry it out. */
export function encodeCommand(
  node: KlfNode,
  { command, value }: DeviceCommand,
): number | undefined {
  const kind = getKind(node);
  if (!kind || !KINDS_BY_COMMAND[command].includes(kind)) return undefined;
  switch (command) {
    case 'on':
    case 'open':
      return encodePercent(node, 100);
    case 'off':
    case 'close':
      return encodePercent(node, 0);
    case 'set-level':
    case 'set-position':
      return encodePercent(node, value);
    case 'stop':
      return STOP_VALUE;
    default:
      return undefined;
  }
}
